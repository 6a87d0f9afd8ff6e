import type { z } from 'zod';

import {
  type BattingLine,
  battingLineSchema,
  EMPTY_BATTING_LINE,
  hasBattingCounts,
} from '@/domain/battingLine';
import { createEntryDateSchema } from '@/domain/calendarDate';
import { type GameFields, gameFieldsSchema } from '@/domain/game';
import {
  type PitchingEntry,
  pitchingEntrySchema,
  toPitchingEntry,
  toPitchingLine,
} from '@/domain/pitchingLine';
import type { Editor } from '@/hooks/useEditor';

export interface GameFormValues
  extends Omit<GameFields, 'batting' | 'pitching'> {
  batting: BattingLine;
  pitching: PitchingEntry | null;
}

export type GameEditor = Editor<GameFormValues, GameFields>;

export interface GameSectionProps {
  editor: GameEditor;
}

export interface TeamSectionProps extends GameSectionProps {
  hasTeamField: boolean;
}

export function createGameFormSchema(
  today: string,
): z.ZodType<GameFields, GameFormValues> {
  return gameFieldsSchema.extend({
    date: createEntryDateSchema(today),
    // A player who did not bat has no batting line.
    batting: battingLineSchema.transform(line =>
      hasBattingCounts(line) ? line : null,
    ),
    pitching: pitchingEntrySchema.transform(toPitchingLine).nullable(),
  });
}

export function toGameFormValues(game: GameFields): GameFormValues {
  return {
    ...game,
    batting: game.batting ?? EMPTY_BATTING_LINE,
    pitching: game.pitching && toPitchingEntry(game.pitching),
  };
}
