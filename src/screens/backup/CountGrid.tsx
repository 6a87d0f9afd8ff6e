import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import type { ContentCounts } from '@/hooks/useBackup';
import { useFormatters } from '@/hooks/useFormatters';
import { spacing } from '@/theme/tokens';

const CONTENT_NAMES = [
  'game',
  'practice',
  'schedule',
  'player',
  'team',
  'photo',
] as const;

interface CountGridProps {
  cells: { label: string; count: number }[];
}

/** Labelled counts, three to a row. */
export function CountGrid({ cells }: CountGridProps): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  return (
    <View style={styles.grid}>
      {cells.map(({ label, count }) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={t('common.labeledValue', {
            label,
            value: formatNumber(count),
          })}
          style={styles.cell}
        >
          <AppText
            variant="numberLarge"
            color={count > 0 ? 'statValue' : 'onSurfaceVariant'}
            numberOfLines={1}
            adjustsFontSizeToFit
          >
            {formatNumber(count)}
          </AppText>
          <AppText variant="caption" color="onSurfaceVariant" align="center">
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}

export function ContentGrid({
  counts,
}: {
  counts: ContentCounts;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <CountGrid
      cells={CONTENT_NAMES.map(name => ({
        label: t(`backup.contents.${name}`),
        count: counts[name],
      }))}
    />
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.md },
  cell: { width: '33.33%', alignItems: 'center' },
});
