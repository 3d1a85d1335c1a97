import sharp from 'sharp';

import type { Size } from '@/domain/geometry';
import { readImageHeader } from '@/formats/readImageHeader';

import type { TestFileStore } from './nodeFileStore';
import type { TestImageCodec } from './sharpImageCodec';

const GRAY_LEVEL = 128;
const HEADER_BYTE_COUNT = 600;
const MIN_BYTES_PER_PIXEL = 0.01;
const MAX_BYTES_PER_PIXEL = 0.4;
/** A DQT segment that defines table 3, which no component uses. Unlike a comment, it survives `stripMetadata`. */
const PADDING_SEGMENT = Buffer.from([0xff, 0xdb, 0x00, 0x43, 0x03, ...Array<number>(64).fill(1)]);
const START_MARKER_BYTE_COUNT = 2;

function createGrayImage({ width, height }: Size): sharp.Sharp {
  const background = { r: GRAY_LEVEL, g: GRAY_LEVEL, b: GRAY_LEVEL };
  return sharp({ create: { width, height, channels: 3, background } });
}

/** Returns a valid gray JPEG of `size`, padded to within one segment of `byteCount`. */
export async function createPaddedJpeg(size: Size, byteCount: number): Promise<Uint8Array> {
  const jpeg = await createGrayImage(size).jpeg().toBuffer();
  const segmentCount = Math.max(0, Math.floor((byteCount - jpeg.length) / PADDING_SEGMENT.length));
  return new Uint8Array(
    Buffer.concat([
      jpeg.subarray(0, START_MARKER_BYTE_COUNT),
      Buffer.alloc(segmentCount * PADDING_SEGMENT.length, PADDING_SEGMENT),
      jpeg.subarray(START_MARKER_BYTE_COUNT),
    ]),
  );
}

function getJpegByteCount({ width, height }: Size, quality: number): number {
  const bytesPerPixel =
    MIN_BYTES_PER_PIXEL + (MAX_BYTES_PER_PIXEL - MIN_BYTES_PER_PIXEL) * (quality / 100) ** 2;
  return HEADER_BYTE_COUNT + width * height * bytesPerPixel;
}

/** A deterministic codec: every image is gray, and the size of a JPEG depends only on its area and quality. */
export function createFakeImageCodec(files: TestFileStore): TestImageCodec {
  const codec: TestImageCodec = {
    openImageCount: 0,
    canDecodeTiff: true,
    canEncodeHeic: async () => false,
    async decodePixels(_uri, { width, height }) {
      const data = Buffer.alloc(width * height * 4, Buffer.from([GRAY_LEVEL, GRAY_LEVEL, GRAY_LEVEL, 255]));
      return { width, height, data: new Uint8Array(data) };
    },
    async openImage(uri) {
      // Throws for a damaged file, as a real decoder does.
      readImageHeader(await files.readBytes(uri));
      codec.openImageCount++;
      return {
        async encode({ format, quality, size, outputUri }) {
          const bytes =
            format === 'jpeg'
              ? await createPaddedJpeg(size, getJpegByteCount(size, quality))
              : await createGrayImage(size).png().toBuffer();
          await files.writeBytes(outputUri, bytes);
        },
        release: () => void codec.openImageCount--,
      };
    },
    encodeHeic: () => Promise.reject(new Error('The fake ImageCodec has no HEIC encoder')),
  };
  return codec;
}
