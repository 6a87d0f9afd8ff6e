import type { BattingCounts } from './battingLine';
import type { PitchingCounts } from './pitchingLine';

export interface TeamRecord {
  wins: number;
  losses: number;
  ties: number;
}

export interface PitchingTotals extends PitchingCounts {
  gameCount: number;
  wins: number;
  losses: number;
  saves: number;
  holds: number;
  pitches: number;
}

export interface Totals {
  gameCount: number;
  teamRecord: TeamRecord;
  batting: BattingCounts;
  pitching: PitchingTotals;
  /** The game length shared by all the games; null if the lengths differ. */
  inningsPerGame: number | null;
}

export interface SeasonTotals extends Totals {
  season: number;
}

/** This year if it has a game, else the latest season that has one. */
export function getCurrentSeason(
  seasonsWithGames: readonly number[],
  currentYear: number,
): number {
  return seasonsWithGames.length === 0 || seasonsWithGames.includes(currentYear)
    ? currentYear
    : Math.max(...seasonsWithGames);
}
