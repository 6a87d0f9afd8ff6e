import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { shallow } from 'zustand/shallow';

import type { Schedule } from '@/domain/schedule';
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
    function openRecord(schedule: Schedule): void {
      const [name, params] = getRecordRoute(schedule);
      // A second editor of one schedule would save a second record.
      const isOpen = navigation
        .getState()
        ?.routes.some(
          route =>
            route.name === name &&
            shallow<object | undefined>(route.params, params),
        );
      if (!isOpen) {
        // `navigate` would reuse an open editor of another record.
        navigation.dispatch(StackActions.push(name, params));
      }
    }

    async function openReminder({
      scheduleId = '',
      type,
    }: Record<string, string>): Promise<void> {
      const schedule = await database.read(connection =>
        findSchedule(connection, scheduleId),
      );
      if (type === 'followUp' && schedule && schedule.status !== 'cancelled') {
        openRecord(schedule);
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
