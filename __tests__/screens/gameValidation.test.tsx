import { act, fireEvent, screen } from '@testing-library/react-native';

import {
  listGames,
  openNewGame,
  pickDate,
  turnOnPitching,
} from '../support/gameEditor';
import { pressButton, typeText } from '../support/renderApp';

const HITS_ERROR = "Hits can't be more than at-bats.";

test.each([
  [
    'H',
    'AB',
    [
      ['Hits', '3'],
      ['At-bats', '2'],
    ],
  ],
  [
    'AB',
    'H',
    [
      ['At-bats', '2'],
      ['Hits', '3'],
    ],
  ],
])(
  'H above AB disables Save when %s is typed before %s',
  async (_first, _second, entries) => {
    await openNewGame();
    await typeText('Plate appearances', '4');

    for (const [label, text] of entries) {
      await typeText(label, text);
    }

    expect(await screen.findByText(HITS_ERROR)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  },
);

test('raising AB clears the error under H', async () => {
  await openNewGame();
  await typeText('Plate appearances', '4');
  await typeText('Hits', '1');

  await pressButton('Increase At-bats');

  expect(screen.queryByText(HITS_ERROR)).toBeNull();
  expect(screen.getByRole('button', { name: 'Save' })).toBeEnabled();
});

test('text that is not a number is reported and kept', async () => {
  await openNewGame();

  await typeText('Hits', '2x');

  expect(await screen.findByText('Enter a whole number.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Hits')).toHaveDisplayValue('2x');
});

test('three extra outs are refused', async () => {
  await openNewGame();
  await turnOnPitching();

  await typeText('Extra outs', '3');

  expect(await screen.findByText('Enter 2 or less.')).toBeOnTheScreen();
});

test('switching pitching off drops its errors', async () => {
  await openNewGame();
  await turnOnPitching();
  await typeText('Earned runs', '3');

  await act(async () =>
    fireEvent(screen.getByLabelText('Pitching'), 'valueChange', false),
  );

  expect(screen.getByRole('button', { name: 'Save' })).toBeEnabled();
});

test('a missing opponent is reported when Save is pressed', async () => {
  const context = await openNewGame();

  await pressButton('Save');

  expect(await screen.findByText('Please fill this in.')).toBeOnTheScreen();
  expect(await listGames(context)).toEqual([]);
});

test('a date more than a year ahead is refused', async () => {
  const context = await openNewGame();

  await pickDate(context, '2027-09-16');

  expect(
    await screen.findByText("The date can't be more than a year ahead."),
  ).toBeOnTheScreen();
});

test('an unlikely line shows a hint and leaves Save enabled', async () => {
  await openNewGame();
  await pressButton('Homer');

  await pressButton('Decrease Runs');

  expect(
    screen.getByText('A home run also scores you a run.'),
  ).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Save' })).toBeEnabled();
});

test('RBI above the score show a hint', async () => {
  await openNewGame();
  await typeText('Runs batted in', '3');

  await typeText('Our score', '2');

  expect(screen.getByText(/more than your team's score/)).toBeOnTheScreen();
});

describe('the Save bar', () => {
  test('names the invalid field', async () => {
    await openNewGame();

    await typeText('Season', '1949');

    expect(
      screen.getByRole('button', { name: 'Fix this first: Season' }),
    ).toBeOnTheScreen();
  });

  test('shows the live line again when the field is fixed', async () => {
    await openNewGame();
    await typeText('Season', '1949');

    await typeText('Season', '1950');

    expect(screen.getByText('AVG / OBP / SLG')).toBeOnTheScreen();
  });
});
