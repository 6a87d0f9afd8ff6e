import { sumCounts } from './totals';

/** A phone's chart is too narrow to select more, so a longer season is sampled. */
const MAX_STEP_COUNT = 200;

export interface TrendStep<Game, CountName extends string> {
  game: Game;
  /** The game's own counts. */
  line: Record<CountName, number>;
  /** The counts of this game and of every earlier one. */
  runningTotals: Record<CountName, number>;
}

/**
 * Accumulates `countNames` over `entries`, which are oldest first. Returns at
 * most `MAX_STEP_COUNT` evenly spaced steps, always including the last.
 */
export function buildTrend<Game, CountName extends string>(
  entries: readonly { game: Game; line: Record<NoInfer<CountName>, number> }[],
  countNames: readonly CountName[],
): TrendStep<Game, CountName>[] {
  const interval = Math.ceil(entries.length / MAX_STEP_COUNT);
  const totals = sumCounts([], countNames);
  return entries.flatMap(({ game, line }, index) => {
    for (const name of countNames) {
      totals[name] += line[name];
    }
    const isSampled = (entries.length - 1 - index) % interval === 0;
    return isSampled ? [{ game, line, runningTotals: { ...totals } }] : [];
  });
}
