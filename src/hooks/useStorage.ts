import {
  keepPreviousData,
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { STORAGE_QUERY_SCOPE } from '@/appContext';
import type { Connection, Transaction } from '@/storage/database';

import { useAppContext } from './useAppContext';
import { useSnackbar } from './useSnackbar';

/**
 * Reads from the database, and again after every commit. `key` must hold every
 * input of `readData`. When `key` changes, the previous result stays until the
 * new one arrives, so that a filter change does not flash a spinner.
 */
export function useStorageQuery<Data>(
  key: readonly unknown[],
  readData: (connection: Connection) => Promise<Data>,
): UseQueryResult<Data> {
  const { database } = useAppContext();
  return useQuery({
    queryKey: [STORAGE_QUERY_SCOPE, ...key],
    queryFn: () => database.read(readData),
    placeholderData: keepPreviousData,
  });
}

/** Runs `writeData` in one transaction and shows a snackbar if it fails. */
export function useStorageMutation<Variables, Result>(
  writeData: (
    transaction: Transaction,
    variables: Variables,
  ) => Promise<Result>,
): UseMutationResult<Result, Error, Variables> {
  const { database } = useAppContext();
  const { t } = useTranslation();
  const showSnackbar = useSnackbar();
  return useMutation({
    mutationFn: (variables: Variables) =>
      database.write(transaction => writeData(transaction, variables)),
    onError: () => showSnackbar({ text: t('common.saveFailed') }),
  });
}
