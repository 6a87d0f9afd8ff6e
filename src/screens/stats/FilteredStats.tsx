import { useNavigation } from '@react-navigation/native';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { PlayerSwitcher } from '@/components/player/PlayerSwitcher';
import { QueryContent } from '@/components/QueryContent';
import { ScreenContent } from '@/components/ScreenContent';
import { TabScreen } from '@/components/TabScreen';
import { useStats } from '@/hooks/useStats';
import { NoMatchingGames } from '@/screens/insights/NoMatchingGames';
import { spacing } from '@/theme/tokens';

import { FilterChips } from './FilterChips';
import { InsightRows } from './InsightRows';
import { PeriodChips } from './PeriodChips';
import { SeasonBreakdown } from './SeasonBreakdown';
import { TotalsCards } from './TotalsCards';
import { useStatsFilter } from './useStatsFilter';

interface FilteredStatsProps {
  playerId: string;
  seasons: number[];
}

/** The Stats tab of a player who has a game. */
export function FilteredStats({
  playerId,
  seasons,
}: FilteredStatsProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const filterState = useStatsFilter(playerId, seasons);
  const { filter, period, setPeriod, clearFilters } = filterState;
  const statsQuery = useStats(filter);
  const hasGames = Boolean(statsQuery.data?.totals.gameCount);

  return (
    <TabScreen
      title={t('common.tabs.Stats')}
      actions={
        <>
          <PlayerSwitcher />
          <IconButton
            icon={Share}
            label={t('share.stats')}
            disabled={!hasGames}
            onPress={() => navigation.navigate('ShareStats', { filter })}
            style={styles.shareButton}
          />
        </>
      }
    >
      <PeriodChips seasons={seasons} value={period} onChange={setPeriod} />
      <ScreenContent key={period} contentContainerStyle={styles.content}>
        <FilterChips state={filterState} />
        <QueryContent query={statsQuery}>
          {overview => (
            <>
              {hasGames ? (
                <TotalsCards overview={overview} onSelectSeason={setPeriod} />
              ) : (
                <NoMatchingGames>
                  <Button
                    variant="secondary"
                    label={t('records.clearFilters')}
                    onPress={clearFilters}
                  />
                </NoMatchingGames>
              )}
              <InsightRows filter={filter} hasGames={hasGames} />
              {hasGames && period === 'career' && (
                <SeasonBreakdown
                  seasons={overview.seasons}
                  onSelectSeason={setPeriod}
                />
              )}
            </>
          )}
        </QueryContent>
      </ScreenContent>
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: 0 },
  shareButton: { marginRight: -spacing.sm },
});
