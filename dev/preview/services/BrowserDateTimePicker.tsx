import dayjs from 'dayjs';
import type { ReactElement } from 'react';

import { toCalendarDate } from '@/domain/calendarDate';
import type { InlineDateTimePickerProps } from '@/platform/pickerServices';

export function BrowserDateTimePicker({
  mode,
  value,
  minimumDate,
  maximumDate,
  accessibilityLabel,
  isDark,
  onChange,
}: InlineDateTimePickerProps): ReactElement {
  const parts = {
    date: toCalendarDate(value),
    time: dayjs(value).format('HH:mm'),
  };
  return (
    <input
      type={mode}
      aria-label={accessibilityLabel}
      defaultValue={parts[mode]}
      min={minimumDate && toCalendarDate(minimumDate)}
      max={maximumDate && toCalendarDate(maximumDate)}
      onChange={({ target }) => {
        if (target.value !== '') {
          parts[mode] = target.value;
          onChange(new Date(`${parts.date}T${parts.time}`));
        }
      }}
      className={isDark ? 'picker dark' : 'picker'}
    />
  );
}
