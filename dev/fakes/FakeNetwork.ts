import { type AxiosAdapter, AxiosError } from 'axios';

import type { Network } from '@/platform/networkServices';

/** The connection of one device. */
export class FakeNetwork implements Network {
  private isConnected = true;
  private readonly listeners = new Set<(isOnline: boolean) => void>();

  isOnline(): boolean {
    return this.isConnected;
  }

  subscribeToChanges(listener: (isOnline: boolean) => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  setOnline(isOnline: boolean): void {
    if (isOnline !== this.isConnected) {
      this.isConnected = isOnline;
      this.listeners.forEach(listener => listener(isOnline));
    }
  }

  /** Returns an adapter that reaches `adapter` only while this device is online. */
  wrapAdapter(adapter: AxiosAdapter): AxiosAdapter {
    return async config => {
      if (!this.isConnected) {
        throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
      }
      return adapter(config);
    };
  }
}
