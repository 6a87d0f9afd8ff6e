import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { hasActiveSubscription } from '@/account/accountSession';
import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { useAccount, useIsSessionExpired } from '@/hooks/useAccount';
import { useStoredSyncSummary, useSyncStatus } from '@/hooks/useSync';
import { getSyncCondition } from '@/sync/syncCondition';
import { spacing } from '@/theme/tokens';

import { APPEARANCE_BY_CONDITION } from './conditionAppearance';
import { useSyncTimeLabel } from './useSyncTimeLabel';

/** The state of sync in one line, for a subscriber and after an expiry or a 401. */
export function SyncLine(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const account = useAccount();
  const isSessionExpired = useIsSessionExpired();
  const status = useSyncStatus();
  const { data: summary } = useStoredSyncSummary();
  const syncedText = useSyncTimeLabel('syncedTime', status.lastPulledAt);
  if (!summary) {
    return null;
  }
  const { ownerUserId, pendingCount } = summary;
  const wasSyncing = account
    ? account.userId === ownerUserId
    : isSessionExpired && ownerUserId !== null;
  if (!hasActiveSubscription(account) && !wasSyncing) {
    return null;
  }

  const condition = getSyncCondition(account, status, summary);
  const { icon, color } = APPEARANCE_BY_CONDITION[condition];
  let text: string = t(`sync.conditions.${condition}.title`);
  if (condition === 'synced' && syncedText) {
    text = syncedText;
  } else if (pendingCount > 0 && ['pending', 'offline'].includes(condition)) {
    text = t('sync.pendingLine', { count: pendingCount });
  }
  return (
    <Touchable
      aria-label={t('common.labeledValue', {
        label: t('sync.title'),
        value: text,
      })}
      onPress={() => navigation.navigate('SyncStatus')}
      style={styles.line}
    >
      <Icon icon={icon} color={color} size={16} />
      <AppText variant="captionStrong" color={color} style={styles.text}>
        {text}
      </AppText>
      <Icon icon={ChevronRight} color={color} size={14} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    marginTop: -spacing.lg,
    marginBottom: -spacing.md,
  },
  text: { flexShrink: 1 },
});
