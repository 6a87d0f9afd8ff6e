import type { UseMutationResult, UseQueryResult } from '@tanstack/react-query';

import type { PracticeFields } from '@/domain/practice';
import type { RecordInput } from '@/domain/records';
import { saveActivity } from '@/storage/activityRepository';
import {
  getPracticeDraft,
  type PracticeDraftSource,
} from '@/storage/practiceDraft';
import { listRecentPracticeTitles } from '@/storage/practiceRepository';
import { findLiveRecord } from '@/storage/recordReads';

import { useStorageMutation, useStorageQuery } from './useStorage';

/** Returns the fields of `practiceId`, or those of a new practice if it is undefined. */
export function usePracticeFields(
  practiceId: string | undefined,
  draftSource: PracticeDraftSource,
): UseQueryResult<PracticeFields | null> {
  return useStorageQuery<PracticeFields | null>(
    ['practiceFields', practiceId, draftSource],
    connection =>
      practiceId
        ? findLiveRecord(connection, 'practice', practiceId)
        : getPracticeDraft(connection, draftSource),
  );
}

export function usePracticeTitleSuggestions(): string[] {
  const query = useStorageQuery(['practiceTitles'], listRecentPracticeTitles);
  return query.data ?? [];
}

export function useSavePractice(): UseMutationResult<
  void,
  Error,
  RecordInput<'practice'>
> {
  return useStorageMutation((transaction, input: RecordInput<'practice'>) =>
    saveActivity(transaction, 'practice', input),
  );
}
