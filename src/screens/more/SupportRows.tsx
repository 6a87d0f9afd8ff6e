import { useNavigation } from '@react-navigation/native';
import Info from 'lucide-react-native/icons/info';
import MessageSquare from 'lucide-react-native/icons/message-square';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MenuRow } from '@/components/MenuRow';
import { RowGroup } from '@/components/RowGroup';
import { usePlatform } from '@/hooks/useAppContext';

export function SupportRows(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { appVersion } = usePlatform().device;
  return (
    <RowGroup>
      <MenuRow
        icon={MessageSquare}
        label={t('feedback.title')}
        onPress={() => navigation.navigate('Feedback')}
      />
      <MenuRow
        icon={Info}
        label={t('about.title')}
        value={appVersion}
        onPress={() => navigation.navigate('About')}
      />
    </RowGroup>
  );
}
