import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { FieldIllustration } from '@/components/illustrations/FieldIllustration';
import { RowGroup } from '@/components/RowGroup';
import { toCalendarDate } from '@/domain/calendarDate';
import type { Schedule } from '@/domain/schedule';
import { useIsNarrowScreen } from '@/hooks/useIsNarrowScreen';

import { ScheduleRow } from './ScheduleRow';

interface DayScheduleListProps {
  date: string;
  monthSchedules: Schedule[];
}

function EmptyDayCard(): ReactElement {
  const { t } = useTranslation();
  const isNarrowScreen = useIsNarrowScreen();
  return (
    <Card style={styles.emptyCard}>
      {!isNarrowScreen && <FieldIllustration width={76} />}
      <View style={styles.emptyText}>
        <AppText variant="bodyStrong">{t('schedule.emptyDayTitle')}</AppText>
        <AppText variant="caption" color="onSurfaceVariant">
          {t('schedule.emptyDayBody')}
        </AppText>
      </View>
    </Card>
  );
}

export function DayScheduleList({
  date,
  monthSchedules,
}: DayScheduleListProps): ReactElement {
  const schedules = monthSchedules.filter(
    schedule => toCalendarDate(schedule.startsAt) === date,
  );

  if (schedules.length === 0) {
    return <EmptyDayCard />;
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
  emptyCard: { flexDirection: 'row', alignItems: 'center' },
  emptyText: { flex: 1, gap: 2 },
});
