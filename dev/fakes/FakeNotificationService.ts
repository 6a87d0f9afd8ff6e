import type {
  LocalNotification,
  NotificationService,
} from '@/platform/notificationService';

type PressListener = (data: Record<string, string>) => void;

export class FakeNotificationService implements NotificationService {
  isPermissionDenied = false;
  scheduled: LocalNotification[] = [];
  private readonly pressListeners = new Set<PressListener>();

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
    return () => this.pressListeners.delete(listener);
  }

  pressNotification({ data }: LocalNotification): void {
    this.pressListeners.forEach(listener => listener(data));
  }
}
