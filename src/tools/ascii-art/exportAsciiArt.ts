import { createOutputBaseName } from '@/domain/fileNames';
import type { ImageInput } from '@/domain/media';
import type { OutputFile } from '@/domain/outputs';
import { renderScene, writeScenePreview } from '@/services/encodeImage';
import type { JobContext } from '@/services/jobTask';

import type { AsciiArt } from './asciiScene';

export const ASCII_FORMATS = ['png', 'txt'] as const;

export type AsciiFormat = (typeof ASCII_FORMATS)[number];

export async function exportAsciiArt(
  context: JobContext,
  input: ImageInput,
  art: AsciiArt,
  format: AsciiFormat,
): Promise<OutputFile> {
  const baseName = createOutputBaseName(input.name, 'ascii');
  if (format === 'png')
    return { ...(await renderScene(context, art.scene, { format, quality: 100 })), baseName };

  const uri = context.createFileUri(format);
  await context.device.files.writeBytes(uri, new TextEncoder().encode(art.text));
  return { uri, format, baseName, size: null, preview: await writeScenePreview(context, art.scene) };
}
