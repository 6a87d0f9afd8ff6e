import { analyzeFile, convertFile } from './spreadsheetSupport';

const HEADER = 'Date,Opp,AB,H';
const GAME = '2026-04-05,Owls,4,2';

test.each([
  '',
  ',,,',
  'May games',
  HEADER,
  'Total,,4,2',
  '합계,,4,2',
  ',Season totals,4,2',
])('skips the row %j', async row => {
  const { games, refusedRows } = await convertFile([
    'My season',
    HEADER,
    GAME,
    row,
    GAME,
  ]);

  expect([games.length, refusedRows]).toEqual([2, []]);
});

test('skips a last row of sums that has no label', async () => {
  const { games, refusedRows } = await convertFile([HEADER, GAME, ',,4,2']);

  expect([games.length, refusedRows]).toEqual([1, []]);
});

test('refuses a game that has no date', async () => {
  const { refusedRows } = await convertFile([HEADER, GAME, ',Cats,3,1']);

  expect(refusedRows).toMatchObject([
    { rowNumber: 3, problem: { field: 'date' } },
  ]);
});

test('numbers a refused row as Excel does, with the rule that it breaks', async () => {
  const { refusedRows } = await convertFile([
    'My season',
    '',
    HEADER,
    GAME,
    '',
    '2026-04-12,Cats,2,3',
  ]);

  expect(refusedRows).toMatchObject([
    {
      rowNumber: 6,
      problem: { issue: { params: { rule: 'hitsExceedAtBats' } } },
    },
  ]);
});

test('refuses a row that an unquoted comma has shifted', async () => {
  const { refusedRows } = await convertFile([HEADER, '2026-04-05,Owls,2,4,1']);

  expect(refusedRows).toEqual([
    { rowNumber: 2, problem: { reason: 'extraCells' } },
  ]);
});

test('does not read a second table with the columns of the first', async () => {
  const { refusedRows } = await convertFile([
    HEADER,
    GAME,
    '',
    'Date,Opp,IP,ER',
    '2026-04-05,Owls,6,2',
  ]);

  expect(refusedRows).toEqual([
    { rowNumber: 5, problem: { reason: 'otherTable' } },
  ]);
});

test("takes only the chosen player's rows from a team sheet", async () => {
  const lines = [`Name,${HEADER}`, `Jiho,${GAME}`, 'Mina,2026-04-05,Owls,3,0'];

  const { games } = await convertFile(lines, { playerName: 'Mina' });

  expect(games).toMatchObject([{ batting: { ab: 3 } }]);
});

test('a row with an empty name belongs to the player above it', async () => {
  const lines = [
    `Name,${HEADER}`,
    `Jiho,${GAME}`,
    `,${GAME}`,
    'Mina,2026-04-05,Owls,3,0',
  ];

  const { games } = await convertFile(lines, { playerName: 'Mina' });

  expect(games).toMatchObject([{ batting: { ab: 3 } }]);
});

describe('dates without a year', () => {
  const ROW = 'Apr 5,Owls,4,2';
  const MULTI_YEAR_FILES = [
    ['year headings', ['2024 시즌', HEADER, ROW, ROW, '2025', ROW]],
    [
      'merged season cells',
      [`Year,${HEADER}`, `2024,${ROW}`, `,${ROW}`, `2025,${ROW}`],
    ],
    [
      'two-digit seasons',
      [`시즌,${HEADER}`, `24,${ROW}`, `24,${ROW}`, `25시즌,${ROW}`],
    ],
  ];

  test.each(MULTI_YEAR_FILES)('take their years from %s', async (_, lines) => {
    const { games } = await convertFile(lines);

    expect(games.map(game => game.date)).toEqual([
      '2024-04-05',
      '2024-04-05',
      '2025-04-05',
    ]);
  });

  test.each(MULTI_YEAR_FILES)('need no question with %s', async (_, lines) => {
    expect((await analyzeFile(lines)).needsYear).toBe(false);
  });

  test.each(['Herons since 1998', '2024,,40,12'])(
    'take no year from the row %j',
    async row => {
      expect((await analyzeFile([HEADER, row, ROW])).needsYear).toBe(true);
    },
  );
});

test('an empty season cell does not change the season of a full date', async () => {
  const { games } = await convertFile([
    `Season,${HEADER}`,
    `2025,${GAME}`,
    `,${GAME}`,
  ]);

  expect(games.map(game => game.season)).toEqual([2025, 2026]);
});

test.each(['260405', '2026-04-05 G2', '2026.4.5 (일) 2차전'])(
  'reads the date %j',
  async date => {
    const { games } = await convertFile([HEADER, `${date},Owls,4,2`], {
      dateOrder: 'yearFirst',
    });

    expect(games).toMatchObject([{ date: '2026-04-05' }]);
  },
);
