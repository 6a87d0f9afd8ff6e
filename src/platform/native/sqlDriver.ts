import { open, type DB } from '@op-engineering/op-sqlite';

import { DiskFullError, type SqlDriver } from '../storageServices';
import { getErrorCode } from './getErrorCode';

const DATABASE_NAME = 'dugout-notes.sqlite';
const SQLITE_FULL = 13;

export function createSqlDriver(): SqlDriver {
  let connection: DB | undefined;

  return {
    async executeStatement(sql, parameters) {
      try {
        connection ??= open({ name: DATABASE_NAME });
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
