import type { AppContext } from '@/appContext';
import { AUTOMATIC_BACKUP_DIRECTORY } from '@/backup/automaticBackups';
import { eraseDatabase } from '@/storage/eraseDatabase';
import { PHOTO_DIRECTORY } from '@/storage/photoStorage';

/**
 * Returns the app to its state after installation. It leaves no tombstones, so
 * no delete is ever pushed. The reminders follow the emptied database. After a
 * failure it can be run again.
 */
export function eraseDevice(context: AppContext): Promise<void> {
  const { platform, database, settingsStore, sessionStore } = context;
  const { files } = platform;
  return context.syncEngine.runExclusively(async () => {
    await context.accountSession.endSession();
    await eraseDatabase(database);
    for (const directory of [PHOTO_DIRECTORY, AUTOMATIC_BACKUP_DIRECTORY]) {
      for (const path of await files.listFiles(directory)) {
        await files.deleteFile(path);
      }
    }
    await platform.shareSheet.deleteSharedFiles();
    settingsStore.setState(settingsStore.getInitialState(), true);
    settingsStore.persist.clearStorage();
    sessionStore.setState(sessionStore.getInitialState(), true);
  });
}
