import { act, fireEvent, screen, within } from '@testing-library/react-native';

import {
  buildDailyGames,
  buildHitFields,
  buildPitchingFields,
} from '../insights/support';
import {
  openTab,
  pressButton,
  pressControl,
  renderApp,
} from '../support/renderApp';
import { buildGame, buildPractice } from '../support/testContext';

const THREE_GAMES = buildDailyGames([
  { ...buildHitFields(1), opponent: 'Owls' },
  { ...buildHitFields(3), opponent: 'Bears', gameType: 'friendly' },
  { ...buildHitFields(1), opponent: 'Comets' },
]);
const EARLIER_SEASON_GAME = buildGame({
  date: '2025-05-01',
  ...buildHitFields(1),
});

async function openStats(game) {
  await renderApp({ game });
  await openTab('Stats');
}

function findChart(rateLabel) {
  return screen.findByRole('adjustable', {
    name: new RegExp(`^${rateLabel} chart`),
  });
}

async function pressStat(label, text) {
  const stat = await screen.findByLabelText(label);
  await act(async () => fireEvent.press(within(stat).getByText(text)));
}

test('Home shows the current hitting streak', async () => {
  await renderApp({ game: THREE_GAMES });

  expect(await screen.findByText('3-game hit streak')).toBeOnTheScreen();
});

describe('Game detail', () => {
  test('shows how the game moved the season average', async () => {
    await renderApp({ game: THREE_GAMES });

    await pressButton(/vs Comets/);

    expect(await screen.findByText('Season .500 → .417')).toBeOnTheScreen();
  });

  test('marks a milestone', async () => {
    await renderApp({
      game: buildDailyGames([
        buildHitFields(1),
        buildHitFields(1, 4, { hr: 1 }),
      ]),
    });

    await pressButton(/vs River Cats/);

    expect(await screen.findByText('First home run')).toBeOnTheScreen();
  });
});

describe('the trend chart', () => {
  test('has a text alternative', async () => {
    await openStats(THREE_GAMES);

    expect(await findChart('AVG')).toHaveAccessibleName(
      'AVG chart: from .250 (Apr 1) to .417 (Apr 3). Lowest .250 (Apr 1), highest .500 (Apr 2).',
    );
  });

  test('shows the game nearest to a touch', async () => {
    await openStats(THREE_GAMES);

    fireEvent(await findChart('AVG'), 'responderGrant', {
      nativeEvent: { locationX: 0 },
    });

    expect(screen.getByRole('button', { name: /vs Owls/ })).toBeOnTheScreen();
  });

  test('steps to the previous game for a screen reader', async () => {
    await openStats(THREE_GAMES);

    fireEvent(await findChart('AVG'), 'accessibilityAction', {
      nativeEvent: { actionName: 'decrement' },
    });

    expect(await findChart('AVG')).toHaveAccessibilityValue({
      text: '.500 · vs Bears · Apr 2 · 3-for-4',
    });
  });

  test('switches to OPS', async () => {
    await openStats(THREE_GAMES);

    await pressControl('radio', 'OPS');

    expect(await findChart('OPS')).toHaveAccessibleName(
      /from .500 \(Apr 1\) to .833 \(Apr 3\)/,
    );
  });

  test('is hidden until the second game', async () => {
    await openStats([buildGame(buildHitFields(1))]);

    await screen.findByLabelText('Batting average: .250');
    expect(screen.queryByRole('adjustable')).toBeNull();
  });

  test('has one point for each season of a career', async () => {
    await openStats([EARLIER_SEASON_GAME, ...THREE_GAMES]);

    await pressControl('radio', 'Career');

    expect(
      await screen.findByLabelText(/from .250 \(2025\) to .417 \(2026\)/),
    ).toBeOnTheScreen();
  });
});

describe('Stats', () => {
  test('shows the change from the previous season', async () => {
    await openStats([EARLIER_SEASON_GAME, ...THREE_GAMES]);

    expect(
      await screen.findByLabelText('AVG is up .167 from 2025'),
    ).toBeOnTheScreen();
  });

  test("explains a batting rate with the player's numbers", async () => {
    await openStats([buildGame(buildHitFields(2, 4, { pa: 5, bb: 1 }))]);

    await pressStat('On-base percentage: .600', 'OBP');

    expect(
      await screen.findByLabelText(
        /: 2 \+ 1 \+ 0, divided by 4 \+ 1 \+ 0 \+ 0$/,
      ),
    ).toBeOnTheScreen();
  });

  test("explains a pitching rate with the player's numbers", async () => {
    await openStats([
      buildGame(buildPitchingFields({ outs: 19, r: 2, er: 2 })),
    ]);

    await pressStat('Earned run average: 2.84', 'ERA');

    expect(
      await screen.findByLabelText(
        'ER × 27, divided by Outs: 2 × 27, divided by 19',
      ),
    ).toBeOnTheScreen();
  });

  test('explains a stat when a screen reader activates it', async () => {
    await openStats([buildGame(buildHitFields(2))]);

    fireEvent(await screen.findByLabelText('Hits: 2'), 'accessibilityTap');

    expect(
      await screen.findByText(
        'Your singles, doubles, triples and home runs together.',
      ),
    ).toBeOnTheScreen();
  });

  test('shows no pitch count when no game has one', async () => {
    await openStats([
      buildGame(buildPitchingFields({ outs: 9, pitches: null })),
    ]);

    expect(await screen.findByLabelText('Pitch count: —')).toBeOnTheScreen();
  });

  test('clears filters that match no game', async () => {
    await openStats(THREE_GAMES);
    await pressButton('Game type: All games');
    await pressControl('radio', 'Tournament');

    await pressButton('Show everything');

    expect(await screen.findByLabelText('Games: 3')).toBeOnTheScreen();
  });

  test('passes its filters on to the splits', async () => {
    await openStats(THREE_GAMES);
    await pressButton('Game type: All games');
    await pressControl('radio', 'League');

    await pressButton('Splits');

    expect(await screen.findByText('2026 season · League')).toBeOnTheScreen();
    expect(await screen.findByText('2-for-8')).toBeOnTheScreen();
  });

  test('leads a player without games to the practice totals', async () => {
    await renderApp({ practice: [buildPractice({ minutes: 90 })] });
    await openTab('Stats');

    await pressButton('Practice totals');

    expect(await screen.findByText('1 h 30 min of practice')).toBeOnTheScreen();
  });
});

test('Splits has no ERA column for a player who did not pitch', async () => {
  await openStats(THREE_GAMES);

  await pressButton('Splits');

  expect(await screen.findByText('5-for-12')).toBeOnTheScreen();
  expect(screen.queryByText('ERA')).toBeNull();
});

test("the team's win rate leaves ties out", async () => {
  await openStats(
    buildDailyGames([
      { teamScore: 5, oppScore: 1 },
      { teamScore: 0, oppScore: 1 },
      { teamScore: 2, oppScore: 2 },
    ]),
  );

  await pressButton('Form and team record');

  expect(await screen.findByLabelText('Win rate: .500')).toBeOnTheScreen();
});

describe('Bests', () => {
  test('dates a streak within one year with that year once', async () => {
    await openStats(THREE_GAMES);

    await pressButton('Bests and milestones');

    expect(await screen.findByText('Apr 1 – Apr 3, 2026')).toBeOnTheScreen();
  });

  test('opens the game of a best', async () => {
    await openStats(THREE_GAMES);
    await pressButton('Bests and milestones');

    await pressButton(/Most hits/);

    expect(await screen.findByText('Season .250 → .500')).toBeOnTheScreen();
  });
});
