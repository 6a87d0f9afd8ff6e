import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';

interface NoSearchResultsProps {
  /** True when a type or season filter also narrows the search. */
  isFiltered: boolean;
  onClearFilters(): void;
}

export function NoSearchResults({
  isFiltered,
  onClearFilters,
}: NoSearchResultsProps): ReactElement {
  const { t } = useTranslation();
  return (
    // The wrapper keeps the message at the top, above the keyboard.
    <View>
      <EmptyState
        icon={SearchX}
        title={t('search.noResultsTitle')}
        body={t(isFiltered ? 'search.filteredBody' : 'search.noResultsBody')}
      >
        {isFiltered && (
          <Button
            variant="secondary"
            label={t('search.searchAll')}
            onPress={onClearFilters}
          />
        )}
      </EmptyState>
    </View>
  );
}
