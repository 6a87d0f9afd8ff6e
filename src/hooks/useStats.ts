import type { UseQueryResult } from '@tanstack/react-query';

import { getYear } from '@/domain/calendarDate';
import { type GameFilter, listGameSeasons } from '@/storage/gameRepository';
import { getHomeSummary, type HomeSummary } from '@/storage/homeQueries';
import { getStatsOverview, type StatsOverview } from '@/storage/statsOverview';

import { useToday } from './useClock';
import { useStorageQuery } from './useStorage';

export function useHomeSummary(playerId: string): UseQueryResult<HomeSummary> {
  const year = getYear(useToday());
  return useStorageQuery(['homeSummary', playerId, year], connection =>
    getHomeSummary(connection, playerId, year),
  );
}

export function useGameSeasons(playerId: string): UseQueryResult<number[]> {
  return useStorageQuery(['gameSeasons', playerId], connection =>
    listGameSeasons(connection, playerId),
  );
}

export function useStats(filter: GameFilter): UseQueryResult<StatsOverview> {
  return useStorageQuery(['stats', filter], connection =>
    getStatsOverview(connection, filter),
  );
}
