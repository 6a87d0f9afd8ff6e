import { saveActivity } from '@/storage/activityRepository';
import { getHomeAgenda } from '@/storage/homeAgenda';
import { findLiveRecord } from '@/storage/recordReads';
import { deleteRecords } from '@/storage/recordWrites';
import { setScheduleCancelled } from '@/storage/scheduleWrites';

import {
  buildScheduleAt,
  buildScheduleEntry,
  readSchedules,
  saveEntry,
} from '../support/schedules';
import {
  buildGame,
  buildPractice,
  buildSchedule,
  createTestContext,
  PLAYER_ID,
} from '../support/testContext';

function readAgenda({ database, platform }) {
  const now = new Date(platform.clock.getTime()).toISOString();
  return database.read(connection => getHomeAgenda(connection, PLAYER_ID, now));
}

describe('weekly repeat', () => {
  const entry = buildScheduleEntry({ repeatUntil: '2026-10-04' });

  test('is saved in one transaction', async () => {
    const context = await createTestContext();
    const onCommit = jest.fn();
    context.database.subscribeToCommits(onCommit);

    await saveEntry(context, entry);

    expect(await readSchedules(context)).toHaveLength(3);
    expect(onCommit).toHaveBeenCalledTimes(1);
  });

  test('has items that are cancelled one at a time', async () => {
    const context = await createTestContext();
    await saveEntry(context, entry);
    const [, { id }] = await readSchedules(context);

    await context.database.write(transaction =>
      setScheduleCancelled(transaction, { id, cancelled: true }),
    );

    const statuses = (await readSchedules(context)).map(({ status }) => status);
    expect(statuses).toEqual(['planned', 'cancelled', 'planned']);
  });
});

describe('a cancelled schedule', () => {
  const schedule = buildScheduleAt('2026-09-20T09:30', { cancelled: true });

  test.each([
    ['is planned again when moved', { date: '2026-09-27' }, 'planned'],
    ['stays cancelled when renamed', { opponent: 'Comets' }, 'cancelled'],
  ])('%s', async (_, change, status) => {
    const context = await createTestContext({ schedule: [schedule] });

    await saveEntry(context, buildScheduleEntry(change), schedule.id);

    expect(await readSchedules(context)).toMatchObject([{ status }]);
  });

  test('is not linked to a record', async () => {
    const context = await createTestContext({ schedule: [schedule] });

    await context.database.write(transaction =>
      saveActivity(transaction, 'game', buildGame({ scheduleId: schedule.id })),
    );

    expect(await readSchedules(context)).toMatchObject([
      { status: 'cancelled', recordId: null },
    ]);
  });
});

describe('a recorded schedule', () => {
  const schedule = buildSchedule();
  const game = buildGame({ scheduleId: schedule.id });
  const records = { schedule: [schedule], game: [game] };

  test('keeps its record when moved', async () => {
    const context = await createTestContext(records);

    await saveEntry(context, buildScheduleEntry(), schedule.id);

    expect(await readSchedules(context)).toMatchObject([
      { status: 'recorded', recordId: game.id },
    ]);
  });

  test('is planned again when its record is deleted', async () => {
    const context = await createTestContext(records);

    await context.database.write(transaction =>
      deleteRecords(transaction, 'game', [game.id]),
    );

    expect(await readSchedules(context)).toMatchObject([
      { status: 'planned', recordId: null },
    ]);
  });

  test('leaves its record when deleted', async () => {
    const { database } = await createTestContext(records);

    await database.write(transaction =>
      deleteRecords(transaction, 'schedule', [schedule.id]),
    );

    expect(
      await database.read(connection =>
        findLiveRecord(connection, 'game', game.id),
      ),
    ).toMatchObject(game);
  });
});

describe("Home's agenda", () => {
  test('has the next three schedules in order', async () => {
    const schedules = ['16', '17', '18', '19'].map(day =>
      buildScheduleAt(`2026-09-${day}T09:00`),
    );
    const context = await createTestContext({
      schedule: [...schedules].reverse(),
    });

    const { upcomingSchedules } = await readAgenda(context);

    expect(upcomingSchedules).toMatchObject(schedules.slice(0, 3));
  });

  test('has the latest past schedule without a record', async () => {
    const [older, newer, recorded] = ['01', '08', '14'].map(day =>
      buildScheduleAt(`2026-09-${day}T09:00`),
    );
    const context = await createTestContext({
      schedule: [older, newer, recorded],
      game: [buildGame({ scheduleId: recorded.id })],
    });

    const { unrecordedSchedule } = await readAgenda(context);

    expect(unrecordedSchedule).toMatchObject(newer);
  });

  test('has the first game of an unrecorded doubleheader', async () => {
    const [firstGame, secondGame] = ['07:00', '13:00'].map(time =>
      buildScheduleAt(`2026-09-13T${time}`),
    );
    const context = await createTestContext({
      schedule: [secondGame, firstGame],
    });

    const { unrecordedSchedule } = await readAgenda(context);

    expect(unrecordedSchedule).toMatchObject(firstGame);
  });

  test('omits cancelled schedules, past and future', async () => {
    const context = await createTestContext({
      schedule: ['14', '16'].map(day =>
        buildScheduleAt(`2026-09-${day}T09:00`, { cancelled: true }),
      ),
    });

    expect(await readAgenda(context)).toMatchObject({
      upcomingSchedules: [],
      unrecordedSchedule: null,
    });
  });

  test('omits a future schedule that has a record', async () => {
    const schedule = buildScheduleAt('2026-09-16T09:00', { kind: 'practice' });
    const context = await createTestContext({
      schedule: [schedule],
      practice: [buildPractice({ scheduleId: schedule.id })],
    });

    expect((await readAgenda(context)).upcomingSchedules).toEqual([]);
  });
});
