import type { UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import type { RecordsByType, RecordType } from '@/domain/records';
import { findLiveRecord } from '@/storage/recordReads';
import { deleteRecords, saveRecords } from '@/storage/recordWrites';

import { useSnackbar } from './useSnackbar';
import { useStorageMutation, useStorageQuery } from './useStorage';

/** The data is null when the record is deleted or missing. */
export function useRecord<Type extends RecordType>(
  type: Type,
  id: string,
): UseQueryResult<RecordsByType[Type] | null> {
  return useStorageQuery(['record', type, id], connection =>
    findLiveRecord(connection, type, id),
  );
}

/** Returns a function that deletes a record and shows `deletedText` with Undo. */
export function useDeleteRecord<Type extends RecordType>(
  type: Type,
  deletedText: string,
): (id: string) => void {
  const { t } = useTranslation();
  const showSnackbar = useSnackbar();
  const restoration = useStorageMutation(
    (transaction, records: RecordsByType[Type][]) =>
      saveRecords(transaction, type, records),
  );
  const deletion = useStorageMutation((transaction, id: string) =>
    deleteRecords(transaction, type, [id]),
  );

  function offerUndo(records: RecordsByType[Type][]): void {
    showSnackbar({
      text: deletedText,
      action: {
        label: t('common.undo'),
        onPress: () => restoration.mutate(records),
      },
    });
  }

  // The callbacks of `mutate` do not run once the calling screen has closed, so
  // this uses the promise. The mutation itself reports a failure.
  return id => {
    deletion.mutateAsync(id).then(offerUndo, () => undefined);
  };
}
