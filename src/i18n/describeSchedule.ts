import type { TFunction } from 'i18next';

import type { ScheduleFields } from '@/domain/schedule';

import { joinParts } from './describeLines';
import type { Formatters } from './formatters';

/** Returns the opponent or the title of `schedule`, or its kind if it has neither. */
export function getScheduleTitle(
  { kind, opponent, title }: ScheduleFields,
  t: TFunction,
): string {
  if (kind === 'game' && opponent !== null) {
    return t('game.versus', { opponent });
  }
  return title ?? t(`schedule.kinds.${kind}`);
}

export function describeTimeAndVenue(
  { startsAt, venue }: ScheduleFields,
  { formatDate }: Formatters,
): string {
  return joinParts([formatDate(startsAt, 'time'), venue]);
}

export function describeDayTimeAndVenue(
  schedule: ScheduleFields,
  formatters: Formatters,
): string {
  return joinParts([
    formatters.formatDate(schedule.startsAt, 'shortDay'),
    describeTimeAndVenue(schedule, formatters),
  ]);
}
