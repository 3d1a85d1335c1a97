import type { FileStore } from '@/domain/device/storage';
import { getImageSource, type ImageInput } from '@/domain/media';
import { stripMetadata } from '@/formats/stripMetadata';

import type { EncodedImage } from './encodeImage';
import type { JobContext } from './jobTask';

/** Returns the byte count that the image at `uri` has once `finalizeOutput` has removed its metadata. */
export async function measureFinalByteCount(files: FileStore, uri: string): Promise<number> {
  return stripMetadata(await files.readBytes(uri)).length;
}

/** Passes `input` through without re-encoding. `finalizeOutput` removes the metadata of the copy. */
export async function copyOriginalImage(context: JobContext, input: ImageInput): Promise<EncodedImage> {
  const { format, width, height } = input;
  const uri = context.createFileUri(format);
  await context.device.files.copyFile(input.uri, uri);
  return { uri, format, size: { width, height }, preview: getImageSource(input) };
}
