import {
  createScheduleEntrySchema,
  expandScheduleEntry,
} from '@/domain/scheduleEntry';

import { buildScheduleEntry } from '../support/schedules';
import { buildTeam } from '../support/testContext';

function listInvalidFields(overrides) {
  const { error } = createScheduleEntrySchema('2026-09-15').safeParse(
    buildScheduleEntry(overrides),
  );
  return error?.issues.map(issue => issue.path[0]) ?? [];
}

test('a game can be scheduled before its opponent is known', () => {
  expect(listInvalidFields({ opponent: '' })).toEqual([]);
});

test.each([
  ['a date over a year ahead', { date: '2027-09-16' }, 'date'],
  ['an opponent too long for a game', { opponent: 'x'.repeat(41) }, 'opponent'],
  ['a title too long for a practice', { title: 'x'.repeat(61) }, 'title'],
  ['a repeat of under a week', { repeatUntil: '2026-09-26' }, 'repeatUntil'],
  [
    'a repeat of over a year',
    { date: '2025-01-05', repeatUntil: '2026-01-06' },
    'repeatUntil',
  ],
])('%s is refused', (_, overrides, expectedField) => {
  expect(listInvalidFields(overrides)).toEqual([expectedField]);
});

test.each([
  ['2026-10-03', 2],
  ['2026-10-04', 3],
])('a repeat from September 20 until %s has %i items', (repeatUntil, count) => {
  const entry = buildScheduleEntry({ repeatUntil });

  expect(expandScheduleEntry(entry)).toHaveLength(count);
});

test('a practice schedule has no team', () => {
  const entry = buildScheduleEntry({
    kind: 'practice',
    teamId: buildTeam().id,
  });

  expect(expandScheduleEntry(entry)[0].teamId).toBeNull();
});
