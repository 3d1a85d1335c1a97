import type { ImageCodec } from '@/domain/device/imageCodec';
import { AppError, throwIfAborted } from '@/domain/errors';

import { drawToSize, readPixels } from './canvas';
import { decodeBitmap } from './decodeBitmap';
import { writeBlob } from './sandbox';

export const imageCodec: ImageCodec = {
  canDecodeTiff: false,
  canEncodeHeic: async () => false,
  async decodePixels(uri, size, signal) {
    const bitmap = await decodeBitmap(uri);
    throwIfAborted(signal);
    return { width: size.width, height: size.height, data: readPixels(bitmap, size) };
  },
  async openImage(uri, openSignal) {
    const bitmap = await decodeBitmap(uri);
    throwIfAborted(openSignal);
    return {
      async encode({ format, quality, size, outputUri }, signal) {
        const { canvas } = drawToSize(bitmap, size);
        const blob = await canvas.convertToBlob({ type: `image/${format}`, quality: quality / 100 });
        throwIfAborted(signal);
        await writeBlob(outputUri, blob);
      },
      // The bitmap belongs to the cache in `decodeBitmap`.
      release() {},
    };
  },
  async encodeHeic() {
    throw new AppError('encode-failed', 'The browser has no HEIC encoder');
  },
};
