import jsQR from 'jsqr';
import sharp from 'sharp';
import { encode } from 'uqr';

import { readPixels, type Rgba } from './imageFixtures';

interface QrFixtureOptions {
  modulePx?: number;
  color?: Rgba;
  backgroundColor?: Rgba;
}

/** Returns a PNG of `content`, from an encoder that the app does not use. */
export function createQrBytes(content: string | number[], options: QrFixtureOptions = {}): Promise<Buffer> {
  const { modulePx = 6, color = [0, 0, 0, 255], backgroundColor = [255, 255, 255, 255] } = options;
  const { data, size } = encode(content, { ecc: 'M', border: 4 });
  const pixels = Buffer.from(data.flat().flatMap((isDark) => (isDark ? color : backgroundColor)));
  return sharp(pixels, { raw: { width: size, height: size, channels: 4 } })
    .resize({ width: size * modulePx, kernel: 'nearest' })
    .png()
    .toBuffer();
}

/** Decodes an image file with a decoder that shares no code with the app's encoder. */
export async function readQrText(bytes: Uint8Array): Promise<string | undefined> {
  const { data, width, height } = await readPixels(bytes);
  return jsQR(new Uint8ClampedArray(data), width, height)?.data;
}
