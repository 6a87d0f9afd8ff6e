import { createStore, get, set } from 'idb-keyval';
import initSqlJs, { type Database as SqlJsDatabase } from 'sql.js';
import wasmUrl from 'sql.js/dist/sql-wasm.wasm?url';

import type { SqlDriver, SqlValue } from '@/platform/storageServices';

import { createSqlJsDriver } from '../../fakes/sqlJsDriver';

const SNAPSHOT_KEY = 'snapshot';

/** Keeps a snapshot in IndexedDB after each commit, so data survives a reload. */
export class BrowserSqlDriver implements SqlDriver {
  isFailing = new URLSearchParams(location.search).has('databaseFails');
  private readonly store = createStore('database', 'snapshots');
  private readonly database = this.openDatabase();

  private async openDatabase(): Promise<SqlJsDatabase> {
    const sqlJs = await initSqlJs({ locateFile: () => wasmUrl });
    return new sqlJs.Database(await get<Uint8Array>(SNAPSHOT_KEY, this.store));
  }

  async executeStatement(
    sql: string,
    parameters: SqlValue[],
  ): Promise<unknown[][]> {
    if (this.isFailing) {
      throw new Error('Simulated database failure.');
    }
    const database = await this.database;
    const driver = createSqlJsDriver(database);
    const rows = await driver.executeStatement(sql, parameters);
    // `export` reopens the connection, so it is safe only between transactions.
    if (sql === 'commit') {
      await set(SNAPSHOT_KEY, database.export(), this.store);
    }
    return rows;
  }
}
