import { createTestDevice, type TestDevice } from '@test/device/createTestDevice';

import type { Device } from '@/domain/device/Device';
import { resolveRelativePath } from '@/domain/uris';
import { migrateDatabase } from '@/stores/migrations';
import { createOutputRepository, type OutputRecord } from '@/stores/outputRepository';

export async function createMigratedDevice(): Promise<TestDevice> {
  const device = await createTestDevice();
  await migrateDatabase(device.database);
  return device;
}

export function buildRecord(overrides: Partial<OutputRecord> & { name?: string } = {}): OutputRecord {
  const { id = 'record', name = `${id}.jpg`, ...fields } = overrides;
  return {
    id,
    toolId: 'convert',
    createdAt: Date.now(),
    inputName: 'input.heic',
    outputPath: `outputs/${id}/${name}`,
    outputMime: 'image/jpeg',
    widthPx: 64,
    heightPx: 48,
    durationMs: null,
    bytes: 1000,
    savedToPhotos: false,
    ...fields,
  };
}

/** Stores a record with its file. */
export async function storeRecord(
  { files, database }: Device,
  overrides?: Parameters<typeof buildRecord>[0],
  bytes: Uint8Array = new Uint8Array(1000),
): Promise<OutputRecord> {
  const record = buildRecord({ bytes: bytes.length, ...overrides });
  await files.writeBytes(resolveRelativePath(files.documentDirectory, record.outputPath), bytes);
  await createOutputRepository(database).upsertRecord(record);
  return record;
}

/** Inserts `record-1` to `record-<recordCount>` without files. The last is the newest, and each two share a time. */
export async function insertRecords({ database }: Device, recordCount: number): Promise<void> {
  await database.runAsync(
    `WITH RECURSIVE numbers (n) AS (SELECT 1 UNION ALL SELECT n + 1 FROM numbers WHERE n < ?)
     INSERT INTO outputs
     SELECT 'record-' || n, 'convert', n / 2, '', 'outputs/record-' || n || '/' || n || '.jpg', 'image/jpeg', 1, 1, NULL, 1000, 0
     FROM numbers`,
    [recordCount],
  );
}
