import { AlarmType, AuthorizationStatus } from 'react-native-notify-kit';

import { createNotificationService } from '@/platform/native/notifications';

import { resetSystem, system } from './fakeNotifyKit';

jest.mock(
  'react-native-notify-kit',
  () => require('./fakeNotifyKit').fakeNotifyKit,
);

function createNotification(title: string, hoursFromNow = 1) {
  const triggerAt = Date.now() + hoursFromNow * 3_600_000;
  return { id: title, title, body: '', triggerAt, data: {} };
}

function getPendingTitles() {
  return system.pending.map(({ notification }) => notification.title);
}

beforeEach(resetSystem);

test.each([
  ['NOT_DETERMINED', false],
  ['DENIED', false],
  ['AUTHORIZED', true],
  ['PROVISIONAL', true],
] as const)(
  'reports the status %s as permission %s',
  async (status, expected) => {
    system.authorizationStatus = AuthorizationStatus[status];

    expect(await createNotificationService().hasPermission()).toBe(expected);
  },
);

test('reports no permission while the Android channel is turned off', async () => {
  system.authorizationStatus = AuthorizationStatus.AUTHORIZED;
  system.isChannelBlocked = true;

  expect(await createNotificationService().hasPermission()).toBe(false);
});

test('reports a refused permission request', async () => {
  system.authorizationStatus = AuthorizationStatus.DENIED;

  expect(await createNotificationService().requestPermission()).toBe(false);
});

test('keeps only the later of two overlapping replacements', async () => {
  const service = createNotificationService();

  await Promise.all([
    service.replaceScheduled([createNotification('old')], 'Reminders'),
    service.replaceScheduled([createNotification('new')], 'Reminders'),
  ]);

  expect(getPendingTitles()).toEqual(['new']);
});

test('skips a notification whose time has passed', async () => {
  await createNotificationService().replaceScheduled(
    [createNotification('past', -1), createNotification('future')],
    'Reminders',
  );

  expect(getPendingTitles()).toEqual(['future']);
});

test('schedules the earliest 64 notifications', async () => {
  const notifications = Array.from({ length: 70 }, (_, index) =>
    createNotification(`in ${70 - index} hours`, 70 - index),
  );

  await createNotificationService().replaceScheduled(
    notifications,
    'Reminders',
  );

  expect(getPendingTitles()).toHaveLength(64);
  expect(getPendingTitles().at(-1)).toBe('in 64 hours');
});

test('uses an alarm that needs no exact-alarm permission', async () => {
  await createNotificationService().replaceScheduled(
    [createNotification('game')],
    'Reminders',
  );

  expect(system.pending[0]?.trigger.alarmManager).toEqual({
    type: AlarmType.SET_AND_ALLOW_WHILE_IDLE,
  });
});

test('gives a rescheduled notification a new id', async () => {
  await createNotificationService().replaceScheduled(
    [createNotification('game', 1)],
    'Reminders',
  );
  const firstId = system.pending[0]?.notification.id;

  await createNotificationService().replaceScheduled(
    [createNotification('game', 2)],
    'Reminders',
  );

  expect(system.pending[0]?.notification.id).not.toBe(firstId);
});

test('names the Android channel', async () => {
  await createNotificationService().replaceScheduled([], '일정 알림');

  expect(system.channelName).toBe('일정 알림');
});
