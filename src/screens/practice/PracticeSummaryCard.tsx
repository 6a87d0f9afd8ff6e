import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { DashedDivider } from '@/components/Divider';
import { StatGrid } from '@/components/stats/StatGrid';
import type { Practice } from '@/domain/practice';
import { UNDEFINED_STAT } from '@/domain/statFormat';
import { useFormatters } from '@/hooks/useFormatters';
import { radius, spacing } from '@/theme/tokens';
import { createThemedStyles } from '@/theme/useAppTheme';

import { PracticeBadge } from './PracticeBadge';

export function PracticeSummaryCard({
  practice,
}: {
  practice: Practice;
}): ReactElement {
  const { t } = useTranslation();
  const { formatDate, formatNumber } = useFormatters();
  const styles = useStyles();
  const stats = [
    { label: t('practice.minutesLabel'), count: practice.minutes },
    { label: t('practice.swings'), count: practice.swings },
    { label: t('practice.pitches'), count: practice.pitches },
  ].map(({ label, count }) => ({
    label,
    name: label,
    value: count === null ? UNDEFINED_STAT : formatNumber(count),
  }));

  return (
    <Card isTaped style={styles.card}>
      <View style={styles.header}>
        <View style={styles.headerText}>
          <AppText variant="caption" color="onSurfaceVariant">
            {formatDate(practice.date, 'full')}
          </AppText>
          <AppText role="heading" variant="subtitle">
            {practice.title}
          </AppText>
        </View>
        <PracticeBadge />
      </View>
      {practice.focus.length > 0 && (
        <View style={styles.tags}>
          {practice.focus.map(focus => (
            <View key={focus} style={styles.tag}>
              <AppText variant="captionStrong" color="onPrimaryContainer">
                {t(`practice.focuses.${focus}`)}
              </AppText>
            </View>
          ))}
        </View>
      )}
      <DashedDivider />
      <StatGrid variant="headline" stats={stats} />
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) =>
  StyleSheet.create({
    card: { paddingTop: spacing.xl },
    header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
    headerText: { flex: 1, gap: 2 },
    tags: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
    tag: {
      paddingHorizontal: spacing.md,
      paddingVertical: spacing.xs,
      borderRadius: radius.pill,
      backgroundColor: colors.primaryContainer,
    },
  }),
);
