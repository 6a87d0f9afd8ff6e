import { createAppContext, startApp } from '@/appContext';

import { createFakePlatform } from '../../dev/fakes/createFakePlatform';
import { buildPlayer } from '../../dev/fakes/recordFactories';
import { type RecordInputs, seedRecords } from '../../dev/fakes/seedRecords';

export * from '../../dev/fakes/recordFactories';
export { seedRecords };

const syncEngines = [];
// A running engine holds the timers of its debounce and its retries.
afterEach(() => syncEngines.splice(0).forEach(engine => engine.stopSyncing()));

/** Creates the context that an app launch on `platform` would. */
export function createContextOnPlatform(platform) {
  const context = createAppContext(platform);
  syncEngines.push(context.syncEngine);
  // A finite gcTime leaves timers that keep the Jest worker alive.
  const { queries, mutations } = context.queryClient.getDefaultOptions();
  context.queryClient.setDefaultOptions({
    queries: { ...queries, gcTime: Infinity },
    mutations: { ...mutations, gcTime: Infinity },
  });
  return { ...context, platform };
}

/** Starts an app on real SQLite. It has one player unless `records.player` is given. */
export async function createTestContext(records: RecordInputs = {}) {
  const context = createContextOnPlatform(await createFakePlatform());
  await startApp(context);
  await seedRecords(context.database, { player: [buildPlayer()], ...records });
  return context;
}
