import { countTags } from '@/components/metadata/countTags';
import { AppError } from '@/domain/errors';
import { getImageSource, type ImageInput } from '@/domain/media';
import type { MetadataReport } from '@/domain/metadata';
import { getEditFormat } from '@/domain/outputFormats';
import type { OutputFile } from '@/domain/outputs';
import { readImageHeader } from '@/formats/readImageHeader';
import { readMetadata } from '@/formats/readMetadata';
import { stripMetadata } from '@/formats/stripMetadata';
import { encodeImage } from '@/services/encodeImage';
import type { JobContext } from '@/services/jobTask';

/** The input's name is not reused: camera file names contain dates. */
const NEUTRAL_BASE_NAME = 'photo';
const REENCODE_QUALITY = 95;

export interface RemovalDetails {
  removedTagCount: number;
  /** Read back from the written file. */
  outputReport: MetadataReport;
  outputFrameCount: number;
  isReencoded: boolean;
}

/** Returns null for a container that cannot be stripped losslessly. */
function stripIfSupported(bytes: Uint8Array): Uint8Array | null {
  try {
    return stripMetadata(bytes);
  } catch (error) {
    if (error instanceof AppError) return null;
    throw error;
  }
}

async function reencodeImage(context: JobContext, input: ImageInput): Promise<Uint8Array> {
  const { uri } = await encodeImage(context, input, {
    format: getEditFormat(input),
    quality: REENCODE_QUALITY,
  });
  return stripMetadata(await context.device.files.readBytes(uri));
}

/** Writes a copy of `input` without metadata, and fails if the written file still has any. */
export async function removeMetadata(
  context: JobContext,
  input: ImageInput,
): Promise<OutputFile<RemovalDetails>> {
  const { files } = context.device;
  const inputBytes = await files.readBytes(input.uri);
  const strippedBytes = stripIfSupported(inputBytes);
  const format = strippedBytes ? input.format : getEditFormat(input);
  const uri = context.createFileUri(format);
  await files.writeBytes(uri, strippedBytes ?? (await reencodeImage(context, input)));

  const outputBytes = await files.readBytes(uri);
  const outputReport = readMetadata(outputBytes);
  if (countTags(outputReport) > 0) {
    throw new AppError('encode-failed', `The stripped ${format} still has ${countTags(outputReport)} tags`);
  }
  return {
    uri,
    format,
    baseName: NEUTRAL_BASE_NAME,
    size: { width: input.width, height: input.height },
    preview: getImageSource(input),
    details: {
      removedTagCount: countTags(readMetadata(inputBytes)),
      outputReport,
      outputFrameCount: readImageHeader(outputBytes).frameCount,
      isReencoded: strippedBytes === null,
    },
  };
}
