import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/Card';
import { Columns } from '@/components/Columns';
import { MultipleChoiceField } from '@/components/form/ChoiceField';
import { Field } from '@/components/form/Field';
import { NumberField } from '@/components/form/NumberField';
import { TextField } from '@/components/form/TextField';
import { createOptions } from '@/components/option';
import { PRACTICE_FOCUSES } from '@/domain/practice';

import type { PracticeSectionProps } from './practiceForm';

export function WorkloadSection({
  editor,
}: PracticeSectionProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Card>
      <Field editor={editor} name="focus">
        {field => (
          <MultipleChoiceField
            {...field}
            label={t('practice.focus')}
            columnCount={2}
            options={createOptions(PRACTICE_FOCUSES, focus =>
              t(`practice.focuses.${focus}`),
            )}
          />
        )}
      </Field>
      <Columns>
        <Field editor={editor} name="swings">
          {field => <NumberField {...field} label={t('practice.swings')} />}
        </Field>
        <Field editor={editor} name="pitches">
          {field => <NumberField {...field} label={t('practice.pitches')} />}
        </Field>
      </Columns>
      <Field editor={editor} name="notes">
        {field => (
          <TextField
            {...field}
            multiline
            label={t('practice.notes')}
            placeholder={t('practice.notesPlaceholder')}
          />
        )}
      </Field>
    </Card>
  );
}
