import { act, fireEvent, screen } from '@testing-library/react-native';

import {
  listGames,
  openNewGame,
  pickDate,
  turnOnPitching,
} from '../support/gameEditor';
import {
  openTab,
  pressButton,
  pressControl,
  renderApp,
  typeText,
} from '../support/renderApp';
import { buildBattingLine, buildGame, buildTeam } from '../support/testContext';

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
