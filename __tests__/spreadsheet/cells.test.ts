import { parseInnings } from '@/spreadsheet/cellValues';

import { analyzeFile, convertFile, convertRow } from './spreadsheetSupport';

function createDateFile(...dates) {
  return ['Date,Opp', ...dates.map(date => `"${date}",Owls`)];
}

describe('dates', () => {
  test.each([
    '2026-04-15',
    '2026. 4. 15.',
    '2026년 4월 15일 (수)',
    '26년 4월 15일',
    '20260415',
    '2026-04-15T19:30:00Z',
    '2026. 4. 15 오후 7:30',
    'Wed, Apr 15, 2026',
    '15 April 2026',
    '15-Apr-26',
    '4/15/2026',
    '15.04.2026',
    '46127',
  ])('reads %s', async cell => {
    const { games } = await convertFile(createDateFile(cell));

    expect(games).toMatchObject([{ date: '2026-04-15', season: 2026 }]);
  });

  test.each(['15-Apr', 'Apr 15 (2)', '4월 15일', '4/15'])(
    'gives %s the chosen year',
    async cell => {
      const { games } = await convertFile(createDateFile(cell), { year: 2012 });

      expect(games).toMatchObject([{ date: '2012-04-15' }]);
    },
  );

  test('asks for the year when a date has none', async () => {
    expect(
      await analyzeFile(createDateFile('2026-04-05', '15-Apr')),
    ).toMatchObject({ needsYear: true });
  });

  test('takes the year from a season column', async () => {
    const { games } = await convertFile(['Year,Date,Opp', '2019,Apr 15,Owls']);

    expect(games).toMatchObject([{ date: '2019-04-15' }]);
  });

  test.each([
    [
      ['04/05/2026', '04/12/2026'],
      ['monthFirst', 'dayFirst'],
    ],
    [['04/05/2026', '13/05/2026'], ['dayFirst']],
    [
      ['04/13/2026', '13/05/2026'],
      ['monthFirst', 'dayFirst'],
    ],
    [['26.04.05'], ['dayFirst', 'yearFirst']],
    [['5/5/2026', '2026-05-06'], ['monthFirst']],
  ])('the dates %j leave the orders %j', async (dates, dateOrders) => {
    expect(await analyzeFile(createDateFile(...dates))).toMatchObject({
      dateOrders,
    });
  });

  test.each(['2026-02-30', 'soon', '2028-01-01', '1949-04-05'])(
    'refuses %s',
    async cell => {
      const { refusedRows } = await convertFile(
        createDateFile('2026-04-05', cell),
      );

      expect(refusedRows).toMatchObject([{ rowNumber: 3 }]);
    },
  );
});

test.each([
  ['6', 18],
  ['6.0', 18],
  ['6.1', 19],
  ['6,1', 19],
  ['6.10', 19],
  ['6.333', 19],
  ['6 1/3', 19],
  ['6⅓', 19],
  ['6.2', 20],
  ['6.67', 20],
  ['⅔', 2],
  ['.2', 2],
  ['5 2/3이닝', 17],
  ['6.5', null],
  ['6.12', null],
  ['61/3', null],
])('the innings %s are %s outs', (cell, outs) => {
  expect(parseInnings(cell)).toBe(outs);
});

describe('results', () => {
  test.each([
    ['W7-6', 7, 6],
    ['L 4-1', 1, 4],
    ['L1-4 (10)', 1, 4],
    ['승 7:4', 7, 4],
    ['3:5 패', 3, 5],
    ['T9-9', 9, 9],
    ['2-8', 2, 8],
    ['W', null, null],
  ])('reads %s', async (cell, teamScore, oppScore) => {
    expect((await convertRow('Result', cell)).game).toMatchObject({
      teamScore,
      oppScore,
    });
  });

  test('a result column orders the score column', async () => {
    expect((await convertRow('W/L,Score', 'L,4-1')).game).toMatchObject({
      teamScore: 1,
      oppScore: 4,
    });
  });

  test('refuses a win with the lower score', async () => {
    const { problem } = await convertRow(
      'Result,Our score,Their score',
      'W,1,4',
    );

    expect(problem).toEqual({ reason: 'resultMismatch' });
  });
});

test.each([
  ['@ OAK', 'OAK', 'away'],
  ['vs TB', 'TB', 'home'],
  ['Athletics', 'Athletics', 'home'],
])('reads the opponent %s', async (cell, opponent, homeAway) => {
  const { games } = await convertFile(['Date,Opp', `2026-04-05,${cell}`]);

  expect(games).toMatchObject([{ opponent, homeAway }]);
});

test.each([
  ['vs Owls', 'Home', 'home'],
  ['@ Owls', 'Away', 'away'],
  ['vs Owls', 'Away', 'away'],
  ['@ Owls', '', 'away'],
])(
  'removes the prefix of %s beside the home/away cell %j',
  async (opponentCell, homeAwayCell, homeAway) => {
    const { games } = await convertFile([
      'Date,Opp,H/A',
      `2026-04-05,${opponentCell},${homeAwayCell}`,
    ]);

    expect(games).toMatchObject([{ opponent: 'Owls', homeAway }]);
  },
);

test('derives PA when it is absent', async () => {
  expect(
    (await convertRow('AB,BB,HBP,SF,SH', '2,1,1,1,1')).game.batting.pa,
  ).toBe(6);
});

test('derives AB when it is absent', async () => {
  expect((await convertRow('PA,H,BB', '5,2,1')).game.batting.ab).toBe(4);
});

test('reads a decision with its season record', async () => {
  expect((await convertRow('IP,Dec', '7,W(1-1)')).game.pitching.decision).toBe(
    'W',
  );
});

test('zeros and dashes in the pitching columns are a game without pitching', async () => {
  expect(
    (await convertRow('타수,이닝,피안타,실점', '4,0,-,0')).game.pitching,
  ).toBeNull();
});

test.each(['1.5', '-1', 'two', '1.000'])('refuses the count %s', async cell => {
  expect((await convertRow('AB', cell)).problem).toEqual({
    reason: 'unreadable',
    field: 'batting.ab',
    cell,
  });
});

test('refuses pitching counts that have no innings', async () => {
  expect((await convertRow('IP,ER', ',3')).problem).toEqual({
    reason: 'missingInnings',
  });
});

test('reads decomposed Hangul and no-break spaces as plain text', async () => {
  const { game } = await convertRow(
    '구장,결과',
    '난지\u00a02,승 7:4'.normalize('NFD'),
  );

  expect(game).toMatchObject({ venue: '난지 2', teamScore: 7 });
});
