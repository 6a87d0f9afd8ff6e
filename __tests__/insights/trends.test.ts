import { formatBattingRate, formatEra } from '@/domain/statFormat';
import { getRateChange } from '@/domain/trendRates';
import { getStatsOverview } from '@/storage/statsOverview';
import { listBattingTrend, listPitchingTrend } from '@/storage/trendQueries';

import { buildGame } from '../support/testContext';
import { buildDailyGames, runQuery, withHits, withPitching } from './support';

function formatAverages(points) {
  return points.map(point => formatBattingRate(point.avg));
}

describe('the batting trend', () => {
  test('is the average after each game, in date order', async () => {
    const game = buildDailyGames([withHits(1), withHits(3), withHits(0, 3)]);

    const points = await runQuery(listBattingTrend, { game: game.reverse() });

    // 1/4, 4/8 and 4/11.
    expect(formatAverages(points)).toEqual(['.250', '.500', '.364']);
  });

  test('starts at the first at-bat and counts earlier walks in OPS', async () => {
    const game = buildDailyGames([
      withHits(0, 0, { pa: 1, bb: 1 }),
      withHits(3, 4, { pa: 6, doubles: 1, triples: 1, hr: 1, hbp: 1, sf: 1 }),
    ]);

    const points = await runQuery(listBattingTrend, { game });

    // OBP 5/7 plus SLG 9/4.
    expect(points.map(point => formatBattingRate(point.ops))).toEqual([
      '2.964',
    ]);
  });

  test('orders a doubleheader by creation time', async () => {
    const game = [
      { ...buildGame(withHits(0)), createdAt: '2026-09-13T08:00:00.000Z' },
      { ...buildGame(withHits(4)), createdAt: '2026-09-13T05:00:00.000Z' },
    ];

    const points = await runQuery(listBattingTrend, { game });

    expect(formatAverages(points)).toEqual(['1.000', '.500']);
  });

  test('samples 1,000 games without leaving any out of the average', async () => {
    const game = buildDailyGames(
      Array.from({ length: 1000 }, (_, index) => withHits(index % 2)),
    );

    const points = await runQuery(listBattingTrend, { game });

    expect(points).toHaveLength(200);
    expect(points.at(-1)).toMatchObject({
      id: game[999].id,
      avg: { numerator: 500, denominator: 4000 },
    });
  });
});

test('the ERA trend carries runs allowed before the first out', async () => {
  const game = buildDailyGames([
    withPitching({ outs: 0, r: 2, er: 2 }),
    withHits(1),
    withPitching({ outs: 19 }),
    withPitching({ outs: 21, r: 1, er: 1 }),
  ]);

  const points = await runQuery(listPitchingTrend, { game });

  // 54/19 and 81/40.
  expect(points.map(point => formatEra(point.era))).toEqual(['2.84', '2.03']);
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
    expect(getRateChange('avg', withHits(1, 3), withHits(2, 3))).toEqual({
      direction: 'up',
      isImprovement: true,
      amount: '.334',
    });
  });

  test('is an improvement when ERA falls', () => {
    const previous = withPitching({ outs: 6, er: 1 });
    const current = withPitching({ outs: 27, er: 3 });

    expect(getRateChange('era', previous, current)).toEqual({
      direction: 'down',
      isImprovement: true,
      amount: '1.50',
    });
  });

  test('is null when a season has no at-bat', () => {
    expect(getRateChange('avg', withHits(0, 0), withHits(1))).toBeNull();
  });
});
