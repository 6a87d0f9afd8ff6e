import dayjs from 'dayjs';
import { useTranslation } from 'react-i18next';

import { toCalendarDate } from '@/domain/calendarDate';
import { useToday } from '@/hooks/useClock';
import { useFormatters } from '@/hooks/useFormatters';

/** Returns "today at 8:14 PM", the same for yesterday, or else the date and time. */
export function useSyncTimeLabel(timestamp: string | null): string | null {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const today = useToday();
  if (timestamp === null) {
    return null;
  }
  const time = formatDate(timestamp, 'time');
  switch (dayjs(today).diff(toCalendarDate(timestamp), 'day')) {
    case 0:
      return t('sync.today', { time });
    case 1:
      return t('sync.yesterday', { time });
    default:
      return formatDate(timestamp, 'dateTime');
  }
}
