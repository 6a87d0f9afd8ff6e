import { useNavigation } from '@react-navigation/native';
import CircleUser from 'lucide-react-native/icons/circle-user';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MenuRow } from '@/components/MenuRow';
import { RowGroup } from '@/components/RowGroup';
import { useAccount } from '@/hooks/useAccount';
import { useIsNarrowScreen } from '@/hooks/useIsNarrowScreen';

import { SubscriptionRow } from '../subscription/SubscriptionRow';

export function AccountRows(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const account = useAccount();
  // A narrow row would cut off most addresses.
  const email = useIsNarrowScreen() ? null : account?.email;
  const accountLabel = email ?? t('account.signedInStatus');
  return (
    <RowGroup>
      <MenuRow
        icon={CircleUser}
        label={t('account.title')}
        value={account ? accountLabel : t('account.signIn')}
        onPress={() => navigation.navigate('Account')}
      />
      <SubscriptionRow />
    </RowGroup>
  );
}
