import type { QueryClient } from '@tanstack/react-query';
import pLimit from 'p-limit';

import { hasActiveSubscription } from '@/account/accountSession';
import type { ApiClient } from '@/api/apiClient';
import type { PlatformServices } from '@/platform/PlatformServices';
import type { Database } from '@/storage/database';
import type { SessionStore } from '@/stores/sessionStore';

import { loadLastPulledAt, persistLastPulledAt } from './lastPulledAtStorage';
import { SyncSession } from './SyncSession';
import {
  classifyFailure,
  createSyncStatusStore,
  INITIAL_SYNC_STATUS,
  type MergeChoice,
} from './syncStatus';
import { subscribeToSyncTriggers } from './syncTriggers';

const RETRY_QUERY_KEY = ['sync'];
const FIRST_RETRY_DELAY_MS = 2_000;
const MAX_RETRY_DELAY_MS = 5 * 60_000;

interface SyncDependencies {
  platform: PlatformServices;
  database: Database;
  api: ApiClient;
  queryClient: QueryClient;
  sessionStore: SessionStore;
  writeAutomaticBackup(): Promise<unknown>;
  notifyPhotoDownloaded(): void;
}

/** Decides when a sync runs: one at a time, and only for a subscriber. */
export class SyncEngine {
  readonly statusStore = createSyncStatusStore();
  private readonly enqueueTask = pLimit(1);
  private session: SyncSession | null = null;
  private abortController = new AbortController();
  /** The sync that waits in the queue. Further triggers share it. */
  private queuedSync: Promise<boolean> | null = null;
  private exclusiveTaskCount = 0;
  private unsubscribeFunctions: (() => void)[] | null = null;

  constructor(private readonly dependencies: SyncDependencies) {}

  /** Syncs now and on every trigger. It resolves without waiting for the network. */
  async startSyncing(): Promise<void> {
    const { platform, database, sessionStore } = this.dependencies;
    const lastPulledAt = await loadLastPulledAt(platform.keyValueStorage);
    this.stopSyncing();
    this.statusStore.setState({ lastPulledAt });
    this.unsubscribeFunctions = [
      sessionStore.subscribe(() => this.updateSession()),
      persistLastPulledAt(platform.keyValueStorage, this.statusStore),
      subscribeToSyncTriggers(platform, database, this),
    ];
    this.updateSession();
  }

  /** Discards the running sync and ignores all triggers. */
  stopSyncing(): void {
    this.unsubscribeFunctions?.forEach(unsubscribe => unsubscribe());
    this.unsubscribeFunctions = null;
    this.updateSession();
  }

  /** Whether the user syncs: signed in, with a subscription that is active or in grace. */
  isEnabled(): boolean {
    const { account } = this.dependencies.sessionStore.getState();
    return hasActiveSubscription(account);
  }

  /**
   * Resolves to whether a whole sync that began after this call succeeded. It
   * never rejects. After a failure, React Query retries with backoff.
   */
  syncNow(): Promise<boolean> {
    if (this.session === null) {
      return Promise.resolve(false);
    }
    this.cancelRetries();
    return new Promise(resolve => {
      this.dependencies.queryClient
        .query({
          queryKey: RETRY_QUERY_KEY,
          queryFn: () => {
            const sync = this.enqueueSync();
            sync.then(resolve, () => resolve(false));
            return sync;
          },
          retry: () => this.shouldRetry(),
          retryDelay: failureCount =>
            Math.min(
              FIRST_RETRY_DELAY_MS * 2 ** failureCount,
              MAX_RETRY_DELAY_MS,
            ),
          gcTime: Infinity,
        })
        // The failure is in `statusStore`.
        .catch(() => undefined);
    });
  }

  /** Rejects, and keeps the question, if the backup or the transaction fails. */
  async answerQuestion(choice: MergeChoice): Promise<void> {
    await this.enqueueTask(async () => {
      const { session } = this;
      if (session === null || this.statusStore.getState().question === null) {
        return;
      }
      if (choice === 'cloudOnly') {
        await this.dependencies.writeAutomaticBackup();
      }
      await session.answerQuestion(choice);
    });
    void this.syncNow();
  }

  /**
   * Discards the responses in flight and holds sync off while `task` replaces
   * or erases the data. `syncNow` resolves to false meanwhile.
   */
  async runExclusively<Result>(task: () => Promise<Result>): Promise<Result> {
    this.exclusiveTaskCount += 1;
    this.updateSession();
    try {
      return await this.enqueueTask(task);
    } finally {
      this.exclusiveTaskCount -= 1;
      // The last sync was of data that `task` has replaced.
      this.statusStore.setState({ lastPulledAt: null });
      this.updateSession();
    }
  }

  /** Ends the session unless its account may still sync, and starts the next one. */
  private updateSession(): void {
    const { platform, database, api, sessionStore, notifyPhotoDownloaded } =
      this.dependencies;
    const isStarted = this.unsubscribeFunctions !== null;
    const userId =
      isStarted && this.exclusiveTaskCount === 0 && this.isEnabled()
        ? sessionStore.getState().account?.userId
        : undefined;
    if (userId === this.session?.scope.userId) {
      return;
    }
    this.abortController.abort();
    this.cancelRetries();
    this.session = null;
    const { lastPulledAt } = this.statusStore.getState();
    this.statusStore.setState({ ...INITIAL_SYNC_STATUS, lastPulledAt });
    if (userId !== undefined) {
      this.abortController = new AbortController();
      const { signal } = this.abortController;
      const { files } = platform;
      this.session = new SyncSession(
        { userId, signal, api, database, files, notifyPhotoDownloaded },
        this.statusStore,
      );
      void this.syncNow();
    }
  }

  private enqueueSync(): Promise<boolean> {
    this.queuedSync ??= this.enqueueTask(async () => {
      this.queuedSync = null;
      return this.session !== null && this.runSync(this.session);
    });
    return this.queuedSync;
  }

  private async runSync(session: SyncSession): Promise<boolean> {
    const { clock, network } = this.dependencies.platform;
    session.updateStatus({ isRunning: true });
    try {
      const isComplete = await session.runSync();
      const lastPulledAt = new Date(clock.getTime()).toISOString();
      session.updateStatus({
        isRunning: false,
        failure: null,
        ...(isComplete && { lastPulledAt }),
      });
      return isComplete && !session.scope.signal.aborted;
    } catch (error) {
      const failure = classifyFailure(error, network.isOnline());
      session.updateStatus({ isRunning: false, failure });
      throw error;
    }
  }

  /** An offline device waits for the reconnect instead. */
  private shouldRetry(): boolean {
    const { failure } = this.statusStore.getState();
    return failure === 'timeout' || failure === 'server';
  }

  private cancelRetries(): void {
    this.dependencies.queryClient.removeQueries({ queryKey: RETRY_QUERY_KEY });
  }
}
