import { z } from 'zod';

import { gameSchema } from './game';
import { playerSchema } from './player';
import { practiceSchema } from './practice';
import type { RecordsByType, RecordType } from './records';
import { storedScheduleSchema } from './schedule';
import { teamSchema } from './team';

/** Without a JIT, a compiled schema validates several times faster. */
function compileOnFirstUse<Output>(
  schema: z.ZodType<Output>,
): z.ZodType<Output> {
  return z.lazy(() => z.compile(schema));
}

/** For validating records in bulk. */
export const RECORD_SCHEMAS: {
  [Type in RecordType]: z.ZodType<RecordsByType[Type]>;
} = {
  player: compileOnFirstUse(playerSchema),
  team: compileOnFirstUse(teamSchema),
  schedule: compileOnFirstUse(storedScheduleSchema),
  game: compileOnFirstUse(gameSchema),
  practice: compileOnFirstUse(practiceSchema),
};
