import { EventType } from 'react-native-notify-kit';

import { observeNotificationPresses } from '@/platform/native/notificationPresses';

import { resetSystem, system } from './fakeNotifyKit';

jest.mock(
  'react-native-notify-kit',
  () => require('./fakeNotifyKit').fakeNotifyKit,
);

const data = { scheduleId: 'schedule-1' };
const notification = { id: 'reminder@1', data };
const pressEvent = { type: EventType.PRESS, detail: { notification } };

/** Subscribes and waits for the initial notification to be read. */
async function collectPresses(subscribe = observeNotificationPresses()) {
  const presses: Record<string, string>[] = [];
  const unsubscribe = subscribe(press => presses.push(press));
  await new Promise(setImmediate);
  return { presses, unsubscribe };
}

beforeEach(resetSystem);

test('reports a press in the foreground', async () => {
  const { presses } = await collectPresses();

  system.foregroundHandlers.forEach(handler => handler(pressEvent));

  expect(presses).toEqual([data]);
});

test('reports a press in the background', async () => {
  const { presses } = await collectPresses();

  system.backgroundHandler?.(pressEvent);

  expect(presses).toEqual([data]);
});

test('queues a press until a listener subscribes', async () => {
  const subscribe = observeNotificationPresses();
  system.backgroundHandler?.(pressEvent);

  const { presses } = await collectPresses(subscribe);

  expect(presses).toEqual([data]);
});

test('reports the press that launched the app', async () => {
  system.initialNotification = { notification };

  const { presses } = await collectPresses();

  expect(presses).toEqual([data]);
});

test('reports the launching press once when it also arrives as an event', async () => {
  system.initialNotification = { notification };
  const { presses } = await collectPresses();

  system.backgroundHandler?.(pressEvent);

  expect(presses).toEqual([data]);
});

test('does not repeat the launching press to a later listener', async () => {
  system.initialNotification = { notification };
  const subscribe = observeNotificationPresses();
  (await collectPresses(subscribe)).unsubscribe();

  const { presses } = await collectPresses(subscribe);

  expect(presses).toEqual([]);
});

test('ignores a dismissal', async () => {
  const { presses } = await collectPresses();

  system.backgroundHandler?.({ ...pressEvent, type: EventType.DISMISSED });

  expect(presses).toEqual([]);
});

test('reports nothing after unsubscribing', async () => {
  const { presses, unsubscribe } = await collectPresses();
  unsubscribe();

  system.backgroundHandler?.(pressEvent);

  expect(presses).toEqual([]);
});
