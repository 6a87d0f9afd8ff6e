import { z } from 'zod';

import { idSchema, textSchema } from '../common/field.schemas.js';
import { feedbackCategoryEnum } from '../database/schema.js';

export const feedbackRequestSchema = z
  .object({
    id: idSchema,
    category: z.enum(feedbackCategoryEnum.enumValues),
    message: textSchema.min(10).max(2000),
    appVersion: textSchema,
    deviceModel: textSchema,
  })
  .meta({ id: 'FeedbackRequest' });
export type FeedbackRequest = z.infer<typeof feedbackRequestSchema>;
