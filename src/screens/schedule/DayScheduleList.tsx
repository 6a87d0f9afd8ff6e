import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { RowGroup } from '@/components/RowGroup';
import { toCalendarDate } from '@/domain/calendarDate';
import type { Schedule } from '@/domain/schedule';

import { ScheduleRow } from './ScheduleRow';

interface DayScheduleListProps {
  date: string;
  monthSchedules: Schedule[];
}

export function DayScheduleList({
  date,
  monthSchedules,
}: DayScheduleListProps): ReactElement {
  const { t } = useTranslation();
  const schedules = monthSchedules.filter(
    schedule => toCalendarDate(schedule.startsAt) === date,
  );

  if (schedules.length === 0) {
    return (
      <Card style={styles.emptyCard}>
        <AppText variant="bodyStrong">{t('schedule.emptyDayTitle')}</AppText>
        <AppText variant="caption" color="onSurfaceVariant">
          {t('schedule.emptyDayBody')}
        </AppText>
      </Card>
    );
  }
  return (
    <RowGroup>
      {schedules.map(schedule => (
        <ScheduleRow key={schedule.id} schedule={schedule} />
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  emptyCard: { gap: 2 },
});
