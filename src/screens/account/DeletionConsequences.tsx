import CloudOff from 'lucide-react-native/icons/cloud-off';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { hasActiveSubscription } from '@/account/accountSession';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { useAccount } from '@/hooks/useAccount';
import { useSubscriptionAction } from '@/hooks/useSubscription';
import { spacing } from '@/theme/tokens';

import { ErrorNotice } from './ErrorNotice';

export function DeletionConsequences({
  erasesDevice,
}: {
  erasesDevice: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const action = useSubscriptionAction();
  const rows = [
    { key: 'cloud', icon: CloudOff, isLoss: true },
    {
      key: erasesDevice ? 'localErased' : 'localKept',
      icon: Smartphone,
      isLoss: erasesDevice,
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
      {hasActiveSubscription(useAccount()) && (
        <Button
          label={t('subscription.manage')}
          variant="secondary"
          isCompact
          onPress={() => action.mutate('manage')}
        />
      )}
      <ErrorNotice error={action.error} />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  text: { flex: 1 },
});
