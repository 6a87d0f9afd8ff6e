import { battingLineSchema } from '@/domain/battingLine';
import { getBattingHints, getPitchingHints } from '@/domain/lineHints';
import { pitchingLineSchema } from '@/domain/pitchingLine';

import { buildBattingLine, buildPitchingLine } from '../support/testContext';

function getViolations(schema, line) {
  const issues = schema.safeParse(line).error?.issues ?? [];
  return issues.map(
    issue => `${issue.path}: ${issue.params?.rule ?? issue.code}`,
  );
}

function checkBatting(counts) {
  const line = buildBattingLine(counts);
  return {
    errors: getViolations(battingLineSchema, line),
    hints: getBattingHints(line),
  };
}

function checkPitching(counts) {
  const line = buildPitchingLine(counts);
  return {
    errors: getViolations(pitchingLineSchema, line),
    hints: getPitchingHints(line),
  };
}

describe('rules that block saving', () => {
  test.each([
    [{ pa: 2, ab: 2, h: 3 }, 'h: hitsExceedAtBats'],
    [
      { pa: 4, ab: 4, h: 2, doubles: 1, triples: 1, hr: 1 },
      'h: extraBaseHitsExceedHits',
    ],
    [
      { pa: 4, ab: 2, bb: 1, hbp: 1, sf: 1 },
      'pa: outcomesExceedPlateAppearances',
    ],
    [{ pa: 2, ab: 2, sh: 1 }, 'pa: outcomesExceedPlateAppearances'],
    [{ sb: -1 }, 'sb: too_small'],
    [{ r: 1.5 }, 'r: invalid_type'],
  ])('batting %j is refused with %s', (counts, expected) => {
    expect(checkBatting(counts).errors).toEqual([expected]);
  });

  test('more earned runs than runs are refused', () => {
    expect(checkPitching({ r: 1, er: 2 }).errors).toEqual([
      'er: earnedRunsExceedRuns',
    ]);
  });
});

describe('unlikely lines that save with a hint', () => {
  test.each([
    [{ pa: 3, ab: 3, h: 2, so: 2 }, 'hitsAndStrikeoutsExceedAtBats'],
    [{ pa: 1, ab: 1, h: 1, hr: 1, rbi: 1 }, 'homeRunsExceedRuns'],
    [
      { pa: 2, ab: 1, h: 1, hr: 1, sf: 1, r: 1, rbi: 1 },
      'homeRunsAndFliesExceedRbi',
    ],
  ])('batting %j hints %s', (counts, hint) => {
    expect(checkBatting(counts)).toEqual({ errors: [], hints: [hint] });
  });

  test.each([
    [{ hr: 1, r: 1 }, 'homeRunsExceedHitsAllowed'],
    [{ hr: 1, h: 1 }, 'homeRunsExceedRunsAllowed'],
  ])('pitching %j hints %s', (counts, hint) => {
    expect(checkPitching(counts)).toEqual({ errors: [], hints: [hint] });
  });
});

describe('real lines that save without a hint', () => {
  test.each([
    ['a run with no plate appearance', { r: 1 }],
    ['a steal with no plate appearance', { sb: 1 }],
  ])('%s', (_title, counts) => {
    expect(checkBatting(counts)).toEqual({ errors: [], hints: [] });
  });

  test.each([
    ['earned runs with no outs', { r: 5, er: 5 }],
    ['more strikeouts than outs', { outs: 3, so: 4 }],
    ['more than 27 outs', { outs: 36 }],
  ])('%s', (_title, counts) => {
    expect(checkPitching(counts)).toEqual({ errors: [], hints: [] });
  });
});
