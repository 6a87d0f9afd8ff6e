import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/Card';
import { ChoiceField } from '@/components/form/ChoiceField';
import { DateField } from '@/components/form/DateField';
import { Field } from '@/components/form/Field';
import { NumberField } from '@/components/form/NumberField';
import { TextField } from '@/components/form/TextField';
import { createOptions } from '@/components/option';
import { usePracticeTitleSuggestions } from '@/hooks/usePractices';

import type { PracticeSectionProps } from './practiceForm';

const QUICK_DURATIONS_MINUTES = [30, 60, 90, 120];

export function SessionSection({ editor }: PracticeSectionProps): ReactElement {
  const { t } = useTranslation();
  const titles = usePracticeTitleSuggestions();
  return (
    <Card>
      <Field editor={editor} name="title">
        {field => (
          <TextField
            {...field}
            label={t('practice.titleLabel')}
            placeholder={t('practice.titlePlaceholder')}
            suggestions={titles}
          />
        )}
      </Field>
      <Field editor={editor} name="date">
        {field => <DateField {...field} label={t('common.date')} />}
      </Field>
      <Field editor={editor} name="minutes">
        {field => (
          <>
            <NumberField {...field} label={t('practice.minutesLabel')} />
            <ChoiceField
              value={field.value}
              onChange={field.onChange}
              label={t('practice.quickDurations')}
              options={createOptions(QUICK_DURATIONS_MINUTES, String)}
            />
          </>
        )}
      </Field>
    </Card>
  );
}
