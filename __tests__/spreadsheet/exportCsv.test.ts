import fc from 'fast-check';

import {
  BATTING_COUNT_NAMES,
  PLATE_APPEARANCE_RESULTS,
} from '@/domain/battingLine';
import { GAME_TYPES, gameFieldsSchema, HOME_AWAY_VALUES } from '@/domain/game';
import {
  PITCHING_COUNT_NAMES,
  PITCHING_DECISIONS,
} from '@/domain/pitchingLine';

import {
  buildGame,
  buildOtherPlayer,
  buildPlayer,
  buildPractice,
  buildTeam,
  createTestContext,
} from '../support/testContext';
import { exportFile, importFile, listGames } from './spreadsheetSupport';

async function exportText(records, type, language = 'en') {
  return Buffer.from(
    await exportFile(await createTestContext(records), type, language),
  ).toString();
}

test('a Korean export starts with a byte order mark and Korean headers', async () => {
  expect(await exportText({ game: [buildGame()] }, 'game', 'ko')).toMatch(
    /^\ufeff날짜,시즌,팀,상대 팀,/,
  );
});

test.each(['=1+1', '+82 10', '-2 runs', '@home', '=1\n+1'])(
  'the memo %j is exported as text',
  async memo => {
    expect(await exportText({ game: [buildGame({ memo })] }, 'game')).toContain(
      `,"'${memo}"\r\n`,
    );
  },
);

test('a practice is one row', async () => {
  const practice = buildPractice({
    focus: ['batting', 'running'],
    swings: 80,
    notes: '=tired',
  });

  expect(
    (await exportText({ practice: [practice] }, 'practice')).split('\r\n'),
  ).toEqual([
    '\ufeffDate,Title,Minutes,Focus,Swings,Pitches,Notes',
    '2026-09-10,Batting cage,60,"Batting, Running",80,,"\'=tired"',
    '',
  ]);
});

test("another card's games are not exported", async () => {
  const otherPlayer = buildOtherPlayer();
  const records = {
    player: [buildPlayer(), otherPlayer],
    game: [buildGame({ playerId: otherPlayer.id })],
  };

  expect(await exportText(records, 'game')).not.toContain('River Cats');
});

describe('export, then import', () => {
  const teams = [
    buildTeam({ name: '=Herons' }),
    buildTeam({ name: '마포, 여우' }),
  ];
  const count = fc.oneof(fc.constant(0), fc.nat(40));
  const text = fc
    .array(
      fc.constantFrom(
        ...'=+-@\'",;|\t\n aÁ가⚾1',
        'vs ',
        'Total',
        '합계',
        'N/A',
      ),
      { minLength: 1, maxLength: 7 },
    )
    .map(parts => parts.join('').trim())
    .filter(Boolean);

  function createCounts(names) {
    return Object.fromEntries(names.map(name => [name, count]));
  }

  const battingLine = fc
    .record({
      ...createCounts(BATTING_COUNT_NAMES),
      plateAppearanceResults: fc.array(
        fc.constantFrom(...PLATE_APPEARANCE_RESULTS),
        { maxLength: 5 },
      ),
    })
    .map(line => {
      const h = line.h + line.doubles + line.triples + line.hr;
      const ab = line.ab + h;
      return {
        ...line,
        h,
        ab,
        pa: line.pa + ab + line.bb + line.hbp + line.sf + line.sh,
      };
    });
  const pitchingLine = fc
    .record({
      ...createCounts(PITCHING_COUNT_NAMES),
      pitches: fc.option(count),
      decision: fc.constantFrom(...PITCHING_DECISIONS),
    })
    .map(line => ({ ...line, r: line.r + line.er }));
  const game = fc.record({
    teamId: fc.constantFrom(null, ...teams.map(team => team.id)),
    date: fc.constantFrom(
      '1950-01-02',
      '2024-02-29',
      '2026-04-05',
      '2026-12-31',
    ),
    season: fc.integer({ min: 1950, max: 2100 }),
    opponent: text,
    venue: fc.option(text),
    homeAway: fc.constantFrom(...HOME_AWAY_VALUES),
    gameType: fc.constantFrom(...GAME_TYPES),
    teamScore: fc.option(count),
    oppScore: fc.option(count),
    memo: fc.option(text),
    batting: fc.option(battingLine),
    pitching: fc.option(pitchingLine),
  });

  async function listGameFields(context) {
    return (await listGames(context)).map(record =>
      gameFieldsSchema.parse(record),
    );
  }

  test.each(['en', 'ko'])('reproduces every game, in order, in %s', language =>
    fc.assert(
      fc.asyncProperty(
        fc.array(game, { minLength: 1, maxLength: 30, size: 'max' }),
        async games => {
          const source = await createTestContext({
            team: teams,
            game: games.map(buildGame),
          });
          const target = await createTestContext({ team: teams });

          await importFile(target, await exportFile(source, 'game', language));

          expect(await listGameFields(target)).toEqual(
            await listGameFields(source),
          );
        },
      ),
      { seed: 7, numRuns: 20 },
    ),
  );
});
