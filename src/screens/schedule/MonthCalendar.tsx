import dayjs from 'dayjs';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Calendar } from 'react-native-calendars';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { getMonth, toCalendarDate } from '@/domain/calendarDate';
import type { Schedule } from '@/domain/schedule';
import { addToDate } from '@/domain/scheduleTimes';
import { useFormatters } from '@/hooks/useFormatters';
import { MIN_TOUCH_SIZE, SCREEN_MARGIN, spacing } from '@/theme/tokens';

import { CalendarDay, type DayMarking, WEEKEND_COLORS } from './CalendarDay';
import { getDotType } from './ScheduleDot';

const CALENDAR_THEME = {
  calendarBackground: 'transparent',
  weekVerticalMargin: 0,
};

const WEEKDAY_INDEXES = [0, 1, 2, 3, 4, 5, 6];

/** Seven touch targets and the card's border. */
const MIN_CARD_WIDTH = WEEKDAY_INDEXES.length * MIN_TOUCH_SIZE + 2;

interface MonthCalendarProps {
  selectedDate: string;
  today: string;
  schedules: Schedule[];
  onSelectDate(date: string): void;
}

function buildMarkings(
  schedules: Schedule[],
  selectedDate: string,
  today: string,
): Record<string, DayMarking> {
  const markings: Record<string, DayMarking> = {};
  for (const schedule of schedules) {
    const date = toCalendarDate(schedule.startsAt);
    const dotTypes = new Set(markings[date]?.dotTypes);
    markings[date] = { dotTypes: [...dotTypes.add(getDotType(schedule))] };
  }
  markings[today] = { ...markings[today], today: true };
  markings[selectedDate] = { ...markings[selectedDate], selected: true };
  return markings;
}

/** Replaces the library's header, which takes its language from a global. */
function WeekdayHeader(): ReactElement {
  const { formatDate } = useFormatters();
  return (
    <View aria-hidden style={styles.weekdays}>
      {WEEKDAY_INDEXES.map(index => (
        <AppText
          key={index}
          variant="micro"
          color={WEEKEND_COLORS[index] ?? 'onSurfaceVariant'}
          align="center"
          numberOfLines={1}
          style={styles.cell}
        >
          {formatDate(dayjs().day(index).toDate(), 'weekday')}
        </AppText>
      ))}
    </View>
  );
}

/** Shows the month of `selectedDate`. */
export function MonthCalendar({
  selectedDate,
  today,
  schedules,
  onSelectDate,
}: MonthCalendarProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  // On a narrow phone the card extends into the screen margins.
  const spareWidth =
    useWindowDimensions().width - 2 * SCREEN_MARGIN - MIN_CARD_WIDTH;
  const marginHorizontal = Math.min(0, spareWidth / 2);
  const firstDate = `${getMonth(selectedDate)}-01`;
  const title = formatDate(firstDate, 'yearMonth');

  function changeMonth(monthOffset: number): void {
    const date = addToDate(firstDate, monthOffset, 'month');
    onSelectDate(getMonth(date) === getMonth(today) ? today : date);
  }

  return (
    <Card style={[styles.card, { marginHorizontal }]}>
      <View style={styles.header}>
        <IconButton
          icon={ChevronLeft}
          color="primary"
          label={t('schedule.previousMonth')}
          onPress={() => changeMonth(-1)}
        />
        <AppText
          role="heading"
          aria-live="polite"
          variant="heading"
          align="center"
          style={styles.cell}
        >
          {title}
        </AppText>
        <IconButton
          icon={ChevronRight}
          color="primary"
          label={t('schedule.nextMonth')}
          onPress={() => changeMonth(1)}
        />
      </View>
      <View role="radiogroup" aria-label={title}>
        <Calendar
          // The library reads `current` only when it mounts.
          key={firstDate}
          current={firstDate}
          hideExtraDays
          style={styles.calendar}
          theme={CALENDAR_THEME}
          customHeader={WeekdayHeader}
          dayComponent={CalendarDay}
          markedDates={buildMarkings(schedules, selectedDate, today)}
          onDayPress={day => onSelectDate(day.dateString)}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingHorizontal: 0, paddingVertical: spacing.xs },
  calendar: { paddingLeft: 0, paddingRight: 0 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
  },
  weekdays: { flexDirection: 'row', paddingVertical: spacing.xs },
  cell: { flex: 1 },
});
