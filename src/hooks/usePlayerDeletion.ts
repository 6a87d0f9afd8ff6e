import type { UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import type { Player } from '@/domain/player';
import {
  countPlayerRecords,
  deletePlayer,
  type PlayerRecordCounts,
} from '@/storage/playerRepository';

import { useSnackbar } from './useSnackbar';
import { useStorageMutation, useStorageQuery } from './useStorage';

export function usePlayerRecordCounts(
  playerId: string,
): UseQueryResult<PlayerRecordCounts> {
  return useStorageQuery(['playerRecordCounts', playerId], connection =>
    countPlayerRecords(connection, playerId),
  );
}

/** Returns a function that deletes `playerId` and gives its records to `target`. */
export function useDeletePlayer(playerId: string): (target?: Player) => void {
  const { t } = useTranslation();
  const showSnackbar = useSnackbar();
  const deletion = useStorageMutation((transaction, target?: Player) =>
    deletePlayer(transaction, playerId, target?.id),
  );

  // The mutation itself reports a failure.
  return target => {
    const text = target
      ? t('playerCard.deletion.moved', { name: target.name })
      : t('playerCard.deletion.deleted');
    deletion.mutateAsync(target).then(
      () => showSnackbar({ text }),
      () => undefined,
    );
  };
}
