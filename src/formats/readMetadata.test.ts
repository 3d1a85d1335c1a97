import sharp from 'sharp';

import {
  createBox,
  createMultiFrameBytes,
  findText,
  insertCompressedPngText,
  insertGifComment,
  insertJpegSegment,
  joinParts,
} from '@test/support/containerFixtures';
import { createPhotoBytes } from '@test/support/imageFixtures';

import { writeIfds } from './image/ifd';
import { readMetadata } from './readMetadata';
import { stripMetadata } from './stripMetadata';

const SIZE = { width: 48, height: 32 };
const GPS_IFD_TAG = 34853;
const EMPTY_GROUPS = { location: [], camera: [], date: [], other: [] };

describe.each(['jpeg', 'png', 'webp', 'avif'] as const)('%s', (format) => {
  it('summarizes the position, camera and capture date', async () => {
    expect(readMetadata(await createPhotoBytes({ ...SIZE, format, hasGps: true }))).toMatchObject({
      coordinates: { latitude: expect.closeTo(48.858), longitude: expect.closeTo(-2.295) },
      isLocationRedacted: false,
      cameraName: 'Fixture Camera One',
      capturedAt: '2024-05-17T09:30:00',
    });
  });
});

describe.each(['jpeg', 'png', 'webp', 'avif', 'tiff'] as const)('%s', (format) => {
  it('lists a city in XMP as a location', async () => {
    const { groups } = readMetadata(await createPhotoBytes({ ...SIZE, format, hasGps: true }));
    expect(groups.location).toContainEqual({ name: 'City', value: 'Fixtureville' });
  });

  it('lists nothing for a stripped file', async () => {
    const bytes = await createPhotoBytes({ ...SIZE, format, hasGps: true, orientation: 6 });
    expect(readMetadata(stripMetadata(bytes))).toMatchObject({
      groups: EMPTY_GROUPS,
      coordinates: null,
      orientation: 6,
    });
  });

  it('names the color profile', async () => {
    const photo = sharp(Buffer.from(await createPhotoBytes({ ...SIZE, format: 'png' })));
    const bytes = new Uint8Array(await photo.withIccProfile('p3').toFormat(format).toBuffer());
    expect(readMetadata(bytes).colorProfileName).toMatch(/P3/);
  });
});

it('does not list the second page of a TIFF as a thumbnail', async () => {
  expect(readMetadata(stripMetadata(await createMultiFrameBytes('tiff'))).groups).toEqual(EMPTY_GROUPS);
});

it('lists a GPS version as a technical tag, not as a location', async () => {
  const version = { tag: 0, type: 1, value: Uint8Array.of(2, 3, 0, 0) };
  const exif = writeIfds([{ entries: [], children: [{ tag: GPS_IFD_TAG, entries: [version] }] }], false);
  const jpeg = await createPhotoBytes({ ...SIZE, format: 'jpeg' });
  const { groups, technicalTags } = readMetadata(
    insertJpegSegment(jpeg, 0xe1, joinParts('Exif\0\0', ...exif)),
  );
  expect(technicalTags).toContainEqual({ name: 'GPSVersionID', value: '2.3.0.0' });
  expect(groups.location).toEqual([]);
});

it('reports a zeroed position as redacted', async () => {
  const bytes = await createPhotoBytes({ ...SIZE, format: 'jpeg', hasGps: true });
  for (const degreesAndMinutes of ['\x30\0\0\0\x01\0\0\0\x33', '\x02\0\0\0\x01\0\0\0\x11']) {
    const offset = findText(bytes, degreesAndMinutes);
    bytes.fill(0, offset, offset + 24);
  }
  expect(readMetadata(bytes)).toMatchObject({ coordinates: null, isLocationRedacted: true });
});

it.each([
  ['jpeg', (bytes: Uint8Array) => insertJpegSegment(bytes, 0xfe, 'At home')],
  ['gif', (bytes: Uint8Array) => insertGifComment(bytes, 'At home')],
  ['png', (bytes: Uint8Array) => insertCompressedPngText(bytes, 'Comment', 'At home')],
] as const)('lists the comment of a %s', async (format, addComment) => {
  const bytes = addComment(await createPhotoBytes({ ...SIZE, format }));
  expect(readMetadata(bytes).groups.other).toEqual([{ name: 'Comment', value: 'At home' }]);
});

it('lists a malformed EXIF block by its size', async () => {
  const bytes = insertJpegSegment(
    await createPhotoBytes({ ...SIZE, format: 'jpeg' }),
    0xe1,
    'Exif\0\0garbage',
  );
  expect(readMetadata(bytes).groups.other).toEqual([{ name: 'EXIF', value: '7 B' }]);
});

it('detects the video of a motion photo', async () => {
  const bytes = joinParts(await createPhotoBytes({ ...SIZE, format: 'jpeg' }), createBox('ftyp', 'isom'));
  expect(readMetadata(bytes).hasMotionVideo).toBe(true);
});

it('detects a gain map in a secondary image', async () => {
  const jpeg = await createPhotoBytes({ ...SIZE, format: 'jpeg' });
  const gainMap = insertJpegSegment(jpeg, 0xe2, 'urn:iso:std:iso:ts:21496:-1\0');
  expect(readMetadata(joinParts(jpeg, gainMap)).hasGainMap).toBe(true);
});
