import { screen } from '@testing-library/react-native';

import { listLiveRecords } from '@/storage/recordReads';

import {
  openTab,
  pressButton,
  pressControl,
  renderApp,
  typeText,
} from '../support/renderApp';
import { buildGame, buildPractice } from '../support/testContext';

async function openNewPractice() {
  const context = await renderApp();
  await openTab('Records');
  await pressButton('Add record');
  await pressButton('New practice');
  await typeText('Title', 'Bullpen');
  return context;
}

async function openPractice() {
  await renderApp({ practice: [buildPractice()] });
  await openTab('Records');
  await pressButton(/Batting cage/);
}

async function savePractice({ database }) {
  await pressButton('Save');
  await screen.findByText('Practice saved');
  const [practice] = await database.read(connection =>
    listLiveRecords(connection, 'practice'),
  );
  return practice;
}

test('a practice is saved with every entered field', async () => {
  const context = await openNewPractice();
  await typeText('Minutes', '45');
  await pressControl('checkbox', 'Pitching');
  await pressControl('checkbox', 'Running');
  await typeText('Pitches thrown', '40');
  await typeText('Notes', 'Changeup grip');

  expect(await savePractice(context)).toMatchObject({
    date: '2026-09-15',
    title: 'Bullpen',
    minutes: 45,
    focus: ['pitching', 'running'],
    swings: null,
    pitches: 40,
    notes: 'Changeup grip',
  });
});

test('a quick choice replaces the typed duration', async () => {
  await openNewPractice();
  await typeText('Minutes', '45');

  await pressControl('radio', '90');

  expect(screen.getByLabelText('Minutes')).toHaveDisplayValue('90');
});

test.each([
  ['601', 'Enter 600 or less.'],
  ['', 'Enter a whole number.'],
])('a duration of "%s" disables Save', async (text, expectedError) => {
  await openNewPractice();

  await typeText('Minutes', text);

  expect(screen.getByRole('alert')).toHaveTextContent(expectedError);
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});

test('an edit shows on the detail screen', async () => {
  await openPractice();
  await pressButton('Edit');
  await typeText('Swings', '1200');

  await pressButton('Save');

  expect(await screen.findByLabelText('Swings: 1,200')).toBeOnTheScreen();
});

test('Undo returns a deleted practice to Records', async () => {
  await openPractice();
  await pressButton('Delete practice');
  await pressButton('Delete');
  await screen.findByText('No records yet');

  await pressButton('Undo');

  expect(await screen.findByText('Batting cage')).toBeOnTheScreen();
});

test('Records mixes practices and games, newest first', async () => {
  await renderApp({
    game: [
      buildGame({ date: '2026-09-13', opponent: 'Comets' }),
      buildGame({ date: '2026-09-06', opponent: 'Owls' }),
    ],
    practice: [buildPractice({ date: '2026-09-10' })],
  });

  await openTab('Records');

  await screen.findByText('Batting cage');
  const titles = screen
    .getAllByText(/^vs |^Batting cage/)
    .map(title => title.props.children);
  expect(titles).toEqual(['vs Comets', 'Batting cage', 'vs Owls']);
});
