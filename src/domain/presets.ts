import { z } from 'zod';

import { WRITABLE_IMAGE_FORMATS } from './fileFormats';
import { MAX_SIDE_PX } from './limits';

export const MAX_PRESET_NAME_LENGTH = 40;
export const MAX_TARGET_KB = 50_000;

export const PRESET_TOOL_IDS = ['convert', 'compress', 'target-size', 'resize', 'compress-video'] as const;

export type PresetToolId = (typeof PRESET_TOOL_IDS)[number];

export const presetNameSchema = z
  .string()
  .trim()
  .refine((name) => name.length > 0 && [...name].length <= MAX_PRESET_NAME_LENGTH);

const qualitySchema = z.int().min(1).max(100);
const sideSchema = z.int().min(1).max(MAX_SIDE_PX);

/** What each tool stores in a preset. This is a stored format: change it only with a migration. */
export const PRESET_SCHEMAS = {
  // Keep metadata is not stored, so that applying a preset never exports a location.
  convert: z.object({ format: z.enum(WRITABLE_IMAGE_FORMATS), quality: qualitySchema }),
  compress: z.object({ quality: qualitySchema }),
  'target-size': z.object({ targetKb: z.int().min(1).max(MAX_TARGET_KB) }),
  resize: z.discriminatedUnion('unit', [
    z.object({ unit: z.literal('percent'), percent: z.number().positive() }),
    // With the aspect ratio locked, each photo is scaled to fit within width × height.
    z.object({ unit: z.literal('px'), width: sideSchema, height: sideSchema, isAspectLocked: z.boolean() }),
  ]),
  'compress-video': z.object({
    maxShortSide: z.int().positive(),
    limit: z.discriminatedUnion('kind', [
      z.object({ kind: z.literal('size'), megabytes: z.number().positive() }),
      z.object({ kind: z.literal('bitrate'), kilobitsPerSecond: z.int().positive() }),
    ]),
    keepsAudio: z.boolean(),
  }),
} satisfies Record<PresetToolId, z.ZodType>;

export type PresetParams<Id extends PresetToolId> = z.infer<(typeof PRESET_SCHEMAS)[Id]>;

/** Each id has a name under `presets.builtIn.<id>` in the `common` namespace. */
export const BUILT_IN_PRESETS = [
  { id: 'convert-sharing', toolId: 'convert', params: { format: 'jpeg', quality: 85 } },
  { id: 'convert-web', toolId: 'convert', params: { format: 'webp', quality: 80 } },
  { id: 'compress-small', toolId: 'compress', params: { quality: 40 } },
  { id: 'compress-balanced', toolId: 'compress', params: { quality: 70 } },
  { id: 'compress-high', toolId: 'compress', params: { quality: 85 } },
  { id: 'resize-half', toolId: 'resize', params: { unit: 'percent', percent: 50 } },
  {
    id: 'resize-social',
    toolId: 'resize',
    params: { unit: 'px', width: 1080, height: 1350, isAspectLocked: true },
  },
  {
    id: 'resize-full-hd',
    toolId: 'resize',
    params: { unit: 'px', width: 1920, height: 1920, isAspectLocked: true },
  },
  {
    id: 'video-messaging',
    toolId: 'compress-video',
    params: { maxShortSide: 720, limit: { kind: 'size', megabytes: 16 }, keepsAudio: true },
  },
  {
    id: 'video-mail',
    toolId: 'compress-video',
    params: { maxShortSide: 480, limit: { kind: 'size', megabytes: 20 }, keepsAudio: true },
  },
] as const satisfies {
  [Id in PresetToolId]: { id: string; toolId: Id; params: PresetParams<Id> };
}[PresetToolId][];

/** Returns null when the stored `params` do not fit the tool's schema. */
export function parsePresetParams<Id extends PresetToolId>(
  toolId: Id,
  params: unknown,
): PresetParams<Id> | null {
  return (PRESET_SCHEMAS[toolId].safeParse(params).data as PresetParams<Id> | undefined) ?? null;
}
