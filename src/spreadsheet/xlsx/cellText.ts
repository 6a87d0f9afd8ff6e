import { normalizeText } from '../cellValues';
import { convertSerialDate } from '../dateCells';

/** Excel shows 15 significant digits, and stores 6.1 as 6.0999999999999996. */
const SIGNIFICANT_DIGITS = 15;
const MINUTES_PER_DAY = 1440;
const DAYS_FROM_1900_TO_1904 = 1462;
/** A smaller serial number is a duration: Excel stores a score typed as 25:3 as one. */
const FIRST_DATE_SERIAL = 10;

/** Excel writes a control character as `_x000D_`. */
export function formatText(text: string): string {
  const unescapedText = text.replace(/_x([\da-f]{4})_/gi, (_, code) =>
    String.fromCharCode(parseInt(code, 16)),
  );
  return normalizeText(unescapedText).trim();
}

export function formatNumber(value: string): string {
  return /[.e]/i.test(value)
    ? String(Number(Number(value).toPrecision(SIGNIFICANT_DIGITS)))
    : value;
}

/** Returns `YYYY-MM-DD`, or `H:MM` for a duration. */
export function formatSerialDate(serial: number, is1904: boolean): string {
  if (serial < FIRST_DATE_SERIAL) {
    const minutes = Math.round(serial * MINUTES_PER_DAY);
    return `${Math.floor(minutes / 60)}:${String(minutes % 60).padStart(
      2,
      '0',
    )}`;
  }
  const offset = is1904 ? DAYS_FROM_1900_TO_1904 : 0;
  return convertSerialDate(serial + offset);
}

/** Joins the `<t>` runs of one string, without its phonetic guide. */
export class TextRuns {
  private runs: string[] = [];

  addElement(name: string, text: string): void {
    if (name === 't') {
      this.runs.push(text);
    } else if (name === 'rPh') {
      this.runs.pop();
    }
  }

  /** Returns the string and starts the next one. */
  takeText(): string {
    return formatText(this.runs.splice(0).join(''));
  }
}
