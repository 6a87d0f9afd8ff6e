import { act, fireEvent, screen } from '@testing-library/react-native';

import { listLiveRecords } from '@/storage/recordReads';

import { pressButton, renderApp } from './renderApp';

export async function openNewGame(records = {}) {
  const context = await renderApp(records);
  await pressButton('Add game');
  await screen.findByLabelText('Opponent');
  return context;
}

export function listGames(context) {
  return context.database.read(connection =>
    listLiveRecords(connection, 'game'),
  );
}

export async function turnOnPitching() {
  await act(async () =>
    fireEvent(screen.getByLabelText('Pitching'), 'valueChange', true),
  );
}

export async function pickDate(context, localDate) {
  jest
    .spyOn(context.platform.dateTimePicker, 'pickValue')
    .mockResolvedValue(new Date(`${localDate}T00:00:00`));
  await pressButton(/^Date:/);
}
