import {
  ACTIVITY_PAGE_SIZE,
  getActivityPage,
  listActivitySeasons,
} from '@/storage/activityQueries';

import {
  buildGame,
  buildPractice,
  createTestContext,
  PLAYER_ID,
  seedRecords,
} from '../support/testContext';

function readPage({ database }, filter = {}, cursor = null) {
  return database.read(connection =>
    getActivityPage(connection, { playerId: PLAYER_ID, ...filter }, cursor),
  );
}

function getIds(page) {
  return page.activities.map(activity => activity.record.id);
}

test('games and practices are mixed, newest first', async () => {
  const [oldGame, newGame] = [
    buildGame({ date: '2026-05-01' }),
    buildGame({ date: '2026-05-03' }),
  ];
  const practice = buildPractice({ date: '2026-05-02' });
  const context = await createTestContext({
    game: [oldGame, newGame],
    practice: [practice],
  });

  expect(getIds(await readPage(context))).toEqual([
    newGame.id,
    practice.id,
    oldGame.id,
  ]);
});

test('two games against one opponent on one day are ordered by creation', async () => {
  const [firstGame, secondGame] = [buildGame(), buildGame()];
  const context = await createTestContext({ game: [firstGame] });
  context.platform.clock.advanceTime(1);
  await seedRecords(context.database, { game: [secondGame] });

  expect(getIds(await readPage(context))).toEqual([
    secondGame.id,
    firstGame.id,
  ]);
});

test('paging visits every record once, even when all share a date', async () => {
  const date = '2026-05-01';
  const game = Array.from({ length: 45 }, () => buildGame({ date }));
  const practice = Array.from({ length: 45 }, () => buildPractice({ date }));
  const context = await createTestContext({ game, practice });

  const pages = [await readPage(context)];
  while (pages.at(-1).nextCursor) {
    pages.push(await readPage(context, {}, pages.at(-1).nextCursor));
  }

  expect(pages.flatMap(getIds).sort()).toEqual(
    [...game, ...practice].map(({ id }) => id).sort(),
  );
});

test("a month's record includes its games on later pages", async () => {
  const wins = ACTIVITY_PAGE_SIZE + 5;
  const game = Array.from({ length: wins }, () =>
    buildGame({ teamScore: 1, oppScore: 0 }),
  );

  const page = await readPage(await createTestContext({ game }));

  expect(page.teamRecordsByMonth).toEqual({
    '2026-09': { wins, losses: 0, ties: 0 },
  });
});

test("the season filter uses a game's season and a practice's year", async () => {
  const game = buildGame({ date: '2026-01-10', season: 2025 });
  const practice = buildPractice({ date: '2025-12-31' });
  const context = await createTestContext({
    game: [game, buildGame()],
    practice: [practice, buildPractice({ date: '2026-01-01' })],
  });

  expect(getIds(await readPage(context, { season: 2025 }))).toEqual([
    game.id,
    practice.id,
  ]);
});

test('the seasons include years that have only practices', async () => {
  const { database } = await createTestContext({
    game: [buildGame({ season: 2023 }), buildGame({ season: 2026 })],
    practice: [buildPractice({ date: '2024-03-01' })],
  });

  expect(
    await database.read(connection =>
      listActivitySeasons(connection, PLAYER_ID),
    ),
  ).toEqual([2026, 2024, 2023]);
});
