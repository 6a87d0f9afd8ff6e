import type { Database as SqlJsDatabase } from 'sql.js';

import type { SqlDriver } from '@/platform/storageServices';

/** SQLite compiled to WebAssembly, for Jest, the benchmarks and the preview. */
export function createSqlJsDriver(database: SqlJsDatabase): SqlDriver {
  return {
    async executeStatement(sql, parameters) {
      const statement = database.prepare(sql);
      try {
        statement.bind(parameters);
        const rows = [];
        while (statement.step()) {
          rows.push(statement.get());
        }
        return rows;
      } finally {
        statement.free();
      }
    },
  };
}
