import {
  useMutation,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import type { FeedbackInput } from '@/account/feedbackQueue';
import type { FeedbackItem } from '@/domain/feedback';
import { listQueuedFeedback } from '@/storage/feedbackRepository';

import { useAppContext } from './useAppContext';
import { useSnackbar } from './useSnackbar';
import { useStorageQuery } from './useStorage';

export function useQueuedFeedback(): UseQueryResult<FeedbackItem[]> {
  return useStorageQuery(['queuedFeedback'], listQueuedFeedback);
}

/** Resolves to `sent` or `queued`. Shows a snackbar if the message was not stored. */
export function useSubmitFeedback(): UseMutationResult<
  FeedbackItem['status'],
  Error,
  FeedbackInput
> {
  const { t } = useTranslation();
  const { feedbackQueue } = useAppContext();
  const showSnackbar = useSnackbar();
  return useMutation({
    mutationFn: feedbackQueue.submitFeedback,
    onError: () => showSnackbar({ text: t('common.saveFailed') }),
  });
}
