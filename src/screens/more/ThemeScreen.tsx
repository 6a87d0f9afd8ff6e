import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/AppText';
import { StackScreen } from '@/components/StackScreen';
import { ThemeChoice } from '@/components/ThemeChoice';

export function ThemeScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <StackScreen title={t('more.theme')}>
      <ThemeChoice />
      <AppText variant="caption" color="onSurfaceVariant">
        {t('more.themeNote')}
      </AppText>
    </StackScreen>
  );
}
