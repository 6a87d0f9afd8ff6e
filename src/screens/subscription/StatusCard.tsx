import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Account } from '@/api/apiTypes';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { useFormatters } from '@/hooks/useFormatters';
import { spacing } from '@/theme/tokens';

import { ManageButton } from './ManageButton';

const APPEARANCE_BY_STATUS = {
  active: { icon: CircleCheck, color: 'primary' },
  grace: { icon: CircleAlert, color: 'error' },
  expired: { icon: CloudOff, color: 'onSurfaceVariant' },
} as const;

/** Hidden for an account that has never subscribed. */
export function StatusCard({ account }: { account: Account }): ReactNode {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { subscriptionStatus: status, expiresAt } = account;
  if (status === 'none') {
    return null;
  }
  const { icon, color } = APPEARANCE_BY_STATUS[status];
  const date = expiresAt ? formatDate(expiresAt, 'date') : '';
  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <Icon icon={icon} color={color} />
        <AppText variant="heading" color={color} style={styles.title}>
          {t(`subscription.statuses.${status}`)}
        </AppText>
      </View>
      <AppText>{t(`subscription.descriptions.${status}`, { date })}</AppText>
      {/* A subscription on hold cannot be bought or restored, only paid in the store. */}
      {status === 'expired' && <ManageButton />}
    </Card>
  );
}

const styles = StyleSheet.create({
  title: { flex: 1 },
  card: { gap: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
