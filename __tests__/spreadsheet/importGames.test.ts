import { createProgressReporter } from '@/progress';
import { undoImport } from '@/spreadsheet/importGames';

import {
  buildBattingLine,
  buildGame,
  buildOtherPlayer,
  buildPlayer,
  buildTeam,
  createTestContext,
} from '../support/testContext';
import { importFile, listGames } from './spreadsheetSupport';

const HEADER = 'Date,Opp,AB,H';
const FIRST_GAME = '2026-04-05,Owls,4,2';
const SECOND_GAME = '2026-04-05,Owls,3,0';
const STORED_GAME = buildGame({
  date: '2026-04-05',
  opponent: 'OWLS',
  batting: buildBattingLine({ pa: 5, ab: 5 }),
});

async function listAtBats(context) {
  return (await listGames(context)).map(game => game.batting.ab);
}

test('a doubleheader with equal lines stays two games', async () => {
  const context = await createTestContext();

  await importFile(context, [HEADER, FIRST_GAME, FIRST_GAME]);

  expect(await listAtBats(context)).toEqual([4, 4]);
});

test('a repeated import adds nothing', async () => {
  const context = await createTestContext();
  await importFile(context, [HEADER, FIRST_GAME, SECOND_GAME]);

  await importFile(context, [HEADER, FIRST_GAME, SECOND_GAME]);

  expect(await listAtBats(context)).toEqual([4, 3]);
});

test('a longer file adds only the missing game of a doubleheader', async () => {
  const context = await createTestContext();
  await importFile(context, [HEADER, SECOND_GAME]);

  await importFile(context, [HEADER, FIRST_GAME, SECOND_GAME]);

  expect((await listAtBats(context)).sort()).toEqual([3, 4]);
});

test('a stored game with other numbers is not added again', async () => {
  const context = await createTestContext({ game: [STORED_GAME] });

  await importFile(context, [HEADER, FIRST_GAME]);

  expect(await listAtBats(context)).toEqual([5]);
});

test('a similar game is added on request', async () => {
  const context = await createTestContext({ game: [STORED_GAME] });

  await importFile(context, [HEADER, FIRST_GAME], { includeSimilar: true });

  expect(await listGames(context)).toHaveLength(2);
});

test("another card's game is not a duplicate", async () => {
  const otherPlayer = buildOtherPlayer();
  const context = await createTestContext({
    player: [buildPlayer(), otherPlayer],
    game: [STORED_GAME],
  });

  await importFile(context, [HEADER, FIRST_GAME], { playerId: otherPlayer.id });

  expect(await listGames(context)).toHaveLength(2);
});

test('a newest-first file keeps the order of its doubleheader', async () => {
  const context = await createTestContext();

  await importFile(context, [
    HEADER,
    '2026-04-12,Cats,5,1',
    SECOND_GAME,
    FIRST_GAME,
  ]);

  expect(await listAtBats(context)).toEqual([4, 3, 5]);
});

test('a row goes to the team that it names, else to the chosen one', async () => {
  const teams = [buildTeam({ name: 'Herons' }), buildTeam({ name: 'Foxes' })];
  const context = await createTestContext({ team: teams });

  await importFile(
    context,
    [`Team,${HEADER}`, `herons,${FIRST_GAME}`, `BOS,${SECOND_GAME}`],
    { teamId: teams[1].id },
  );

  expect((await listGames(context)).map(game => game.teamId)).toEqual(
    teams.map(team => team.id),
  );
});

test('a failed write leaves none of the games', async () => {
  const context = await createTestContext();
  await context.platform.sqlDriver.executeStatement(
    "create trigger failInsert before insert on games when new.opponent = 'Cats' begin select raise(fail, 'disk'); end",
    [],
  );

  const importing = importFile(context, [
    HEADER,
    ...Array(150).fill(FIRST_GAME),
    '2026-04-12,Cats,5,1',
  ]);

  await expect(importing).rejects.toThrow();
  expect(await listGames(context)).toEqual([]);
});

test('undo deletes the imported games only', async () => {
  const context = await createTestContext({ game: [STORED_GAME] });
  const result = await importFile(context, [HEADER, '2026-04-12,Cats,3,1']);

  await undoImport(context.database, result, createProgressReporter());

  expect(await listGames(context)).toMatchObject([{ id: STORED_GAME.id }]);
});

describe('a pitching sheet after a batting sheet', () => {
  const PITCHING_SHEET = ['Date,Opp,Score,IP,ER', '2026-04-05,Owls,7-4,6,2'];

  async function listOuts(context) {
    return (await listGames(context)).map(game => game.pitching?.outs ?? null);
  }

  async function importBatting(rows) {
    const context = await createTestContext();
    await importFile(context, [`${HEADER},Score`, ...rows]);
    return context;
  }

  test('adds its line to the same game', async () => {
    const context = await importBatting([FIRST_GAME]);

    await importFile(context, PITCHING_SHEET);

    expect(await listGames(context)).toMatchObject([
      { batting: { ab: 4 }, pitching: { outs: 18 } },
    ]);
  });

  test('finds its game of a doubleheader by the score', async () => {
    const context = await importBatting([
      `${FIRST_GAME},1-2`,
      `${SECOND_GAME},7-4`,
    ]);

    await importFile(context, PITCHING_SHEET);

    expect(await listOuts(context)).toEqual([null, 18]);
  });

  test('changes neither game of a doubleheader without scores', async () => {
    const context = await importBatting([FIRST_GAME, SECOND_GAME]);

    await importFile(context, PITCHING_SHEET);

    expect(await listOuts(context)).toEqual([null, null]);
  });

  test('adds no line when two of its rows fit one game', async () => {
    const context = await importBatting([FIRST_GAME]);

    const { addedLines } = await importFile(context, [
      ...PITCHING_SHEET,
      '2026-04-05,Owls,1-2,3,0',
    ]);

    expect(addedLines).toEqual([]);
  });

  test('writes nothing when repeated', async () => {
    const context = await importBatting([FIRST_GAME]);
    await importFile(context, PITCHING_SHEET);

    expect(await importFile(context, PITCHING_SHEET)).toEqual({
      gameIds: [],
      addedLines: [],
    });
  });

  test('is undone without deleting the game', async () => {
    const context = await importBatting([FIRST_GAME]);
    const result = await importFile(context, PITCHING_SHEET);

    await undoImport(context.database, result, createProgressReporter());

    expect(await listGames(context)).toMatchObject([
      { batting: { ab: 4 }, pitching: null },
    ]);
  });
});
