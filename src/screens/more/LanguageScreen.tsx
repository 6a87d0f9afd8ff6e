import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { createOptions } from '@/components/option';
import { OptionList } from '@/components/OptionList';
import { RowGroup } from '@/components/RowGroup';
import { StackScreen } from '@/components/StackScreen';
import { LANGUAGES } from '@/domain/settings';
import { useSetting } from '@/hooks/useSetting';

export function LanguageScreen(): ReactElement {
  const { t } = useTranslation();
  const [language, setLanguage] = useSetting('language');
  return (
    <StackScreen title={t('more.language')}>
      <RowGroup>
        <OptionList
          label={t('more.language')}
          options={createOptions(LANGUAGES, code =>
            t(`more.languages.${code}`),
          )}
          value={language}
          onChange={setLanguage}
        />
      </RowGroup>
      <AppText variant="caption" color="onSurfaceVariant">
        {t('more.languageNote')}
      </AppText>
    </StackScreen>
  );
}
