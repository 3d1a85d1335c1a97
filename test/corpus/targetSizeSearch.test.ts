import { createPhotoEncoder, TARGET_BYTE_COUNTS, type PhotoEncoder } from '@test/support/photoEncoder';
import { searchByPlainBisection } from '@test/support/plainTargetSizeSearch';

import { searchTargetSize } from '@/domain/targetSize/searchTargetSize';

import { corpusImages } from './manifest';

const photos = corpusImages.filter((file) => file.path.startsWith('photos/'));

describe.each(photos)('searchTargetSize on $path', ({ absolutePath }) => {
  let encoder: PhotoEncoder | undefined;

  beforeAll(async () => {
    encoder = await createPhotoEncoder(absolutePath);
  });

  afterAll(() => {
    encoder = undefined;
  });

  describe.each(['resolution', 'quality'] as const)('in %s mode', (mode) => {
    it.each(TARGET_BYTE_COUNTS)('equals plain bisection for %d bytes', async (targetBytes) => {
      const request = { ...encoder!, targetBytes, mode };

      const { size, quality, byteCount } = await searchTargetSize(request);

      expect({ size, quality, byteCount }).toEqual(await searchByPlainBisection(request));
    });
  });
});
