import type { z } from 'zod';

import { playerFieldsSchema } from '@/domain/player';

const { bats, throws } = playerFieldsSchema.shape;

/** Nothing is preselected: `bats` and `throws` start as null, which does not validate. */
export const playerFormSchema = playerFieldsSchema.extend({
  bats: bats.nullable().pipe(bats),
  throws: throws.nullable().pipe(throws),
});
export type PlayerFormValues = z.input<typeof playerFormSchema>;

export const EMPTY_PLAYER_FORM: PlayerFormValues = {
  name: '',
  number: null,
  positions: [],
  bats: null,
  throws: null,
  heightCm: null,
  weightKg: null,
  photoUri: null,
  isDefault: false,
};
