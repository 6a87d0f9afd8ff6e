import { useNavigation } from '@react-navigation/native';
import Cloud from 'lucide-react-native/icons/cloud';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MenuRow } from '@/components/MenuRow';
import { useAccount } from '@/hooks/useAccount';

export function SubscriptionRow(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  // Unknown while signed out: the store may still be billing.
  const status = useAccount()?.subscriptionStatus;
  return (
    <MenuRow
      icon={Cloud}
      label={t('subscription.title')}
      value={status && t(`subscription.statuses.${status}`)}
      onPress={() => navigation.navigate('Subscription')}
    />
  );
}
