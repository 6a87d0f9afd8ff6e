import { useNavigation } from '@react-navigation/native';
import CircleUser from 'lucide-react-native/icons/circle-user';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MenuRow } from '@/components/MenuRow';
import { useAccount } from '@/hooks/useAccount';

export function AccountMenuRow(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const account = useAccount();
  return (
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
  );
}
