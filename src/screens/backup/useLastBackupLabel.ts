import dayjs from 'dayjs';
import { useTranslation } from 'react-i18next';

import { toCalendarDate } from '@/domain/calendarDate';
import { useToday } from '@/hooks/useClock';
import { useSetting } from '@/hooks/useSetting';

/** Returns how long ago the last backup was, in calendar days. */
export function useLastBackupLabel(): string {
  const { t } = useTranslation();
  const today = useToday();
  const [lastBackupAt] = useSetting('lastBackupAt');
  if (!lastBackupAt) {
    return t('backup.never');
  }
  const days = dayjs(today).diff(toCalendarDate(lastBackupAt), 'day');
  if (days <= 0) {
    return t('backup.today');
  }
  return days === 1 ? t('backup.yesterday') : t('backup.daysAgo', { days });
}
