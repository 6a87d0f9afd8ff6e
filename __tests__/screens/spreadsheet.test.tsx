import { act, screen } from '@testing-library/react-native';

import { eraseDevice } from '@/account/eraseDevice';

import { createFile, listGames } from '../spreadsheet/spreadsheetSupport';
import { disableTimeSlices } from '../support/disableTimeSlices';
import {
  openTab,
  pressButton,
  pressControl,
  renderApp,
  typeText,
} from '../support/renderApp';
import { buildGame, buildPlayer, seedRecords } from '../support/testContext';

const HEADER = 'Date,Opp,AB,H';

disableTimeSlices();

async function openSpreadsheetScreen(records = {}) {
  const context = await renderApp(records);
  await openTab('More');
  await pressButton(/^Spreadsheet/);
  return context;
}

async function chooseFile(lines, records = {}) {
  const context = await openSpreadsheetScreen(records);
  jest
    .spyOn(context.platform.documentPicker, 'pickDocument')
    .mockResolvedValue(createFile(lines));
  await pressButton('Choose a file');
  return context;
}

test('Home leads a new player to the import', async () => {
  await renderApp();

  await pressButton('Already have records? Bring them in');
  await pressButton('In an Excel or CSV file');

  expect(
    await screen.findByRole('button', { name: 'Choose a file' }),
  ).toBeVisible();
});

test('the preview names a refused row and its reason', async () => {
  await chooseFile([HEADER, '2026-04-05,Owls,4,2', '2026-04-12,Cats,2,3']);

  expect(await screen.findByText('Row 3')).toBeVisible();
  expect(screen.getByText("Hits can't be more than at-bats.")).toBeVisible();
});

test('games are added only after the open questions are answered', async () => {
  const context = await chooseFile([HEADER, '4/5,Owls,4,2']);
  await typeText('Year', '2019');
  expect(screen.getByRole('button', { name: 'Add games' })).toBeDisabled();

  await pressControl('radio', 'Day first');
  await pressButton('Add 1 game');

  await screen.findByText('1 game added');
  expect(await listGames(context)).toMatchObject([{ date: '2019-05-04' }]);
});

test('a corrected column changes the preview', async () => {
  await chooseFile(['Date,Opp,AB,Knocks', '2026-04-05,Owls,4,2']);

  await pressButton(/^Columns/);
  await pressButton(/^Knocks/);
  await pressControl('radio', 'H');
  await pressButton('Done');

  expect(await screen.findByText('2-for-4')).toBeVisible();
});

test('missing columns are named, with a button that opens the columns', async () => {
  await chooseFile(['When,Who,AB,H', 'first,Owls,4,2']);
  await screen.findByText('No columns were found for Date, Opponent.');

  await pressButton('Match columns');

  expect(await screen.findByRole('button', { name: /^When/ })).toBeVisible();
});

describe('a pitching sheet', () => {
  const records = {
    game: [buildGame({ date: '2026-04-05', opponent: 'Owls' })],
  };
  const lines = ['Date,Opp,IP,ER', '2026-04-05,Owls,6,2'];

  test('reports a line for a stored game as an update', async () => {
    await chooseFile(lines, records);

    await pressButton('Update 1 game');

    expect(await screen.findByText('1 game updated')).toBeVisible();
  });

  test('counts new and updated games apart', async () => {
    await chooseFile([...lines, '2026-04-12,Cats,5,1'], records);

    await pressButton('Add 1 and update 1');

    expect(
      await screen.findByText('1 game added 1 game updated'),
    ).toBeVisible();
  });
});

test('an import can be undone', async () => {
  const context = await chooseFile([HEADER, '2026-04-05,Owls,4,2']);
  await pressButton('Add 1 game');

  await pressButton('Undo import');
  await pressButton('Delete these games');

  await screen.findByText('Import undone');
  expect(await listGames(context)).toEqual([]);
});

test('erasing the device removes the note of the last import', async () => {
  const context = await chooseFile([HEADER, '2026-04-05,Owls,4,2']);
  await pressButton('Add 1 game');
  await screen.findByText('1 game added');

  await act(() => eraseDevice(context));

  await screen.findByRole('button', { name: 'Continue' });
  await act(() => seedRecords(context.database, { player: [buildPlayer()] }));
  await openTab('More');
  await pressButton(/^Spreadsheet/);
  await screen.findByRole('button', { name: 'Choose a file' });
  expect(screen.queryByText('1 game added')).toBeNull();
});

test('Back leaves the preview for the Spreadsheet screen', async () => {
  await chooseFile([HEADER, '2026-04-05,Owls,4,2']);
  await screen.findByText('Add 1 game');

  await pressButton('Back');

  expect(
    await screen.findByRole('button', { name: 'Choose a file' }),
  ).toBeVisible();
});

test('an unreadable file shows its cause', async () => {
  await chooseFile(['Shopping list']);

  expect(
    await screen.findByRole('alert', { name: /No games were found/ }),
  ).toBeVisible();
});

test('an export opens the share sheet with a dated CSV file', async () => {
  const { platform } = await openSpreadsheetScreen({ game: [buildGame()] });
  const shareFile = jest.spyOn(platform.shareSheet, 'shareFile');

  await pressButton(/^Export games/);

  await screen.findByText('File exported');
  expect(shareFile.mock.calls[0][0]).toMatchObject({
    fileName: expect.stringMatching(
      /^dugout-notes-games-\d{4}-\d\d-\d\d\.csv$/,
    ),
    mimeType: 'text/csv',
  });
});
