import type { CellValue } from 'hucre/xlsx';

import { normalizeText } from './cellValues';

/** Excel shows 15 significant digits, and stores 6.1 as 6.0999999999999996. */
const SIGNIFICANT_DIGITS = 15;
/** Such as the #DIV/0! of an average without an at-bat. */
const ERROR_VALUE =
  /^#(N\/A|NAME\?|(DIV\/0|NULL|NUM|REF|VALUE|SPILL|CALC|ERROR)!)$/;
/** Day zero of Excel's two date systems, in UTC. */
const EPOCH_1900_TIME = Date.UTC(1899, 11, 31);
const EPOCH_1904_TIME = Date.UTC(1904, 0, 1);
const MILLISECONDS_PER_MINUTE = 60_000;

/** Returns `YYYY-MM-DD`, or `H:MM` for a duration, which is how Excel stores the score 25:3. */
function formatDate(date: Date): string {
  const time = Math.round(date.getTime() / 1000) * 1000;
  const year = date.getUTCFullYear();
  if (year > 1904) {
    return new Date(time).toISOString().slice(0, 10);
  }
  const epochTime = year === 1904 ? EPOCH_1904_TIME : EPOCH_1900_TIME;
  const minutes = Math.round((time - epochTime) / MILLISECONDS_PER_MINUTE);
  return `${Math.floor(minutes / 60)}:${String(minutes % 60).padStart(2, '0')}`;
}

/** Returns the text that a CSV file would hold for `value`. */
export function formatCell(value: CellValue): string {
  if (value === null) {
    return '';
  }
  if (typeof value === 'number') {
    return String(
      Number.isInteger(value)
        ? value
        : Number(value.toPrecision(SIGNIFICANT_DIGITS)),
    );
  }
  if (value instanceof Date) {
    return formatDate(value);
  }
  return normalizeText(String(value)).trim().replace(ERROR_VALUE, '');
}
