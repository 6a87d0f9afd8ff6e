import { getDefaultStartTime } from '@/domain/scheduleTimes';

test.each([
  ['on another day', '2026-09-14T15:20', '09:00'],
  ['early on the same day', '2026-09-15T08:59', '09:00'],
  ['later on the same day', '2026-09-15T10:00', '11:00'],
  ['in the last hour of the day', '2026-09-15T23:10', '23:59'],
])(
  'a schedule made %s (%s) starts at %s',
  (_title, localTime, expectedTime) => {
    const now = new Date(localTime).toISOString();

    expect(getDefaultStartTime('2026-09-15', now)).toBe(expectedTime);
  },
);
