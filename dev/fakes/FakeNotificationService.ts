import type {
  LocalNotification,
  NotificationService,
} from '@/platform/notificationService';

type PressListener = (data: Record<string, string>) => void;

export class FakeNotificationService implements NotificationService {
  isPermissionDenied = false;
  scheduled: LocalNotification[] = [];
  private readonly pressListeners = new Set<PressListener>();
  /** Presses that wait for a listener, as on a cold start. */
  private readonly queuedPresses: Record<string, string>[] = [];

  async hasPermission(): Promise<boolean> {
    return !this.isPermissionDenied;
  }

  requestPermission(): Promise<boolean> {
    return this.hasPermission();
  }

  async replaceScheduled(notifications: LocalNotification[]): Promise<void> {
    this.scheduled = notifications;
  }

  subscribeToPresses(listener: PressListener): () => void {
    this.pressListeners.add(listener);
    this.queuedPresses.splice(0).forEach(data => listener(data));
    return () => this.pressListeners.delete(listener);
  }

  pressNotification({ data }: LocalNotification): void {
    if (this.pressListeners.size === 0) {
      this.queuedPresses.push(data);
    }
    this.pressListeners.forEach(listener => listener(data));
  }
}
