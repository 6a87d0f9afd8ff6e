import { z } from 'zod';

import { idSchema } from './fields';

export const FEEDBACK_CATEGORIES = ['bug', 'idea', 'other'] as const;
const FEEDBACK_STATUSES = ['queued', 'sent'] as const;

export const MIN_FEEDBACK_LENGTH = 10;
export const MAX_FEEDBACK_LENGTH = 2000;

export const feedbackItemSchema = z.object({
  id: idSchema,
  category: z.enum(FEEDBACK_CATEGORIES),
  // The server refuses U+0000 and lone surrogates.
  message: z
    .string()
    .trim()
    .min(MIN_FEEDBACK_LENGTH)
    .max(MAX_FEEDBACK_LENGTH)
    .regex(/^[^\0\uD800-\uDFFF]*$/u),
  appVersion: z.string(),
  deviceModel: z.string(),
  status: z.enum(FEEDBACK_STATUSES),
});
export type FeedbackItem = z.infer<typeof feedbackItemSchema>;
