import type { UseMutationResult, UseQueryResult } from '@tanstack/react-query';

import type { RecordInput } from '@/domain/records';
import type { Team } from '@/domain/team';
import { getLikelyTeamId } from '@/storage/gameDraft';
import { listPlayers } from '@/storage/playerRepository';
import { saveRecords } from '@/storage/recordWrites';
import { findPlayerTeam, listTeams } from '@/storage/teamRepository';

import { useStorageMutation, useStorageQuery } from './useStorage';

export function useTeamsQuery(): UseQueryResult<Team[]> {
  return useStorageQuery(['teams'], listTeams);
}

/** Includes archived teams. Empty while loading. */
export function useTeams(): Team[] {
  return useTeamsQuery().data ?? [];
}

/** Empty while loading. */
export function useActiveTeams(): Team[] {
  return useTeams().filter(team => !team.archived);
}

export function useTeam(teamId: string | null | undefined): Team | undefined {
  return useTeams().find(team => team.id === teamId);
}

/** Undefined while loading, and for a player without a team. */
export function usePlayerTeam(playerId: string): Team | undefined {
  const teamIdQuery = useStorageQuery(
    ['playerTeamId', playerId],
    async connection =>
      (await findPlayerTeam(connection, playerId))?.id ?? null,
  );
  return useTeam(teamIdQuery.data);
}

/** Returns, by player id, the team that a new game starts with. Empty while loading. */
export function useLikelyTeamIds(): Record<string, string | null> {
  const query = useStorageQuery(['likelyTeamIds'], async connection => {
    const teamIds: Record<string, string | null> = {};
    for (const { id } of await listPlayers(connection)) {
      teamIds[id] = await getLikelyTeamId(connection, id);
    }
    return teamIds;
  });
  return query.data ?? {};
}

export function useSaveTeam(): UseMutationResult<
  void,
  Error,
  RecordInput<'team'>
> {
  return useStorageMutation((transaction, input: RecordInput<'team'>) =>
    saveRecords(transaction, 'team', [input]),
  );
}
