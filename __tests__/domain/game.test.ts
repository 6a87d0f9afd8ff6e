import { createEntryDateSchema } from '@/domain/calendarDate';
import { gameFieldsSchema, getGameResult } from '@/domain/game';
import { getCurrentSeason } from '@/domain/totals';

import { buildGame } from '../support/testContext';

test.each([
  [7, 4, 'W'],
  [0, 1, 'L'],
  [0, 0, 'T'],
  [3, null, 'none'],
  [null, 3, 'none'],
])('a score of %s to %s is %s', (teamScore, oppScore, expected) => {
  expect(getGameResult({ teamScore, oppScore })).toBe(expected);
});

test.each([
  ['season', 1949, false],
  ['season', 1950, true],
  ['season', 2100, true],
  ['season', 2101, false],
  ['opponent', '   ', false],
  ['opponent', '가'.repeat(40), true],
  ['opponent', 'x'.repeat(41), false],
  ['date', '2026-02-30', false],
])('%s %j is valid: %s', (field, value, expected) => {
  expect(
    gameFieldsSchema.safeParse(buildGame({ [field]: value })).success,
  ).toBe(expected);
});

test.each([
  ['2027-09-15', true],
  ['2027-09-16', false],
])('on 2026-09-15 an editor accepts %s: %s', (date, expected) => {
  expect(createEntryDateSchema('2026-09-15').safeParse(date).success).toBe(
    expected,
  );
});

test.each([
  ['this year when it has a game', [2027, 2026, 2024], 2026],
  ['the latest season when this year has no game', [2024, 2023], 2024],
  ['this year when there are no games', [], 2026],
])('the current season is %s', (_title, seasons, expected) => {
  expect(getCurrentSeason(seasons, 2026)).toBe(expected);
});
