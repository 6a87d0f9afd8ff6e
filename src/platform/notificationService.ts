export interface LocalNotification {
  id: string;
  title: string;
  body: string;
  /** Milliseconds since the epoch. */
  triggerAt: number;
  /** Passed to the press listener. */
  data: Record<string, string>;
}

export interface NotificationService {
  hasPermission(): Promise<boolean>;
  /** Prompts if the system still allows it; resolves to whether it is granted. */
  requestPermission(): Promise<boolean>;
  /**
   * Replaces every pending notification. `channelName` is the localized name
   * shown in Android's notification settings.
   */
  replaceScheduled(
    notifications: LocalNotification[],
    channelName: string,
  ): Promise<void>;
  /** Also reports, once, the press that launched the app. Returns an unsubscribe function. */
  subscribeToPresses(
    listener: (data: Record<string, string>) => void,
  ): () => void;
}
