import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { DatedRow } from '@/components/DatedRow';
import { RowGroup } from '@/components/RowGroup';
import { SectionHeader } from '@/components/SectionHeader';
import { toCalendarDate } from '@/domain/calendarDate';
import type { Schedule } from '@/domain/schedule';
import { countDaysBetween } from '@/domain/scheduleTimes';
import { useToday } from '@/hooks/useClock';
import { getScheduleTitle } from '@/i18n/describeSchedule';
import { spacing } from '@/theme/tokens';

import { TitleDot } from './ScheduleDot';
import { ScheduleMenu } from './ScheduleMenu';
import { createCalendarAction } from './scheduleNavigation';
import { useScheduleDetails } from './useScheduleDetails';

function UpcomingRow({ schedule }: { schedule: Schedule }): ReactElement {
  const { t } = useTranslation();
  const details = useScheduleDetails(schedule);
  const date = toCalendarDate(schedule.startsAt);
  const dayCount = countDaysBetween(useToday(), date);
  const dayName = [t('schedule.today'), t('schedule.tomorrow')][dayCount];

  return (
    <ScheduleMenu schedule={schedule}>
      {openMenu => (
        <DatedRow
          date={date}
          title={getScheduleTitle(schedule, t)}
          titleAccessory={<TitleDot schedule={schedule} />}
          subtitle={details}
          onPress={openMenu}
        >
          <AppText
            variant="captionStrong"
            color={dayName ? 'primary' : 'onSurfaceVariant'}
          >
            {dayName ?? t('schedule.inDays', { days: dayCount })}
          </AppText>
        </DatedRow>
      )}
    </ScheduleMenu>
  );
}

export function UpNextSection({
  schedules,
}: {
  schedules: Schedule[];
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={styles.section}>
      <SectionHeader title={t('schedule.upNext')}>
        <Button
          isCompact
          variant="text"
          label={t('schedule.seeAll')}
          onPress={() => navigation.dispatch(createCalendarAction())}
        />
      </SectionHeader>
      <RowGroup>
        {schedules.map(schedule => (
          <UpcomingRow key={schedule.id} schedule={schedule} />
        ))}
        {schedules.length === 0 && (
          <View style={styles.emptyRow}>
            <AppText color="onSurfaceVariant" style={styles.emptyText}>
              {t('schedule.nothingUpcoming')}
            </AppText>
            <Button
              isCompact
              variant="text"
              icon={Plus}
              label={t('schedule.add')}
              onPress={() => navigation.navigate('ScheduleEditor')}
            />
          </View>
        )}
      </RowGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  // The header's button is taller than its text.
  section: { marginTop: -spacing.sm },
  emptyRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    paddingVertical: spacing.sm,
  },
  emptyText: { flexGrow: 1 },
});
