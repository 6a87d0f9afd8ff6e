import type { z } from 'zod';

import { gameSchema } from './game';
import { playerSchema } from './player';
import { practiceSchema } from './practice';
import type { RecordsByType, RecordType } from './records';
import { storedScheduleSchema } from './schedule';
import { teamSchema } from './team';

export const RECORD_SCHEMAS: {
  [Type in RecordType]: z.ZodType<RecordsByType[Type]>;
} = {
  player: playerSchema,
  team: teamSchema,
  schedule: storedScheduleSchema,
  game: gameSchema,
  practice: practiceSchema,
};
