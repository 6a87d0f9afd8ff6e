import { BATTING_COUNT_NAMES, type BattingCounts } from './battingLine';
import { PITCHING_COUNT_NAMES, type PitchingCounts } from './pitchingLine';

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

/** The part of `Totals` that a list row shows for a group of games. */
export interface Summary extends Pick<Totals, 'gameCount' | 'teamRecord'> {
  batting: Pick<BattingCounts, 'ab' | 'h' | 'hr'>;
  pitching: Pick<PitchingTotals, 'gameCount' | 'outs' | 'er'>;
}

export interface SeasonTotals extends Totals {
  season: number;
}

const PITCHING_TOTAL_NAMES = [
  ...PITCHING_COUNT_NAMES,
  'gameCount',
  'wins',
  'losses',
  'saves',
  'holds',
  'pitches',
] as const;

export function sumCounts<Name extends string>(
  items: readonly Record<NoInfer<Name>, number>[],
  names: readonly Name[],
): Record<Name, number> {
  const entries = names.map(name => [
    name,
    items.reduce((sum, item) => sum + item[name], 0),
  ]);
  return Object.fromEntries(entries);
}

/** Returns the one value that all of `values` have, or null. */
export function findSharedValue<Value>(values: readonly Value[]): Value | null {
  return new Set(values).size === 1 ? values[0] ?? null : null;
}

export function sumTotals(parts: readonly Totals[]): Totals {
  return {
    ...sumCounts(parts, ['gameCount']),
    teamRecord: sumCounts(
      parts.map(part => part.teamRecord),
      ['wins', 'losses', 'ties'],
    ),
    batting: sumCounts(
      parts.map(part => part.batting),
      BATTING_COUNT_NAMES,
    ),
    pitching: sumCounts(
      parts.map(part => part.pitching),
      PITCHING_TOTAL_NAMES,
    ),
    inningsPerGame: findSharedValue(parts.map(part => part.inningsPerGame)),
  };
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
