import fc from 'fast-check';

import { BATTING_COUNT_NAMES } from '@/domain/battingLine';
import {
  PITCHING_COUNT_NAMES,
  PITCHING_DECISIONS,
} from '@/domain/pitchingLine';
import { deleteRecords } from '@/storage/recordWrites';
import { getTotals, listSeasonTotals } from '@/storage/statsQueries';

import {
  buildBattingLine,
  buildGame,
  buildPitchingLine,
  buildTeam,
  createTestContext,
  PLAYER_ID,
} from '../support/testContext';

function createCountsArbitrary(names) {
  return Object.fromEntries(names.map(name => [name, fc.nat(30)]));
}

const anyGames = fc.array(
  fc
    .record({
      season: fc.integer({ min: 2020, max: 2024 }),
      teamScore: fc.option(fc.nat(3)),
      oppScore: fc.option(fc.nat(3)),
      batting: fc.option(
        fc
          .record(createCountsArbitrary(BATTING_COUNT_NAMES))
          .map(buildBattingLine),
      ),
      pitching: fc.option(
        fc.record({
          ...createCountsArbitrary(PITCHING_COUNT_NAMES),
          pitches: fc.option(fc.nat(120)),
          decision: fc.constantFrom(...PITCHING_DECISIONS),
        }),
      ),
    })
    .map(buildGame),
  { maxLength: 30, size: 'max' },
);

function sumFields(items, names) {
  return Object.fromEntries(
    names.map(name => [
      name,
      items.reduce((sum, item) => sum + (item?.[name] ?? 0), 0),
    ]),
  );
}

function readTotals({ database }, filter = {}) {
  return database.read(connection =>
    getTotals(connection, { playerId: PLAYER_ID, ...filter }),
  );
}

test('the SQL totals equal plain sums over the games', async () => {
  await fc.assert(
    fc.asyncProperty(anyGames, async games => {
      const pitchingLines = games.flatMap(game => game.pitching ?? []);
      const countDecisions = decision =>
        pitchingLines.filter(line => line.decision === decision).length;
      const margins = games
        .filter(game => game.teamScore !== null && game.oppScore !== null)
        .map(game => game.teamScore - game.oppScore);

      const totals = await readTotals(await createTestContext({ game: games }));

      expect(totals).toMatchObject({
        gameCount: games.length,
        teamRecord: {
          wins: margins.filter(margin => margin > 0).length,
          losses: margins.filter(margin => margin < 0).length,
          ties: margins.filter(margin => margin === 0).length,
        },
        batting: sumFields(
          games.map(game => game.batting),
          BATTING_COUNT_NAMES,
        ),
        pitching: {
          ...sumFields(pitchingLines, [...PITCHING_COUNT_NAMES, 'pitches']),
          gameCount: pitchingLines.length,
          wins: countDecisions('W'),
          losses: countDecisions('L'),
          saves: countDecisions('S'),
          holds: countDecisions('H'),
        },
      });
    }),
    { seed: 3, numRuns: 30 },
  );
});

test('the career totals equal the sum of the seasons', async () => {
  await fc.assert(
    fc.asyncProperty(anyGames, async games => {
      const context = await createTestContext({ game: games });

      const career = await readTotals(context);
      const seasons = await context.database.read(connection =>
        listSeasonTotals(connection, { playerId: PLAYER_ID }),
      );

      for (const group of ['batting', 'pitching', 'teamRecord']) {
        const names = Object.keys(career[group]);
        expect(career[group]).toEqual(
          sumFields(
            seasons.map(season => season[group]),
            names,
          ),
        );
      }
    }),
    { seed: 4, numRuns: 30 },
  );
});

test('earned runs allowed with no outs count in the season', async () => {
  const context = await createTestContext({
    game: [
      buildGame({ pitching: buildPitchingLine({ r: 5, er: 5 }) }),
      buildGame({ pitching: buildPitchingLine({ outs: 9 }) }),
    ],
  });

  expect((await readTotals(context, { season: 2026 })).pitching).toMatchObject({
    er: 5,
    outs: 9,
  });
});

test('a game counts in its overridden season', async () => {
  const context = await createTestContext({
    game: [buildGame({ date: '2026-01-10', season: 2025 })],
  });

  expect((await readTotals(context, { season: 2025 })).gameCount).toBe(1);
});

test('a deleted game leaves the totals', async () => {
  const game = buildGame();
  const context = await createTestContext({ game: [game] });

  await context.database.write(transaction =>
    deleteRecords(transaction, 'game', [game.id]),
  );

  expect((await readTotals(context)).gameCount).toBe(0);
});

describe('the shared game length', () => {
  const team = buildTeam({ inningsPerGame: 7 });

  test('is that of the teams when they all agree', async () => {
    const context = await createTestContext({
      team: [team],
      game: [buildGame({ teamId: team.id })],
    });

    expect((await readTotals(context)).inningsPerGame).toBe(7);
  });

  test('is null when a game without a team is included', async () => {
    const context = await createTestContext({
      team: [team],
      game: [buildGame({ teamId: team.id }), buildGame()],
    });

    expect((await readTotals(context)).inningsPerGame).toBeNull();
  });
});
