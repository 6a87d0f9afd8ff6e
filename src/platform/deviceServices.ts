import type { Language } from '@/domain/settings';

export interface Clock {
  /** Milliseconds since the epoch. */
  getTime(): number;
}

export interface AppLifecycle {
  /** Calls `listener` on each return to the foreground. Returns an unsubscribe function. */
  subscribeToForeground(listener: () => void): () => void;
}

export interface Device {
  appVersion: string;
  model: string;
  /** The supported language that best matches the system's preferences. */
  preferredLanguage: Language;
  /** Opens this app's page in the system settings. */
  openSettings(): Promise<void>;
  playHapticTick(): void;
  hideSplashScreen(): Promise<void>;
}
