import { createTestDevice } from '@test/device/createTestDevice';
import { createMigratedDevice, storeRecord } from '@test/support/libraryFixtures';

import type { Database } from '@/domain/device/storage';

import { migrateDatabase } from './migrations';

async function listTableNames(database: Database): Promise<string[]> {
  const rows = await database.getAllAsync(
    "SELECT name FROM sqlite_master WHERE type = 'table' ORDER BY name",
    [],
  );
  return (rows as { name: string }[]).map(({ name }) => name);
}

describe('migrateDatabase', () => {
  it('creates the tables in an empty database', async () => {
    const { database } = await createMigratedDevice();

    expect(await listTableNames(database)).toEqual(['drafts', 'outputs', 'paletteColors', 'presets']);
  });

  it('keeps the rows of a current database', async () => {
    const device = await createMigratedDevice();
    await storeRecord(device);

    await migrateDatabase(device.database);

    expect(await device.database.getAllAsync('SELECT id FROM outputs', [])).toEqual([{ id: 'record' }]);
  });

  it('rolls back a migration that fails halfway', async () => {
    const { database } = await createTestDevice();
    await database.execAsync('CREATE TABLE presets (id TEXT)');

    await expect(migrateDatabase(database)).rejects.toThrow('already exists');

    expect(await listTableNames(database)).toEqual(['presets']);
    expect(await database.getAllAsync('PRAGMA user_version', [])).toEqual([{ user_version: 0 }]);
  });
});
