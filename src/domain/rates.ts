import type { BattingCounts } from './battingLine';
import { OUTS_PER_INNING, type PitchingCounts } from './pitchingLine';
import { STANDARD_INNINGS_PER_GAME } from './team';
import type { TeamRecord } from './totals';

/** An exact rate. It is rounded once, when formatted. */
export interface Ratio {
  numerator: number;
  denominator: number;
}

/** The counts from which the four batting rates are derived. */
export const RATE_COUNT_NAMES = [
  'ab',
  'h',
  'doubles',
  'triples',
  'hr',
  'bb',
  'hbp',
  'sf',
] as const;
export type RateCountName = (typeof RATE_COUNT_NAMES)[number];
type RateCounts = Pick<BattingCounts, RateCountName>;

/** Returns `ratio` as a number to plot. An undefined rate gives 0. */
export function getRatioValue({ numerator, denominator }: Ratio): number {
  return denominator === 0 ? 0 : numerator / denominator;
}

function getTotalBases(
  line: Pick<BattingCounts, 'h' | 'doubles' | 'triples' | 'hr'>,
): number {
  return line.h + line.doubles + 2 * line.triples + 3 * line.hr;
}

export function getAvg(line: Pick<BattingCounts, 'h' | 'ab'>): Ratio {
  return { numerator: line.h, denominator: line.ab };
}

export function getObp(line: RateCounts): Ratio {
  return {
    numerator: line.h + line.bb + line.hbp,
    denominator: line.ab + line.bb + line.hbp + line.sf,
  };
}

export function getSlg(line: RateCounts): Ratio {
  return { numerator: getTotalBases(line), denominator: line.ab };
}

export function getOps(line: RateCounts): Ratio {
  const obp = getObp(line);
  const slg = getSlg(line);
  return {
    numerator:
      obp.numerator * slg.denominator + slg.numerator * obp.denominator,
    denominator: obp.denominator * slg.denominator,
  };
}

export function getEra(
  line: Pick<PitchingCounts, 'er' | 'outs'>,
  inningsPerGame: number = STANDARD_INNINGS_PER_GAME,
): Ratio {
  return {
    numerator: line.er * inningsPerGame * OUTS_PER_INNING,
    denominator: line.outs,
  };
}

export function getWhip(line: PitchingCounts): Ratio {
  return {
    numerator: (line.bb + line.h) * OUTS_PER_INNING,
    denominator: line.outs,
  };
}

export function getStrikeoutsPerNine(line: PitchingCounts): Ratio {
  return { numerator: line.so * 9 * OUTS_PER_INNING, denominator: line.outs };
}

/** A tie counts as neither a win nor a loss. */
export function getWinRate({ wins, losses }: TeamRecord): Ratio {
  return { numerator: wins, denominator: wins + losses };
}
