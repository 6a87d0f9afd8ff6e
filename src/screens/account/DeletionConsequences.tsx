import CloudOff from 'lucide-react-native/icons/cloud-off';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { useAccount } from '@/hooks/useAccount';
import { spacing } from '@/theme/tokens';

import { ManageButton } from '../subscription/ManageButton';

export function DeletionConsequences({
  shouldEraseDevice,
}: {
  shouldEraseDevice: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const status = useAccount()?.subscriptionStatus ?? 'none';
  const rows = [
    { key: 'cloud', icon: CloudOff, isLoss: true },
    {
      key: shouldEraseDevice ? 'localErased' : 'localKept',
      icon: Smartphone,
      isLoss: shouldEraseDevice,
    },
    { key: 'billing', icon: CreditCard, isLoss: false },
  ] as const;
  return (
    <Card>
      {rows.map(({ key, icon, isLoss }) => (
        <View key={key} style={styles.row}>
          <Icon icon={icon} color={isLoss ? 'error' : 'onSurfaceVariant'} />
          <AppText style={styles.text}>{t(`account.deletion.${key}`)}</AppText>
        </View>
      ))}
      {/* The store can still be retrying the payment of an expired one. */}
      {status !== 'none' && <ManageButton />}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  text: { flex: 1 },
});
