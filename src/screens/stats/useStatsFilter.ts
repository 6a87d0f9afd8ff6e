import { useState } from 'react';

import { getYear } from '@/domain/calendarDate';
import type { GameType } from '@/domain/game';
import { getCurrentSeason } from '@/domain/totals';
import { useToday } from '@/hooks/useClock';
import { useTeams } from '@/hooks/useTeams';
import type { GameFilter } from '@/storage/gameRepository';

import type { Period } from './PeriodChips';

export interface StatsFilterState {
  filter: GameFilter;
  period: Period;
  setPeriod(period: Period): void;
  setTeamId(teamId: string | undefined): void;
  setGameType(gameType: GameType | undefined): void;
  /** Resets the team and the game type, and keeps the period. */
  clearFilters(): void;
}

export function useStatsFilter(
  playerId: string,
  seasons: readonly number[],
): StatsFilterState {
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
  return {
    filter: { playerId, season, teamId, gameType },
    period,
    setPeriod,
    setTeamId,
    setGameType,
    clearFilters() {
      setTeamId(undefined);
      setGameType(undefined);
    },
  };
}
