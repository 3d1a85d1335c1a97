import sharp from 'sharp';

import type { SubjectMask } from '@/domain/device/recognition';

import type { Rgba } from './imageFixtures';

export const SUBJECT_COLOR: Rgba = [230, 40, 40, 255];
export const PORTRAIT_SIDE = 320;
export const SUBJECT_RADIUS = 96;

/** Encodes a PNG whose pixels `getColor` gives. */
export async function createPngBytes(
  width: number,
  height: number,
  getColor: (x: number, y: number) => Rgba,
): Promise<Uint8Array> {
  const data = Buffer.alloc(width * height * 4);
  for (let index = 0; index < width * height; index++)
    data.set(getColor(index % width, (index / width) | 0), index * 4);
  return new Uint8Array(
    await sharp(data, { raw: { width, height, channels: 4 } })
      .png()
      .toBuffer(),
  );
}

function isInDisk(x: number, y: number, side: number, radius: number): boolean {
  return (x + 0.5 - side / 2) ** 2 + (y + 0.5 - side / 2) ** 2 < radius ** 2;
}

/** A red disk at the center, on stripes of blue and green that are 4 px wide and have no red. */
export function createPortraitBytes(): Promise<Uint8Array> {
  return createPngBytes(PORTRAIT_SIDE, PORTRAIT_SIDE, (x, y) => {
    if (isInDisk(x, y, PORTRAIT_SIDE, SUBJECT_RADIUS)) return SUBJECT_COLOR;
    return x % 8 < 4 ? [0, 100, 220, 255] : [0, 180, 140, 255];
  });
}

/** A `side` × `side` mask of the portrait. `radius` is in pixels of the portrait. */
export function createPortraitMask(side: number, radius = SUBJECT_RADIUS): SubjectMask {
  const data = Uint8Array.from({ length: side ** 2 }, (_value, index) =>
    isInDisk(index % side, (index / side) | 0, side, (radius * side) / PORTRAIT_SIDE) ? 255 : 3,
  );
  return { width: side, height: side, data };
}
