import { useNavigation } from '@react-navigation/native';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MenuRow } from '@/components/MenuRow';

export function SyncStatusRow(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <MenuRow
      icon={RefreshCw}
      label={t('sync.title')}
      onPress={() => navigation.navigate('SyncStatus')}
    />
  );
}
