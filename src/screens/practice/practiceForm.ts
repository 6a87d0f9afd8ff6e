import { z } from 'zod';

import { createEntryDateSchema } from '@/domain/calendarDate';
import { type PracticeFields, practiceFieldsSchema } from '@/domain/practice';
import type { Editor } from '@/hooks/useEditor';

export interface PracticeFormValues extends Omit<PracticeFields, 'minutes'> {
  /** Null while the input is empty. */
  minutes: number | null;
}

export interface PracticeSectionProps {
  editor: Editor<PracticeFormValues, PracticeFields>;
}

export function createPracticeFormSchema(
  today: string,
): z.ZodType<PracticeFields, PracticeFormValues> {
  return practiceFieldsSchema.extend({
    date: createEntryDateSchema(today),
    minutes: z.number().nullable().pipe(practiceFieldsSchema.shape.minutes),
  });
}
