import { GIFEncoder } from 'gifenc';
import sharp from 'sharp';

import type { PixelBuffer } from '@/domain/media';

export const GIF_COLORS = { red: [255, 0, 0], green: [0, 255, 0], blue: [0, 0, 255] };
export const GIF_DISPOSAL = { keep: 1, background: 2, previous: 3 };

const PALETTE = [[0, 0, 0], ...Object.values(GIF_COLORS)];
const COLOR_CODES = '.rgb';

export interface GifFixtureFrame {
  /** Equally wide vertical stripes: `r`, `g`, `b`, or `.` for a transparent one. */
  stripes: string;
  delayMs?: number;
  disposal?: number;
}

/** Encodes an animation that plays once. */
export function createGifBytes(frames: GifFixtureFrame[], width = 180, height = 180): Uint8Array {
  const encoder = GIFEncoder();
  for (const { stripes, delayMs = 100, disposal = GIF_DISPOSAL.keep } of frames) {
    const indices = new Uint8Array(width * height).map((_, offset) =>
      COLOR_CODES.indexOf(stripes.charAt(((offset % width) * stripes.length) / width)),
    );
    encoder.writeFrame(indices, width, height, {
      palette: PALETTE,
      transparent: true,
      transparentIndex: 0,
      delay: delayMs,
      dispose: disposal,
      repeat: -1,
    });
  }
  encoder.finish();
  return encoder.bytes();
}

export function readGifInfo(bytes: Uint8Array): Promise<sharp.Metadata> {
  return sharp(Buffer.from(bytes)).metadata();
}

/** Decodes one frame as it is displayed. */
export async function readGifFrame(bytes: Uint8Array, frameIndex: number): Promise<PixelBuffer> {
  const { data, info } = await sharp(Buffer.from(bytes), { page: frameIndex })
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  return { width: info.width, height: info.height, data: new Uint8Array(data) };
}
