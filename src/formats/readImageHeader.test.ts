import {
  createMultiFrameBytes,
  findText,
  getErrorCode,
  insertJpegSegment,
  insertPngChunk,
  joinParts,
} from '@test/support/containerFixtures';
import { createPhotoBytes } from '@test/support/imageFixtures';

import { readImageHeader } from './readImageHeader';

const SIZE = { width: 48, height: 32 };
const FORMATS = ['jpeg', 'png', 'webp', 'gif', 'tiff', 'avif'] as const;

it.each(FORMATS)('reads the header of a %s', async (format) => {
  const header = readImageHeader(await createPhotoBytes({ ...SIZE, format }));
  expect(header).toMatchObject({ ...SIZE, format, orientation: 1, isHdr: false, frameCount: 1 });
});

describe.each(['jpeg', 'png', 'webp', 'tiff', 'avif'] as const)('%s', (format) => {
  it.each([2, 3, 4, 5, 6, 7, 8] as const)('applies orientation %i to the size', async (orientation) => {
    const header = readImageHeader(await createPhotoBytes({ ...SIZE, format, orientation }));
    expect(header).toMatchObject({ orientation, ...(orientation >= 5 ? { width: 32, height: 48 } : SIZE) });
  });
});

describe.each(['png', 'webp', 'tiff', 'avif'] as const)('%s', (format) => {
  it.each([true, false])('reports hasAlphaChannel %s', async (hasAlpha) => {
    expect(readImageHeader(await createPhotoBytes({ ...SIZE, format, hasAlpha })).hasAlphaChannel).toBe(
      hasAlpha,
    );
  });
});

it.each(['gif', 'webp', 'tiff'] as const)('counts the frames of a %s', async (format) => {
  expect(readImageHeader(await createMultiFrameBytes(format)).frameCount).toBe(3);
});

it.each(FORMATS)('accepts trailing data after a %s', async (format) => {
  const bytes = joinParts(await createPhotoBytes({ ...SIZE, format }), 'data that a vendor appended');
  expect(readImageHeader(bytes)).toMatchObject(SIZE);
});

it('reports a PNG with the PQ transfer function as HDR', async () => {
  const bytes = insertPngChunk(await createPhotoBytes({ ...SIZE, format: 'png' }), 'cICP', [9, 16, 0, 1]);
  expect(readImageHeader(bytes).isHdr).toBe(true);
});

it('accepts fill bytes between JPEG segments', async () => {
  const jpeg = await createPhotoBytes({ ...SIZE, format: 'jpeg' });
  expect(readImageHeader(joinParts(jpeg.subarray(0, 2), [0xff, 0xff], jpeg.subarray(2)))).toMatchObject(SIZE);
});

it('reads a malformed EXIF block as upright', async () => {
  const jpeg = await createPhotoBytes({ ...SIZE, format: 'jpeg' });
  expect(readImageHeader(insertJpegSegment(jpeg, 0xe1, 'Exif\0\0MM\0*\xff\xff\xff\xff')).orientation).toBe(1);
});

it('does not take the end of a JPEG thumbnail for the end of the image', async () => {
  const jpeg = await createPhotoBytes({ ...SIZE, format: 'jpeg' });
  const bytes = insertJpegSegment(jpeg, 0xe1, jpeg).subarray(0, -20);
  expect(getErrorCode(() => readImageHeader(bytes))).toBe('file-truncated');
});

it('refuses a JPEG that declares a height of 0', async () => {
  const jpeg = await createPhotoBytes({ ...SIZE, format: 'jpeg' });
  jpeg.set([0, 0], findText(jpeg, '\xff\xc0') + 5);
  expect(getErrorCode(() => readImageHeader(jpeg))).toBe('file-damaged');
});

it.each([
  ['', 'file-empty'],
  ['plain text', 'unsupported-format'],
  ['%PDF-1.7', 'unsupported-format'],
])('refuses the content "%s" as %s', (content, code) => {
  expect(getErrorCode(() => readImageHeader(joinParts(content)))).toBe(code);
});
