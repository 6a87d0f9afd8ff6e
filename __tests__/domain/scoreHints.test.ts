import {
  getBattingScoreHints,
  getPitchingScoreHints,
} from '@/domain/lineHints';

const WIN = { teamScore: 9, oppScore: 3 };
const LOSS = { teamScore: 3, oppScore: 9 };
const TIE = { teamScore: 3, oppScore: 3 };
const NO_SCORE = { teamScore: null, oppScore: null };

describe('a batting line', () => {
  test.each([
    ['runs', { r: 4, rbi: 0 }],
    ['RBI', { r: 0, rbi: 4 }],
  ])("gets a hint for more %s than the team's score", (_name, line) => {
    expect(getBattingScoreHints(line, LOSS)).toEqual(['runsExceedTeamScore']);
  });

  test.each([
    ['when it accounts for every run', LOSS],
    ['without a score', NO_SCORE],
  ])('gets no hint %s', (_title, score) => {
    expect(getBattingScoreHints({ r: 3, rbi: 3 }, score)).toEqual([]);
  });
});

describe('a pitching line', () => {
  test("gets a hint for more runs than the opponent's score", () => {
    expect(getPitchingScoreHints({ r: 4, decision: 'none' }, WIN)).toEqual([
      'runsAllowedExceedOppScore',
    ]);
  });

  test.each([
    ['W', LOSS],
    ['S', LOSS],
    ['L', WIN],
    ['W', TIE],
  ])('gets a hint for the decision %s at %j', (decision, score) => {
    expect(getPitchingScoreHints({ r: 0, decision }, score)).toEqual([
      'decisionContradictsResult',
    ]);
  });

  test.each([
    ['W', WIN],
    ['L', LOSS],
    ['H', LOSS],
    ['W', NO_SCORE],
  ])('gets no hint for the decision %s at %j', (decision, score) => {
    expect(getPitchingScoreHints({ r: 3, decision }, score)).toEqual([]);
  });
});
