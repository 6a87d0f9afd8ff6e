import type { Clock } from '@/platform/deviceServices';

/** Has no offset, so it is noon on September 15 in every time zone. */
export const FAKE_LOCAL_TIME = '2026-09-15T12:00:00';

/** Stands still until it is set or advanced. */
export class FakeClock implements Clock {
  private time = Date.parse(FAKE_LOCAL_TIME);

  getTime(): number {
    return this.time;
  }

  setTime(timestamp: string): void {
    this.time = Date.parse(timestamp);
  }

  advanceTime(milliseconds: number): void {
    this.time += milliseconds;
  }
}
