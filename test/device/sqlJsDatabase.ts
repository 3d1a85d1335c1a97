import type { Database as SqlJsDatabase } from 'sql.js';

import type { Database } from '@/domain/device/storage';

/** Real SQLite, compiled to WebAssembly. `onWrite` is called after each statement that may have written. */
export function createSqlJsDatabase(database: SqlJsDatabase, onWrite?: () => void): Database {
  return {
    async execAsync(sql) {
      database.exec(sql);
      if (sql !== 'BEGIN') onWrite?.();
    },
    async runAsync(sql, parameters) {
      database.run(sql, parameters);
      onWrite?.();
    },
    async getAllAsync(sql, parameters) {
      const statement = database.prepare(sql, parameters);
      const rows: unknown[] = [];
      while (statement.step()) rows.push(statement.getAsObject());
      statement.free();
      return rows;
    },
  };
}
