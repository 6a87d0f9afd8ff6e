import { typography } from '@/theme/tokens';

import type { Stat } from './stat';

// Approximate widths in points, at the default text size. Callers divide the
// available `width` by the font scale.
const DIGIT_WIDTH_PER_FONT_SIZE = 0.45;
const LATIN_LETTER_WIDTH = 6.5;
const HANGUL_SYLLABLE_WIDTH = 10.5;
const MIN_GAP = 10;
const MIN_COLUMN_WIDTH = 41;

const MAX_COLUMN_COUNT = 8;

type ValueVariant = 'number' | 'numberLarge' | 'numberHero';

interface StatGridLayout {
  valueVariant: ValueVariant;
  /** Null for one row in which each cell is as wide as its content needs. */
  columnCount: number | null;
}

function countMatches(text: string, pattern: RegExp): number {
  return text.match(pattern)?.length ?? 0;
}

function estimateValueWidth(value: string, variant: ValueVariant): number {
  // A separator is half as wide as a digit.
  const digitCount = value.length - countMatches(value, /[.,]/g) / 2;
  return digitCount * DIGIT_WIDTH_PER_FONT_SIZE * typography[variant].fontSize;
}

/** Returns the largest digits in which `value` fits on a tile. */
export function getTileVariant(value: string, width: number): ValueVariant {
  const fittingVariant = (['numberHero', 'numberLarge'] as const).find(
    variant => estimateValueWidth(value, variant) + MIN_GAP <= width,
  );
  return fittingVariant ?? 'number';
}

function estimateCellWidths(stats: Stat[], variant: ValueVariant): number[] {
  return stats.map(({ label, value }) => {
    const syllableCount = countMatches(label, /[가-힣]/g);
    const labelWidth =
      syllableCount * HANGUL_SYLLABLE_WIDTH +
      (label.length - syllableCount) * LATIN_LETTER_WIDTH;
    return Math.max(estimateValueWidth(value, variant), labelWidth) + MIN_GAP;
  });
}

/** Returns the fewest columns that hold `cellCount` cells in the fewest rows. */
function getColumnCount(
  cellCount: number,
  cellWidths: number[],
  width: number,
): number {
  const columnWidth = Math.max(MIN_COLUMN_WIDTH, ...cellWidths);
  const fittingCount = Math.max(1, Math.floor(width / columnWidth));
  const rowCount = Math.ceil(
    cellCount / Math.min(fittingCount, MAX_COLUMN_COUNT),
  );
  return Math.ceil(cellCount / rowCount);
}

/** The last cell, such as a pitch count, can overflow its column if its row is not full. */
export function getWrappedLayout(stats: Stat[], width: number): StatGridLayout {
  const cellWidths = estimateCellWidths(stats, 'number');
  const countWithOverflow = getColumnCount(
    stats.length,
    cellWidths.slice(0, -1),
    width,
  );
  const isLastRowFull = stats.length % countWithOverflow === 0;
  return {
    valueVariant: 'number',
    columnCount: isLastRowFull
      ? getColumnCount(stats.length, cellWidths, width)
      : countWithOverflow,
  };
}

/**
 * Uses one row with the largest digits that fit, and wraps if none do.
 * `targetWidth` is the minimum width of a cell that is a touch target.
 */
export function getHeadlineLayout(
  stats: Stat[],
  width: number,
  targetWidth = 0,
): StatGridLayout {
  for (const valueVariant of ['numberLarge', 'number'] as const) {
    const cellWidths = estimateCellWidths(stats, valueVariant);
    if (Math.max(...cellWidths) * stats.length <= width) {
      return { valueVariant, columnCount: stats.length };
    }
    const rowWidth = cellWidths.reduce(
      (sum, cellWidth) => sum + Math.max(cellWidth, targetWidth + MIN_GAP),
      0,
    );
    if (rowWidth <= width) {
      return { valueVariant, columnCount: null };
    }
  }
  return getWrappedLayout(stats, width);
}
