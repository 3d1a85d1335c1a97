import { load } from 'exifreader';
import sharp from 'sharp';

import {
  findText,
  insertCompressedPngText,
  insertPngChunk,
  joinParts,
} from '@test/support/containerFixtures';
import { createPhotoBytes, readPixels } from '@test/support/imageFixtures';

import { copyExif } from './copyExif';
import { concatBytes, encodeAscii } from './image/bytes';
import { writeIfds } from './image/ifd';
import { stripMetadata } from './stripMetadata';

const SOURCE = { width: 48, height: 32, hasGps: true, orientation: 6 } as const;

const createOutput = async (format: 'jpeg' | 'png' | 'webp') =>
  stripMetadata(await createPhotoBytes({ width: 16, height: 24, format }));
const readTags = (bytes: Uint8Array) => load(bytes, { expanded: true, excludeTags: { xmp: true } });
const createTextEntry = (tag: number, text: string) => ({ tag, type: 2, value: encodeAscii(`${text}\0`) });

async function createSource(...directories: Parameters<typeof writeIfds>[0]): Promise<Uint8Array> {
  return insertPngChunk(await createOutput('png'), 'eXIf', concatBytes(writeIfds(directories, false)));
}

it.each(['jpeg', 'png', 'webp', 'avif'] as const)('carries the position from a %s', async (format) => {
  const result = copyExif(await createPhotoBytes({ ...SOURCE, format }), await createOutput('jpeg'));
  expect(readTags(result).gps).toEqual({
    Latitude: expect.closeTo(48.858),
    Longitude: expect.closeTo(-2.295),
  });
});

describe.each(['jpeg', 'png', 'webp'] as const)('into a %s', (format) => {
  it('writes the camera with the orientation and size of the output', async () => {
    const result = copyExif(
      await createPhotoBytes({ ...SOURCE, format: 'jpeg' }),
      await createOutput(format),
    );
    expect(readTags(result).exif).toMatchObject({
      Model: { description: 'Camera One' },
      Orientation: { value: 1 },
      PixelXDimension: { value: 16 },
      PixelYDimension: { value: 24 },
    });
  });

  it('leaves the pixels unchanged', async () => {
    const output = await createOutput(format);
    const result = copyExif(await createPhotoBytes({ ...SOURCE, format: 'jpeg' }), output);
    expect(await readPixels(result)).toEqual(await readPixels(output));
  });
});

it('returns the output itself when the source has no EXIF', async () => {
  const output = await createOutput('jpeg');
  expect(copyExif(await createOutput('png'), output)).toBe(output);
});

it('leaves out the bytes of the thumbnail', async () => {
  const thumbnail = { offsetsTag: 513, byteCountsTag: 514, blocks: [joinParts('thumbnail pixels')] };
  const source = await createSource(
    { entries: [createTextEntry(272, 'Camera One')] },
    { entries: [], pixelData: thumbnail },
  );
  expect(findText(copyExif(source, await createOutput('jpeg')), 'thumbnail pixels')).toBe(-1);
});

it('keeps the short tags of a block that exceeds a JPEG segment', async () => {
  const source = await createSource({
    entries: [createTextEntry(270, 'x'.repeat(70_000)), createTextEntry(272, 'Camera One')],
  });
  expect(readTags(copyExif(source, await createOutput('jpeg'))).exif?.Model?.description).toBe('Camera One');
});

it('carries EXIF that ImageMagick stored as PNG text', async () => {
  const { exif } = await sharp(Buffer.from(await createPhotoBytes({ ...SOURCE, format: 'jpeg' }))).metadata();
  const text = `\nexif\n    ${exif?.length}\n${exif?.toString('hex')}\n`;
  const source = insertCompressedPngText(await createOutput('png'), 'Raw profile type exif', text);
  expect(readTags(copyExif(source, await createOutput('jpeg'))).exif?.Model?.description).toBe('Camera One');
});
