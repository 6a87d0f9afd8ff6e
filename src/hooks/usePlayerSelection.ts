import { useTranslation } from 'react-i18next';

import { useAppContext } from './useAppContext';
import {
  findPlayerOrDefault,
  usePlayers,
  useSelectedPlayer,
} from './usePlayers';
import { useSnackbar } from './useSnackbar';

export function useSelectPlayer(): (playerId: string) => void {
  const { sessionStore } = useAppContext();
  return selectedPlayerId => sessionStore.setState({ selectedPlayerId });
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
    const { id, name } =
      findPlayerOrDefault(players, playerId) ?? selectedPlayer;
    if (id === selectedPlayer.id) {
      showSnackbar({ text: savedText });
    } else {
      selectPlayer(id);
      showSnackbar({ text: t('playerCard.savedForOther', { name }) });
    }
  };
}
