import { z } from 'zod';

import {
  createOptionalTextSchema,
  createRequiredTextSchema,
  MAX_LABEL_LENGTH,
  type RecordMetadata,
  recordMetadataSchema,
} from './fields';

export const TEAM_ROLES = ['player', 'captain', 'manager'] as const;

export const STANDARD_INNINGS_PER_GAME = 9;

export const teamFieldsSchema = z.object({
  name: createRequiredTextSchema(40),
  shortName: createOptionalTextSchema(6),
  color: z.string().regex(/^#[0-9a-fA-F]{6}$/),
  league: createOptionalTextSchema(MAX_LABEL_LENGTH),
  role: z.enum(TEAM_ROLES),
  archived: z.boolean(),
  inningsPerGame: z.int().min(5).max(9),
});
export type TeamFields = z.infer<typeof teamFieldsSchema>;

export const teamSchema = teamFieldsSchema.extend(recordMetadataSchema.shape);
export type Team = TeamFields & RecordMetadata;

/** Returns the initials of the first two words of `name`. */
export function getTeamMonogram({ name }: Pick<TeamFields, 'name'>): string {
  return name
    .split(/\s+/, 2)
    .map(word => Array.from(word)[0])
    .join('')
    .toUpperCase();
}
