import { useNavigation } from '@react-navigation/native';
import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MenuRow } from '@/components/MenuRow';
import { RowGroup } from '@/components/RowGroup';
import { useAppContext } from '@/hooks/useAppContext';

export function AboutRows(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { appVersion } = useAppContext().platform.device;
  return (
    <RowGroup>
      <MenuRow
        icon={Info}
        label={t('about.title')}
        value={appVersion}
        onPress={() => navigation.navigate('About')}
      />
    </RowGroup>
  );
}
