import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { StackScreen } from '@/components/StackScreen';
import { MemoText, StickyNote } from '@/components/StickyNote';
import { ThemeChoice } from '@/components/ThemeChoice';
import { useSetting } from '@/hooks/useSetting';

export function ThemeScreen(): ReactElement {
  const { t } = useTranslation();
  const [theme] = useSetting('theme');
  return (
    <StackScreen title={t('more.theme')}>
      <ThemeChoice />
      <StickyNote color="pitchingTileBackground">
        <AppText variant="heading" color="statValue">
          {t(`more.themes.${theme}`)}
        </AppText>
        <MemoText>{t(`more.themeNotes.${theme}`)}</MemoText>
      </StickyNote>
    </StackScreen>
  );
}
