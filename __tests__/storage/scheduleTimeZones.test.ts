/** @jest-environment ./__tests__/support/timeZoneEnvironment.js */
import { countDaysBetween } from '@/domain/scheduleTimes';
import { FORMATTERS } from '@/i18n/formatters';
import { getGameDraft } from '@/storage/gameDraft';
import { getPracticeDraft } from '@/storage/practiceDraft';
import { getScheduleDraft } from '@/storage/scheduleDraft';
import { listMonthSchedules } from '@/storage/scheduleRepository';

import {
  buildScheduleEntry,
  readSchedules,
  saveEntry,
} from '../support/schedules';
import { createTestContext, PLAYER_ID } from '../support/testContext';

const TIME_ZONES = [
  {
    timeZone: 'Asia/Seoul',
    morningTimestamp: '2026-09-30T22:00:00.000Z',
    repeatTimestamps: ['2026-10-24T22:00:00.000Z', '2026-10-31T22:00:00.000Z'],
  },
  {
    timeZone: 'America/Los_Angeles',
    morningTimestamp: '2026-10-01T14:00:00.000Z',
    // Daylight-saving time ends on November 1, 2026.
    repeatTimestamps: ['2026-10-25T14:00:00.000Z', '2026-11-01T15:00:00.000Z'],
  },
];

const MORNING = { date: '2026-10-01', time: '07:00' };
const LATE_NIGHT = { date: '2026-09-30', time: '23:30' };

async function createSchedules(overrides) {
  const context = await createTestContext();
  await saveEntry(context, buildScheduleEntry(overrides));
  const schedules = await readSchedules(context);
  const source = { playerId: PLAYER_ID, scheduleId: schedules[0].id };
  return { database: context.database, schedules, source };
}

function countMonthSchedules(database) {
  return database.read(async connection => ({
    september: (await listMonthSchedules(connection, '2026-09')).length,
    october: (await listMonthSchedules(connection, '2026-10')).length,
  }));
}

describe.each(TIME_ZONES)(
  'in $timeZone',
  ({ timeZone, morningTimestamp, repeatTimestamps }) => {
    beforeAll(() => globalThis.setTimeZone(timeZone));

    test('a 07:00 game is stored as its UTC instant', async () => {
      const { schedules } = await createSchedules(MORNING);

      expect(schedules[0].startsAt).toBe(morningTimestamp);
    });

    test('a 07:00 game on the 1st is in its local month', async () => {
      const { database } = await createSchedules(MORNING);

      expect(await countMonthSchedules(database)).toEqual({
        september: 0,
        october: 1,
      });
    });

    test('a 23:30 game on the last day is in its local month', async () => {
      const { database } = await createSchedules(LATE_NIGHT);

      expect(await countMonthSchedules(database)).toEqual({
        september: 1,
        october: 0,
      });
    });

    test('the record of a 07:00 game has the local date', async () => {
      const { database, source } = await createSchedules(MORNING);

      const draft = await database.read(connection =>
        getGameDraft(connection, source),
      );

      expect(draft.date).toBe('2026-10-01');
    });

    test('the record of a 23:30 practice has the local date', async () => {
      const { database, source } = await createSchedules(LATE_NIGHT);

      const draft = await database.read(connection =>
        getPracticeDraft(connection, source),
      );

      expect(draft.date).toBe('2026-09-30');
    });

    test('the editor reopens with the entered date and time', async () => {
      const { database, source } = await createSchedules(MORNING);

      const draft = await database.read(connection =>
        getScheduleDraft(connection, source),
      );

      expect(draft.entry).toMatchObject(MORNING);
    });

    test('a weekly repeat stays at 07:00 across the autumn change', async () => {
      const { schedules } = await createSchedules({
        date: '2026-10-25',
        time: '07:00',
        repeatUntil: '2026-11-01',
      });

      expect(schedules.map(({ startsAt }) => startsAt)).toEqual(
        repeatTimestamps,
      );
    });

    test('a weekly repeat keeps its last week across the spring change', async () => {
      const { schedules } = await createSchedules({
        date: '2027-03-08',
        time: '07:00',
        repeatUntil: '2027-03-15',
      });

      expect(
        schedules.map(({ startsAt }) =>
          FORMATTERS.en.formatDate(startsAt, 'dateTime'),
        ),
      ).toEqual(['Mar 8, 2027, 7:00 AM', 'Mar 15, 2027, 7:00 AM']);
    });

    test('the day of the spring change counts as a whole day', () => {
      expect(countDaysBetween('2027-03-14', '2027-03-15')).toBe(1);
    });
  },
);
