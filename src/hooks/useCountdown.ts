import { useEffect, useState } from 'react';

import { usePlatform } from './useAppContext';

interface Countdown {
  remainingSeconds: number;
  restartCountdown(): void;
}

/** Starts when mounted. It reads the clock, because timers pause in the background. */
export function useCountdown(durationSeconds: number): Countdown {
  const { clock } = usePlatform();
  const [startTime, setStartTime] = useState(() => clock.getTime());
  const [currentTime, setCurrentTime] = useState(startTime);
  const elapsedSeconds = Math.floor(
    Math.max(0, currentTime - startTime) / 1000,
  );
  const isRunning = elapsedSeconds < durationSeconds;

  useEffect(() => {
    if (isRunning) {
      const timer = setInterval(() => setCurrentTime(clock.getTime()), 250);
      return () => clearInterval(timer);
    }
  }, [clock, isRunning]);

  return {
    remainingSeconds: isRunning ? durationSeconds - elapsedSeconds : 0,
    restartCountdown: () => setStartTime(clock.getTime()),
  };
}
