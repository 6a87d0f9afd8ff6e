import JSZip from 'jszip';

import { createBackup } from '@/backup/createBackup';
import { readBackup } from '@/backup/readBackup';
import { RECORD_TYPES } from '@/domain/records';
import { listRecords } from '@/storage/recordReads';
import { RECORD_TABLES } from '@/storage/recordTables';
import { deleteRecords } from '@/storage/recordWrites';
import { feedbackItems, syncState, tombstones } from '@/storage/schema';

import { createTestContext } from '../support/testContext';

export const PHOTO_URI = 'photos/00000000-0000-4000-8000-00000000000a.jpg';
export const PHOTO_BYTES = Uint8Array.of(0xff, 0xd8, 0xff, 1, 2, 3);
export const NOT_SYNCED = { isSynced: false };

export function createEmptyContext() {
  return createTestContext({ player: [] });
}

export function toFile(bytes) {
  return {
    name: 'backup.zip',
    byteCount: bytes.length,
    readBytes: async () => bytes,
  };
}

/** Backs up `context` and reads the file again. */
export async function takeBackup(context) {
  return readBackup(toFile((await createBackup(context)).bytes));
}

export function zipEntries(entries, compression = 'DEFLATE') {
  const zip = new JSZip();
  for (const [name, content] of Object.entries(entries)) {
    zip.file(name, content, { createFolders: false });
  }
  return zip.generateAsync({ type: 'uint8array', compression });
}

export function listStored(context, type) {
  return context.database.read(connection =>
    listRecords(connection, type, { orderBy: [RECORD_TABLES[type].id] }),
  );
}

export function deleteRecord(context, type, id) {
  return context.database.write(transaction =>
    deleteRecords(transaction, type, [id]),
  );
}

export function selectRows(context, table) {
  return context.database.read(connection => connection.select().from(table));
}

/** Returns the records and the photos, which a backup must reproduce. */
export async function dumpData(context) {
  const { files } = context.platform;
  const data = { photos: {} };
  for (const type of RECORD_TYPES) {
    data[type] = await listStored(context, type);
  }
  for (const path of await files.listFiles('photos')) {
    data.photos[path] = [...(await files.readFile(path))];
  }
  return data;
}

/** Returns everything that a restore can change. */
export async function dumpState(context) {
  return {
    ...(await dumpData(context)),
    tombstones: await selectRows(context, tombstones),
    syncState: await selectRows(context, syncState),
    feedbackItems: await selectRows(context, feedbackItems),
    backups: await context.platform.files.listFiles('backups'),
    settings: context.settingsStore.getState(),
  };
}
