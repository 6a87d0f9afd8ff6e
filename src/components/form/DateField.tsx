import dayjs from 'dayjs';
import type { ReactElement } from 'react';

import { getLatestAllowedDate, toCalendarDate } from '@/domain/calendarDate';
import { useToday } from '@/hooks/useClock';

import { DateTimeField } from './DateTimeField';
import type { FieldFrameProps } from './FieldFrame';

interface DateFieldProps extends FieldFrameProps {
  value: string;
  onChange(value: string): void;
}

/** Edits a `YYYY-MM-DD` date of up to a year ahead. */
export function DateField({
  value,
  onChange,
  ...frameProps
}: DateFieldProps): ReactElement {
  const latestDate = getLatestAllowedDate(useToday());
  return (
    <DateTimeField
      {...frameProps}
      mode="date"
      value={dayjs(value).toDate()}
      maximumDate={dayjs(latestDate).endOf('day').toDate()}
      onChange={date => onChange(toCalendarDate(date))}
    />
  );
}
