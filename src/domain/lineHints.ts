import type { BattingCounts } from './battingLine';
import type { PitchingCounts } from './pitchingLine';

/** An unlikely combination of counts. A hint never blocks saving. */
export type LineHint =
  | 'hitsAndStrikeoutsExceedAtBats'
  | 'homeRunsExceedRuns'
  | 'homeRunsAndFliesExceedRbi'
  | 'homeRunsExceedHitsAllowed'
  | 'homeRunsExceedRunsAllowed';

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
