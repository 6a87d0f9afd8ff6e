import { open, type DB } from '@op-engineering/op-sqlite';

import { DiskFullError, type SqlDriver } from '../storageServices';
import { getErrorCode } from './getErrorCode';

const DATABASE_NAME = 'dugout-notes.sqlite';
const SQLITE_FULL = 13;

function openConnection(): DB {
  const connection = open({ name: DATABASE_NAME });
  // On Android 12 and older SQLite finds no temporary directory, so a large
  // sort, a large statement's journal or a vacuum would fail with an I/O error.
  connection.executeSync('pragma temp_store = memory');
  return connection;
}

export function createSqlDriver(): SqlDriver {
  let connection: DB | undefined;

  return {
    async executeStatement(sql, parameters) {
      try {
        connection ??= openConnection();
        const { rawRows } = await connection.executeRaw(sql, parameters);
        return rawRows;
      } catch (error) {
        if (getErrorCode(error) === SQLITE_FULL) {
          throw new DiskFullError(`No free space for ${DATABASE_NAME}.`);
        }
        throw error;
      }
    },
  };
}
