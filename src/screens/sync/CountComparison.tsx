import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { DashedDivider } from '@/components/Divider';
import { useFormatters } from '@/hooks/useFormatters';
import type { RecordCounts } from '@/storage/backupQueries';
import { radius, spacing } from '@/theme/tokens';
import { createThemedStyles } from '@/theme/useAppTheme';

const ROW_TYPES = ['game', 'practice', 'schedule', 'player', 'team'] as const;
const SIDES = ['device', 'cloud'] as const;

/** How many records of each type this phone and the cloud hold. */
export function CountComparison(
  counts: Record<(typeof SIDES)[number], RecordCounts>,
): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const styles = useStyles();
  return (
    <View style={styles.table}>
      <View aria-hidden style={styles.row}>
        <View style={styles.cell} />
        {SIDES.map(side => (
          <AppText
            key={side}
            variant="captionStrong"
            color="onSurfaceVariant"
            align="right"
            style={styles.cell}
          >
            {t(`sync.question.${side}`)}
          </AppText>
        ))}
      </View>
      <DashedDivider />
      {ROW_TYPES.map(type => (
        <View
          key={type}
          accessible
          role="group"
          aria-label={t('sync.question.row', {
            type: t(`backup.contents.${type}`),
            deviceCount: formatNumber(counts.device[type]),
            cloudCount: formatNumber(counts.cloud[type]),
          })}
          style={styles.row}
        >
          <AppText variant="captionStrong" style={styles.cell}>
            {t(`backup.contents.${type}`)}
          </AppText>
          {SIDES.map(side => (
            <AppText
              key={side}
              variant="numberSmall"
              color={counts[side][type] > 0 ? 'statValue' : 'onSurfaceVariant'}
              align="right"
              style={styles.cell}
            >
              {formatNumber(counts[side][type])}
            </AppText>
          ))}
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) =>
  StyleSheet.create({
    table: {
      gap: spacing.xs,
      padding: spacing.md,
      borderRadius: radius.card,
      backgroundColor: colors.background,
    },
    row: { flexDirection: 'row', alignItems: 'center' },
    cell: { flex: 1 },
  }),
);
