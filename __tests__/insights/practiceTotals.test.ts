import { getPracticeTotals } from '@/storage/practiceTotals';

import { buildPractice } from '../support/testContext';
import { runQuery } from './support';

function readTotals(overrides, filter = {}) {
  const practice = overrides.map(buildPractice);
  return runQuery(getPracticeTotals, { practice }, filter);
}

test("the totals cover the season's practices", async () => {
  const totals = await readTotals(
    [
      { date: '2025-12-31', minutes: 45, swings: 500 },
      { date: '2026-01-01', minutes: 60, swings: 120 },
      { date: '2026-12-31', minutes: 30, pitches: 40 },
    ],
    { season: 2026 },
  );

  expect(totals).toMatchObject({
    practiceCount: 2,
    minutes: 90,
    swings: 120,
    pitches: 40,
  });
});

test('a practice is divided evenly among its focuses', async () => {
  const { focusTimes } = await readTotals([
    { minutes: 90, focus: ['running', 'fielding'] },
    { minutes: 30, focus: ['running'] },
  ]);

  expect(focusTimes).toEqual([
    { focus: 'running', minutes: 75 },
    { focus: 'fielding', minutes: 45 },
  ]);
});

test('a practice without a focus counts as other', async () => {
  const { focusTimes } = await readTotals([{ minutes: 20, focus: [] }]);

  expect(focusTimes).toEqual([{ focus: 'other', minutes: 20 }]);
});

test('weeks run from Sunday to Saturday and include the empty ones', async () => {
  const { weeks } = await readTotals([
    { date: '2026-08-30', minutes: 10 },
    { date: '2026-09-05', minutes: 20 },
    { date: '2026-09-13', minutes: 40 },
  ]);

  expect(weeks.slice(-3)).toEqual([
    { startDate: '2026-08-30', practiceCount: 2, minutes: 30 },
    { startDate: '2026-09-06', practiceCount: 0, minutes: 0 },
    { startDate: '2026-09-13', practiceCount: 1, minutes: 40 },
  ]);
});

test('the weeks of a leap year hold its first and last day', async () => {
  const { weeks } = await readTotals(
    [{ date: '2028-01-01' }, { date: '2028-12-31' }],
    { season: 2028 },
  );

  expect(weeks.filter(week => week.practiceCount > 0)).toHaveLength(2);
});
