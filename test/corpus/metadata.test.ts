import { execFileSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import sharp from 'sharp';

import { copyExif } from '@/formats/copyExif';
import { detectFormat } from '@/formats/detectFormat';
import { readImageHeader } from '@/formats/readImageHeader';
import { readMetadata } from '@/formats/readMetadata';
import { stripMetadata } from '@/formats/stripMetadata';
import { createTestDirectory } from '@test/device/testDirectories';
import { findText } from '@test/support/containerFixtures';
import { createPhotoBytes } from '@test/support/imageFixtures';

import { corpusImages, getCorpusPath } from './manifest';

declare const decodeHeic: (input: {
  buffer: Uint8Array;
}) => Promise<{ width: number; height: number; data: Uint8ClampedArray }>;

/** exiftool's groups that hold nothing but metadata, then its names for metadata in the other groups. */
const PRIVATE_TAG_PATTERN =
  /^(GPS|XMP|IPTC|ExifIFD|Photoshop|MPF|MPImage|Apple|Samsung|Sony|Google)|:(Make|Model|Software|Artist|Author|Title|Copyright|Comment|.*(Date|GPS|City|Location|Description|Thumbnail|Preview|Video|Trailer).*)$/;

const readBytes = (relativePath: string) => new Uint8Array(readFileSync(getCorpusPath(relativePath)));

/** Returns exiftool's tags by `Group:Name`, without those of the file system and the color profile. */
function runExiftool(bytes: Uint8Array): Record<string, unknown> {
  const options = ['-json', '-a', '-G1', '-n', '-ee', '--System:all', '--ICC_Profile:all', '-'];
  return JSON.parse(execFileSync('exiftool', options, { input: Buffer.from(bytes), encoding: 'utf8' }))[0];
}

/** sharp's AV1 decoder has only 8 bits. */
function hashWithFfmpeg(bytes: Uint8Array): string {
  const filePath = join(createTestDirectory(), 'image.avif');
  writeFileSync(filePath, bytes);
  return execFileSync('ffmpeg', ['-v', 'error', '-i', filePath, '-f', 'md5', '-'], { encoding: 'utf8' });
}

/** Returns the displayed size and a hash of all frames, as an independent decoder sees them. */
async function hashDisplayedPixels(bytes: Uint8Array): Promise<string> {
  const hash = createHash('sha1');
  if (detectFormat(bytes) === 'heic') {
    const { width, height, data } = await decodeHeic({ buffer: Buffer.from(bytes) });
    return `${width}x${height} ${hash.update(data).digest('hex')}`;
  }
  const { pages = 1, format, bitsPerSample = 8 } = await sharp(Buffer.from(bytes)).metadata();
  if (format === 'heif' && bitsPerSample > 8) return hashWithFfmpeg(bytes);
  for (let page = 0; page < pages; page++) {
    const { data, info } = await sharp(Buffer.from(bytes), { page })
      .autoOrient()
      .raw()
      .toBuffer({ resolveWithObject: true });
    hash.update(`${info.width}x${info.height}`).update(data);
  }
  return hash.digest('hex');
}

describe.each(corpusImages.filter(({ format }) => format !== 'bmp'))(
  'stripping $path',
  ({ path, hasGps }) => {
    it('leaves no metadata that exiftool finds', () => {
      const tagNames = Object.keys(runExiftool(stripMetadata(readBytes(path))));
      expect(
        tagNames.filter((name) => PRIVATE_TAG_PATTERN.test(name) || name.startsWith('ExifTool:Error')),
      ).toEqual([]);
    });

    it('leaves the displayed pixels unchanged', async () => {
      const bytes = readBytes(path);
      expect(await hashDisplayedPixels(stripMetadata(bytes))).toBe(await hashDisplayedPixels(bytes));
    });

    it('leaves the header unchanged', () => {
      const bytes = readBytes(path);
      expect(readImageHeader(stripMetadata(bytes))).toEqual(readImageHeader(bytes));
    });

    it('reports coordinates exactly when there is a position that is not zeroed', () => {
      const { coordinates, isLocationRedacted } = readMetadata(readBytes(path));
      expect(coordinates !== null).toBe(hasGps && !isLocationRedacted);
    });

    it('reports only the color profile and orientation afterwards', () => {
      const { colorProfileName, orientation } = readMetadata(readBytes(path));
      expect(readMetadata(stripMetadata(readBytes(path)))).toMatchObject({
        groups: { location: [], camera: [], date: [], other: [] },
        hasGainMap: false,
        hasMotionVideo: false,
        colorProfileName,
        orientation,
      });
    });
  },
);

it.each(corpusImages.filter(({ format }) => format === 'bmp'))('passes $path through', ({ path }) => {
  const bytes = readBytes(path);
  expect(stripMetadata(bytes)).toBe(bytes);
});

it('removes the video of the Pixel motion photo', () => {
  const bytes = readBytes('jpeg/pixel-8a-motion-photo-gps.jpg');
  expect([readMetadata(bytes).hasMotionVideo, findText(stripMetadata(bytes), 'ftyp')]).toEqual([true, -1]);
});

it.each(corpusImages.filter(({ path }) => /gain-map|ultra-hdr/.test(path)))(
  'reports the gain map of $path',
  ({ path }) => {
    expect(readMetadata(readBytes(path)).hasGainMap).toBe(true);
  },
);

describe.each(['jpeg', 'png', 'webp', 'heic'] as const)('keeping metadata in a %s', (format) => {
  const createOutput = async () =>
    stripMetadata(
      format === 'heic'
        ? readBytes('heic/rgba-8-bit-alpha.heic')
        : await createPhotoBytes({ width: 64, height: 48, format }),
    );

  it.each([
    'heic/iphone-se-blossom-gps-rotated.heic',
    'photos/iphone-5-flowers-gps-orientation-3.jpg',
    'tiff/thermal-16-bit-gps.tiff',
    'webp/exif-gps-icc.webp',
  ])('carries the position and camera of %s, with the geometry of the output', async (path) => {
    const output = await createOutput();
    const { width, height } = readImageHeader(output);
    const sourceTags = runExiftool(readBytes(path));

    const tags = runExiftool(copyExif(readBytes(path), output));

    const carriedNames = ['GPS:GPSLatitude', 'GPS:GPSLongitude', 'IFD0:Model', 'ExifIFD:DateTimeOriginal'];
    expect(carriedNames.map((name) => tags[name])).toEqual(carriedNames.map((name) => sourceTags[name]));
    expect(tags).toMatchObject({
      'GPS:GPSLatitude': expect.any(Number),
      'IFD0:Orientation': 1,
      'ExifIFD:ExifImageWidth': width,
      'ExifIFD:ExifImageHeight': height,
    });
    expect(Object.keys(tags).filter((name) => /^IFD1|Warning/.test(name))).toEqual([]);
  });

  it('leaves the pixels unchanged', async () => {
    const output = await createOutput();
    const result = copyExif(readBytes('heic/iphone-se-blossom-gps-rotated.heic'), output);
    expect(await hashDisplayedPixels(result)).toBe(await hashDisplayedPixels(output));
  });
});
