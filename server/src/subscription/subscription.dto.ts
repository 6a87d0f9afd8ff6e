import { z } from 'zod';

import { textSchema } from '../common/field.schemas.js';
import { storeEnum } from '../database/schema.js';

export const receiptRequestSchema = z
  .object({
    store: z.enum(storeEnum.enumValues),
    receipt: textSchema
      .min(1)
      .describe(
        'The signed transaction (App Store) or the purchase token (Google Play).',
      ),
  })
  .meta({ id: 'ReceiptRequest' });
export type ReceiptRequest = z.infer<typeof receiptRequestSchema>;
