import dayjs from 'dayjs';
import { useTranslation } from 'react-i18next';

import { toCalendarDate } from '@/domain/calendarDate';
import { useToday } from '@/hooks/useClock';
import { useFormatters } from '@/hooks/useFormatters';

/** Formats `timestamp` with the messages under `sync.<form>`, relative to today. */
export function useSyncTimeLabel(
  form: 'time' | 'syncedTime',
  timestamp: string | null,
): string | null {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const today = useToday();
  if (timestamp === null) {
    return null;
  }
  const time = formatDate(timestamp, 'time');
  switch (dayjs(today).diff(toCalendarDate(timestamp), 'day')) {
    case 0:
      return t(`sync.${form}.today`, { time });
    case 1:
      return t(`sync.${form}.yesterday`, { time });
    default:
      return t(`sync.${form}.earlier`, {
        time: formatDate(timestamp, 'dateTime'),
      });
  }
}
