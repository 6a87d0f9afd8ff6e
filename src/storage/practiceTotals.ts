import dayjs from 'dayjs';
import { count, desc, type SQL, sql } from 'drizzle-orm';

import { toCalendarDate } from '@/domain/calendarDate';
import type { PracticeFocus } from '@/domain/practice';

import { getPracticeCondition } from './activityQueries';
import type { Connection } from './database';
import { practices } from './schema';
import { sumValues } from './statsQueries';

const MIN_WEEK_COUNT = 8;
/** A leap year can touch 54 calendar weeks. */
const MAX_WEEK_COUNT = 54;

export interface PracticeFilter {
  playerId: string;
  season?: number;
}

export interface PracticeWeek {
  /** A Sunday. */
  startDate: string;
  practiceCount: number;
  minutes: number;
}

export interface FocusTime {
  focus: PracticeFocus;
  minutes: number;
}

export interface PracticeTotals {
  practiceCount: number;
  minutes: number;
  swings: number;
  pitches: number;
  /** Longest first. */
  focusTimes: FocusTime[];
  /** Consecutive weeks, oldest first, ending with that of the latest practice. */
  weeks: PracticeWeek[];
}

/** Divides each practice evenly among its focuses. No focus counts as `other`. */
function listFocusTimes(
  connection: Connection,
  condition: SQL | undefined,
): Promise<FocusTime[]> {
  const focus = sql<PracticeFocus>`coalesce(focuses.value, 'other')`;
  const focusCount = sql`max(json_array_length(${practices.focus}), 1)`;
  const minutes = sql<number>`round(sum(1.0 * ${practices.minutes} / ${focusCount}))`;
  return connection
    .select({ focus, minutes })
    .from(practices)
    .leftJoin(sql`json_each(${practices.focus}) as focuses`, sql`true`)
    .where(condition)
    .groupBy(focus)
    .orderBy(desc(minutes), focus);
}

async function listWeeks(
  connection: Connection,
  condition: SQL | undefined,
): Promise<PracticeWeek[]> {
  const weekStart = sql<string>`date(${practices.date}, '-6 days', 'weekday 0')`;
  const activeWeeks = await connection
    .select({
      startDate: weekStart,
      practiceCount: count(),
      minutes: sumValues(practices.minutes),
    })
    .from(practices)
    .where(condition)
    .groupBy(weekStart)
    .orderBy(desc(weekStart))
    .limit(MAX_WEEK_COUNT);
  if (!activeWeeks[0]) {
    return [];
  }

  const latestWeek = dayjs(activeWeeks[0].startDate);
  const weeks = Array.from({ length: MAX_WEEK_COUNT }, (_, index) => {
    const startDate = toCalendarDate(
      latestWeek.subtract(MAX_WEEK_COUNT - 1 - index, 'week').toDate(),
    );
    const activeWeek = activeWeeks.find(week => week.startDate === startDate);
    return activeWeek ?? { startDate, practiceCount: 0, minutes: 0 };
  });
  const firstActiveIndex = weeks.findIndex(week => week.practiceCount > 0);
  return weeks.slice(
    Math.min(firstActiveIndex, MAX_WEEK_COUNT - MIN_WEEK_COUNT),
  );
}

export async function getPracticeTotals(
  connection: Connection,
  filter: PracticeFilter,
): Promise<PracticeTotals> {
  const condition = await getPracticeCondition(connection, filter);
  // An aggregate without `group by` returns exactly one row.
  const [totals] = await connection
    .select({
      practiceCount: count(),
      minutes: sumValues(practices.minutes),
      swings: sumValues(practices.swings),
      pitches: sumValues(practices.pitches),
    })
    .from(practices)
    .where(condition);
  return {
    ...totals!,
    focusTimes: await listFocusTimes(connection, condition),
    weeks: await listWeeks(connection, condition),
  };
}
