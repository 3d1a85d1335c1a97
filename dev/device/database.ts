import { createSqlJsDatabase } from '@test/device/sqlJsDatabase';
import initSqlJs from 'sql.js';

import type { Database } from '@/domain/device/storage';

import { createBlob, findFile, SANDBOX_URI, storeBlob, throwIfDiskFull } from './sandbox';

const DATABASE_URI = `${SANDBOX_URI}/database.sqlite`;

export async function openDatabase(): Promise<Database> {
  const sqlJs = await initSqlJs({ locateFile: (fileName) => `/${fileName}` });
  const storedBuffer = await (await findFile(DATABASE_URI))?.arrayBuffer();
  const connection = new sqlJs.Database(storedBuffer && new Uint8Array(storedBuffer));

  // `export` reopens the connection, which would roll back an open transaction. A lock's callback runs in a
  // later task, and the test harness waits for the same lock before it reloads the page.
  const database = createSqlJsDatabase(connection, () => {
    void navigator.locks.request('database', () => storeBlob(DATABASE_URI, createBlob(connection.export())));
  });

  return {
    ...database,
    async runAsync(sql, parameters) {
      if (/^\s*INSERT/i.test(sql)) throwIfDiskFull(DATABASE_URI);
      await database.runAsync(sql, parameters);
    },
  };
}
