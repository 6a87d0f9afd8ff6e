import { useNavigation } from '@react-navigation/native';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ActionSheet } from '@/components/ActionSheet';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { FloatingAddButton } from '@/components/FloatingAddButton';
import { IconButton } from '@/components/IconButton';
import { PlayerSwitcher } from '@/components/player/PlayerSwitcher';
import { TabScreen } from '@/components/TabScreen';
import { useActivitySeasons } from '@/hooks/useActivities';
import { useSelectedPlayer } from '@/hooks/usePlayers';
import type { ActivityType } from '@/storage/activityRepository';
import { spacing } from '@/theme/tokens';

import { NoSearchResults } from './NoSearchResults';
import { RecordFilters } from './RecordFilters';
import { RecordList } from './RecordList';
import { SearchField } from './SearchField';
import { useRecordSearch } from './useRecordSearch';

export function RecordsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const playerId = useSelectedPlayer().id;
  const seasons = useActivitySeasons(playerId);
  const [type, setType] = useState<ActivityType>();
  const [chosenSeason, setSeason] = useState<number>();
  const [isAddMenuOpen, setIsAddMenuOpen] = useState(false);
  const { inputText, setInputText, searchText } = useRecordSearch();
  const isSearchOpen = inputText !== null;
  // The chosen season can lose its last record, or belong to another player.
  const season = seasons.find(value => value === chosenSeason);

  function clearFilters(): void {
    setType(undefined);
    setSeason(undefined);
  }

  const emptyState =
    seasons.length === 0 ? (
      <EmptyState title={t('records.emptyTitle')} body={t('records.emptyBody')}>
        <Button
          label={t('home.addGame')}
          onPress={() => navigation.navigate('GameEditor')}
        />
      </EmptyState>
    ) : (
      <EmptyState
        icon={SearchX}
        title={t('records.noMatchTitle')}
        body={t('records.noMatchBody')}
      >
        <Button
          variant="secondary"
          label={t('records.clearFilters')}
          onPress={clearFilters}
        />
      </EmptyState>
    );

  return (
    <TabScreen
      title={t('common.tabs.Records')}
      actions={
        <>
          <PlayerSwitcher />
          {(seasons.length > 0 || isSearchOpen) && (
            <IconButton
              icon={isSearchOpen ? X : Search}
              label={t(isSearchOpen ? 'search.close' : 'search.label')}
              onPress={() => setInputText(isSearchOpen ? null : '')}
              style={styles.searchButton}
            />
          )}
        </>
      }
    >
      {isSearchOpen && (
        <SearchField value={inputText} onChange={setInputText} />
      )}
      {seasons.length > 0 && (
        <RecordFilters
          type={type}
          season={season}
          seasons={seasons}
          onChangeType={setType}
          onChangeSeason={setSeason}
        />
      )}
      <RecordList
        filter={{ playerId, type, season, searchText }}
        emptyState={
          searchText === '' ? (
            emptyState
          ) : (
            <NoSearchResults
              isFiltered={type !== undefined || season !== undefined}
              onClearFilters={clearFilters}
            />
          )
        }
      />
      {!isSearchOpen && (
        <FloatingAddButton
          label={t('records.add')}
          onPress={() => setIsAddMenuOpen(true)}
        />
      )}
      {isAddMenuOpen && (
        <ActionSheet
          title={t('records.add')}
          actions={[
            {
              icon: NotebookPen,
              label: t('records.newGame'),
              onPress: () => navigation.navigate('GameEditor'),
            },
            {
              icon: Dumbbell,
              label: t('practice.newTitle'),
              onPress: () => navigation.navigate('PracticeEditor'),
            },
          ]}
          onDismiss={() => setIsAddMenuOpen(false)}
        />
      )}
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  // Lines the icon, not its touch area, up with the screen margin.
  searchButton: { marginRight: -spacing.sm },
});
