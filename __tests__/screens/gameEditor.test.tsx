import { act, fireEvent, screen } from '@testing-library/react-native';

import { listLiveRecords } from '@/storage/recordReads';

import {
  openTab,
  pressButton,
  pressControl,
  renderApp,
  typeText,
} from '../support/renderApp';
import { buildBattingLine, buildGame, buildTeam } from '../support/testContext';

const HITS_ERROR = "Hits can't be more than at-bats.";

async function openNewGame(records = {}) {
  const context = await renderApp(records);
  await pressButton('Add game');
  await screen.findByLabelText('Opponent');
  return context;
}

function listGames(context) {
  return context.database.read(connection =>
    listLiveRecords(connection, 'game'),
  );
}

async function turnOnPitching() {
  await act(async () =>
    fireEvent(screen.getByLabelText('Pitching'), 'valueChange', true),
  );
}

async function pickDate(context, localDate) {
  jest
    .spyOn(context.platform.dateTimePicker, 'pickValue')
    .mockResolvedValue(new Date(`${localDate}T00:00:00`));
  await pressButton(/^Date:/);
}

describe('plate appearance pad', () => {
  test('four taps give the batting line', async () => {
    await openNewGame();

    for (const result of ['Single', 'Strikeout', 'Double', 'Walk']) {
      await pressButton(result);
    }

    expect(screen.getByText('.667 / .750 / 1.000')).toBeOnTheScreen();
  });

  test('Undo removes the last result and its counts', async () => {
    await openNewGame();
    await pressButton('Out');
    await pressButton('Homer');

    await pressButton('Undo last plate appearance');

    expect(screen.getByText('0-for-1')).toBeOnTheScreen();
    expect(
      screen.getByLabelText('Plate appearances in order: Out'),
    ).toBeOnTheScreen();
  });

  test('the diamonds disappear when a count contradicts them', async () => {
    await openNewGame();
    await pressButton('Out');

    await pressButton('Increase Hits');

    expect(screen.queryByLabelText(/Plate appearances in order/)).toBeNull();
  });
});

describe('validation', () => {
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
});

describe('fields', () => {
  test('the season follows the year of the date', async () => {
    const context = await openNewGame();

    await pickDate(context, '2024-05-01');

    expect(screen.getByLabelText('Season')).toHaveDisplayValue('2024');
  });

  test('an overridden season stays when the date changes', async () => {
    const context = await openNewGame();
    await typeText('Season', '2025');

    await pickDate(context, '2024-05-01');

    expect(screen.getByLabelText('Season')).toHaveDisplayValue('2025');
  });

  test('an earlier opponent is suggested', async () => {
    await openNewGame({ game: [buildGame({ opponent: 'Night Owls' })] });
    await typeText('Opponent', 'owl');

    await pressButton('Night Owls');

    expect(screen.getByLabelText('Opponent')).toHaveDisplayValue('Night Owls');
  });

  test('a new game has the team of the latest game', async () => {
    const team = buildTeam({ name: 'Comets' });

    await openNewGame({
      team: [buildTeam(), team],
      game: [buildGame({ teamId: team.id })],
    });

    expect(
      await screen.findByRole('button', { name: 'Team: Comets' }),
    ).toBeOnTheScreen();
  });
});

describe('saving', () => {
  test('a pitcher who did not bat has no batting line', async () => {
    const context = await openNewGame();
    await typeText('Opponent', 'Owls');
    await turnOnPitching();
    await typeText('Innings', '2');

    await pressButton('Save');

    expect(await screen.findByText('Did not bat')).toBeOnTheScreen();
    expect(await listGames(context)).toMatchObject([
      { batting: null, pitching: { outs: 6 } },
    ]);
  });

  test('a double tap on Save makes one game', async () => {
    const context = await openNewGame();
    await typeText('Opponent', 'Owls');
    const saveButton = screen.getByRole('button', { name: 'Save' });

    await act(async () => {
      fireEvent.press(saveButton);
      fireEvent.press(saveButton);
    });

    await screen.findByText('Game saved');
    expect(await listGames(context)).toHaveLength(1);
  });

  test('a failed save is reported and keeps what was typed', async () => {
    const context = await openNewGame();
    await typeText('Opponent', 'Owls');
    jest
      .spyOn(context.database, 'write')
      .mockRejectedValueOnce(new Error('disk I/O error'));

    await pressButton('Save');

    expect(await screen.findByText(/couldn't be saved/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Opponent')).toHaveDisplayValue('Owls');
  });

  test('an edit shows on the detail screen', async () => {
    await renderApp({
      game: [buildGame({ batting: buildBattingLine({ pa: 4, ab: 4, h: 1 }) })],
    });
    await openTab('Records');
    await pressButton(/vs River Cats/);
    await pressButton('Edit');
    await pressButton('Increase Hits');
    await pressControl('radio', 'Away');

    await pressButton('Save');

    expect(
      await screen.findByLabelText('Batting average: .500'),
    ).toBeOnTheScreen();
    expect(screen.getByText('Sun, Sep 13, 2026 · Away')).toBeOnTheScreen();
  });
});
