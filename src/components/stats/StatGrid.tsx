import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme/tokens';

import { AppText } from '../AppText';

export interface Stat {
  label: string;
  /** The full name, read by screen readers. */
  name: string;
  value: string;
}

interface StatGridProps {
  stats: Stat[];
  /** `headline` is one row of large rates; `counts` wraps small cells. */
  variant: 'headline' | 'counts';
}

/** A headline row with more characters than this gets a smaller font. */
const MAX_HEADLINE_LENGTH = 19;
/** A count with more characters than this widens the cells. */
const MAX_COUNT_LENGTH = 3;

export function StatGrid({ stats, variant }: StatGridProps): ReactElement {
  const { t } = useTranslation();
  const isHeadline = variant === 'headline';
  const longestLength = Math.max(...stats.map(stat => stat.value.length));
  const rowLength = stats.map(stat => stat.value).join('').length;
  const headlineVariant =
    rowLength > MAX_HEADLINE_LENGTH ? 'number' : 'numberLarge';
  const countCellStyle =
    longestLength > MAX_COUNT_LENGTH ? styles.wideCountCell : styles.countCell;

  return (
    <View style={styles.grid}>
      {stats.map(({ label, name, value }) => (
        <View
          key={name}
          accessible
          role="group"
          aria-label={t('common.labeledValue', { label: name, value })}
          style={[
            styles.cell,
            isHeadline ? styles.headlineCell : countCellStyle,
          ]}
        >
          <AppText variant="micro" color="onSurfaceVariant" numberOfLines={1}>
            {label}
          </AppText>
          <AppText
            variant={isHeadline ? headlineVariant : 'number'}
            color={isHeadline ? 'statValue' : 'onSurface'}
            numberOfLines={1}
            adjustsFontSizeToFit
          >
            {value}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: spacing.sm,
    marginHorizontal: -spacing.sm,
  },
  cell: { alignItems: 'center' },
  headlineCell: { flexGrow: 1, paddingHorizontal: 2 },
  countCell: { width: '12.5%', minWidth: 40 },
  wideCountCell: { width: '16.66%', minWidth: 64 },
});
