import type { UseMutationResult, UseQueryResult } from '@tanstack/react-query';

import type { GameFields } from '@/domain/game';
import type { RecordInput } from '@/domain/records';
import { saveActivity } from '@/storage/activityRepository';
import { type GameDraftSource, getGameDraft } from '@/storage/gameDraft';
import { listRecentGameValues } from '@/storage/gameRepository';
import { findLiveRecord } from '@/storage/recordReads';

import { useStorageMutation, useStorageQuery } from './useStorage';

/** Returns the fields of `gameId`, or those of a new game if it is undefined. */
export function useGameFields(
  gameId: string | undefined,
  draftSource: GameDraftSource,
): UseQueryResult<GameFields | null> {
  return useStorageQuery<GameFields | null>(
    ['gameFields', gameId, draftSource],
    connection =>
      gameId
        ? findLiveRecord(connection, 'game', gameId)
        : getGameDraft(connection, draftSource),
  );
}

export function useGameSuggestions(field: 'opponent' | 'venue'): string[] {
  const query = useStorageQuery(['recentGameValues', field], connection =>
    listRecentGameValues(connection, field),
  );
  return query.data ?? [];
}

export function useSaveGame(): UseMutationResult<
  void,
  Error,
  RecordInput<'game'>
> {
  return useStorageMutation((transaction, input: RecordInput<'game'>) =>
    saveActivity(transaction, 'game', input),
  );
}
