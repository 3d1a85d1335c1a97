import { z } from 'zod';

import type { Database } from '@/domain/device/storage';
import { PRESET_TOOL_IDS, presetNameSchema, type PresetToolId } from '@/domain/presets';

import { createJsonColumnSchema, createTable, type StoredRow, type Table } from './table';

const userPresetSchema = z.object({
  id: z.string(),
  toolId: z.enum(PRESET_TOOL_IDS),
  name: presetNameSchema,
  /** Validated against the tool's own schema when the preset is applied. */
  params: createJsonColumnSchema(z.record(z.string(), z.unknown())),
  createdAt: z.number(),
});

export type UserPreset = z.infer<typeof userPresetSchema>;

/** Holds the user's presets. Built-in ones are code, so nothing here can rename or delete them. */
export interface PresetRepository extends Pick<Table<UserPreset>, 'revision' | 'deleteRow'> {
  addPreset(preset: UserPreset): Promise<void>;
  renamePreset(id: string, name: string): Promise<void>;
  /** Oldest first; those of all tools when `toolId` is omitted. */
  listPresets(toolId?: PresetToolId): Promise<StoredRow<UserPreset>[]>;
}

export function createPresetRepository(database: Database): PresetRepository {
  const { revision, deleteRow, runWrite, selectRows } = createTable(database, 'presets', userPresetSchema);
  return {
    revision,
    deleteRow,
    addPreset: async ({ id, toolId, name, params, createdAt }) =>
      runWrite('INSERT INTO presets (id, toolId, name, params, createdAt) VALUES (?, ?, ?, ?, ?)', [
        id,
        toolId,
        presetNameSchema.parse(name),
        JSON.stringify(params),
        createdAt,
      ]),
    renamePreset: async (id, name) =>
      runWrite('UPDATE presets SET name = ? WHERE id = ?', [presetNameSchema.parse(name), id]),
    listPresets: (toolId) =>
      toolId ? selectRows('WHERE toolId = ? ORDER BY createdAt', [toolId]) : selectRows('ORDER BY createdAt'),
  };
}
