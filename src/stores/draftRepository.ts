import { z } from 'zod';

import { MASK_IDS, MAX_FRAME_WIDTH } from '@/domain/collage/collage';
import { MAX_CROP_SCALE } from '@/domain/collage/crop';
import { LAYOUT_IDS } from '@/domain/collage/layouts';
import type { Database } from '@/domain/device/storage';
import { INPUT_RULES } from '@/domain/inputRules';
import { hexColorSchema, textLayerSchema } from '@/domain/textLayer';

import { createJsonColumnSchema, createTable, type StoredRow, type Table } from './table';

const { minCount, maxCount } = INPUT_RULES['image-set'];

/** Relative to the document directory, and unable to point outside `drafts/`. */
const draftPathSchema = z.string().regex(/^drafts\/[\w-]+\/[\w-]+\.\w+$/);
const offsetSchema = z.number().min(-1).max(1);

const cellSchema = z.object({
  id: z.string(),
  photo: z.object({ id: z.string().regex(/^[\w-]+$/), name: z.string(), path: draftPathSchema }).nullable(),
  maskId: z.enum(MASK_IDS),
  crop: z.object({
    offsetX: offsetSchema,
    offsetY: offsetSchema,
    scale: z.number().min(1).max(MAX_CROP_SCALE),
  }),
});

/** A change of this format needs a new version, and every released version must stay readable. */
const contentSchema = z.object({
  version: z.literal(1),
  thumbnailPath: draftPathSchema,
  layoutId: z.enum(LAYOUT_IDS),
  aspectRatio: z.number().min(0.5).max(2),
  frameWidth: z.number().min(0).max(MAX_FRAME_WIDTH),
  frameColor: hexColorSchema,
  cells: z.array(cellSchema).min(minCount).max(maxCount),
  texts: z.array(textLayerSchema),
});

const draftSchema = z.object({
  id: z.string(),
  updatedAt: z.number(),
  content: createJsonColumnSchema(contentSchema),
});

export type Draft = z.infer<typeof draftSchema>;

export interface DraftRepository extends Pick<Table<Draft>, 'revision' | 'deleteRow'> {
  /** Rejects content that could not be read back, and then leaves the stored row as it is. */
  upsertDraft(draft: Draft): Promise<void>;
  getDraft(id: string): Promise<StoredRow<Draft> | null>;
  /** Most recently saved first. */
  listDrafts(): Promise<StoredRow<Draft>[]>;
}

export function createDraftRepository(database: Database): DraftRepository {
  const { revision, deleteRow, runWrite, selectRows } = createTable(database, 'drafts', draftSchema);
  return {
    revision,
    deleteRow,
    upsertDraft: async ({ id, updatedAt, content }) =>
      runWrite('INSERT OR REPLACE INTO drafts (id, updatedAt, content) VALUES (?, ?, ?)', [
        id,
        updatedAt,
        JSON.stringify(contentSchema.parse(content)),
      ]),
    getDraft: async (id) => (await selectRows('WHERE id = ?', [id]))[0] ?? null,
    listDrafts: () => selectRows('ORDER BY updatedAt DESC, rowid DESC'),
  };
}
