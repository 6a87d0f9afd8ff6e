import { getAvg, getEra, getOps, type Ratio } from './rates';
import { formatBattingRate, formatEra, roundRatio } from './statFormat';
import type { Totals } from './totals';

/** The rates that are charted and compared between seasons. */
export type TrendRateName = 'avg' | 'ops' | 'era';

interface TrendRate {
  decimalCount: number;
  isHigherBetter: boolean;
  getRatio(totals: Totals): Ratio;
  formatRatio(ratio: Ratio): string;
}

export const TREND_RATES: Record<TrendRateName, TrendRate> = {
  avg: {
    decimalCount: 3,
    isHigherBetter: true,
    getRatio: totals => getAvg(totals.batting),
    formatRatio: formatBattingRate,
  },
  ops: {
    decimalCount: 3,
    isHigherBetter: true,
    getRatio: totals => getOps(totals.batting),
    formatRatio: formatBattingRate,
  },
  era: {
    decimalCount: 2,
    isHigherBetter: false,
    getRatio: totals => getEra(totals.pitching),
    formatRatio: formatEra,
  },
};

interface RateChange {
  direction: 'up' | 'down' | 'unchanged';
  isImprovement: boolean;
  /** The formatted absolute difference. */
  amount: string;
}

/**
 * Subtracts the rounded rates, so that the change agrees with the two values on
 * screen. Returns null if either rate is undefined.
 */
export function getRateChange(
  rateName: TrendRateName,
  previousTotals: Totals,
  currentTotals: Totals,
): RateChange | null {
  const { decimalCount, isHigherBetter, getRatio, formatRatio } =
    TREND_RATES[rateName];
  const previous = getRatio(previousTotals);
  const current = getRatio(currentTotals);
  if (previous.denominator === 0 || current.denominator === 0) {
    return null;
  }
  const difference =
    roundRatio(current, decimalCount) - roundRatio(previous, decimalCount);
  const amount = formatRatio({
    numerator: Math.abs(difference),
    denominator: 10 ** decimalCount,
  });
  if (difference === 0) {
    return { direction: 'unchanged', isImprovement: false, amount };
  }
  const isHigher = difference > 0;
  return {
    direction: isHigher ? 'up' : 'down',
    isImprovement: isHigher === isHigherBetter,
    amount,
  };
}
