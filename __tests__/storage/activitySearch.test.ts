import { ACTIVITY_PAGE_SIZE, getActivityPage } from '@/storage/activityQueries';

import {
  buildGame,
  buildPractice,
  createTestContext,
  PLAYER_ID,
} from '../support/testContext';

function readPage({ database }, filter, cursor = null) {
  return database.read(connection =>
    getActivityPage(connection, { playerId: PLAYER_ID, ...filter }, cursor),
  );
}

function getIds(page) {
  return page.activities.map(activity => activity.record.id);
}

async function searchOpponents(opponents, searchText) {
  const game = opponents.map(opponent => buildGame({ opponent }));
  const page = await readPage(await createTestContext({ game }), {
    searchText,
  });
  return page.activities.map(activity => activity.record.opponent);
}

test.each([
  ['game', 'opponent', buildGame],
  ['game', 'venue', buildGame],
  ['game', 'memo', buildGame],
  ['practice', 'title', buildPractice],
  ['practice', 'notes', buildPractice],
])('a %s is found by part of its %s', async (type, field, buildRecord) => {
  const record = buildRecord({ [field]: 'East Harbor 2' });
  const context = await createTestContext({ [type]: [record, buildRecord()] });

  const page = await readPage(context, { searchText: 'Harb' });

  expect(getIds(page)).toEqual([record.id]);
});

test.each([...'%_\\*?[]^-"'])('%s is literal text', async character => {
  const opponent = `A${character}B`;

  expect(await searchOpponents([opponent, 'AxB', 'AB'], opponent)).toEqual([
    opponent,
  ]);
});

test.each([
  ['River Cats', 'rIVER cATS'],
  ['Águilas', 'águilas'],
  ['Straße', 'STRAßE'],
  ['리버캣츠', '버캣'],
  ['리버캣츠'.normalize('NFD'), '버캣'],
  ["St. Mary's", 'mary’s'],
  ['Cats 🐱', '🐱'],
])('%s is found by %s', async (opponent, searchText) => {
  expect(await searchOpponents([opponent, 'Owls'], searchText)).toEqual([
    opponent,
  ]);
});

test('a text longer than any field matches nothing', async () => {
  expect(await searchOpponents(['a'], 'a'.repeat(100_000))).toEqual([]);
});

test('a search applies the type and season filters', async () => {
  const game = buildGame({ memo: 'bunt', season: 2025 });
  const context = await createTestContext({
    game: [game, buildGame({ memo: 'bunt', season: 2026 })],
    practice: [buildPractice({ notes: 'bunt', date: '2025-05-01' })],
  });

  const page = await readPage(context, {
    searchText: 'bunt',
    type: 'game',
    season: 2025,
  });

  expect(getIds(page)).toEqual([game.id]);
});

test('paging visits every match once', async () => {
  const length = ACTIVITY_PAGE_SIZE + 5;
  const matches = Array.from({ length }, () => buildGame({ opponent: 'Owls' }));
  const others = Array.from({ length }, () => buildGame({ opponent: 'Cats' }));
  const context = await createTestContext({ game: [...matches, ...others] });
  const filter = { searchText: 'owls' };

  const firstPage = await readPage(context, filter);
  const secondPage = await readPage(context, filter, firstPage.nextCursor);

  expect([firstPage, secondPage].flatMap(getIds).sort()).toEqual(
    matches.map(({ id }) => id).sort(),
  );
});

test("a search omits the month's win-loss record", async () => {
  const game = buildGame({ opponent: 'Owls', teamScore: 1, oppScore: 0 });

  const page = await readPage(await createTestContext({ game: [game] }), {
    searchText: 'owls',
  });

  expect(page.teamRecordsByMonth).toEqual({});
});
