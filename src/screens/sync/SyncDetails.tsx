import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { RowGroup } from '@/components/RowGroup';
import { useFormatters } from '@/hooks/useFormatters';
import { spacing, type TextVariant } from '@/theme/tokens';

import { useSyncTimeLabel } from './useSyncTimeLabel';

interface DetailRowProps {
  label: string;
  value: string;
  variant: TextVariant;
}

function DetailRow({ label, value, variant }: DetailRowProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View
      accessible
      role="group"
      aria-label={t('common.labeledValue', { label, value })}
      style={styles.row}
    >
      <AppText variant="bodyStrong">{label}</AppText>
      <AppText
        variant={variant}
        color={variant === 'number' ? 'statValue' : 'onSurfaceVariant'}
        align="right"
        style={styles.value}
      >
        {value}
      </AppText>
    </View>
  );
}

interface SyncDetailsProps {
  lastPulledAt: string | null;
  pendingCount: number;
}

export function SyncDetails({
  lastPulledAt,
  pendingCount,
}: SyncDetailsProps): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const time = useSyncTimeLabel('time', lastPulledAt);
  return (
    <RowGroup>
      <DetailRow
        label={t('sync.lastSync')}
        value={time ?? t('sync.never')}
        variant="body"
      />
      <DetailRow
        label={t('sync.pendingChanges')}
        value={formatNumber(pendingCount)}
        variant="number"
      />
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 54,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.sm,
  },
  value: { flex: 1 },
});
