import { calendarDateSchema } from '@/domain/fields';

const DATE_ORDERS = ['monthFirst', 'dayFirst', 'yearFirst'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

interface DateParts {
  year: number | null;
  month: number;
  day: number;
}

/** What a cell means under each order. All three agree unless it is ambiguous. */
export type DateReadings = Record<DateOrder, DateParts | null>;

const MONTH_NAMES = 'jan feb mar apr may jun jul aug sep oct nov dec'.split(
  ' ',
);
const EXCEL_EPOCH_TIME = Date.UTC(1899, 11, 30);
const MILLISECONDS_PER_DAY = 86_400_000;
const LEAP_YEAR = 2000;

/** Parts of a cell that are not the date: a remark, a game of a doubleheader, a time of day, a weekday. */
const DECORATIONS = [
  /\([^)]*\)/g,
  /\s((g|gm|game|dh) ?[12]|[12]차전)$/,
  /(t|\s)(오전|오후)?\s*\d{1,2}(:\d\d|시).*$/,
  /\b(mon|tue|wed|thu|fri|sat|sun)[a-z]*\b/,
  /[월화수목금토일]요일|\s[월화수목금토일]$/,
];

const YEAR_FIRST = /^(\d{4}) ?(\d\d) ?(\d\d)$|^(\d{4}) (\d\d?) (\d\d?)$/;
const KOREAN = /^(?:(\d{4}|\d\d)년 ?)?(\d\d?)월 ?(\d\d?)일?$/;
const MONTH_NAME_FIRST =
  /^([a-z]{3,9}) ?(\d\d?)(?:st|nd|rd|th)?(?: (\d{4}|\d\d))?$/;
const MONTH_NAME_SECOND =
  /^(\d\d?)(?:st|nd|rd|th)? ?([a-z]{3,9})(?: ?(\d{4}|\d\d))?$/;
const SIX_DIGITS = /^(\d\d)(\d\d)(\d\d)$/;
const NUMERIC = /^(\d\d?) (\d\d?)(?: (\d{4}|\d\d))?$/;
const EXCEL_SERIAL = /^[2-7]\d{4}(\.\d+)?$/;

export function formatDateParts(
  { month, day }: DateParts,
  year: number,
): string {
  const monthDay = [month, day].map(part => String(part).padStart(2, '0'));
  return [year, ...monthDay].join('-');
}

/** A two-digit year is 1950 to 2049. */
export function parseYear(text: string): number {
  const year = Number(text);
  if (text.length > 2) {
    return year;
  }
  return year < 50 ? 2000 + year : 1900 + year;
}

function createParts(
  yearText: string | undefined,
  month: string | number | undefined,
  day: string | undefined,
): DateParts | null {
  const year = yearText ? parseYear(yearText) : null;
  const parts = { year, month: Number(month), day: Number(day) };
  const date = formatDateParts(parts, year ?? LEAP_YEAR);
  return calendarDateSchema.safeParse(date).success ? parts : null;
}

function getMonthNumber(name = ''): number {
  return MONTH_NAMES.indexOf(name.slice(0, 3)) + 1;
}

function parseUnambiguousDate(text: string): DateParts | null {
  const numbers = YEAR_FIRST.exec(text)?.filter(Boolean) ?? KOREAN.exec(text);
  if (numbers) {
    return createParts(numbers[1], numbers[2], numbers[3]);
  }
  const monthFirst = MONTH_NAME_FIRST.exec(text);
  if (monthFirst) {
    const [, month, day, year] = monthFirst;
    return createParts(year, getMonthNumber(month), day);
  }
  const [, day, month, year] = MONTH_NAME_SECOND.exec(text) ?? [];
  return month ? createParts(year, getMonthNumber(month), day) : null;
}

/** Returns the date's own words and numbers, separated by single spaces. */
function normalizeDate(cell: string): string {
  const dateText = EXCEL_SERIAL.test(cell)
    ? new Date(
        EXCEL_EPOCH_TIME + Number(cell) * MILLISECONDS_PER_DAY,
      ).toISOString()
    : cell.normalize('NFKC');
  return DECORATIONS.reduce(
    (text, pattern) => text.replace(pattern, ' '),
    dateText.toLowerCase(),
  )
    .replace(/[\s.,/'–—-]+/g, ' ')
    .trim();
}

/** Returns null if `cell` is not a date under any order. */
export function parseDateCell(cell: string): DateReadings | null {
  const text = normalizeDate(cell);
  const [, first, second, third] =
    NUMERIC.exec(text) ?? SIX_DIGITS.exec(text) ?? [];
  if (!first) {
    const parts = parseUnambiguousDate(text);
    return parts && { monthFirst: parts, dayFirst: parts, yearFirst: parts };
  }
  const readings = {
    monthFirst: createParts(third, first, second),
    dayFirst: createParts(third, second, first),
    yearFirst: first.length === 2 ? createParts(first, second, third) : null,
  };
  return DATE_ORDERS.some(order => readings[order]) ? readings : null;
}

function isSameReading(
  left: DateParts | null,
  right: DateParts | null,
): boolean {
  return (
    left?.year === right?.year &&
    left?.month === right?.month &&
    left?.day === right?.day
  );
}

export function isOrderDependent({
  monthFirst,
  dayFirst,
  yearFirst,
}: DateReadings): boolean {
  return (
    !isSameReading(monthFirst, dayFirst) ||
    (yearFirst !== null && !isSameReading(monthFirst, yearFirst))
  );
}

/** Returns the orders that give distinct results. Several leave the choice to the user. */
export function listPossibleOrders(
  dates: readonly DateReadings[],
): DateOrder[] {
  const fittingOrders = DATE_ORDERS.filter(order =>
    dates.every(date => date[order]),
  );
  const ambiguousDates = dates.filter(isOrderDependent);
  const orders =
    fittingOrders.length > 0
      ? fittingOrders
      : DATE_ORDERS.filter(order => ambiguousDates.some(date => date[order]));
  return orders.filter((order, index) =>
    orders
      .slice(0, index)
      .every(earlier =>
        ambiguousDates.some(date => !isSameReading(date[order], date[earlier])),
      ),
  );
}
