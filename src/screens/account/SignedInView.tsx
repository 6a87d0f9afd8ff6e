import { useNavigation } from '@react-navigation/native';
import CircleUser from 'lucide-react-native/icons/circle-user';
import LogOut from 'lucide-react-native/icons/log-out';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { signOutAccount } from '@/account/accountActions';
import { hasActiveSubscription } from '@/account/accountSession';
import type { Account } from '@/api/apiTypes';
import { Card } from '@/components/Card';
import { ConfirmSheet } from '@/components/ConfirmSheet';
import { IconRow } from '@/components/IconRow';
import { MenuRow } from '@/components/MenuRow';
import { RowGroup } from '@/components/RowGroup';
import { StackScreen } from '@/components/StackScreen';
import { useAccountAction } from '@/hooks/useAccount';
import { useSnackbar } from '@/hooks/useSnackbar';

import { SubscriptionRow } from '../subscription/SubscriptionRow';
import { SyncAction } from '../sync/SyncAction';
import { SyncStatusRow } from '../sync/SyncStatusRow';
import { CloudHero } from './CloudHero';
import { InitialDownloadCard } from './InitialDownloadCard';

interface SignedInViewProps {
  account: Account;
  isNewDevice: boolean;
}

export function SignedInView({
  account,
  isNewDevice,
}: SignedInViewProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showSnackbar = useSnackbar();
  const isSubscribed = hasActiveSubscription(account);
  const [isConfirmingSignOut, setIsConfirmingSignOut] = useState(false);
  const signOut = useAccountAction(signOutAccount, {
    onSuccess: () => showSnackbar({ text: t('account.signOut.done') }),
  });

  return (
    <StackScreen title={t('account.title')}>
      <Card isTaped>
        <IconRow
          icon={CircleUser}
          title={account.email ?? t('account.appleAccount')}
          body={t(`account.providers.${account.provider}`)}
        />
      </Card>
      {isNewDevice && <InitialDownloadCard account={account} />}
      {!isNewDevice && !isSubscribed && (
        <Card>
          <CloudHero
            title={t('account.syncOffTitle')}
            body={t('account.syncOffBody')}
          />
          <SyncAction />
        </Card>
      )}
      {isSubscribed && (
        <RowGroup>
          <SubscriptionRow />
          <SyncStatusRow />
        </RowGroup>
      )}
      <RowGroup>
        <MenuRow
          icon={LogOut}
          label={t('account.signOut.label')}
          onPress={() => setIsConfirmingSignOut(true)}
        />
        <MenuRow
          icon={Trash}
          label={t('account.deletion.title')}
          isDestructive
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </RowGroup>
      {isConfirmingSignOut && (
        <ConfirmSheet
          title={t('account.signOut.title')}
          body={t('account.signOut.body')}
          confirmLabel={t('account.signOut.label')}
          variant="primary"
          onConfirm={() => signOut.mutate()}
          onDismiss={() => setIsConfirmingSignOut(false)}
        />
      )}
    </StackScreen>
  );
}
