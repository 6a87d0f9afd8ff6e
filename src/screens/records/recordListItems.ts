import { getMonth } from '@/domain/calendarDate';
import type { TeamRecord } from '@/domain/totals';
import type { Activity, ActivityPage } from '@/storage/activityQueries';

export type RecordListItem =
  | { kind: 'month'; key: string; month: string; teamRecord?: TeamRecord }
  | {
      kind: 'activity';
      key: string;
      activity: Activity;
      gameNumber?: number;
      isFirstInMonth: boolean;
      isLastInMonth: boolean;
    };

/** Flattens `pages` into rows, with a header before each month. */
export function toRecordListItems(pages: ActivityPage[]): RecordListItem[] {
  const activities = pages.flatMap(page => page.activities);
  const months = activities.map(({ record }) => getMonth(record.date));
  const teamRecords = new Map(
    pages.flatMap(page => Object.entries(page.teamRecordsByMonth)),
  );
  const gameNumbers = new Map(
    pages.flatMap(page => Object.entries(page.gameNumbers)),
  );

  return activities.flatMap((activity, index): RecordListItem[] => {
    const month = getMonth(activity.record.date);
    const row: RecordListItem = {
      kind: 'activity',
      key: activity.type + activity.record.id,
      activity,
      gameNumber: gameNumbers.get(activity.record.id),
      isFirstInMonth: month !== months[index - 1],
      isLastInMonth: month !== months[index + 1],
    };
    const teamRecord = teamRecords.get(month);
    return row.isFirstInMonth
      ? [{ kind: 'month', key: month, month, teamRecord }, row]
      : [row];
  });
}
