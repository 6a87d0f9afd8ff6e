import { useNavigation } from '@react-navigation/native';
import Languages from 'lucide-react-native/icons/languages';
import Palette from 'lucide-react-native/icons/palette';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MenuRow } from '@/components/MenuRow';
import { RowGroup } from '@/components/RowGroup';
import { useSetting } from '@/hooks/useSetting';
import { RemindersRow } from '@/screens/reminders/RemindersRow';

export function PreferenceRows(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [language] = useSetting('language');
  const [theme] = useSetting('theme');
  return (
    <RowGroup>
      <RemindersRow />
      <MenuRow
        icon={Languages}
        label={t('more.language')}
        value={t(`more.languages.${language}`)}
        onPress={() => navigation.navigate('Language')}
      />
      <MenuRow
        icon={Palette}
        label={t('more.theme')}
        value={t(`more.themes.${theme}`)}
        onPress={() => navigation.navigate('Theme')}
      />
    </RowGroup>
  );
}
