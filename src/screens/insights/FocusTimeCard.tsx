import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { SectionHeader } from '@/components/SectionHeader';
import type { FocusTime } from '@/storage/practiceTotals';
import { radius, spacing } from '@/theme/tokens';
import { createThemedStyles } from '@/theme/useAppTheme';

import { describeDuration } from './describeInsights';

interface FocusTimeCardProps {
  focusTimes: FocusTime[];
  totalMinutes: number;
}

export function FocusTimeCard({
  focusTimes,
  totalMinutes,
}: FocusTimeCardProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Card>
      <SectionHeader title={t('insights.practice.timeByFocus')} />
      {focusTimes.map(({ focus, minutes }) => {
        const label = t(`practice.focuses.${focus}`);
        const value = describeDuration(minutes, t);
        const width = `${(100 * minutes) / totalMinutes}%` as const;
        return (
          <View
            key={focus}
            accessible
            role="group"
            aria-label={t('common.labeledValue', { label, value })}
            style={styles.item}
          >
            <View style={styles.labels}>
              <AppText variant="captionStrong">{label}</AppText>
              <AppText variant="caption" color="onSurfaceVariant">
                {value}
              </AppText>
            </View>
            <View style={styles.track}>
              <View style={[styles.bar, { width }]} />
            </View>
          </View>
        );
      })}
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) =>
  StyleSheet.create({
    item: { gap: spacing.xs },
    labels: { flexDirection: 'row', justifyContent: 'space-between' },
    track: { borderRadius: radius.pill, backgroundColor: colors.outline },
    bar: {
      height: 8,
      minWidth: 8,
      borderRadius: radius.pill,
      backgroundColor: colors.practice,
    },
  }),
);
