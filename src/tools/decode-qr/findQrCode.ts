import { Skia, type SkImage } from '@shopify/react-native-skia';
import jsQR, { type QRCode } from 'jsqr';

import type { Device } from '@/domain/device/Device';
import { throwIfAborted } from '@/domain/errors';
import { yieldToEventLoop } from '@/domain/eventLoop';
import { scaleSize, toRect, type Point, type Rect, type Size } from '@/domain/geometry';
import { getImageSource, type ImageInput, type PixelBuffer } from '@/domain/media';
import { decodeLegacyText } from '@/domain/qr/legacyText';
import { withDecodedImage } from '@/services/decodeImage';
import { readScenePixels } from '@/services/drawing/rasterizeScene';
import { drawImageInRect } from '@/services/drawing/scene';
import { contentColors } from '@/theme/tokens';

import { findCodeRegions } from './codeRegions';
import { collectFinderPatterns, type FinderPattern } from './finderPatterns';

const MAX_SEARCH_PIXEL_COUNT = 5_000_000;
/**
 * On an interpreter, jsQR blocks for seconds on one megapixel of texture. So these passes search the photo for
 * finder patterns (of a large code, a faint one, then a small one), and jsQR gets only the areas around them.
 */
const SEARCH_PASSES = [
  { pixelCount: 400_000, minContrast: 48 },
  { pixelCount: 400_000, minContrast: 20 },
  { pixelCount: MAX_SEARCH_PIXEL_COUNT, minContrast: 48 },
];
/** jsQR misreads some codes at one module size and reads them at another. */
const DECODED_MODULE_SIZES_PX = [4, 5.5];
const MAX_SCALE = 4;
const ROWS_PER_YIELD = 128;
const LUMA_ROW = [0.299, 0.587, 0.114, 0, 0];
const GRAYSCALE_MATRIX = [...LUMA_ROW, ...LUMA_ROW, ...LUMA_ROW, 0, 0, 0, 1, 0];

export interface FoundQrCode {
  payload: string;
  /** The code holds text that is not UTF-8, so some characters of `payload` may be wrong. */
  isEncodingGuessed: boolean;
  /** The outline of the code, in the pixels of the input. */
  corners: Point[];
}

interface ScanContext {
  device: Device;
  signal: AbortSignal;
}

interface Scan extends ScanContext {
  image: SkImage;
  size: Size;
  backgroundColor: string;
}

function getScale({ width, height }: Size, pixelCount: number): number {
  return Math.min(MAX_SCALE, Math.sqrt(pixelCount / (width * height)));
}

async function yieldUnlessAborted(signal: AbortSignal): Promise<void> {
  await yieldToEventLoop();
  throwIfAborted(signal);
}

/** Returns gray pixels. `rect` is in the pixels of the input. */
function readRectPixels(
  { device, image, size, backgroundColor }: Scan,
  rect: Rect,
  scale: number,
): Promise<PixelBuffer> {
  return readScenePixels(device, {
    size: scaleSize(rect, scale),
    draw(canvas, disposeLater) {
      const paint = disposeLater(Skia.Paint());
      paint.setColorFilter(disposeLater(Skia.ColorFilter.MakeMatrix(GRAYSCALE_MATRIX)));
      canvas.drawColor(Skia.Color(backgroundColor));
      canvas.scale(scale, scale);
      canvas.translate(-rect.x, -rect.y);
      drawImageInRect(canvas, image, toRect(size), paint);
    },
  });
}

/** jsQR leaves `text` empty in a byte segment that is not UTF-8. */
function readPayload({ chunks }: QRCode): Omit<FoundQrCode, 'corners'> {
  let payload = '';
  let isEncodingGuessed = false;
  for (const chunk of chunks) {
    if ('text' in chunk && chunk.text) payload += chunk.text;
    else if ('bytes' in chunk && chunk.bytes.length > 0) {
      payload += decodeLegacyText(chunk.bytes);
      isEncodingGuessed = true;
    }
  }
  return { payload, isEncodingGuessed };
}

/** Background beyond the photo's edge would merge with a light code that has no quiet zone. */
function clipRect(rect: Rect, { width, height }: Size): Rect {
  const [x, y] = [Math.max(0, rect.x), Math.max(0, rect.y)];
  return {
    x,
    y,
    width: Math.min(width, rect.x + rect.width) - x,
    height: Math.min(height, rect.y + rect.height) - y,
  };
}

/** Stretches gray RGBA `data` to the full range: jsQR takes a faint code for a blank area. */
function stretchContrast(data: Uint8Array): Uint8ClampedArray {
  let [minimum, maximum] = [255, 0];
  for (let offset = 0; offset < data.length; offset += 4) {
    const value = data[offset] ?? 0;
    if (value < minimum) minimum = value;
    if (value > maximum) maximum = value;
  }
  const gain = 255 / Math.max(1, maximum - minimum);
  const pixels = new Uint8ClampedArray(data.length);
  for (let offset = 0; offset < data.length; offset += 4) {
    const value = ((data[offset] ?? 0) - minimum) * gain;
    pixels[offset] = pixels[offset + 1] = pixels[offset + 2] = value;
  }
  return pixels;
}

async function decodeRect(scan: Scan, rect: Rect, scale: number): Promise<FoundQrCode | null> {
  await yieldUnlessAborted(scan.signal);
  const { data, width, height } = await readRectPixels(scan, rect, scale);
  const code = jsQR(stretchContrast(data), width, height);
  // Noise sometimes decodes as a code without content.
  const content = code && readPayload(code);
  if (!code || !content?.payload) return null;
  const { topLeftCorner, topRightCorner, bottomRightCorner, bottomLeftCorner } = code.location;
  const corners = [topLeftCorner, topRightCorner, bottomRightCorner, bottomLeftCorner];
  return {
    ...content,
    corners: corners.map(({ x, y }) => ({ x: rect.x + x / scale, y: rect.y + y / scale })),
  };
}

/** Returns the patterns in the pixels of the input. */
async function searchFinderPatterns(
  scan: Scan,
  { pixelCount, minContrast }: (typeof SEARCH_PASSES)[number],
): Promise<FinderPattern[]> {
  const scale = getScale(scan.size, pixelCount);
  const pixels = { ...(await readRectPixels(scan, toRect(scan.size), scale)), minContrast };
  const patterns: FinderPattern[] = [];
  for (let y = 0; y < pixels.height; y += ROWS_PER_YIELD) {
    await yieldUnlessAborted(scan.signal);
    collectFinderPatterns(pixels, y, Math.min(pixels.height, y + ROWS_PER_YIELD), patterns);
  }
  return patterns.map(({ x, y, modulePx, rowCount }) => ({
    rowCount,
    x: x / scale,
    y: y / scale,
    modulePx: modulePx / scale,
  }));
}

async function scanImage(scan: Scan): Promise<FoundQrCode | null> {
  for (const pass of SEARCH_PASSES) {
    for (const { rect, modulePx } of findCodeRegions(await searchFinderPatterns(scan, pass))) {
      for (const decodedModulePx of DECODED_MODULE_SIZES_PX) {
        const code = await decodeRect(scan, clipRect(rect, scan.size), decodedModulePx / modulePx);
        if (code) return code;
      }
    }
  }
  return null;
}

/** Returns the first QR code that is found in `input`, dark on light or light on dark, or null. */
export function findQrCode(context: ScanContext, input: ImageInput): Promise<FoundQrCode | null> {
  const maxSide = Math.max(input.width, input.height) * getScale(input, MAX_SEARCH_PIXEL_COUNT);
  return withDecodedImage(context, getImageSource(input), maxSide, async (image) => {
    const scan = { ...context, image, size: input };
    const code = await scanImage({ ...scan, backgroundColor: contentColors.white });
    return code ?? (input.hasAlpha ? scanImage({ ...scan, backgroundColor: contentColors.black }) : null);
  });
}
