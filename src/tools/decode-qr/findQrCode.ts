import { Skia, type SkImage } from '@shopify/react-native-skia';
import jsQR, { type QRCode } from 'jsqr';

import type { Device } from '@/domain/device/Device';
import { throwIfAborted } from '@/domain/errors';
import { scaleSize, toRect, type Point, type Rect, type Size } from '@/domain/geometry';
import { getImageSource, type ImageInput, type PixelBuffer } from '@/domain/media';
import { withDecodedImage } from '@/services/decodeImage';
import { readScenePixels } from '@/services/drawing/rasterizeScene';
import { drawImageInRect } from '@/services/drawing/scene';
import { contentColors } from '@/theme/tokens';

import { findCodeRegions } from './codeRegions';
import { collectFinderPatterns, type FinderPattern } from './finderPatterns';

/**
 * On an interpreter, jsQR needs seconds for one megapixel of texture. So the photo is searched for finder
 * patterns at these pixel counts, and jsQR gets only the areas around them.
 */
const MAX_SEARCH_PIXEL_COUNT = 5_000_000;
const SEARCH_PIXEL_COUNTS = [400_000, MAX_SEARCH_PIXEL_COUNT];
/** The last attempt gives jsQR the whole photo, which finds a faint code and one without a quiet zone. */
const WHOLE_PIXEL_COUNT = 120_000;
/** jsQR misreads some codes at one module size and reads them at another. */
const DECODED_MODULE_SIZES_PX = [4, 5.5];
const MAX_SCALE = 4;
const ROWS_PER_YIELD = 128;

export interface FoundQrCode {
  payload: string;
  /** The outline of the code, in the pixels of the input. */
  corners: Point[];
}

interface ScanContext {
  device: Device;
  signal: AbortSignal;
  reportProgress(fraction: number): void;
}

interface Scan extends ScanContext {
  image: SkImage;
  size: Size;
  backgroundColor: string;
}

function getScale({ width, height }: Size, pixelCount: number): number {
  return Math.min(MAX_SCALE, Math.sqrt(pixelCount / (width * height)));
}

async function yieldToEventLoop(signal: AbortSignal): Promise<void> {
  await new Promise((resolve) => setTimeout(resolve, 0));
  throwIfAborted(signal);
}

/** `rect` is in the pixels of the input. */
function readRectPixels(
  { device, image, size, backgroundColor }: Scan,
  rect: Rect,
  scale: number,
): Promise<PixelBuffer> {
  return readScenePixels(device, {
    size: scaleSize(rect, scale),
    draw(canvas) {
      canvas.drawColor(Skia.Color(backgroundColor));
      canvas.scale(scale, scale);
      canvas.translate(-rect.x, -rect.y);
      drawImageInRect(canvas, image, toRect(size));
    },
  });
}

/** jsQR drops a byte segment that is not UTF-8. The standard's default for it is ISO 8859-1. */
function readPayload({ chunks }: QRCode): string {
  const texts = chunks.map((chunk) => {
    if ('text' in chunk && chunk.text) return chunk.text;
    return 'bytes' in chunk ? String.fromCharCode(...chunk.bytes) : '';
  });
  return texts.join('');
}

async function decodeRect(scan: Scan, rect: Rect, scale: number): Promise<FoundQrCode | null> {
  await yieldToEventLoop(scan.signal);
  const { data, width, height } = await readRectPixels(scan, rect, scale);
  const code = jsQR(new Uint8ClampedArray(data), width, height);
  // Noise sometimes decodes as a code without content.
  const payload = code && readPayload(code);
  if (!payload) return null;
  const { topLeftCorner, topRightCorner, bottomRightCorner, bottomLeftCorner } = code.location;
  const corners = [topLeftCorner, topRightCorner, bottomRightCorner, bottomLeftCorner];
  return { payload, corners: corners.map(({ x, y }) => ({ x: rect.x + x / scale, y: rect.y + y / scale })) };
}

/** Returns the patterns in the pixels of the input. */
async function searchFinderPatterns(scan: Scan, pixelCount: number): Promise<FinderPattern[]> {
  const scale = getScale(scan.size, pixelCount);
  const pixels = await readRectPixels(scan, toRect(scan.size), scale);
  const patterns: FinderPattern[] = [];
  for (let y = 0; y < pixels.height; y += ROWS_PER_YIELD) {
    await yieldToEventLoop(scan.signal);
    collectFinderPatterns(pixels, y, Math.min(pixels.height, y + ROWS_PER_YIELD), patterns);
    scan.reportProgress((y / pixels.height) * (pixelCount / MAX_SEARCH_PIXEL_COUNT));
  }
  return patterns.map(({ x, y, modulePx, rowCount }) => ({
    rowCount,
    x: x / scale,
    y: y / scale,
    modulePx: modulePx / scale,
  }));
}

async function scanImage(scan: Scan): Promise<FoundQrCode | null> {
  for (const pixelCount of SEARCH_PIXEL_COUNTS) {
    for (const { rect, modulePx } of findCodeRegions(await searchFinderPatterns(scan, pixelCount))) {
      for (const decodedModulePx of DECODED_MODULE_SIZES_PX) {
        const code = await decodeRect(scan, rect, decodedModulePx / modulePx);
        if (code) return code;
      }
    }
  }
  return decodeRect(scan, toRect(scan.size), getScale(scan.size, WHOLE_PIXEL_COUNT));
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
