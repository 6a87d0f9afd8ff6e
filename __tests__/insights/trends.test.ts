import { getAvg, getEra, getOps } from '@/domain/rates';
import { formatBattingRate, formatEra } from '@/domain/statFormat';
import { getRateChange } from '@/domain/trendRates';
import { getStatsOverview } from '@/storage/statsOverview';
import { getTrends } from '@/storage/trendQueries';

import { buildGame } from '../support/testContext';
import {
  buildDailyGames,
  runQuery,
  buildHitFields,
  buildPitchingFields,
} from './support';

function formatAverages(steps) {
  return steps.map(step => formatBattingRate(getAvg(step.runningTotals)));
}

describe('the batting trend', () => {
  test('is the average after each game, in date order', async () => {
    const game = buildDailyGames([
      buildHitFields(1),
      buildHitFields(3),
      buildHitFields(0, 3),
    ]);

    const { batting } = await runQuery(getTrends, { game: game.reverse() });

    // 1/4, 4/8 and 4/11.
    expect(formatAverages(batting)).toEqual(['.250', '.500', '.364']);
  });

  test('starts at the first at-bat and counts earlier walks in OPS', async () => {
    const game = buildDailyGames([
      buildHitFields(0, 0, { pa: 1, bb: 1 }),
      buildHitFields(3, 4, {
        pa: 6,
        doubles: 1,
        triples: 1,
        hr: 1,
        hbp: 1,
        sf: 1,
      }),
    ]);

    const { batting } = await runQuery(getTrends, { game });

    // OBP 5/7 plus SLG 9/4.
    expect(
      batting.map(step => formatBattingRate(getOps(step.runningTotals))),
    ).toEqual(['2.964']);
  });

  test('orders a doubleheader by creation time', async () => {
    const game = [
      {
        ...buildGame(buildHitFields(0)),
        createdAt: '2026-09-13T08:00:00.000Z',
      },
      {
        ...buildGame(buildHitFields(4)),
        createdAt: '2026-09-13T05:00:00.000Z',
      },
    ];

    const { batting } = await runQuery(getTrends, { game });

    expect(formatAverages(batting)).toEqual(['1.000', '.500']);
  });

  test('samples 1,000 games without leaving any out of the average', async () => {
    const game = buildDailyGames(
      Array.from({ length: 1000 }, (_, index) => buildHitFields(index % 2)),
    );

    const { batting } = await runQuery(getTrends, { game });

    expect(batting).toHaveLength(200);
    expect(batting.at(-1)).toMatchObject({
      game: { id: game[999].id },
      runningTotals: { h: 500, ab: 4000 },
    });
  });
});

test('the ERA trend carries runs allowed before the first out', async () => {
  const game = buildDailyGames([
    buildPitchingFields({ outs: 0, r: 2, er: 2 }),
    buildHitFields(1),
    buildPitchingFields({ outs: 19 }),
    buildPitchingFields({ outs: 21, r: 1, er: 1 }),
  ]);

  const { pitching } = await runQuery(getTrends, { game });

  // 54/19 and 81/40.
  expect(pitching.map(step => formatEra(getEra(step.runningTotals)))).toEqual([
    '2.84',
    '2.03',
  ]);
});

test('the previous season is the latest earlier one that matches the filter', async () => {
  const game = [
    buildGame({ date: '2022-05-01' }),
    buildGame({ date: '2023-05-01' }),
    buildGame({ date: '2025-05-01', gameType: 'friendly' }),
    buildGame({ date: '2026-05-01' }),
  ];

  const { seasonDetail } = await runQuery(
    getStatsOverview,
    { game },
    { season: 2026, gameType: 'league' },
  );

  expect(seasonDetail.previousSeason.season).toBe(2023);
});

describe('the change between seasons', () => {
  test('is the difference of the displayed rates', () => {
    // .333 to .667. The exact difference would round to .333.
    expect(
      getRateChange('avg', buildHitFields(1, 3), buildHitFields(2, 3)),
    ).toEqual({
      direction: 'up',
      isImprovement: true,
      amount: '.334',
    });
  });

  test('is an improvement when ERA falls', () => {
    const previous = buildPitchingFields({ outs: 6, er: 1 });
    const current = buildPitchingFields({ outs: 27, er: 3 });

    expect(getRateChange('era', previous, current)).toEqual({
      direction: 'down',
      isImprovement: true,
      amount: '1.50',
    });
  });

  test('is null when a season has no at-bat', () => {
    expect(
      getRateChange('avg', buildHitFields(0, 0), buildHitFields(1)),
    ).toBeNull();
  });
});
