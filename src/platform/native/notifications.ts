import pLimit from 'p-limit';
import notifee, {
  AlarmType,
  AndroidImportance,
  AuthorizationStatus,
  TriggerType,
  type NotificationSettings,
} from 'react-native-notify-kit';

import type {
  LocalNotification,
  NotificationService,
} from '../notificationService';
import { observeNotificationPresses } from './notificationPresses';

const CHANNEL_ID = 'reminders';
/** iOS drops pending notifications beyond this count. */
const MAX_PENDING_COUNT = 64;

/** On Android the user can turn off the channel and leave the app's permission on. */
async function isGranted({
  authorizationStatus,
}: NotificationSettings): Promise<boolean> {
  return (
    authorizationStatus >= AuthorizationStatus.AUTHORIZED &&
    !(await notifee.isChannelBlocked(CHANNEL_ID))
  );
}

async function scheduleNotification({
  id,
  title,
  body,
  data,
  triggerAt,
}: LocalNotification): Promise<void> {
  // The library throws for a timestamp that has passed.
  if (triggerAt <= Date.now()) {
    return;
  }
  await notifee.createTriggerNotification(
    {
      // Presses are deduplicated by id, so each delivery needs its own.
      id: `${id}@${triggerAt}`,
      title,
      body,
      data,
      android: {
        channelId: CHANNEL_ID,
        smallIcon: 'ic_notification',
        color: '#2F7A33',
        pressAction: { id: 'default' },
      },
      ios: { sound: 'default' },
    },
    {
      type: TriggerType.TIMESTAMP,
      timestamp: triggerAt,
      // An inexact alarm needs no SCHEDULE_EXACT_ALARM permission.
      alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE },
    },
  );
}

async function replaceScheduled(
  notifications: LocalNotification[],
  channelName: string,
): Promise<void> {
  // Creating an existing channel updates its name.
  await notifee.createChannel({
    id: CHANNEL_ID,
    name: channelName,
    importance: AndroidImportance.HIGH,
    sound: 'default',
  });
  await notifee.cancelTriggerNotifications();
  const earliestNotifications = [...notifications]
    .sort((left, right) => left.triggerAt - right.triggerAt)
    .slice(0, MAX_PENDING_COUNT);
  for (const notification of earliestNotifications) {
    await scheduleNotification(notification);
  }
}

export function createNotificationService(): NotificationService {
  // Overlapping replacements would leave notifications from both lists.
  const enqueueTask = pLimit(1);

  return {
    hasPermission: async () =>
      isGranted(await notifee.getNotificationSettings()),
    requestPermission: async () =>
      isGranted(
        await notifee.requestPermission({ badge: false, carPlay: false }),
      ),
    replaceScheduled: (notifications, channelName) =>
      enqueueTask(() => replaceScheduled(notifications, channelName)),
    subscribeToPresses: observeNotificationPresses(),
  };
}
