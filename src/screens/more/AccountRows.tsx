import { useNavigation } from '@react-navigation/native';
import CircleUser from 'lucide-react-native/icons/circle-user';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MenuRow } from '@/components/MenuRow';
import { RowGroup } from '@/components/RowGroup';
import { useAccount } from '@/hooks/useAccount';

import { SubscriptionRow } from '../subscription/SubscriptionRow';

export function AccountRows(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const account = useAccount();
  return (
    <RowGroup>
      <MenuRow
        icon={CircleUser}
        label={t('account.title')}
        value={
          account
            ? account.email ?? t('account.appleAccount')
            : t('account.signIn')
        }
        onPress={() => navigation.navigate('Account')}
      />
      <SubscriptionRow />
    </RowGroup>
  );
}
