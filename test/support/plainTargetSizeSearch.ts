import { scaleSize, type Size } from '@/domain/geometry';
import type { Measurement } from '@/domain/targetSize/candidates';
import type { TargetSizeRequest } from '@/domain/targetSize/searchTargetSize';

/**
 * The reference for `searchTargetSize`: bisection of the quality and a linear walk over the scales, with no
 * prediction. Returns null when nothing fits.
 */
export async function searchByPlainBisection(request: TargetSizeRequest): Promise<Measurement | null> {
  const { sourceSize, targetBytes, mode, measure } = request;

  async function bisectQuality(size: Size, lowQuality: number, highQuality: number) {
    let best: Measurement | null = null;
    while (lowQuality <= highQuality) {
      const quality = Math.floor((lowQuality + highQuality) / 2);
      const byteCount = await measure({ size, quality });
      if (byteCount <= targetBytes) {
        best = { size, quality, byteCount };
        lowQuality = quality + 1;
      } else {
        highQuality = quality - 1;
      }
    }
    return best;
  }

  async function walkScales(firstExponent: number, quality: number) {
    let size = sourceSize;
    for (let exponent = firstExponent; ; exponent++) {
      const nextSize = scaleSize(sourceSize, 0.9 ** exponent);
      if (exponent > 0 && Math.min(nextSize.width, nextSize.height) < 64) return { size, fit: null };
      size = nextSize;
      const byteCount = await measure({ size, quality });
      if (byteCount <= targetBytes) return { size, fit: { size, quality, byteCount } };
    }
  }

  if (mode === 'resolution') return (await bisectQuality(sourceSize, 5, 95)) ?? (await walkScales(1, 5)).fit;
  const { size, fit } = await walkScales(0, 50);
  return fit ? ((await bisectQuality(size, 51, 95)) ?? fit) : bisectQuality(size, 5, 49);
}
