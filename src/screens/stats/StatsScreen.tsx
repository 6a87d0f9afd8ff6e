import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { PlayerSwitcher } from '@/components/player/PlayerSwitcher';
import { QueryContent } from '@/components/QueryContent';
import { ScreenContent } from '@/components/ScreenContent';
import { TabScreen } from '@/components/TabScreen';
import { getYear } from '@/domain/calendarDate';
import { getCurrentSeason } from '@/domain/totals';
import { useActivitySeasons } from '@/hooks/useActivities';
import { useToday } from '@/hooks/useClock';
import { useSelectedPlayer } from '@/hooks/usePlayers';
import { useGameSeasons } from '@/hooks/useStats';

import { FilteredStats } from './FilteredStats';
import { InsightRows } from './InsightRows';

/** Leads a player without games to the practice totals, if there is a practice. */
function PracticeOnlyRows({ playerId }: { playerId: string }): ReactNode {
  const seasons = useActivitySeasons(playerId);
  const season = getCurrentSeason(seasons, getYear(useToday()));
  return (
    seasons.length > 0 && (
      <InsightRows filter={{ playerId, season }} hasGames={false} />
    )
  );
}

export function StatsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const playerId = useSelectedPlayer().id;
  const seasonsQuery = useGameSeasons(playerId);
  const seasons = seasonsQuery.data ?? [];

  if (seasons.length > 0) {
    return <FilteredStats playerId={playerId} seasons={seasons} />;
  }
  return (
    <TabScreen title={t('common.tabs.Stats')} actions={<PlayerSwitcher />}>
      <ScreenContent>
        <QueryContent query={seasonsQuery}>
          {() => (
            <>
              <EmptyState
                title={t('stats.emptyTitle')}
                body={t('stats.emptyBody')}
              >
                <Button
                  label={t('home.addGame')}
                  onPress={() => navigation.navigate('GameEditor')}
                />
              </EmptyState>
              <PracticeOnlyRows playerId={playerId} />
            </>
          )}
        </QueryContent>
      </ScreenContent>
    </TabScreen>
  );
}
