import type { Page } from '@playwright/test';

/** Long tasks continue on a zero-delay timer, so delaying those keeps their progress visible. */
export function slowLongTasks(page: Page) {
  return page.evaluate(() => {
    const setOriginalTimeout = window.setTimeout;
    window.setTimeout = (callback, delayMs, ...parameters) =>
      setOriginalTimeout(
        callback,
        delayMs === 0 ? 500 : delayMs,
        ...parameters,
      );
  });
}
