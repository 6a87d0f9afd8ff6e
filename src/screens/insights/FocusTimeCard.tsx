import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { RatioBar } from '@/components/charts/RatioBar';
import { SectionHeader } from '@/components/SectionHeader';
import type { FocusTime } from '@/storage/practiceTotals';
import { spacing } from '@/theme/tokens';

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
  return (
    <Card>
      <SectionHeader title={t('insights.practice.timeByFocus')} />
      {focusTimes.map(({ focus, minutes }) => {
        const label = t(`practice.focuses.${focus}`);
        const value = describeDuration(minutes, t);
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
            <RatioBar value={minutes} maximum={totalMinutes} color="practice" />
          </View>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  item: { gap: spacing.xs },
  labels: { flexDirection: 'row', justifyContent: 'space-between' },
});
