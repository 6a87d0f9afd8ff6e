import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { v4 as createUuid } from 'uuid';

import { EditorLoader } from '@/components/EditorLoader';
import { EditorScreen } from '@/components/form/EditorScreen';
import type { GameFields } from '@/domain/game';
import { useToday } from '@/hooks/useClock';
import { useEditor } from '@/hooks/useEditor';
import { useGameFields, useSaveGame } from '@/hooks/useGames';
import { useSelectedPlayer } from '@/hooks/usePlayers';
import { useSnackbar } from '@/hooks/useSnackbar';
import type { ScreenProps } from '@/navigation/routes';

import { BattingSection } from './BattingSection';
import { DetailsSection } from './DetailsSection';
import { createGameFormSchema, toGameFormValues } from './gameForm';
import { LiveLine } from './LiveLine';
import { MatchupSection } from './MatchupSection';
import { PitchingSection } from './PitchingSection';

interface GameFormProps {
  title: string;
  gameId: string;
  initialFields: GameFields;
  onSaved(): void;
}

function GameForm({
  title,
  gameId,
  initialFields,
  onSaved,
}: GameFormProps): ReactElement {
  const { mutateAsync: saveGame } = useSaveGame();
  const editor = useEditor(
    createGameFormSchema(useToday()),
    toGameFormValues(initialFields),
  );
  return (
    <EditorScreen
      editor={editor}
      title={title}
      summary={<LiveLine editor={editor} />}
      onSave={fields => saveGame({ ...fields, id: gameId })}
      onSaved={onSaved}
    >
      <MatchupSection editor={editor} />
      <BattingSection editor={editor} />
      <PitchingSection editor={editor} />
      <DetailsSection editor={editor} />
    </EditorScreen>
  );
}

export function GameEditorScreen({
  navigation,
  route,
}: ScreenProps<'GameEditor'>): ReactElement {
  const { t } = useTranslation();
  const showSnackbar = useSnackbar();
  const { gameId: storedGameId, scheduleId } = route.params ?? {};
  const [gameId] = useState(() => storedGameId ?? createUuid());
  const fieldsQuery = useGameFields(storedGameId, {
    playerId: useSelectedPlayer().id,
    today: useToday(),
    scheduleId,
  });
  const title = t(storedGameId ? 'game.editTitle' : 'game.newTitle');

  function showSavedGame(): void {
    showSnackbar({ text: t('game.saved') });
    // Returns to the detail screen if it opened the editor, else replaces the editor.
    navigation.popTo('GameDetail', { gameId });
  }

  return (
    <EditorLoader title={title} query={fieldsQuery}>
      {fields => (
        <GameForm
          title={title}
          gameId={gameId}
          initialFields={fields}
          onSaved={showSavedGame}
        />
      )}
    </EditorLoader>
  );
}
