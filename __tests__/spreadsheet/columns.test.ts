import {
  correctColumns,
  listAmbiguousHeaders,
} from '@/spreadsheet/matchColumns';

import {
  analyzeFile,
  convertFile,
  convertRow,
  readTables,
} from './spreadsheetSupport';

test.each(['ab,h', 'At-Bats,HITS', '타수,안타', '타수(AB),안타 (개)'])(
  'matches the headers %s',
  async headers => {
    const { game } = await convertRow(headers, '4,2');

    expect(game.batting).toMatchObject({ ab: 4, h: 2 });
  },
);

test.each([
  ['H/AB', '2/4'],
  ['H-AB', '2-4'],
  ['H/AB', '2-for-4'],
  ['AB-H', '4-2'],
  ['타수/안타', '4/2'],
  ['AB,H,H/AB', '4,2,.500'],
  ['AB,1B,2B,3B,HR', '4,1,,,1'],
  ['타수,1루타,2루타', '4,,2'],
  ['AB,H,1B', '4,2,1'],
])(
  'the columns %s with %s give 2 hits in 4 at-bats',
  async (headers, cells) => {
    const { game } = await convertRow(headers, cells);

    expect(game.batting).toMatchObject({ ab: 4, h: 2 });
  },
);

test('an H/AB cell with more hits than at-bats is refused', async () => {
  const { problem } = await convertRow('H/AB', '4/2');

  expect(problem).toMatchObject({ reason: 'invalid', field: 'batting.h' });
});

test.each(['BB%', 'K/9', 'Runs (team)', 'IBB'])(
  'does not import the column %s',
  async header => {
    const { fields } = await analyzeFile([
      `Date,Opp,${header}`,
      '2026-04-05,Owls,1',
    ]);

    expect(fields).toEqual(['date', 'opponent', null]);
  },
);

test('a correction moves a field from one column to another', () => {
  const fields = correctColumns(
    ['date', 'batting.h', null],
    [{ columnIndex: 2, field: 'batting.h' }],
  );

  expect(fields).toEqual(['date', null, 'batting.h']);
});

test('an unnamed column of @ marks gives home or away', async () => {
  const { game } = await convertRow(',AB', '@,4');

  expect(game.homeAway).toBe('away');
});

test('a Location column of Home and Away gives home or away', async () => {
  const { game } = await convertRow('Location', 'Away');

  expect(game).toMatchObject({ homeAway: 'away', venue: null });
});

test.each([
  ['날짜,상대,타격,,', ',,타수,안타,홈런', '2026-04-05,아울스,4,2,1'],
  ['날짜,상대,구장,타격,', ',,,타수,안타', '2026-04-05,아울스,난지,4,2'],
])('joins the header rows %j and %j', async (...lines) => {
  const { games, refusedRows } = await convertFile(lines);

  expect([games, refusedRows]).toMatchObject([
    [{ batting: { ab: 4, h: 2 } }],
    [],
  ]);
});

test("a second result column after the innings is the pitcher's decision", async () => {
  const { game } = await convertRow('결과,이닝,승패', '승 7:4,6,승');

  expect(game.pitching.decision).toBe('W');
});

describe('one column for each decision', () => {
  test.each([
    ['W,L,SV,HLD', '1,0,0,0', 'W'],
    ['W,L,SV,HLD', '0,1,0,0', 'L'],
    ['W,L,SV,HLD', '0,0,0,0', 'none'],
    ['승,패,세,홀', ',,1,', 'S'],
    ['승,패,세,홀', '-,-,-,O', 'H'],
  ])('%s with %s gives %s', async (headers, cells, decision) => {
    const { game } = await convertRow(`${headers},IP`, `${cells},2`);

    expect(game.pitching.decision).toBe(decision);
  });

  test('is read in a file with a totals row', async () => {
    const { games } = await convertFile([
      'Date,Opp,IP,W',
      '2026-04-05,Owls,6,1',
      '2026-04-12,Cats,5,1',
      'Total,,11,2',
    ]);

    expect(games.map(game => game.pitching.decision)).toEqual(['W', 'W']);
  });

  test.each([
    ['running totals', '6,2,1'],
    ["the team's result in a game without pitching", ',1,0'],
  ])('is not imported if it holds %s', async (_, cells) => {
    const { fields } = await analyzeFile([
      'Date,Opp,IP,W,L',
      `2026-04-05,Owls,${cells}`,
    ]);

    expect(fields).toEqual(['date', 'opponent', 'pitching.outs', null, null]);
  });

  test('refuses a row with two decisions', async () => {
    const { problem } = await convertRow('IP,W,SV', '2,1,1');

    expect(problem).toEqual({ reason: 'multipleDecisions' });
  });
});

describe('names that batters and pitchers share', () => {
  async function listQuestionHeaders(headers) {
    const [table] = await readTables([
      `Date,Opp,${headers}`,
      '2026-04-05,Owls',
    ]);
    return listAmbiguousHeaders(table);
  }

  test('are a question in a file with both AB and IP', async () => {
    expect(await listQuestionHeaders('IP,H,R,AB')).toEqual(['H', 'R']);
  });

  test.each(['AB,H', 'IP,H', 'AB,H,IP,H', '타수,안타,이닝,피안타'])(
    'are no question in %s',
    async headers => {
      expect(await listQuestionHeaders(headers)).toEqual([]);
    },
  );

  test("in a pitcher's log leave no batting line", async () => {
    const { game } = await convertRow('IP,H,AB,2B', '6,5,24,2', {
      owner: 'pitching',
    });

    expect(game).toMatchObject({ batting: null, pitching: { outs: 18, h: 5 } });
  });

  test('follow their position when they occur twice', async () => {
    const { game } = await convertRow('IP,H,SO,AB,H,SO', '6,5,7,4,2,1');

    expect(game).toMatchObject({
      batting: { h: 2, so: 1 },
      pitching: { h: 5, so: 7 },
    });
  });

  test('give their second occurrence to the other line', async () => {
    const { game } = await convertRow('AB,H,H,IP', '4,2,5,6');

    expect(game).toMatchObject({ batting: { h: 2 }, pitching: { h: 5 } });
  });

  test('are batting beside their Korean pitching names', async () => {
    const { game } = await convertRow(
      '이닝,피안타,타수,볼넷,안타',
      '6,5,4,1,2',
    );

    expect(game).toMatchObject({
      batting: { h: 2, bb: 1 },
      pitching: { h: 5, bb: 0 },
    });
  });
});

test("득점 and 실점 without innings are the game's score", async () => {
  const { game } = await convertRow('득점,실점,타수', '7,4,3');

  expect(game).toMatchObject({
    teamScore: 7,
    oppScore: 4,
    batting: { r: 0 },
    pitching: null,
  });
});

test("득점 and 실점 before both lines are the game's score", async () => {
  const { game } = await convertRow('득점,실점,타수,이닝,자책', '7,4,3,2,1');

  expect(game).toMatchObject({
    teamScore: 7,
    oppScore: 4,
    batting: { r: 0 },
    pitching: { r: 1 },
  });
});

describe('사사구', () => {
  test('alone is a question', async () => {
    const analysis = await analyzeFile([
      '날짜,상대,타수,사사구',
      '2026-04-05,아울스,3,2',
    ]);

    expect(analysis.combinedWalksHeader).toBe('사사구');
  });

  test.each([
    ['walks', 2],
    ['omit', 0],
  ])(
    'with the answer %s gives %i BB and still counts in PA',
    async (combinedWalks, bb) => {
      const { game } = await convertRow('타수,사사구', '3,2', {
        combinedWalks,
      });

      expect(game.batting).toMatchObject({ pa: 5, bb, hbp: 0 });
    },
  );

  test('beside 볼넷 gives HBP as the difference', async () => {
    const { game } = await convertRow('타수,볼넷,사사구', '2,1,3');

    expect(game.batting).toMatchObject({ bb: 1, hbp: 2 });
  });
});

test.each([
  ['AB,Safeties', '4,2', 'missingHits'],
  ['AB,H,Innings', '4,2,7', 'missingRuns'],
  ['IP,R', '6,2', 'missingEarnedRuns'],
  ['Result', 'W', 'missingScores'],
])(
  'the columns %s are reported as incomplete',
  async (headers, cells, assumption) => {
    const analysis = await analyzeFile([
      `Date,Opp,${headers}`,
      `2026-04-05,Owls,${cells}`,
    ]);

    expect(analysis.assumptions).toEqual([assumption]);
  },
);
