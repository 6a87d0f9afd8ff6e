import fc from 'fast-check';

import { getAchievements } from '@/storage/bestQueries';
import { getGameImpact } from '@/storage/gameImpact';
import { listMilestones } from '@/storage/milestoneQueries';
import {
  findLongestStreak,
  getCurrentStreakLength,
} from '@/storage/streakQueries';

import {
  buildGame,
  buildOtherPlayer,
  buildPlayer,
} from '../support/testContext';
import {
  buildDailyGames,
  runQuery,
  buildHitFields,
  buildPitchingFields,
} from './support';

function readImpact(records, game) {
  return runQuery(connection => getGameImpact(connection, game.id), records);
}

describe('a hitting streak', () => {
  const OUTCOMES = {
    hit: buildHitFields(1),
    hitless: buildHitFields(0),
    onlyFly: buildHitFields(0, 0, { pa: 1, sf: 1 }),
    onlyWalk: buildHitFields(0, 0, { pa: 1, bb: 1 }),
    onlyBunt: buildHitFields(0, 0, { pa: 1, sh: 1 }),
    didNotBat: {},
  };

  function buildGames(outcomes) {
    return { game: buildDailyGames(outcomes.map(name => OUTCOMES[name])) };
  }

  test.each(['onlyWalk', 'onlyBunt', 'didNotBat'])(
    'continues past the outcome %s',
    async outcome => {
      const records = buildGames(['hit', outcome, 'hit']);

      expect(await runQuery(getCurrentStreakLength, records)).toBe(2);
    },
  );

  test('ends in a game with only a sacrifice fly', async () => {
    const records = buildGames(['hit', 'onlyFly', 'hit']);

    expect(await runQuery(getCurrentStreakLength, records)).toBe(1);
  });

  test('is the earlier one when two are equally long', async () => {
    const records = buildGames(['hit', 'hit', 'hitless', 'hit', 'hit']);

    expect(await runQuery(findLongestStreak, records)).toEqual({
      gameCount: 2,
      startDate: '2026-04-01',
      endDate: '2026-04-02',
    });
  });

  test('follows the dates, whatever the seasons and the order of entry', async () => {
    const game = buildDailyGames([
      { ...buildHitFields(1), season: 2027 },
      buildHitFields(1),
      { ...buildHitFields(0), season: 2025 },
      buildHitFields(1),
    ]).reverse();

    expect(await runQuery(findLongestStreak, { game })).toEqual({
      gameCount: 2,
      startDate: '2026-04-01',
      endDate: '2026-04-02',
    });
  });

  test('has the length that a game-by-game count gives', async () => {
    const anyOutcomes = fc.array(
      fc.constantFrom('hit', 'hit', 'hit', ...Object.keys(OUTCOMES)),
      { maxLength: 25, size: 'max' },
    );
    await fc.assert(
      fc.asyncProperty(anyOutcomes, async outcomes => {
        let currentLength = 0;
        let longestLength = 0;
        for (const outcome of outcomes) {
          if (outcome === 'hit') {
            longestLength = Math.max(longestLength, ++currentLength);
          } else if (outcome === 'hitless' || outcome === 'onlyFly') {
            currentLength = 0;
          }
        }

        const lengths = await runQuery(
          async (connection, filter) => [
            await getCurrentStreakLength(connection, filter),
            (await findLongestStreak(connection, filter))?.gameCount,
          ],
          buildGames(outcomes),
        );

        expect(lengths).toEqual([
          currentLength,
          longestLength > 1 ? longestLength : undefined,
        ]);
      }),
      { seed: 7, numRuns: 25 },
    );
  });
});

test('a best is the first game with the highest nonzero count', async () => {
  const game = buildDailyGames([
    buildHitFields(1),
    buildHitFields(3),
    buildHitFields(3),
    buildPitchingFields({ outs: 19, so: 4 }),
    buildPitchingFields({ outs: 9, so: 7 }),
  ]);

  const { bests } = await runQuery(getAchievements, { game });

  expect(bests).toMatchObject([
    { kind: 'h', value: 3, game: { id: game[1].id } },
    { kind: 'pitchingSo', value: 7, game: { id: game[4].id } },
    { kind: 'outs', value: 19, game: { id: game[3].id } },
  ]);
});

describe('milestones', () => {
  function describeMilestones(milestones) {
    return milestones.map(
      ({ game, kind, threshold }) => `${game.date} ${kind} ${threshold}`,
    );
  }

  test('fall on the games that cross each threshold, newest first', async () => {
    const game = buildDailyGames([
      buildHitFields(0),
      buildHitFields(4),
      buildHitFields(4, 4, { hr: 1 }),
      buildHitFields(3),
      buildPitchingFields({ so: 11, decision: 'W' }),
    ]);

    expect(
      describeMilestones(await runQuery(listMilestones, { game })),
    ).toEqual([
      '2026-04-05 wins 1',
      '2026-04-05 strikeouts 1',
      '2026-04-05 strikeouts 10',
      '2026-04-04 hits 10',
      '2026-04-03 homeRuns 1',
      '2026-04-02 hits 1',
      '2026-04-01 games 1',
    ]);
  });

  test('of a game type count the hits of the other types', async () => {
    const game = buildDailyGames([
      { ...buildHitFields(9, 9), gameType: 'friendly' },
      buildHitFields(1),
    ]);

    const milestones = await runQuery(
      listMilestones,
      { game },
      { gameType: 'league' },
    );

    expect(describeMilestones(milestones)).toEqual(['2026-04-02 hits 10']);
  });

  test('of a season count the hits of earlier seasons', async () => {
    const game = [
      buildGame({ date: '2025-05-01', ...buildHitFields(99, 300) }),
      buildGame({ date: '2026-05-01', ...buildHitFields(1) }),
    ];

    const milestones = await runQuery(
      listMilestones,
      { game },
      { season: 2026 },
    );

    expect(describeMilestones(milestones)).toEqual(['2026-05-01 hits 100']);
  });
});

describe("a game's impact", () => {
  test('is measured against the earlier games of its season only', async () => {
    const game = buildDailyGames([
      { ...buildHitFields(4), season: 2025 },
      buildHitFields(1, 3),
      buildHitFields(2),
      buildHitFields(4),
    ]);

    expect(await readImpact({ game }, game[2])).toMatchObject({
      seasonAvgBefore: { numerator: 1, denominator: 3 },
      seasonAvgAfter: { numerator: 3, denominator: 7 },
    });
  });

  test("ignores another player's games", async () => {
    const otherPlayer = buildOtherPlayer();
    const game = buildDailyGames([
      { ...buildHitFields(2), playerId: otherPlayer.id },
      buildHitFields(0),
      buildHitFields(1),
    ]);
    const player = [buildPlayer(), otherPlayer];

    const { milestones } = await readImpact({ player, game }, game[2]);

    expect(milestones).toEqual([{ kind: 'hits', threshold: 1 }]);
  });

  test('counts in the default career when its player is missing', async () => {
    const game = buildDailyGames([
      buildHitFields(2),
      { ...buildHitFields(1), playerId: buildOtherPlayer().id },
    ]);

    expect((await readImpact({ game }, game[1])).milestones).toEqual([]);
  });
});
