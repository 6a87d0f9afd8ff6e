import type { Team } from '@/domain/team';
import { findLatestGame } from '@/storage/gameRepository';
import { listTeams } from '@/storage/teamRepository';

import { useStorageQuery } from './useStorage';

/** Includes archived teams. Empty while loading. */
export function useTeams(): Team[] {
  return useStorageQuery(['teams'], listTeams).data ?? [];
}

export function useTeam(teamId: string | null | undefined): Team | undefined {
  return useTeams().find(team => team.id === teamId);
}

/** A player's team is the team of the player's latest game. */
export function usePlayerTeam(playerId: string): Team | undefined {
  const latestGame = useStorageQuery(['latestGame', playerId], connection =>
    findLatestGame(connection, playerId),
  );
  return useTeam(latestGame.data?.teamId);
}
