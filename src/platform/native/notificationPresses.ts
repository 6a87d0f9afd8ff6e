import notifee, {
  EventType,
  type Event,
  type Notification,
} from 'react-native-notify-kit';

import type { NotificationService } from '../notificationService';

type SubscribeToPresses = NotificationService['subscribeToPresses'];
type PressListener = Parameters<SubscribeToPresses>[0];

/**
 * Call this while the bundle loads: a press outside the foreground goes to the
 * background handler, possibly before any component has mounted. Presses are
 * queued until there is a listener.
 */
export function observeNotificationPresses(): SubscribeToPresses {
  const listeners = new Set<PressListener>();
  const queuedPresses: Record<string, string>[] = [];
  // The press that launches the app can arrive both as an event and as the initial notification.
  const pressedIds = new Set<string | undefined>();

  function flushPresses(): void {
    if (listeners.size > 0) {
      for (const data of queuedPresses.splice(0)) {
        listeners.forEach(listener => listener(data));
      }
    }
  }

  function reportPress(notification: Notification | undefined): void {
    if (!notification || pressedIds.has(notification.id)) {
      return;
    }
    pressedIds.add(notification.id);
    const entries = Object.entries(notification.data ?? {});
    queuedPresses.push(
      Object.fromEntries(entries.map(([key, value]) => [key, String(value)])),
    );
    flushPresses();
  }

  function handleEvent({ type, detail }: Event): void {
    if (type === EventType.PRESS) {
      reportPress(detail.notification);
    }
  }

  notifee.onBackgroundEvent(async event => handleEvent(event));

  return listener => {
    listeners.add(listener);
    const removeForegroundHandler = notifee.onForegroundEvent(handleEvent);
    flushPresses();
    void notifee
      .getInitialNotification()
      .then(initial => reportPress(initial?.notification));
    return () => {
      listeners.delete(listener);
      removeForegroundHandler();
    };
  };
}
