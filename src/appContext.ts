import { QueryClient } from '@tanstack/react-query';
import type { i18n as I18n } from 'i18next';

import {
  type AccountSession,
  createAccountSession,
} from '@/account/accountSession';
import {
  createFeedbackQueue,
  type FeedbackQueue,
} from '@/account/feedbackQueue';
import {
  createSubscriptionService,
  type SubscriptionService,
} from '@/account/subscriptionService';
import { type ApiClient, createApiClient } from '@/api/apiClient';
import { writeAutomaticBackup } from '@/backup/automaticBackups';
import { createI18n } from '@/i18n/createI18n';
import type { PlatformServices } from '@/platform/PlatformServices';
import { createDatabase, type Database } from '@/storage/database';
import { migrateDatabase } from '@/storage/migrateDatabase';
import { enlargePageCache } from '@/storage/pageCache';
import { removeUnusedPhotos } from '@/storage/photoStorage';
import { purgeExpiredRecords } from '@/storage/recordPurge';
import { createSessionStore, type SessionStore } from '@/stores/sessionStore';
import {
  createSettingsStore,
  type SettingsStore,
} from '@/stores/settingsStore';
import { SyncEngine } from '@/sync/SyncEngine';

/** The first key element of every query that reads the database. */
export const STORAGE_QUERY_SCOPE = 'storage';

/** All the state of one running app. No module holds state of its own. */
export interface AppContext {
  platform: PlatformServices;
  database: Database;
  queryClient: QueryClient;
  settingsStore: SettingsStore;
  sessionStore: SessionStore;
  accountSession: AccountSession;
  api: ApiClient;
  subscriptionService: SubscriptionService;
  feedbackQueue: FeedbackQueue;
  syncEngine: SyncEngine;
  i18n: I18n;
}

function createQueryClient(database: Database): QueryClient {
  const queryClient = new QueryClient({
    defaultOptions: {
      // By default React Query pauses while offline; SQLite needs no network.
      queries: { networkMode: 'always', staleTime: Infinity, retry: false },
      mutations: { networkMode: 'always' },
    },
  });
  database.subscribeToCommits(() => {
    const queryKey = [STORAGE_QUERY_SCOPE];
    // Unused results are dropped, so that an editor never opens on stale values.
    queryClient.removeQueries({ queryKey, type: 'inactive' });
    void queryClient.invalidateQueries({ queryKey });
  });
  return queryClient;
}

/** Wires the services together. It does no I/O: see `startApp`. */
export function createAppContext(platform: PlatformServices): AppContext {
  const database = createDatabase(platform.sqlDriver, platform.clock);
  const settingsStore = createSettingsStore(
    platform.keyValueStorage,
    platform.device.preferredLanguage,
  );
  const i18n = createI18n(settingsStore.getState().language);
  settingsStore.subscribe(({ language }) => {
    if (language !== i18n.language) {
      void i18n.changeLanguage(language);
    }
  });
  const sessionStore = createSessionStore();
  const accountSession = createAccountSession(
    platform.secureStorage,
    sessionStore,
  );
  const api = createApiClient(platform.api, accountSession);
  const queryClient = createQueryClient(database);
  const syncEngine = new SyncEngine({
    platform,
    database,
    api,
    queryClient,
    sessionStore,
    writeAutomaticBackup: () =>
      writeAutomaticBackup({ platform, database, settingsStore }),
    notifyPhotoDownloaded: () =>
      queryClient.invalidateQueries({ queryKey: [STORAGE_QUERY_SCOPE] }),
  });
  return {
    platform,
    database,
    queryClient,
    settingsStore,
    sessionStore,
    accountSession,
    api,
    subscriptionService: createSubscriptionService(
      platform.billing,
      api,
      accountSession,
    ),
    feedbackQueue: createFeedbackQueue(database, api, platform.device),
    syncEngine,
    i18n,
  };
}

/** Loads the settings, then opens the database. It can be retried after a failure. */
export async function startApp(context: AppContext): Promise<void> {
  await context.settingsStore.persist.rehydrate();
  await migrateDatabase(context.database);
  await enlargePageCache(context.database);
  await context.accountSession.restoreSession();
  // The purge needs free disk space, and reading the records must not depend on
  // that. After a failure it runs again at the next start.
  await context.database.write(purgeExpiredRecords).catch(() => undefined);
  await removeUnusedPhotos(context.database, context.platform.files).catch(
    () => undefined,
  );
  await context.syncEngine.startSyncing();
}
