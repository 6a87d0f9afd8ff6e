import SearchX from 'lucide-react-native/icons/search-x';
import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/EmptyState';

export function NoMatchingGames({ children }: PropsWithChildren): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={SearchX}
      title={t('stats.noMatchTitle')}
      body={t('stats.noMatchBody')}
    >
      {children}
    </EmptyState>
  );
}
