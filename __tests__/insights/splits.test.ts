import { getRecentForm, getSplitPage } from '@/storage/splitQueries';

import { buildGame } from '../support/testContext';
import { buildDailyGames, runQuery, buildHitFields } from './support';

const game = [
  buildGame({ date: '2025-05-04', opponent: 'Bears', ...buildHitFields(1) }),
  buildGame({ date: '2026-04-05', opponent: 'Owls', ...buildHitFields(2) }),
  buildGame({
    date: '2026-05-03',
    opponent: 'owls',
    homeAway: 'away',
    ...buildHitFields(3, 5),
  }),
];

async function describeSplits(kind, filter = {}) {
  const { splits } = await runQuery(getSplitPage, { game }, filter, kind, 30);
  return splits.map(
    ({ key, batting }) => `${key.toLowerCase()} ${batting.h}/${batting.ab}`,
  );
}

describe('splits', () => {
  test('put home games before away games', async () => {
    expect(await describeSplits('homeAway')).toEqual(['home 3/8', 'away 3/5']);
  });

  test('by month cover only the selected season', async () => {
    expect(await describeSplits('month', { season: 2026 })).toEqual([
      '2026-04 2/4',
      '2026-05 3/5',
    ]);
  });

  test('by month combine the years of a career', async () => {
    expect(await describeSplits('month')).toEqual(['04 2/4', '05 4/9']);
  });

  test('by opponent ignore case and start with the most played', async () => {
    expect(await describeSplits('opponent')).toEqual(['owls 5/9', 'bears 1/4']);
  });

  test('report that groups remain past the limit', async () => {
    const page = await runQuery(getSplitPage, { game }, {}, 'opponent', 1);

    expect(page).toMatchObject({ splits: [{ gameCount: 2 }], hasMore: true });
  });
});

describe('recent form', () => {
  const sixGames = buildDailyGames([
    { ...buildHitFields(4), teamScore: 5, oppScore: 1 },
    { ...buildHitFields(1), teamScore: 5, oppScore: 4 },
    { ...buildHitFields(0), teamScore: 0, oppScore: 1 },
    { ...buildHitFields(2), teamScore: 2, oppScore: 2 },
    buildHitFields(0),
    buildHitFields(3),
  ]);

  test('sums the last five games', async () => {
    const { recentSummary } = await runQuery(getRecentForm, { game: sixGames });

    expect(recentSummary.batting).toMatchObject({ h: 6, ab: 20 });
  });

  test("counts every scored game in the team's record", async () => {
    const { teamRecord } = await runQuery(getRecentForm, { game: sixGames });

    expect(teamRecord).toEqual({ wins: 2, losses: 1, ties: 1 });
  });
});
