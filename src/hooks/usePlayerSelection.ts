import { useTranslation } from 'react-i18next';

import type { Player } from '@/domain/player';

import { useAppContext } from './useAppContext';
import { usePlayers, useSelectedPlayer } from './usePlayers';
import { useSnackbar } from './useSnackbar';

export function useSelectPlayer(): (playerId: string) => void {
  const { sessionStore } = useAppContext();
  return selectedPlayerId => sessionStore.setState({ selectedPlayerId });
}

/** A record whose `playerId` is deleted or missing belongs to the default player. */
export function findRecordOwner(
  players: readonly Player[],
  playerId: string,
): Player | undefined {
  return (
    players.find(({ id }) => id === playerId) ??
    players.find(({ isDefault }) => isDefault)
  );
}

/**
 * Returns a function that confirms the save of a record of `playerId`. If that
 * is not the selected player, it selects it, so that the lists show the record.
 */
export function useConfirmRecordSave(
  savedText: string,
): (playerId: string) => void {
  const { t } = useTranslation();
  const players = usePlayers();
  const selectedPlayer = useSelectedPlayer();
  const selectPlayer = useSelectPlayer();
  const showSnackbar = useSnackbar();

  return playerId => {
    const { id, name } = findRecordOwner(players, playerId) ?? selectedPlayer;
    if (id === selectedPlayer.id) {
      showSnackbar({ text: savedText });
    } else {
      selectPlayer(id);
      showSnackbar({ text: t('playerCard.savedForOther', { name }) });
    }
  };
}
