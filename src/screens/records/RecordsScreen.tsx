import { useNavigation } from '@react-navigation/native';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet } from '@/components/ActionSheet';
import { Button } from '@/components/Button';
import { ChipGroup, ChipRow } from '@/components/ChipRow';
import { EmptyState } from '@/components/EmptyState';
import { FloatingAddButton } from '@/components/FloatingAddButton';
import { IconButton } from '@/components/IconButton';
import { createOptions } from '@/components/option';
import { PlayerSwitcher } from '@/components/player/PlayerSwitcher';
import { SelectChip } from '@/components/SelectChip';
import { TabScreen } from '@/components/TabScreen';
import { useActivitySeasons } from '@/hooks/useActivities';
import { useSelectedPlayer } from '@/hooks/usePlayers';
import type { ActivityType } from '@/storage/activityRepository';

import { NoSearchResults } from './NoSearchResults';
import { RecordList } from './RecordList';
import { SearchField } from './SearchField';
import { useRecordSearch } from './useRecordSearch';

const TYPE_FILTERS = [undefined, 'game', 'practice'] as const;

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
            />
          )}
        </>
      }
    >
      {isSearchOpen && (
        <SearchField value={inputText} onChange={setInputText} />
      )}
      {seasons.length > 0 && (
        <ChipRow>
          <ChipGroup
            label={t('records.typeFilter')}
            options={createOptions(TYPE_FILTERS, value =>
              t(`records.types.${value ?? 'all'}`),
            )}
            value={type}
            onChange={setType}
          />
          <SelectChip
            label={t('common.season')}
            options={[
              { value: undefined, label: t('records.allSeasons') },
              ...createOptions(seasons, String),
            ]}
            value={season}
            onChange={setSeason}
          />
        </ChipRow>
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
      <FloatingAddButton
        label={t('records.add')}
        onPress={() => setIsAddMenuOpen(true)}
      />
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
