import { z } from 'zod';

import type { Database } from '@/domain/device/storage';
import { TOOL_IDS } from '@/domain/toolIds';

import { createTable, type StoredRow, type Table } from './table';

/** The largest value that `Date` represents. */
const MAX_TIMESTAMP_MS = 8.64e15;

const outputRecordSchema = z.object({
  id: z.string(),
  toolId: z.enum(TOOL_IDS),
  /** Milliseconds since the epoch. */
  createdAt: z.number().min(0).max(MAX_TIMESTAMP_MS),
  inputName: z.string(),
  /** Relative to the document directory, because the iOS container path changes on update. */
  outputPath: z.string(),
  outputMime: z.string(),
  widthPx: z.number().nullable(),
  heightPx: z.number().nullable(),
  durationMs: z.number().nullable(),
  bytes: z.number(),
  savedToPhotos: z.number().transform(Boolean),
});

const totalsSchema = z.object({ recordCount: z.number(), byteCount: z.number() });

export type OutputRecord = z.infer<typeof outputRecordSchema>;

export type OutputTotals = z.infer<typeof totalsSchema>;

export interface OutputRepository extends Pick<Table<OutputRecord>, 'revision' | 'listIds' | 'deleteRow'> {
  /** A second export of the same result keeps its record, and can only turn `savedToPhotos` on. */
  upsertRecord(record: OutputRecord): Promise<void>;
  markSavedToPhotos(id: string): Promise<void>;
  deleteAllRows(): Promise<void>;
  getRecord(id: string): Promise<OutputRecord | null>;
  /** Newest first. */
  listRecords(limit: number, offset: number): Promise<StoredRow<OutputRecord>[]>;
  getTotals(): Promise<OutputTotals>;
}

export function createOutputRepository(database: Database): OutputRepository {
  const { revision, listIds, deleteRow, runWrite, selectRows } = createTable(
    database,
    'outputs',
    outputRecordSchema,
  );
  return {
    revision,
    listIds,
    deleteRow,
    upsertRecord: (record) =>
      runWrite(
        `INSERT INTO outputs
           (id, toolId, createdAt, inputName, outputPath, outputMime, widthPx, heightPx, durationMs, bytes, savedToPhotos)
         VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?)
         ON CONFLICT (id) DO UPDATE SET savedToPhotos = max(savedToPhotos, excluded.savedToPhotos)`,
        [
          record.id,
          record.toolId,
          record.createdAt,
          record.inputName,
          record.outputPath,
          record.outputMime,
          record.widthPx,
          record.heightPx,
          record.durationMs,
          record.bytes,
          Number(record.savedToPhotos),
        ],
      ),
    markSavedToPhotos: (id) => runWrite('UPDATE outputs SET savedToPhotos = 1 WHERE id = ?', [id]),
    deleteAllRows: () => runWrite('DELETE FROM outputs', []),
    getRecord: async (id) => (await selectRows('WHERE id = ?', [id]))[0]?.value ?? null,
    listRecords: (limit, offset) =>
      selectRows('ORDER BY createdAt DESC, id DESC LIMIT ? OFFSET ?', [limit, offset]),
    async getTotals() {
      const [row] = await database.getAllAsync(
        'SELECT count(*) AS recordCount, total(bytes) AS byteCount FROM outputs',
        [],
      );
      return totalsSchema.parse(row);
    },
  };
}
