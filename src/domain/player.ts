import { z } from 'zod';

import {
  createRequiredTextSchema,
  type RecordMetadata,
  recordMetadataSchema,
} from './fields';

export const POSITIONS = [
  'P',
  'C',
  '1B',
  '2B',
  '3B',
  'SS',
  'LF',
  'CF',
  'RF',
  'DH',
] as const;
export type Position = (typeof POSITIONS)[number];

export const BATTING_SIDES = ['R', 'L', 'S'] as const;
export const THROWING_HANDS = ['R', 'L'] as const;

/** Relative to the app's storage, because iOS moves the container on update. */
export const photoUriSchema = z
  .string()
  .regex(/^photos\/[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}\.(jpg|png)$/);

export const playerFieldsSchema = z.object({
  name: createRequiredTextSchema(40),
  number: z.int().min(0).max(99).nullable(),
  /** The first element is the primary position. */
  positions: z.array(z.enum(POSITIONS)).max(POSITIONS.length),
  bats: z.enum(BATTING_SIDES),
  throws: z.enum(THROWING_HANDS),
  heightCm: z.int().min(1).max(300).nullable(),
  weightKg: z.int().min(1).max(300).nullable(),
  photoUri: photoUriSchema.nullable(),
  isDefault: z.boolean(),
});
export type PlayerFields = z.infer<typeof playerFieldsSchema>;

export const playerSchema = playerFieldsSchema.extend(
  recordMetadataSchema.shape,
);
export type Player = PlayerFields & RecordMetadata;

function compareBy(
  field: 'createdAt' | 'updatedAt',
): (left: Player, right: Player) => number {
  return (left, right) =>
    left[field] + left.id < right[field] + right.id ? -1 : 1;
}

/**
 * Two devices can each flag a different player, so the default is resolved on
 * read: the most recently updated flagged player, else the oldest player.
 */
export function findDefaultPlayer(
  livePlayers: readonly Player[],
): Player | undefined {
  const flaggedPlayers = livePlayers.filter(player => player.isDefault);
  return (
    flaggedPlayers.sort(compareBy('updatedAt')).at(-1) ??
    [...livePlayers].sort(compareBy('createdAt'))[0]
  );
}
