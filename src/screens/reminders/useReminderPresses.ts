import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useAppContext } from '@/hooks/useAppContext';
import {
  createCalendarAction,
  getRecordRoute,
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
      if (type === 'followUp' && schedule && schedule.status !== 'cancelled') {
        const [name, params] = getRecordRoute(schedule);
        // `navigate` would reuse an open editor of another record.
        navigation.dispatch(StackActions.push(name, params));
      } else {
        navigation.dispatch(createCalendarAction(schedule?.startsAt));
      }
    }

    return platform.notifications.subscribeToPresses(data => {
      // If the read fails, the calendar shows the error with Retry.
      openReminder(data).catch(() =>
        navigation.dispatch(createCalendarAction()),
      );
    });
  }, [database, navigation, platform]);
}
