import type { PickRequest } from './device/exchange';
import type { ErrorCode } from './errors';
import { isImageFormat, isVideoFormat, type FileFormat } from './fileFormats';
import { MAX_BATCH_COUNT } from './limits';
import type { MediaInput } from './media';

/** `images` is 1 to 20 photos, and `image-set` is 2 to 20. `any` is one video, or 1 to 20 photos. */
export type InputKind = 'image' | 'images' | 'image-set' | 'gif' | 'video' | 'any';

export const INPUT_RULES: Record<InputKind, PickRequest & { minCount: number }> = {
  image: { mediaKinds: ['image'], minCount: 1, maxCount: 1 },
  images: { mediaKinds: ['image'], minCount: 1, maxCount: MAX_BATCH_COUNT },
  'image-set': { mediaKinds: ['image'], minCount: 2, maxCount: MAX_BATCH_COUNT },
  gif: { mediaKinds: ['image'], minCount: 1, maxCount: 1 },
  video: { mediaKinds: ['video'], minCount: 1, maxCount: 1 },
  any: { mediaKinds: ['image', 'video'], minCount: 1, maxCount: MAX_BATCH_COUNT },
};

/** Returns why `kind` refuses a file of `format` among `fileCount` files, or null if it accepts it. */
export function getFormatErrorCode(kind: InputKind, format: FileFormat, fileCount: number): ErrorCode | null {
  if (kind === 'gif') return format === 'gif' ? null : 'expected-gif';
  if (kind === 'video') return isVideoFormat(format) ? null : 'expected-video';
  if (kind === 'any' && fileCount === 1 && isVideoFormat(format)) return null;
  return isImageFormat(format) ? null : 'expected-image';
}

export function acceptsInputs(kind: InputKind, inputs: MediaInput[]): boolean {
  const { minCount, maxCount } = INPUT_RULES[kind];
  const isCountValid = inputs.length >= minCount && inputs.length <= maxCount;
  return (
    isCountValid && inputs.every((input) => getFormatErrorCode(kind, input.format, inputs.length) === null)
  );
}
