import type { BattingCounts } from './battingLine';
import { type Game, type GameResult, getGameResult } from './game';
import type {
  PitchingCounts,
  PitchingDecision,
  PitchingLine,
} from './pitchingLine';

/** An unlikely combination of counts. A hint never blocks saving. */
export type LineHint =
  | 'hitsAndStrikeoutsExceedAtBats'
  | 'homeRunsExceedRuns'
  | 'homeRunsAndFliesExceedRbi'
  | 'homeRunsExceedHitsAllowed'
  | 'homeRunsExceedRunsAllowed'
  | 'runsExceedTeamScore'
  | 'runsAllowedExceedOppScore'
  | 'decisionContradictsResult';

type Score = Pick<Game, 'teamScore' | 'oppScore'>;

/** A hold can be earned in a game that is later lost or tied. */
const RESULT_BY_DECISION: Partial<Record<PitchingDecision, GameResult>> = {
  W: 'W',
  S: 'W',
  L: 'L',
};

export function getBattingHints(line: BattingCounts): LineHint[] {
  const hints: LineHint[] = [];
  // H > AB alone is a validation error and needs no second message.
  if (line.h <= line.ab && line.h + line.so > line.ab) {
    hints.push('hitsAndStrikeoutsExceedAtBats');
  }
  if (line.hr > line.r) {
    hints.push('homeRunsExceedRuns');
  }
  if (line.hr + line.sf > line.rbi) {
    hints.push('homeRunsAndFliesExceedRbi');
  }
  return hints;
}

export function getPitchingHints(
  line: Pick<PitchingCounts, 'h' | 'r' | 'hr'>,
): LineHint[] {
  const hints: LineHint[] = [];
  if (line.hr > line.h) {
    hints.push('homeRunsExceedHitsAllowed');
  }
  if (line.hr > line.r) {
    hints.push('homeRunsExceedRunsAllowed');
  }
  return hints;
}

export function getBattingScoreHints(
  line: Pick<BattingCounts, 'r' | 'rbi'>,
  { teamScore }: Score,
): LineHint[] {
  return teamScore !== null && Math.max(line.r, line.rbi) > teamScore
    ? ['runsExceedTeamScore']
    : [];
}

export function getPitchingScoreHints(
  line: Pick<PitchingLine, 'r' | 'decision'>,
  score: Score,
): LineHint[] {
  const hints: LineHint[] = [];
  if (score.oppScore !== null && line.r > score.oppScore) {
    hints.push('runsAllowedExceedOppScore');
  }
  const result = getGameResult(score);
  const expectedResult = RESULT_BY_DECISION[line.decision] ?? result;
  if (result !== 'none' && result !== expectedResult) {
    hints.push('decisionContradictsResult');
  }
  return hints;
}
