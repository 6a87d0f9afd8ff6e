import { useCallback, useSyncExternalStore } from 'react';

import { toCalendarDate } from '@/domain/calendarDate';

import { usePlatform } from './useAppContext';

const CLOCK_POLL_INTERVAL_MS = 10_000;

/** Re-renders when the value that `selectValue` derives from the time changes. */
export function useClockValue<Value extends string | number>(
  selectValue: (time: number) => Value,
): Value {
  const { clock, lifecycle } = usePlatform();
  const subscribeToClock = useCallback(
    (listener: () => void) => {
      const timer = setInterval(listener, CLOCK_POLL_INTERVAL_MS);
      // Timers are suspended in the background.
      const unsubscribe = lifecycle.subscribeToForeground(listener);
      return () => {
        clearInterval(timer);
        unsubscribe();
      };
    },
    [lifecycle],
  );
  return useSyncExternalStore(subscribeToClock, () =>
    selectValue(clock.getTime()),
  );
}

/** Returns the local `YYYY-MM-DD` date, and follows it past midnight. */
export function useToday(): string {
  return useClockValue(toCalendarDate);
}
