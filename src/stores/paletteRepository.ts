import { z } from 'zod';

import type { Database } from '@/domain/device/storage';

import { createTable, type StoredRow, type Table } from './table';

const paletteColorSchema = z.object({
  id: z.string(),
  hex: z.string().regex(/^#[0-9A-F]{6}$/),
  createdAt: z.number(),
});

export type PaletteColor = z.infer<typeof paletteColorSchema>;

export interface PaletteRepository extends Pick<Table<PaletteColor>, 'revision' | 'deleteRow'> {
  /** Saving a color again moves it to the front. */
  addColor(color: PaletteColor): Promise<void>;
  /** Newest first. */
  listColors(): Promise<StoredRow<PaletteColor>[]>;
}

export function createPaletteRepository(database: Database): PaletteRepository {
  const { revision, deleteRow, runWrite, selectRows } = createTable(
    database,
    'paletteColors',
    paletteColorSchema,
  );
  return {
    revision,
    deleteRow,
    addColor: ({ id, hex, createdAt }) =>
      runWrite(
        `INSERT INTO paletteColors (id, hex, createdAt) VALUES (?, ?, ?)
         ON CONFLICT (hex) DO UPDATE SET createdAt = excluded.createdAt`,
        [id, hex.toUpperCase(), createdAt],
      ),
    listColors: () => selectRows('ORDER BY createdAt DESC, rowid DESC'),
  };
}
