import { z } from 'zod';

import type { Database } from '@/domain/device/storage';

/** `MIGRATIONS[n]` takes the schema from version n to n + 1. Append only: never edit a released entry. */
const MIGRATIONS = [
  `CREATE TABLE outputs (
     id TEXT PRIMARY KEY,
     toolId TEXT NOT NULL,
     createdAt INTEGER NOT NULL,
     inputName TEXT NOT NULL,
     outputPath TEXT NOT NULL,
     outputMime TEXT NOT NULL,
     widthPx INTEGER,
     heightPx INTEGER,
     durationMs INTEGER,
     bytes INTEGER NOT NULL,
     savedToPhotos INTEGER NOT NULL
   );
   CREATE INDEX outputsByCreatedAt ON outputs (createdAt, id);
   CREATE TABLE drafts (id TEXT PRIMARY KEY, updatedAt INTEGER NOT NULL, content TEXT NOT NULL);
   CREATE TABLE presets (
     id TEXT PRIMARY KEY,
     toolId TEXT NOT NULL,
     name TEXT NOT NULL,
     params TEXT NOT NULL,
     createdAt INTEGER NOT NULL
   );
   CREATE TABLE paletteColors (id TEXT PRIMARY KEY, hex TEXT NOT NULL UNIQUE, createdAt INTEGER NOT NULL);
   CREATE INDEX paletteColorsByCreatedAt ON paletteColors (createdAt);`,
];

const versionRowSchema = z.object({ user_version: z.number() });

/** Applies each pending migration in a transaction of its own. */
export async function migrateDatabase(database: Database): Promise<void> {
  const [versionRow] = await database.getAllAsync('PRAGMA user_version', []);
  for (
    let version = versionRowSchema.parse(versionRow).user_version;
    version < MIGRATIONS.length;
    version++
  ) {
    await database.execAsync('BEGIN');
    try {
      await database.execAsync(`${MIGRATIONS[version]} PRAGMA user_version = ${version + 1}; COMMIT;`);
    } catch (error) {
      // SQLite has already rolled back after some errors, and then refuses a second rollback.
      await database.execAsync('ROLLBACK').catch(() => undefined);
      throw error;
    }
  }
}
