import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';

import { EditorLoader } from '@/components/EditorLoader';
import { EditorScreen } from '@/components/form/EditorScreen';
import { combineQueries } from '@/components/QueryContent';
import type { GameFields } from '@/domain/game';
import type { Team } from '@/domain/team';
import { useToday } from '@/hooks/useClock';
import { useEditor } from '@/hooks/useEditor';
import { useGameFields, useSaveGame } from '@/hooks/useGames';
import { useSelectedPlayer } from '@/hooks/usePlayers';
import { useConfirmRecordSave } from '@/hooks/usePlayerSelection';
import { useTeamsQuery } from '@/hooks/useTeams';
import type { ScreenProps } from '@/navigation/routes';

import { BattingSection } from './BattingSection';
import { DetailsSection } from './DetailsSection';
import { createGameFormSchema, toGameFormValues } from './gameForm';
import { GamePlayerField } from './GamePlayerField';
import { LiveLine } from './LiveLine';
import { MatchupSection } from './MatchupSection';
import { PitchingSection } from './PitchingSection';

interface GameFormProps {
  title: string;
  gameId: string;
  isNewGame: boolean;
  initialFields: GameFields;
  initialTeams: Team[];
  onSaved(fields: GameFields): void;
}

function GameForm({
  title,
  gameId,
  isNewGame,
  initialFields,
  initialTeams,
  onSaved,
}: GameFormProps): ReactElement {
  const { mutateAsync: saveGame } = useSaveGame();
  const editor = useEditor(
    createGameFormSchema(useToday()),
    toGameFormValues(initialFields),
  );
  // With several teams the prefilled one is a guess, so it leads the form.
  const hasSeveralTeams =
    initialTeams.filter(team => !team.archived).length > 1;
  return (
    <EditorScreen
      editor={editor}
      title={title}
      summary={<LiveLine editor={editor} />}
      onSave={fields => saveGame({ ...fields, id: gameId })}
      onSaved={onSaved}
    >
      <GamePlayerField editor={editor} isNewGame={isNewGame} />
      <MatchupSection editor={editor} hasTeamField={hasSeveralTeams} />
      <BattingSection editor={editor} />
      <PitchingSection editor={editor} />
      <DetailsSection editor={editor} hasTeamField={!hasSeveralTeams} />
    </EditorScreen>
  );
}

export function GameEditorScreen({
  navigation,
  route,
}: ScreenProps<'GameEditor'>): ReactElement {
  const { t } = useTranslation();
  const confirmSave = useConfirmRecordSave(t('game.saved'));
  const { gameId: storedGameId, scheduleId } = route.params ?? {};
  const [gameId] = useState(() => storedGameId ?? createUuid());
  const fieldsQuery = useGameFields(storedGameId, {
    playerId: useSelectedPlayer().id,
    today: useToday(),
    scheduleId,
  });
  const teamsQuery = useTeamsQuery();
  const title = t(storedGameId ? 'game.editTitle' : 'game.newTitle');

  function showSavedGame({ playerId }: GameFields): void {
    confirmSave(playerId);
    if (storedGameId) {
      navigation.popTo('GameDetail', { gameId });
    } else {
      // `popTo` would close every screen above the detail of another game.
      navigation.replace('GameDetail', { gameId });
    }
  }

  return (
    <EditorLoader title={title} query={combineQueries(fieldsQuery, teamsQuery)}>
      {([fields, teams]) => (
        <GameForm
          title={title}
          gameId={gameId}
          isNewGame={!storedGameId}
          initialFields={fields}
          initialTeams={teams}
          onSaved={showSavedGame}
        />
      )}
    </EditorLoader>
  );
}
