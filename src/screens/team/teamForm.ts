import { z } from 'zod';

import {
  STANDARD_INNINGS_PER_GAME,
  type TeamFields,
  teamFieldsSchema,
} from '@/domain/team';
import { DEFAULT_TEAM_COLOR } from '@/theme/palettes';

/** Accepts a typed code in either case, with or without `#` and surrounding spaces. */
export const colorCodeSchema = z
  .string()
  .trim()
  .toUpperCase()
  .transform(code => code.replace(/^#?/, '#'))
  .pipe(teamFieldsSchema.shape.color);

export const teamFormSchema = teamFieldsSchema.extend({
  color: colorCodeSchema,
});

export const NEW_TEAM_FIELDS: TeamFields = {
  name: '',
  shortName: null,
  color: DEFAULT_TEAM_COLOR,
  league: null,
  role: 'player',
  archived: false,
  inningsPerGame: STANDARD_INNINGS_PER_GAME,
};
