import type { Transaction } from './database';
import { RECORD_TABLES } from './recordTables';
import { tombstones } from './schema';

/** Removes every record and tombstone, so that no delete is left to push. */
export async function clearRecords({ connection }: Transaction): Promise<void> {
  for (const table of [...Object.values(RECORD_TABLES), tombstones]) {
    await connection.delete(table);
  }
}
