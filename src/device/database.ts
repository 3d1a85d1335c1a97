import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';
import type { Database } from '@/domain/device/storage';
import { callNative } from './nativeErrors';

/** Opens the file at the first query. If that fails, as on a full disk, the next query tries again. */
export function createDatabase(): Database {
  let connection: Promise<SQLiteDatabase> | undefined;

  function runQuery<Result>(query: (database: SQLiteDatabase) => Promise<Result>): Promise<Result> {
    connection ??= openDatabaseAsync('pixtuck.db').catch((error: unknown) => {
      connection = undefined;
      throw error;
    });
    const result = connection.then(query);
    return callNative('unexpected', () => result);
  }

  return {
    execAsync: (sql) => runQuery((database) => database.execAsync(sql)),
    async runAsync(sql, parameters) {
      await runQuery((database) => database.runAsync(sql, parameters));
    },
    getAllAsync: (sql, parameters) => runQuery((database) => database.getAllAsync(sql, parameters)),
  };
}
