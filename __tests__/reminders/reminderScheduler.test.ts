import { eraseDevice } from '@/account/eraseDevice';
import { startReminderScheduler } from '@/reminders/reminderScheduler';
import { deleteRecords } from '@/storage/recordWrites';

import {
  buildScheduleAt,
  buildScheduleEntry,
  saveEntry,
} from '../support/schedules';
import {
  buildGame,
  createTestContext,
  seedRecords,
} from '../support/testContext';

const schedule = buildScheduleAt('2026-09-20T09:30', { venue: 'Nanji' });

/** The fakes resolve without timers, so one macrotask outlasts an update. */
function waitForUpdate() {
  return new Promise(resolve => setTimeout(resolve));
}

async function startScheduler({
  schedules = [schedule],
  isEnabled = true,
} = {}) {
  const context = await createTestContext({ schedule: schedules });
  context.settingsStore.setState({ areRemindersEnabled: isEnabled });
  const stopScheduler = startReminderScheduler(context);
  await waitForUpdate();
  return { ...context, ...context.platform, stopScheduler };
}

async function getScheduled({ notifications }) {
  await waitForUpdate();
  return notifications.scheduled;
}

test('reminders are off on a new install', async () => {
  const context = await createTestContext({ schedule: [schedule] });

  startReminderScheduler(context);

  expect(await getScheduled(context.platform)).toEqual([]);
});

test('a schedule has one reminder before it and one after', async () => {
  const context = await startScheduler({ isEnabled: false });

  context.settingsStore.setState({ areRemindersEnabled: true });

  expect(await getScheduled(context)).toMatchObject([
    {
      title: 'vs River Cats',
      body: 'Sun, Sep 20 · 9:30 AM · Nanji',
      triggerAt: Date.parse('2026-09-20T07:30'),
    },
    { title: 'How did it go?', triggerAt: Date.parse('2026-09-20T12:30') },
  ]);
});

test('a schedule in progress has only its follow-up', async () => {
  const context = await startScheduler({
    schedules: [buildScheduleAt('2026-09-15T11:00')],
  });

  expect(await getScheduled(context)).toMatchObject([
    { title: 'How did it go?' },
  ]);
});

test('the first reminder follows the chosen lead time', async () => {
  const context = await startScheduler();

  context.settingsStore.setState({ reminderLeadMinutes: 30 });

  const [reminder] = await getScheduled(context);
  expect(reminder.triggerAt).toBe(Date.parse('2026-09-20T09:00'));
});

test('reminders follow a moved schedule', async () => {
  const context = await startScheduler();

  await saveEntry(context, buildScheduleEntry({ time: '14:00' }), schedule.id);

  const [reminder] = await getScheduled(context);
  expect(reminder.triggerAt).toBe(Date.parse('2026-09-20T12:00'));
});

test.each([
  ['cancelled', { schedule: [{ ...schedule, cancelled: true }] }],
  ['recorded', { game: [buildGame({ scheduleId: schedule.id })] }],
])('a %s schedule loses its reminders', async (_, records) => {
  const context = await startScheduler();

  await seedRecords(context.database, records);

  expect(await getScheduled(context)).toEqual([]);
});

test('a deleted schedule loses its reminders', async () => {
  const context = await startScheduler();

  await context.database.write(transaction =>
    deleteRecords(transaction, 'schedule', [schedule.id]),
  );

  expect(await getScheduled(context)).toEqual([]);
});

test('schedules written in bulk, as by a restore, get reminders', async () => {
  const context = await startScheduler({ schedules: [] });

  await seedRecords(context.database, { schedule: [schedule] });

  expect(await getScheduled(context)).toHaveLength(2);
});

test('reminders follow the language', async () => {
  const context = await startScheduler();

  context.settingsStore.setState({ language: 'ko' });

  const [reminder] = await getScheduled(context);
  expect(reminder.body).toBe('9월 20일 (일) · 오전 9:30 · Nanji');
});

test('erasing the device clears the reminders', async () => {
  const context = await startScheduler();

  await eraseDevice(context);

  expect(await getScheduled(context)).toEqual([]);
});

describe('with a year of weekly games', () => {
  async function startWithWeeklyGames() {
    const context = await startScheduler({ schedules: [] });
    await saveEntry(context, buildScheduleEntry({ repeatUntil: '2027-09-12' }));
    return context;
  }

  test('only the earliest 64 reminders are pending', async () => {
    const context = await startWithWeeklyGames();

    const reminders = await getScheduled(context);

    expect(reminders).toHaveLength(64);
    expect(reminders.at(-1).triggerAt).toBe(Date.parse('2027-04-25T12:30'));
  });

  test('a return to the foreground replaces the delivered ones', async () => {
    const context = await startWithWeeklyGames();
    await waitForUpdate();
    context.clock.setTime('2026-09-21T12:00');

    context.lifecycle.enterForeground();

    const reminders = await getScheduled(context);
    expect(reminders.at(-1).triggerAt).toBe(Date.parse('2027-05-02T12:30'));
  });
});

test('an unrelated commit leaves the pending notifications alone', async () => {
  const context = await startScheduler();
  const replaceSpy = jest.spyOn(context.notifications, 'replaceScheduled');

  await seedRecords(context.database, { game: [buildGame()] });
  await waitForUpdate();

  expect(replaceSpy).not.toHaveBeenCalled();
});

test('a failed update is retried on return to the foreground', async () => {
  const context = await startScheduler({ isEnabled: false });
  jest
    .spyOn(context.notifications, 'replaceScheduled')
    .mockRejectedValueOnce(new Error('Scheduling failed.'));
  context.settingsStore.setState({ areRemindersEnabled: true });
  await waitForUpdate();

  context.lifecycle.enterForeground();

  expect(await getScheduled(context)).toHaveLength(2);
});

test('a stopped scheduler ignores changes', async () => {
  const context = await startScheduler({ isEnabled: false });
  context.stopScheduler();

  context.settingsStore.setState({ areRemindersEnabled: true });

  expect(await getScheduled(context)).toEqual([]);
});
