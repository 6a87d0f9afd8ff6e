import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { createOptions } from '@/components/option';
import { OptionList } from '@/components/OptionList';
import { RowGroup } from '@/components/RowGroup';
import { StackScreen } from '@/components/StackScreen';
import { MemoText, StickyNote } from '@/components/StickyNote';
import { LANGUAGES } from '@/domain/settings';
import { useToday } from '@/hooks/useClock';
import { useFormatters } from '@/hooks/useFormatters';
import { useSetting } from '@/hooks/useSetting';

export function LanguageScreen(): ReactElement {
  const { t } = useTranslation();
  const [language, setLanguage] = useSetting('language');
  const { formatDate } = useFormatters();
  const today = useToday();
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
      <StickyNote>
        <AppText variant="heading" color="statValue">
          {formatDate(today, 'longDay')}
        </AppText>
        <MemoText>{t('more.languageNote')}</MemoText>
      </StickyNote>
    </StackScreen>
  );
}
