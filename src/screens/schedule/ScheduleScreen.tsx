import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Chip } from '@/components/Chip';
import {
  FLOATING_BUTTON_CLEARANCE,
  FloatingAddButton,
} from '@/components/FloatingAddButton';
import { QueryContent } from '@/components/QueryContent';
import { ScreenContent } from '@/components/ScreenContent';
import { SectionHeader } from '@/components/SectionHeader';
import { TabScreen } from '@/components/TabScreen';
import { getMonth } from '@/domain/calendarDate';
import { useToday } from '@/hooks/useClock';
import { useFormatters } from '@/hooks/useFormatters';
import { useMonthSchedules } from '@/hooks/useSchedules';
import type { TabParamList } from '@/navigation/routes';
import { spacing } from '@/theme/tokens';

import { DayScheduleList } from './DayScheduleList';
import { MonthCalendar } from './MonthCalendar';

export function ScheduleScreen({
  navigation: tabNavigation,
  route,
}: BottomTabScreenProps<TabParamList, 'Schedule'>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate } = useFormatters();
  const today = useToday();
  const chosenDate = route.params?.date;
  const date = chosenDate ?? today;
  const monthQuery = useMonthSchedules(getMonth(date));

  // A new day clears the choice, unless it comes with one from a pressed reminder.
  const previousDates = useRef({ today, chosenDate });
  useEffect(() => {
    const previous = previousDates.current;
    previousDates.current = { today, chosenDate };
    if (previous.today !== today && previous.chosenDate === chosenDate) {
      tabNavigation.setParams({ date: undefined });
    }
  }, [today, chosenDate, tabNavigation]);

  return (
    <TabScreen
      title={t('common.tabs.Schedule')}
      actions={
        <Chip
          label={t('schedule.today')}
          onPress={() => tabNavigation.setParams({ date: undefined })}
        />
      }
    >
      <ScreenContent contentContainerStyle={styles.content}>
        <MonthCalendar
          selectedDate={date}
          today={today}
          schedules={monthQuery.data ?? []}
          onSelectDate={newDate => tabNavigation.setParams({ date: newDate })}
        />
        <SectionHeader title={formatDate(date, 'longDay')} />
        <QueryContent query={monthQuery}>
          {schedules => (
            <DayScheduleList date={date} monthSchedules={schedules} />
          )}
        </QueryContent>
      </ScreenContent>
      <FloatingAddButton
        label={t('schedule.add')}
        onPress={() => navigation.navigate('ScheduleEditor', { date })}
      />
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  content: {
    gap: spacing.md,
    paddingTop: spacing.xs,
    paddingBottom: FLOATING_BUTTON_CLEARANCE,
  },
});
