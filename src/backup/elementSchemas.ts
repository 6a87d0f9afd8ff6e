import { z } from 'zod';

import { battingLineSchema } from '@/domain/battingLine';
import { feedbackItemSchema } from '@/domain/feedback';
import { idSchema, timestampSchema } from '@/domain/fields';
import { gameSchema } from '@/domain/game';
import { pitchingLineSchema } from '@/domain/pitchingLine';
import { playerSchema } from '@/domain/player';
import { practiceSchema } from '@/domain/practice';
import { SCHEDULE_STATUSES, storedScheduleSchema } from '@/domain/schedule';
import { LANGUAGES, THEME_NAMES } from '@/domain/settings';
import { STANDARD_INNINGS_PER_GAME, teamSchema } from '@/domain/team';

/**
 * Gives each optional field of `schema` a value when it is null or absent: its
 * entry in `defaults`, else null if the field is nullable.
 */
function acceptAbsentFields<Schema extends z.ZodObject>(
  schema: Schema,
  defaults: Partial<z.input<Schema>> = {},
): z.ZodType<z.output<Schema>> {
  const nullDefaults = Object.entries(schema.shape)
    .filter(([, field]) => z.safeParse(field, null).success)
    .map(([name]) => [name, null] as const);
  const fallbacks = [...nullDefaults, ...Object.entries(defaults)];
  return z.preprocess(value => {
    if (typeof value !== 'object' || value === null) {
      return value;
    }
    const fields: Record<string, unknown> = { ...value };
    for (const [name, fallback] of fallbacks) {
      fields[name] ??= fallback;
    }
    return fields;
  }, schema);
}

const gameReference = { gameId: idSchema };

/** One element of each array of `data.json`. Unknown fields are dropped. */
export const ELEMENT_SCHEMAS = {
  // Any `photoUri` is accepted here, and `readPhotos` replaces it with a safe path.
  players: acceptAbsentFields(
    playerSchema.extend({ photoUri: z.string().nullable() }),
  ),
  teams: acceptAbsentFields(teamSchema, {
    inningsPerGame: STANDARD_INNINGS_PER_GAME,
  }),
  schedules: acceptAbsentFields(
    storedScheduleSchema.extend({ status: z.enum(SCHEDULE_STATUSES) }),
    { cancelled: false },
  ).transform(({ status, cancelled, ...schedule }) => ({
    ...schedule,
    // A recorded schedule can also be cancelled, which only `cancelled` shows.
    cancelled: status === 'recorded' ? cancelled : status === 'cancelled',
  })),
  games: acceptAbsentFields(
    gameSchema.omit({ batting: true, pitching: true }),
    { gameType: 'league' },
  ),
  battingLines: acceptAbsentFields(
    battingLineSchema.safeExtend(gameReference),
    { sh: 0, cs: 0, plateAppearanceResults: [] },
  ),
  pitchingLines: acceptAbsentFields(
    pitchingLineSchema.safeExtend(gameReference),
    { hbp: 0 },
  ),
  practices: acceptAbsentFields(practiceSchema),
  settings: z.object({
    language: z.enum(LANGUAGES),
    theme: z.enum(THEME_NAMES),
    lastBackupAt: timestampSchema.nullable().default(null),
  }),
  feedbackItems: feedbackItemSchema,
};
