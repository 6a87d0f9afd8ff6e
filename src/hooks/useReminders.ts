import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import type { LocalNotification } from '@/platform/notificationService';
import { listReminders } from '@/reminders/listReminders';
import { startReminderScheduler } from '@/reminders/reminderScheduler';

import { useAppContext, usePlatform } from './useAppContext';
import { useFormatters } from './useFormatters';
import { useCurrentMinute } from './useSchedules';
import { useSetting } from './useSetting';
import { useStorageQuery } from './useStorage';

/** `denied` means that reminders are on but the system blocks notifications. */
export type ReminderState = 'on' | 'off' | 'denied';

export function useReminderScheduler(): void {
  const context = useAppContext();
  useEffect(() => startReminderScheduler(context), [context]);
}

export function useReminderState(): ReminderState {
  const { notifications, lifecycle } = usePlatform();
  const [isEnabled] = useSetting('areRemindersEnabled');
  const { data: hasPermission, refetch } = useQuery({
    queryKey: ['notificationPermission'],
    queryFn: () => notifications.hasPermission(),
    enabled: isEnabled,
    staleTime: 0,
  });
  // The permission changes in the system settings, while the app is in the background.
  useEffect(
    () => lifecycle.subscribeToForeground(refetch),
    [lifecycle, refetch],
  );

  if (!isEnabled) {
    return 'off';
  }
  return hasPermission === false ? 'denied' : 'on';
}

/**
 * Returns a function that turns reminders on or off. They stay on when the
 * permission is denied, so allowing it in the system settings is the only step left.
 */
export function useSetRemindersEnabled(): (
  isEnabled: boolean,
) => Promise<void> {
  const { notifications } = usePlatform();
  const [, setIsEnabled] = useSetting('areRemindersEnabled');
  return async isEnabled => {
    if (isEnabled) {
      await notifications.requestPermission();
    }
    setIsEnabled(isEnabled);
  };
}

export function useUpcomingReminders(): UseQueryResult<LocalNotification[]> {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const now = useCurrentMinute();
  const [language] = useSetting('language');
  const [leadMinutes] = useSetting('reminderLeadMinutes');
  return useStorageQuery(
    ['reminders', now, leadMinutes, language],
    connection =>
      listReminders(connection, { now, leadMinutes, t, formatters }),
  );
}
