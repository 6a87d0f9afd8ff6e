import { listSchedules } from '@/storage/scheduleRepository';
import { saveScheduleEntry } from '@/storage/scheduleWrites';

import { buildSchedule } from './testContext';

/** Builds a schedule that starts at `localTime`, a timestamp without an offset. */
export function buildScheduleAt(localTime, overrides = {}) {
  const startsAt = new Date(localTime).toISOString();
  return buildSchedule({ startsAt, ...overrides });
}

export function buildScheduleEntry(overrides = {}) {
  return {
    kind: 'game',
    date: '2026-09-20',
    time: '09:30',
    title: null,
    opponent: 'River Cats',
    venue: null,
    teamId: null,
    repeatUntil: null,
    ...overrides,
  };
}

export function saveEntry({ database }, entry, id = buildSchedule().id) {
  return database.write(transaction =>
    saveScheduleEntry(transaction, { id, entry }),
  );
}

export function readSchedules({ database }) {
  return database.read(listSchedules);
}
