import sharp from 'sharp';

import type { ImageFormat } from '@/domain/fileFormats';
import type { Orientation, PixelBuffer } from '@/domain/media';

export type Rgba = [red: number, green: number, blue: number, alpha: number];

interface PhotoOptions {
  /** The stored size: an `orientation` of 5 to 8 displays it with the sides swapped. */
  width: number;
  height: number;
  format: Exclude<ImageFormat, 'heic' | 'bmp'>;
  /** Makes an ellipse at the center fully transparent. */
  hasAlpha?: boolean;
  /** Adds EXIF with a position, a camera and a date, and XMP with a city. sharp writes neither into a GIF, and no EXIF into a TIFF. */
  hasGps?: boolean;
  orientation?: Orientation;
  quality?: number;
}

/** The solid colors of the stored corners. Each covers an eighth of the width and of the height. */
export const CORNER_COLORS = {
  topLeft: [220, 30, 30, 255],
  topRight: [30, 200, 30, 255],
  bottomLeft: [30, 30, 220, 255],
  bottomRight: [240, 220, 30, 255],
} satisfies Record<string, Rgba>;

const CORNER_FRACTION = 1 / 8;
const NOISE_AMPLITUDE = 12;
// Looking up a global is slow inside Jest's sandbox, and these run for every pixel.
const { imul, sin } = Math;

const EXIF_WITH_GPS = {
  IFD0: { Make: 'Fixture', Model: 'Camera One' },
  IFD2: { DateTimeOriginal: '2024:05:17 09:30:00' },
  IFD3: {
    GPSLatitudeRef: 'N',
    GPSLatitude: '48/1 51/1 30/1',
    GPSLongitudeRef: 'W',
    GPSLongitude: '2/1 17/1 42/1',
  },
};

const XMP_WITH_CITY =
  '<x:xmpmeta xmlns:x="adobe:ns:meta/"><rdf:RDF xmlns:rdf="http://www.w3.org/1999/02/22-rdf-syntax-ns#">' +
  '<rdf:Description xmlns:photoshop="http://ns.adobe.com/photoshop/1.0/" photoshop:City="Fixtureville"/>' +
  '</rdf:RDF></x:xmpmeta>';

/** A sky with a sun above rolling hills. `u` and `v` run from 0 to 1. */
function getSceneColor(u: number, v: number, noise: number): Rgba {
  const isLeft = u < CORNER_FRACTION;
  if (isLeft || u > 1 - CORNER_FRACTION) {
    if (v < CORNER_FRACTION) return isLeft ? CORNER_COLORS.topLeft : CORNER_COLORS.topRight;
    if (v > 1 - CORNER_FRACTION) return isLeft ? CORNER_COLORS.bottomLeft : CORNER_COLORS.bottomRight;
  }
  if (v > 0.62 + 0.08 * sin(u * 9)) return [40 + 70 * u + noise, 170 - 90 * v + noise, 50 + noise, 255];
  if ((u - 0.7) ** 2 + (v - 0.28) ** 2 < 0.01) return [245 + noise, 205 + noise, 110 + noise, 255];
  return [70 + 190 * v + noise, 130 + 90 * v + noise, 225 - 50 * u + noise, 255];
}

function drawPhoto(width: number, height: number, hasAlpha: boolean): Uint8ClampedArray {
  const data = new Uint8ClampedArray(width * height * 4);
  let seed = 1;
  for (let y = 0, offset = 0; y < height; y++) {
    for (let x = 0; x < width; x++, offset += 4) {
      seed = (imul(seed, 1664525) + 1013904223) >>> 0;
      const u = (x + 0.5) / width;
      const v = (y + 0.5) / height;
      const color = getSceneColor(u, v, (seed / 2 ** 32 - 0.5) * NOISE_AMPLITUDE);
      data[offset] = color[0];
      data[offset + 1] = color[1];
      data[offset + 2] = color[2];
      data[offset + 3] = hasAlpha && (u - 0.5) ** 2 + (v - 0.5) ** 2 < 0.04 ? 0 : 255;
    }
  }
  return data;
}

/** Encodes a deterministic, photo-like picture. */
export async function createPhotoBytes(options: PhotoOptions): Promise<Uint8Array> {
  const { width, height, format, hasAlpha = false, hasGps = false, orientation, quality = 90 } = options;
  const data = Buffer.from(drawPhoto(width, height, hasAlpha).buffer);
  const image = sharp(data, { raw: { width, height, channels: 4 } });
  if (!hasAlpha) image.removeAlpha();
  if (orientation) image.withMetadata({ orientation });
  if (hasGps) image.withExif(EXIF_WITH_GPS).withXmp(XMP_WITH_CITY);
  const encoderOptions = {
    jpeg: { quality },
    webp: { quality },
    avif: { quality, effort: 0 },
    tiff: { compression: 'lzw' },
    png: {},
    gif: {},
  };
  return new Uint8Array(await image.toFormat(format, encoderOptions[format]).toBuffer());
}

/** Decodes the first frame as displayed: upright, in sRGB. */
export async function readPixels(bytes: Uint8Array): Promise<PixelBuffer> {
  const { data, info } = await sharp(Buffer.from(bytes))
    .autoOrient()
    .toColorspace('srgb')
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  return { width: info.width, height: info.height, data: new Uint8Array(data) };
}

export function getPixel({ width, height, data }: PixelBuffer, x: number, y: number): Rgba {
  if (x < 0 || y < 0 || x >= width || y >= height) {
    throw new RangeError(`(${x}, ${y}) is outside ${width} × ${height}`);
  }
  const offset = (Math.floor(y) * width + Math.floor(x)) * 4;
  return [...data.subarray(offset, offset + 4)] as Rgba;
}
