import type { AxiosAdapter } from 'axios';

export interface ApiEndpoint {
  baseUrl: string;
  /** Replaces axios's HTTP transport. */
  adapter?: AxiosAdapter;
}

/** The system's connection state. Reading it sends no request. */
export interface Network {
  /** True unless the system has reported that there is no connection. */
  isOnline(): boolean;
  /** Calls `listener` when `isOnline` changes. Returns an unsubscribe function. */
  subscribeToChanges(listener: (isOnline: boolean) => void): () => void;
}
