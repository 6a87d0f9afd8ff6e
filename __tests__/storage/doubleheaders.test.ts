import { ACTIVITY_PAGE_SIZE, getActivityPage } from '@/storage/activityQueries';
import { getHomeSummary } from '@/storage/homeQueries';

import {
  buildGame,
  buildPlayer,
  createTestContext,
  PLAYER_ID,
  seedRecords,
} from '../support/testContext';

const firstGame = buildGame();
const secondGame = buildGame({ opponent: 'Comets' });

async function createDoubleheader(otherGames = []) {
  const { database, platform } = await createTestContext({
    game: [firstGame, ...otherGames],
  });
  platform.clock.advanceTime(1);
  await seedRecords(database, { game: [secondGame] });
  return database;
}

async function readGameNumbers(database, filter = {}) {
  const page = await database.read(connection =>
    getActivityPage(connection, { playerId: PLAYER_ID, ...filter }, null),
  );
  return page.gameNumbers;
}

test('only the games that share a day are numbered, in the order of entry', async () => {
  const database = await createDoubleheader([
    buildGame({ date: '2026-05-01' }),
  ]);

  expect(await readGameNumbers(database)).toEqual({
    [firstGame.id]: 1,
    [secondGame.id]: 2,
  });
});

test('a search that finds one game of the two keeps its number', async () => {
  const database = await createDoubleheader();

  const gameNumbers = await readGameNumbers(database, { searchText: 'Comets' });

  expect(gameNumbers[secondGame.id]).toBe(2);
});

test('a game is numbered when the other one is on the next page', async () => {
  const laterGames = Array.from({ length: ACTIVITY_PAGE_SIZE - 1 }, () =>
    buildGame({ date: '2026-09-14' }),
  );
  const database = await createDoubleheader(laterGames);

  expect((await readGameNumbers(database))[secondGame.id]).toBe(2);
});

test("another player's game on the same day is no doubleheader", async () => {
  const sibling = buildPlayer({
    id: '00000000-0000-4000-8000-0000000000aa',
    isDefault: false,
  });
  const { database } = await createTestContext({
    player: [buildPlayer(), sibling],
    game: [firstGame, buildGame({ playerId: sibling.id })],
  });

  expect(await readGameNumbers(database)).toEqual({});
});

test("Home's latest game has its number", async () => {
  const database = await createDoubleheader();

  const summary = await database.read(connection =>
    getHomeSummary(connection, PLAYER_ID, 2026),
  );

  expect(summary.latestGameNumber).toBe(2);
});
