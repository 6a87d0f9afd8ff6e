import dayjs from 'dayjs';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { DateData } from 'react-native-calendars';

import { AppText } from '@/components/AppText';
import { Touchable } from '@/components/Touchable';
import { useFormatters } from '@/hooks/useFormatters';
import { joinParts } from '@/i18n/describeLines';
import type { ColorName } from '@/theme/palettes';
import { LIMITED_FONT_SCALE } from '@/theme/tokens';
import { createThemedStyles } from '@/theme/useAppTheme';

import { DOT_SIZE, type DotType, ScheduleDot } from './ScheduleDot';

const CIRCLE_SIZE = 30;

/** By Day.js weekday index. */
export const WEEKEND_COLORS: Record<number, ColorName> = {
  0: 'sundayText',
  6: 'saturdayText',
};

export interface DayMarking {
  selected?: boolean;
  today?: boolean;
  dotTypes?: DotType[];
}

/** react-native-calendars passes all of these, but types them as optional. */
interface CalendarDayProps {
  date?: DateData;
  marking?: DayMarking;
  onPress?(date?: DateData): void;
}

function getTextColor(date: string, marking: DayMarking): ColorName {
  if (marking.selected) {
    return 'onPrimary';
  }
  if (marking.today) {
    return 'onPrimaryContainer';
  }
  return WEEKEND_COLORS[dayjs(date).day()] ?? 'onSurface';
}

export function CalendarDay({
  date,
  marking = {},
  onPress,
}: CalendarDayProps): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const styles = useStyles();
  if (!date) {
    return null;
  }
  const { selected = false, today, dotTypes = [] } = marking;

  return (
    <Touchable
      role="radio"
      aria-checked={selected}
      aria-label={joinParts([
        formatDate(date.dateString, 'longDay'),
        today && t('schedule.today'),
        ...dotTypes.map(type =>
          t(
            type === 'cancelled'
              ? 'schedule.cancelled'
              : `schedule.kinds.${type}`,
          ),
        ),
      ])}
      onPress={() => onPress?.(date)}
      style={styles.day}
    >
      <View
        style={[
          styles.circle,
          today && styles.today,
          selected && styles.selected,
        ]}
      >
        <AppText
          variant="bodyStrong"
          maxFontSizeMultiplier={LIMITED_FONT_SCALE}
          color={getTextColor(date.dateString, marking)}
        >
          {date.day}
        </AppText>
      </View>
      <View style={styles.dots}>
        {dotTypes.map(type => (
          <ScheduleDot key={type} type={type} />
        ))}
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles(({ colors }) =>
  StyleSheet.create({
    day: {
      alignSelf: 'stretch',
      alignItems: 'center',
      gap: 1,
      // Keeps the dots nearer to their own day than to the day below.
      paddingTop: 3,
      paddingBottom: 7,
    },
    circle: {
      width: CIRCLE_SIZE,
      height: CIRCLE_SIZE,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: CIRCLE_SIZE / 2,
      overflow: 'hidden',
    },
    today: { backgroundColor: colors.primaryContainer },
    selected: { backgroundColor: colors.primary },
    dots: { height: DOT_SIZE, flexDirection: 'row', gap: 3 },
  }),
);
