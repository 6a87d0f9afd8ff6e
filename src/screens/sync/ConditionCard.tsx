import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import type { SyncCondition } from '@/sync/syncCondition';
import type { DownloadProgress } from '@/sync/syncStatus';
import { radius, spacing } from '@/theme/tokens';
import { useAppTheme } from '@/theme/useAppTheme';

import { APPEARANCE_BY_CONDITION } from './conditionAppearance';
import { DownloadMeter } from './DownloadMeter';

interface ConditionCardProps {
  condition: SyncCondition;
  download: DownloadProgress | null;
}

export function ConditionCard({
  condition,
  download,
}: ConditionCardProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const { icon, color } = APPEARANCE_BY_CONDITION[condition];
  return (
    <Card isTaped style={styles.card}>
      <View style={styles.icon}>
        <View style={[styles.tint, { backgroundColor: colors[color] }]} />
        <Icon icon={icon} color={color} size={36} />
      </View>
      <View aria-live="polite" style={styles.text}>
        <AppText role="heading" variant="subtitle" align="center">
          {t(`sync.conditions.${condition}.title`)}
        </AppText>
        <AppText color="onSurfaceVariant" align="center">
          {t(`sync.conditions.${condition}.body`)}
        </AppText>
      </View>
      {download && download.totalCount > 0 && <DownloadMeter {...download} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    alignItems: 'center',
    paddingTop: spacing.xxl,
    paddingBottom: spacing.xl,
  },
  icon: { padding: spacing.lg },
  tint: {
    ...StyleSheet.absoluteFill,
    borderRadius: radius.pill,
    opacity: 0.14,
  },
  text: { gap: spacing.xs },
});
