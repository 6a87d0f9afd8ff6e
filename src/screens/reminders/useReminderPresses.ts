import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useAppContext } from '@/hooks/useAppContext';
import {
  createCalendarAction,
  createRecordAction,
} from '@/screens/schedule/scheduleNavigation';
import { findSchedule } from '@/storage/scheduleRepository';

/**
 * Opens the record for a pressed follow-up reminder, and the calendar for any
 * other. The platform holds a press from a cold start until this subscribes.
 */
export function useReminderPresses(): void {
  const navigation = useNavigation();
  const { platform, database } = useAppContext();

  useEffect(() => {
    async function openReminder({
      scheduleId = '',
      type,
    }: Record<string, string>): Promise<void> {
      const schedule = await database.read(connection =>
        findSchedule(connection, scheduleId),
      );
      const isRecordRequested =
        type === 'followUp' && schedule && schedule.status !== 'cancelled';
      navigation.dispatch(
        isRecordRequested
          ? createRecordAction(schedule)
          : createCalendarAction(schedule?.startsAt),
      );
    }

    return platform.notifications.subscribeToPresses(data => {
      // If the read fails, the calendar shows the error with Retry.
      openReminder(data).catch(() =>
        navigation.dispatch(createCalendarAction()),
      );
    });
  }, [database, navigation, platform]);
}
