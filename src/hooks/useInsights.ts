import type { UseQueryResult } from '@tanstack/react-query';

import { type Achievements, getAchievements } from '@/storage/bestQueries';
import { type GameImpact, getGameImpact } from '@/storage/gameImpact';
import type { GameFilter } from '@/storage/gameRepository';
import {
  getPracticeTotals,
  type PracticeFilter,
  type PracticeTotals,
} from '@/storage/practiceTotals';
import {
  getRecentForm,
  getSplitPage,
  type RecentForm,
  type SplitKind,
  type SplitPage,
} from '@/storage/splitQueries';

import { useStorageQuery } from './useStorage';

export function useRecentForm(filter: GameFilter): UseQueryResult<RecentForm> {
  return useStorageQuery(['recentForm', filter], connection =>
    getRecentForm(connection, filter),
  );
}

export function useSplitPage(
  filter: GameFilter,
  kind: SplitKind,
  limit: number,
): UseQueryResult<SplitPage> {
  return useStorageQuery(['splitPage', filter, kind, limit], connection =>
    getSplitPage(connection, filter, kind, limit),
  );
}

export function useAchievements(
  filter: GameFilter,
): UseQueryResult<Achievements> {
  return useStorageQuery(['achievements', filter], connection =>
    getAchievements(connection, filter),
  );
}

export function usePracticeTotals(
  filter: PracticeFilter,
): UseQueryResult<PracticeTotals> {
  return useStorageQuery(['practiceTotals', filter], connection =>
    getPracticeTotals(connection, filter),
  );
}

export function useGameImpact(
  gameId: string,
): UseQueryResult<GameImpact | null> {
  return useStorageQuery(['gameImpact', gameId], connection =>
    getGameImpact(connection, gameId),
  );
}
