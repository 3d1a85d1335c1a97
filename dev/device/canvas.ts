import type { Size } from '@/domain/geometry';

export function createContext({ width, height }: Size): OffscreenCanvasRenderingContext2D {
  const context = new OffscreenCanvas(width, height).getContext('2d', { willReadFrequently: true });
  if (!context) throw new Error(`No 2D context for a canvas of ${width} × ${height}`);
  return context;
}

/** Draws `source` on a new sRGB canvas of `size`. A reduction does not alias. */
export function drawToSize(source: CanvasImageSource, size: Size): OffscreenCanvasRenderingContext2D {
  const context = createContext(size);
  context.imageSmoothingQuality = 'high';
  context.drawImage(source, 0, 0, size.width, size.height);
  return context;
}

/** Returns the RGBA bytes of `source` at `size`. */
export function readPixels(source: CanvasImageSource, size: Size): Uint8Array {
  return new Uint8Array(drawToSize(source, size).getImageData(0, 0, size.width, size.height).data.buffer);
}
