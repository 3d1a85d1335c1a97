import sharp from 'sharp';

import type { Size } from '@/domain/geometry';
import type { Candidate } from '@/domain/targetSize/candidates';

export const TARGET_BYTE_COUNTS = [20_000, 50_000, 100_000, 200_000, 500_000, 1_000_000];

export interface PhotoEncoder {
  sourceSize: Size;
  encode(candidate: Candidate): Promise<Buffer>;
  /** Memoized. */
  measure(candidate: Candidate): Promise<number>;
}

/** Decodes a photo once, upright, and encodes it as JPEG with libjpeg's standard tables and 4:2:0 chroma. */
export async function createPhotoEncoder(filePath: string): Promise<PhotoEncoder> {
  const { data, info } = await sharp(filePath).autoOrient().raw().toBuffer({ resolveWithObject: true });
  const byteCounts = new Map<string, number>();

  const encode = ({ size, quality }: Candidate) =>
    sharp(data, { raw: info })
      .resize({ ...size, fit: 'fill' })
      .jpeg({ quality, chromaSubsampling: '4:2:0', mozjpeg: false })
      .toBuffer();

  async function measure(candidate: Candidate) {
    const key = `${candidate.size.width}x${candidate.size.height}@${candidate.quality}`;
    const byteCount = byteCounts.get(key) ?? (await encode(candidate)).length;
    byteCounts.set(key, byteCount);
    return byteCount;
  }

  return { sourceSize: { width: info.width, height: info.height }, encode, measure };
}
