import { z } from 'zod';

import { timestampSchema } from '../common/field.schemas.js';
import {
  providerEnum,
  subscriptionStatusEnum,
  type User,
} from '../database/schema.js';
import type { SubscriptionState } from '../subscription/store-verifier.js';

export const accountSchema = z
  .object({
    userId: z.guid(),
    email: z.string().nullable(),
    provider: z.enum(providerEnum.enumValues),
    subscriptionStatus: z
      .enum(subscriptionStatusEnum.enumValues)
      .meta({ id: 'SubscriptionStatus' }),
    expiresAt: timestampSchema
      .nullable()
      .describe(
        'The end of the paid period, or of the grace period in `grace`.',
      ),
  })
  .meta({ id: 'Account' });
export type Account = z.infer<typeof accountSchema>;

export function toAccount(
  user: User,
  { status, expiresAt }: SubscriptionState,
): Account {
  return {
    userId: user.id,
    email: user.email,
    provider: user.provider,
    subscriptionStatus: status,
    expiresAt: expiresAt?.toISOString() ?? null,
  };
}
