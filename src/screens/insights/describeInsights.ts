import type { TFunction } from 'i18next';

import { getYear } from '@/domain/calendarDate';
import type { Milestone } from '@/domain/milestones';
import type { Formatters } from '@/i18n/formatters';

export const MINUTES_PER_HOUR = 60;

export function describeMilestone(
  { kind, threshold }: Milestone,
  t: TFunction,
): string {
  return threshold === 1
    ? t(`insights.firstMilestones.${kind}`)
    : t(`insights.milestones.${kind}`, { threshold });
}

export function describeDateRange(
  startDate: string,
  endDate: string,
  t: TFunction,
  { formatDate }: Formatters,
): string {
  if (startDate === endDate) {
    return formatDate(startDate, 'date');
  }
  const year = getYear(startDate);
  return year === getYear(endDate)
    ? t('insights.sameYearRange', {
        year,
        start: formatDate(startDate, 'monthDay'),
        end: formatDate(endDate, 'monthDay'),
      })
    : `${formatDate(startDate, 'date')} – ${formatDate(endDate, 'date')}`;
}

export function describeDuration(totalMinutes: number, t: TFunction): string {
  const hours = Math.floor(totalMinutes / MINUTES_PER_HOUR);
  const minutes = totalMinutes % MINUTES_PER_HOUR;
  const hoursText = t('insights.practice.hours', { hours });
  const minutesText = t('practice.minutes', { minutes });
  if (hours === 0) {
    return minutesText;
  }
  return minutes === 0 ? hoursText : `${hoursText} ${minutesText}`;
}
