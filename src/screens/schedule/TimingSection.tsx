import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/Card';
import { DashedDivider } from '@/components/Divider';
import { DateField } from '@/components/form/DateField';
import { DateTimeField } from '@/components/form/DateTimeField';
import { Field } from '@/components/form/Field';
import { Notice } from '@/components/Notice';
import { SwitchRow } from '@/components/SwitchRow';
import { isRepeatInRange } from '@/domain/scheduleEntry';
import {
  addToDate,
  listWeeklyDates,
  toTimeOfDay,
  toTimestamp,
} from '@/domain/scheduleTimes';
import { useEditorField } from '@/hooks/useEditor';

import type { ScheduleSectionProps } from './scheduleForm';

const DEFAULT_REPEAT_WEEK_COUNT = 4;

export function TimingSection({
  editor,
  isNew,
}: ScheduleSectionProps): ReactElement {
  const { t } = useTranslation();
  const dateField = useEditorField(editor, 'date');
  const repeatField = useEditorField(editor, 'repeatUntil');
  const date = dateField.value;
  const repeatUntil = repeatField.value;

  function changeDate(newDate: string): void {
    dateField.onChange(newDate);
    // The valid range of `repeatUntil` depends on the date.
    void editor.form.trigger('repeatUntil');
  }

  function setIsRepeating(isRepeating: boolean): void {
    repeatField.onChange(
      isRepeating ? addToDate(date, DEFAULT_REPEAT_WEEK_COUNT, 'week') : null,
    );
  }

  return (
    <Card>
      <DateField
        {...dateField}
        label={t('common.date')}
        onChange={changeDate}
      />
      <Field editor={editor} name="time">
        {field => (
          <DateTimeField
            mode="time"
            label={t('schedule.time')}
            value={new Date(toTimestamp(date, field.value))}
            onChange={value => field.onChange(toTimeOfDay(value))}
          />
        )}
      </Field>
      {isNew && (
        <>
          <DashedDivider />
          <SwitchRow
            label={t('schedule.repeat')}
            description={t('schedule.repeatDescription')}
            value={repeatUntil !== null}
            onChange={setIsRepeating}
          />
        </>
      )}
      {repeatUntil !== null && (
        <DateField
          {...repeatField}
          value={repeatUntil}
          label={t('schedule.repeatUntil')}
        />
      )}
      {repeatUntil !== null && isRepeatInRange({ date, repeatUntil }) && (
        <Notice
          icon={Repeat}
          text={t('schedule.repeatSummary', {
            total: listWeeklyDates(date, repeatUntil).length,
          })}
        />
      )}
    </Card>
  );
}
