import { createMemoryFileHandle } from '@test/support/memoryFileHandle';
import {
  buildBox,
  buildSmallMp4,
  buildTextItem,
  encodeLatin1,
  encodeUint32s,
} from '@test/support/mp4Builder';

import { readVideoMetadata } from './readVideoMetadata';

const readMetadata = (...movieBoxes: Uint8Array[]) =>
  readVideoMetadata(createMemoryFileHandle(buildSmallMp4({ movieBoxes })));
const buildData = (text: string): Uint8Array =>
  buildBox('data', encodeUint32s(1, 0), new TextEncoder().encode(text));
const buildXmp = (description: string): Uint8Array =>
  buildBox(
    'XMP_',
    encodeLatin1(`<rdf:RDF xmlns:rdf="r" xmlns:exif="e" xmlns:dc="d">${description}</rdf:RDF>`),
  );

function buildAppleMeta(tags: Record<string, string>): Uint8Array {
  const keys = Object.keys(tags).map((name) => buildBox('mdta', encodeLatin1(`com.apple.quicktime.${name}`)));
  const items = Object.values(tags).map((value, index) =>
    buildBox(String.fromCharCode(0, 0, 0, index + 1), buildData(value)),
  );
  return buildBox(
    'meta',
    buildBox('keys', encodeUint32s(0, keys.length), ...keys),
    buildBox('ilst', ...items),
  );
}

it.each([
  ['Android user data', buildBox('udta', buildTextItem('©xyz', '-33.5000+151.2500/'))],
  ['Apple keys', buildAppleMeta({ 'location.ISO6709': '-33.5000+151.2500+012.000/' })],
  [
    'an item list',
    buildBox(
      'udta',
      buildBox('meta', encodeUint32s(0), buildBox('ilst', buildBox('©xyz', buildData('-33.5+151.25')))),
    ),
  ],
  [
    'a 3GPP box',
    buildBox('udta', buildBox('loci', encodeUint32s(0, 0x15c70000, 151.25 * 0x10000, -33.5 * 0x10000, 0))),
  ],
  [
    'XMP',
    buildBox(
      'udta',
      buildXmp(
        '<rdf:Description exif:GPSLatitude="33,30S"><exif:GPSLongitude>151,15.0E</exif:GPSLongitude></rdf:Description>',
      ),
    ),
  ],
])('reads the coordinates from %s', (_, box) => {
  expect(readMetadata(box)).toMatchObject({
    location: { status: 'present', latitude: -33.5, longitude: 151.25 },
    otherTags: [],
  });
});

it('tells a zeroed location from an absent one', () => {
  expect(readMetadata(buildBox('udta', buildTextItem('©xyz', '+00.0000+000.0000/'))).location.status).toBe(
    'zeroed',
  );
  expect(readMetadata().location.status).toBe('absent');
});

it.each([
  [{ make: 'Apple', model: 'iPhone 15' }, 'Apple iPhone 15'],
  [{ make: 'Canon', model: 'Canon EOS R6' }, 'Canon EOS R6'],
  [{ make: 'DJI' }, 'DJI'],
])('names the camera %j', (tags, expected) => {
  expect(readMetadata(buildAppleMeta(tags)).camera).toBe(expected);
});

it('prefers the recorded date to the time of the movie header', () => {
  const { recordedAtMs } = readMetadata(buildAppleMeta({ creationdate: '2019-07-24T11:25:40+0300' }));
  expect(recordedAtMs).toBe(Date.UTC(2019, 6, 24, 8, 25, 40));
});

it('falls back to the time of the movie header', () => {
  expect(readMetadata().recordedAtMs).toBe(Date.UTC(2024, 5, 1, 12));
});

it('lists other tags by name, binary ones without a value', () => {
  const keywords = buildXmp(
    '<dc:subject><rdf:Bag><rdf:li>sea</rdf:li><rdf:li>sun</rdf:li></rdf:Bag></dc:subject>',
  );
  expect(
    readMetadata(buildBox('udta', buildTextItem('©nam', 'Été'), buildBox('smta'), keywords)).otherTags,
  ).toEqual([
    { name: '©nam', value: 'Été' },
    { name: 'smta', value: null },
    { name: 'dc:subject', value: 'sea, sun' },
  ]);
});

it('lists malformed user data instead of refusing the video', () => {
  expect(readMetadata(buildBox('udta', encodeLatin1('not a box at all'))).otherTags).toEqual([
    { name: 'udta', value: null },
  ]);
});

it('reads the location that precedes padding in user data', () => {
  const userData = buildBox('udta', buildTextItem('©xyz', '-33.5+151.25/'), new Uint8Array(32));
  expect(readMetadata(userData)).toMatchObject({ location: { status: 'present' }, otherTags: [] });
});
