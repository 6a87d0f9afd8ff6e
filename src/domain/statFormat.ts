import { OUTS_PER_INNING } from './pitchingLine';
import type { Ratio } from './rates';

export const UNDEFINED_STAT = '—';

/**
 * Returns `ratio × 10^decimalCount`, rounded half up in integer arithmetic.
 * `toFixed` rounds the nearest binary fraction and gets ties such as 2.025 wrong.
 */
export function roundRatio(ratio: Ratio, decimalCount: number): number {
  const dividend = 2 * ratio.numerator * 10 ** decimalCount + ratio.denominator;
  const divisor = 2 * ratio.denominator;
  return (dividend - (dividend % divisor)) / divisor;
}

function formatRatio(ratio: Ratio, decimalCount: number): string {
  if (ratio.denominator === 0) {
    return UNDEFINED_STAT;
  }
  const digits = String(roundRatio(ratio, decimalCount)).padStart(
    decimalCount + 1,
    '0',
  );
  return `${digits.slice(0, -decimalCount)}.${digits.slice(-decimalCount)}`;
}

/** AVG, OBP, SLG and OPS: three decimals and no leading zero. */
export function formatBattingRate(ratio: Ratio): string {
  return formatRatio(ratio, 3).replace(/^0/, '');
}

/** WHIP and K/9: three decimals. */
export function formatPitchingRate(ratio: Ratio): string {
  return formatRatio(ratio, 3);
}

export function formatEra(ratio: Ratio): string {
  return formatRatio(ratio, 2);
}

/** The digit after the point is the remaining outs: 5 outs is "1.2". */
export function formatInnings(outs: number): string {
  return `${Math.floor(outs / OUTS_PER_INNING)}.${outs % OUTS_PER_INNING}`;
}

/** The total of an optional counter. A total of 0 means that nobody counted. */
export function formatOptionalTotal(
  total: number,
  formatNumber: (value: number) => string,
): string {
  return total === 0 ? UNDEFINED_STAT : formatNumber(total);
}
