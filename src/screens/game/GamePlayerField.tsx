import type { ReactElement } from 'react';

import { PlayerField } from '@/components/form/PlayerField';
import { useEditorField } from '@/hooks/useEditor';
import { useLikelyTeamIds } from '@/hooks/useTeams';

import type { GameSectionProps } from './gameForm';

interface GamePlayerFieldProps extends GameSectionProps {
  isNewGame: boolean;
}

/** In a new game, the team follows the player unless a schedule or the user set it. */
export function GamePlayerField({
  editor,
  isNewGame,
}: GamePlayerFieldProps): ReactElement {
  const field = useEditorField(editor, 'playerId');
  const likelyTeamIds = useLikelyTeamIds();

  function changePlayer(playerId: string): void {
    const { teamId, scheduleId } = editor.form.getValues();
    if (isNewGame && !scheduleId && teamId === likelyTeamIds[field.value]) {
      editor.setValue('teamId', likelyTeamIds[playerId] ?? null);
    }
    field.onChange(playerId);
  }

  return <PlayerField {...field} onChange={changePlayer} />;
}
