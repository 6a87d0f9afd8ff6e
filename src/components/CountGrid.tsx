import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useFormatters } from '@/hooks/useFormatters';
import { spacing } from '@/theme/tokens';

import { AppText } from './AppText';
import { Columns } from './Columns';

interface CountGridProps {
  cells: { label: string; count: number }[];
  columnCount?: number;
}

export function CountGrid({
  cells,
  columnCount = 3,
}: CountGridProps): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  return (
    <Columns columnCount={columnCount} gap={spacing.sm}>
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
    </Columns>
  );
}

const styles = StyleSheet.create({
  cell: { alignItems: 'center' },
});
