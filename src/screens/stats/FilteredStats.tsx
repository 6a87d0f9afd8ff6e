import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { createOptions } from '@/components/option';
import { QueryContent } from '@/components/QueryContent';
import { ScreenContent } from '@/components/ScreenContent';
import { SelectChip } from '@/components/SelectChip';
import { getYear } from '@/domain/calendarDate';
import { GAME_TYPES, type GameType } from '@/domain/game';
import { getCurrentSeason } from '@/domain/totals';
import { useToday } from '@/hooks/useClock';
import { useStats } from '@/hooks/useStats';
import { useTeams } from '@/hooks/useTeams';
import { NoMatchingGames } from '@/screens/insights/NoMatchingGames';
import { ShareStatsButton } from '@/screens/share/ShareStatsButton';
import { spacing } from '@/theme/tokens';

import { InsightRows } from './InsightRows';
import { type Period, PeriodChips } from './PeriodChips';
import { SeasonBreakdown } from './SeasonBreakdown';
import { TotalsCards } from './TotalsCards';

interface FilteredStatsProps {
  playerId: string;
  seasons: number[];
}

export function FilteredStats({
  playerId,
  seasons,
}: FilteredStatsProps): ReactElement {
  const { t } = useTranslation();
  const teams = useTeams();
  const currentSeason = getCurrentSeason(seasons, getYear(useToday()));
  const [chosenPeriod, setPeriod] = useState<Period>();
  const [chosenTeamId, setTeamId] = useState<string>();
  const [gameType, setGameType] = useState<GameType>();

  // A chosen season or team can disappear, as after a delete or a restore.
  const periods = ['career' as const, ...seasons];
  const period = periods.find(value => value === chosenPeriod) ?? currentSeason;
  const teamId = teams.find(team => team.id === chosenTeamId)?.id;
  const season = period === 'career' ? undefined : period;
  const filter = { playerId, season, teamId, gameType };
  const statsQuery = useStats(filter);

  return (
    <>
      <PeriodChips seasons={seasons} value={period} onChange={setPeriod} />
      <ScreenContent key={period} contentContainerStyle={styles.content}>
        <View style={styles.filters}>
          {teams.length > 0 && (
            <SelectChip
              label={t('common.team')}
              options={[
                { value: undefined, label: t('stats.allTeams') },
                ...teams.map(team => ({ value: team.id, label: team.name })),
              ]}
              value={teamId}
              onChange={setTeamId}
            />
          )}
          <SelectChip
            label={t('game.gameType')}
            options={[
              { value: undefined, label: t('stats.allGameTypes') },
              ...createOptions(GAME_TYPES, type => t(`game.gameTypes.${type}`)),
            ]}
            value={gameType}
            onChange={setGameType}
          />
          <ShareStatsButton
            filter={filter}
            disabled={!statsQuery.data?.totals.gameCount}
          />
        </View>
        <QueryContent query={statsQuery}>
          {overview => {
            const hasGames = overview.totals.gameCount > 0;
            return (
              <>
                {hasGames ? (
                  <TotalsCards overview={overview} onSelectSeason={setPeriod} />
                ) : (
                  <NoMatchingGames />
                )}
                <InsightRows filter={filter} hasGames={hasGames} />
                {hasGames && period === 'career' && (
                  <SeasonBreakdown
                    seasons={overview.seasons}
                    onSelectSeason={setPeriod}
                  />
                )}
              </>
            );
          }}
        </QueryContent>
      </ScreenContent>
    </>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: 0 },
  filters: { flexDirection: 'row', gap: spacing.sm, marginBottom: -spacing.sm },
});
