import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Touchable } from '@/components/Touchable';
import type { Schedule } from '@/domain/schedule';
import { useFormatters } from '@/hooks/useFormatters';
import {
  describeTimeAndVenue,
  getScheduleTitle,
} from '@/i18n/describeSchedule';
import { spacing } from '@/theme/tokens';
import { createThemedStyles } from '@/theme/useAppTheme';

import { ScheduleMenu } from './ScheduleMenu';
import { getRecordRoute } from './scheduleNavigation';

/** Asks for the record of a past schedule. Pressing its text opens its menu. */
export function RecordPrompt({
  schedule,
}: {
  schedule: Schedule;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatters = useFormatters();
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      <ScheduleMenu key={schedule.id} schedule={schedule}>
        {openMenu => (
          <Touchable onPress={openMenu} style={styles.text}>
            <AppText variant="caption" color="onPrimaryContainer">
              {t('schedule.prompt', {
                date: formatters.formatDate(schedule.startsAt, 'monthDay'),
              })}
            </AppText>
            <AppText variant="bodyStrong" numberOfLines={1}>
              {getScheduleTitle(schedule, t)}
            </AppText>
            <AppText
              variant="caption"
              color="onPrimaryContainer"
              numberOfLines={1}
            >
              {describeTimeAndVenue(schedule, formatters)}
            </AppText>
          </Touchable>
        )}
      </ScheduleMenu>
      <Button
        isCompact
        label={t('schedule.writeRecord')}
        onPress={() => navigation.navigate(...getRecordRoute(schedule))}
      />
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) =>
  StyleSheet.create({
    card: {
      flexDirection: 'row',
      alignItems: 'center',
      paddingVertical: spacing.md,
      borderColor: colors.primaryContainer,
      backgroundColor: colors.primaryContainer,
    },
    text: { flex: 1, justifyContent: 'center', gap: 2 },
  }),
);
