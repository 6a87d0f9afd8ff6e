import type {
  Event,
  Notification,
  TimestampTrigger,
} from 'react-native-notify-kit';

type EventHandler = (event: Event) => unknown;

function createSystemState() {
  return {
    authorizationStatus: -1,
    channelName: '',
    isChannelBlocked: false,
    pending: [] as { notification: Notification; trigger: TimestampTrigger }[],
    initialNotification: null as { notification: Notification } | null,
    backgroundHandler: undefined as EventHandler | undefined,
    foregroundHandlers: new Set<EventHandler>(),
  };
}

export const system = createSystemState();

export function resetSystem() {
  Object.assign(system, createSystemState());
}

/** The library's real enums, and a module that keeps its state in `system`. */
export const fakeNotifyKit = {
  __esModule: true,
  ...jest.requireActual('react-native-notify-kit'),
  default: {
    getNotificationSettings: async () => system,
    requestPermission: async () => system,
    isChannelBlocked: async () => system.isChannelBlocked,
    getInitialNotification: async () => system.initialNotification,
    async createChannel({ name }: { name: string }) {
      system.channelName = name;
    },
    async cancelTriggerNotifications() {
      system.pending = [];
    },
    async createTriggerNotification(
      notification: Notification,
      trigger: TimestampTrigger,
    ) {
      if (trigger.timestamp <= Date.now()) {
        throw new Error("'trigger.timestamp' date must be in the future.");
      }
      system.pending.push({ notification, trigger });
    },
    onBackgroundEvent(handler: EventHandler) {
      system.backgroundHandler = handler;
    },
    onForegroundEvent(handler: EventHandler) {
      system.foregroundHandlers.add(handler);
      return () => system.foregroundHandlers.delete(handler);
    },
  },
};
