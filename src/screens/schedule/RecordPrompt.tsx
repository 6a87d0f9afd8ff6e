import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Touchable } from '@/components/Touchable';
import { toCalendarDate } from '@/domain/calendarDate';
import type { Schedule } from '@/domain/schedule';
import { countDaysBetween } from '@/domain/scheduleTimes';
import { useToday } from '@/hooks/useClock';
import { useFormatters } from '@/hooks/useFormatters';
import { useIsNarrowScreen } from '@/hooks/useIsNarrowScreen';
import { getScheduleTitle } from '@/i18n/describeSchedule';
import { spacing } from '@/theme/tokens';
import { createThemedStyles } from '@/theme/useAppTheme';

import { ScheduleMenu } from './ScheduleMenu';
import { getRecordRoute } from './scheduleNavigation';
import { useScheduleDetails } from './useScheduleDetails';

function usePromptQuestion({ startsAt }: Schedule): string {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const dayCount = countDaysBetween(toCalendarDate(startsAt), useToday());
  return (
    [t('schedule.promptToday'), t('schedule.promptYesterday')][dayCount] ??
    t('schedule.prompt', { date: formatDate(startsAt, 'monthDay') })
  );
}

/** Asks for the record of a past schedule. Pressing its text opens its menu. */
export function RecordPrompt({
  schedule,
}: {
  schedule: Schedule;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();
  const question = usePromptQuestion(schedule);
  const details = useScheduleDetails(schedule);
  // On a narrow screen the details get the card's whole width.
  const isNarrowScreen = useIsNarrowScreen();
  const detailsText = (
    <AppText variant="caption" color="onPrimaryContainer" numberOfLines={2}>
      {details}
    </AppText>
  );

  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <ScheduleMenu key={schedule.id} schedule={schedule}>
          {openMenu => (
            <Touchable onPress={openMenu} style={styles.text}>
              <AppText variant="caption" color="onPrimaryContainer">
                {question}
              </AppText>
              <AppText variant="bodyStrong" numberOfLines={2}>
                {getScheduleTitle(schedule, t)}
              </AppText>
              {!isNarrowScreen && detailsText}
            </Touchable>
          )}
        </ScheduleMenu>
        <Button
          isCompact
          label={t('schedule.writeRecord')}
          onPress={() => navigation.navigate(...getRecordRoute(schedule))}
        />
      </View>
      {isNarrowScreen && detailsText}
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) =>
  StyleSheet.create({
    card: {
      gap: 2,
      paddingVertical: spacing.md,
      borderColor: colors.primaryContainer,
      backgroundColor: colors.primaryContainer,
    },
    row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
    text: { flex: 1, justifyContent: 'center', gap: 2 },
  }),
);
