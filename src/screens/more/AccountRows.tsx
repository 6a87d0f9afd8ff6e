import { useNavigation } from '@react-navigation/native';
import MessageSquare from 'lucide-react-native/icons/message-square';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MenuRow } from '@/components/MenuRow';
import { RowGroup } from '@/components/RowGroup';

import { AccountMenuRow } from '../account/AccountMenuRow';
import { SubscriptionRow } from '../subscription/SubscriptionRow';

export function AccountRows(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <RowGroup>
      <AccountMenuRow />
      <SubscriptionRow />
      <MenuRow
        icon={MessageSquare}
        label={t('feedback.title')}
        onPress={() => navigation.navigate('Feedback')}
      />
    </RowGroup>
  );
}
