import { estimateGifByteCount, GIF_WARNING_BYTE_COUNT } from './sizeEstimate';

describe('estimateGifByteCount', () => {
  it.each([
    ['clip', 480, 270, 300, false],
    ['clip', 720, 1280, 150, true],
    ['photos', 1080, 1440, 20, false],
  ] as const)(
    'for %s at %d × %d with %d frames exceeds the warning: %s',
    (kind, width, height, count, expected) => {
      expect(estimateGifByteCount(kind, { width, height }, count) > GIF_WARNING_BYTE_COUNT).toBe(expected);
    },
  );
});
