import type { TFunction } from 'i18next';
import type { z } from 'zod';

import type { ValidationRule } from '@/domain/validationRules';

/** Returns the message that a player sees for a zod issue. */
export function translateIssue(
  issue: z.core.$ZodRawIssue | z.core.$ZodIssue,
  t: TFunction,
): string {
  switch (issue.code) {
    case 'custom':
      return t(`validation.${issue.params?.rule as ValidationRule}`);
    case 'too_big': {
      const limit = Number(issue.maximum);
      return issue.origin === 'string'
        ? t('validation.tooLong', { limit })
        : t('validation.tooHigh', { limit });
    }
    case 'too_small': {
      const limit = Number(issue.minimum);
      if (issue.origin === 'number') {
        return t('validation.tooLow', { limit });
      }
      return limit === 1
        ? t('validation.required')
        : t('validation.tooShort', { limit });
    }
    case 'invalid_type':
      return ['number', 'int'].includes(issue.expected)
        ? t('validation.wholeNumber')
        : t('validation.required');
    case 'invalid_value':
      return t('validation.chooseOne');
    default:
      return t('validation.invalid');
  }
}
