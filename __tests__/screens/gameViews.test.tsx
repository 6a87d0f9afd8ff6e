import { screen } from '@testing-library/react-native';

import {
  openTab,
  pressButton,
  pressControl,
  renderApp,
} from '../support/renderApp';
import {
  buildBattingLine,
  buildGame,
  buildPitchingLine,
  buildTeam,
} from '../support/testContext';

function buildHittingGame(h, overrides = {}) {
  return buildGame({
    batting: buildBattingLine({ pa: 4, ab: 4, h }),
    ...overrides,
  });
}

describe('Home', () => {
  test('shows the latest season when this year has no game', async () => {
    await renderApp({
      game: [
        buildHittingGame(1, { date: '2023-05-01' }),
        buildHittingGame(3, { date: '2024-05-01' }),
      ],
    });

    expect(await screen.findByLabelText('2024 AVG: .750')).toBeOnTheScreen();
  });
});

describe('Records', () => {
  test('groups games by month with the result of each', async () => {
    await renderApp({
      game: [buildGame({ date: '2026-08-30', teamScore: 3, oppScore: 5 })],
    });

    await openTab('Records');

    expect(
      await screen.findByRole('heading', { name: 'August 2026' }),
    ).toBeOnTheScreen();
    expect(screen.getByText('3 : 5')).toBeOnTheScreen();
    expect(screen.getByLabelText('Loss')).toBeOnTheScreen();
  });

  test('numbers the games of a doubleheader', async () => {
    await renderApp({ game: [buildGame(), buildGame()] });

    await openTab('Records');

    expect(await screen.findByText('Game 1')).toBeOnTheScreen();
    expect(screen.getByText('Game 2')).toBeOnTheScreen();
  });

  test('filters by season', async () => {
    await renderApp({
      game: [buildGame(), buildGame({ date: '2025-05-01', opponent: 'Owls' })],
    });
    await openTab('Records');
    await pressButton('Season: All seasons');

    await pressControl('radio', '2025');

    expect(await screen.findByText('vs Owls')).toBeOnTheScreen();
    expect(screen.queryByText('vs River Cats')).toBeNull();
  });

  test('says when the type filter matches nothing', async () => {
    await renderApp({ game: [buildGame()] });
    await openTab('Records');

    await pressControl('radio', 'Practices');

    expect(await screen.findByText('Nothing matches')).toBeOnTheScreen();
  });
});

describe('Game detail', () => {
  async function deleteOnlyGame() {
    await renderApp({ game: [buildGame()] });
    await pressButton(/vs River Cats/);
    await pressButton('Delete game');
    await pressButton('Delete');
  }

  test('a confirmed delete removes the game', async () => {
    await deleteOnlyGame();

    expect(
      await screen.findByText('Your season starts here'),
    ).toBeOnTheScreen();
  });

  test('Undo brings a deleted game back', async () => {
    await deleteOnlyGame();
    await screen.findByText('Your season starts here');

    await pressButton('Undo');

    expect(await screen.findByText('vs River Cats')).toBeOnTheScreen();
  });
});

describe('Stats', () => {
  test('filters by team', async () => {
    const team = buildTeam();
    await renderApp({
      team: [team],
      game: [buildHittingGame(3, { teamId: team.id }), buildHittingGame(0)],
    });
    await openTab('Stats');
    await pressButton('Team: All teams');

    await pressControl('radio', 'Herons');

    expect(
      await screen.findByLabelText('Batting average: .750'),
    ).toBeOnTheScreen();
  });

  test('filters by game type', async () => {
    await renderApp({
      game: [
        buildHittingGame(1, { gameType: 'friendly' }),
        buildHittingGame(4),
      ],
    });
    await openTab('Stats');
    await pressButton('Game type: All games');

    await pressControl('radio', 'Friendly');

    expect(
      await screen.findByLabelText('Batting average: .250'),
    ).toBeOnTheScreen();
  });

  test('shows ERA/7 beside ERA for a seven-inning team', async () => {
    const team = buildTeam({ inningsPerGame: 7 });
    const pitching = buildPitchingLine({ outs: 21, r: 2, er: 2 });
    await renderApp({
      team: [team],
      game: [buildGame({ teamId: team.id, pitching })],
    });

    await openTab('Stats');

    expect(
      await screen.findByLabelText('Earned run average: 2.57'),
    ).toBeOnTheScreen();
    expect(
      screen.getByLabelText('Earned runs per 7 innings: 2.00'),
    ).toBeOnTheScreen();
  });
});
