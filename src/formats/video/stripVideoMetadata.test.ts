import { createMemoryFileHandle } from '@test/support/memoryFileHandle';
import {
  buildBox,
  buildLocationBox,
  buildSmallMp4,
  concatenateBytes,
  createAudioTrack,
  createVideoTrack,
  encodeLatin1,
  encodeUint32s,
} from '@test/support/mp4Builder';
import fc from 'fast-check';

import { findBox, readBoxes } from './isoBoxes';
import { readVideoMetadata } from './readVideoMetadata';
import { readVideoStructure } from './readVideoStructure';
import { stripVideoMetadata } from './stripVideoMetadata';

const SECRET = encodeLatin1('+48.8584+002.2945');
const TELEMETRY_TRACK = { handlerType: 'meta', format: 'gpmd', byteCount: 500, fillByte: 0xe3 };

function stripBytes(bytes: Uint8Array): Uint8Array {
  const handle = createMemoryFileHandle(bytes);
  stripVideoMetadata(handle);
  return handle.bytes;
}

const containsBytes = (bytes: Uint8Array, part: Uint8Array): boolean =>
  Buffer.from(bytes).includes(Buffer.from(part));

it.each([
  ['movie user data', buildSmallMp4({ movieBoxes: [buildLocationBox()] })],
  ['a vendor box in the movie', buildSmallMp4({ movieBoxes: [buildBox('smta', SECRET)] })],
  [
    'a meta box in a track',
    buildSmallMp4({ tracks: [{ ...createVideoTrack(600), extraBoxes: [buildBox('meta', SECRET)] }] }),
  ],
  ['a top-level uuid box', concatenateBytes(buildSmallMp4(), buildBox('uuid', SECRET))],
  ['a stale free box', concatenateBytes(buildSmallMp4(), buildBox('free', SECRET))],
  ['a stale second movie', concatenateBytes(buildSmallMp4(), buildBox('moov', buildLocationBox()))],
  ['unreferenced media data', concatenateBytes(buildSmallMp4(), buildBox('mdat', SECRET))],
  ['a trailer that is no box', concatenateBytes(buildSmallMp4(), SECRET)],
])('leaves no coordinates in %s', (_, bytes) => {
  expect(containsBytes(bytes, SECRET)).toBe(true);
  expect(containsBytes(stripBytes(bytes), SECRET)).toBe(false);
});

it('leaves nothing for readVideoMetadata to list', () => {
  const bytes = buildSmallMp4({
    tracks: [createVideoTrack(600), TELEMETRY_TRACK],
    movieBoxes: [buildLocationBox()],
  });
  expect(readVideoMetadata(createMemoryFileHandle(stripBytes(bytes)))).toEqual({
    location: { status: 'absent' },
    hasLocationTrack: false,
    camera: null,
    recordedAtMs: null,
    otherTags: [],
    dataTrackCount: 0,
  });
});

it('zeroes telemetry samples and keeps the samples around them', () => {
  const bytes = buildSmallMp4({ tracks: [createVideoTrack(600), TELEMETRY_TRACK, createAudioTrack(200)] });
  expect(findBox(stripBytes(bytes), 'mdat')?.payload).toEqual(
    concatenateBytes(new Uint8Array(600).fill(0xe1), new Uint8Array(500), new Uint8Array(200).fill(0xe2)),
  );
});

it('keeps only the references to tracks that remain', () => {
  const references = buildBox('tref', buildBox('tmcd', encodeUint32s(3)), buildBox('sync', encodeUint32s(2)));
  const tracks = [
    { ...createVideoTrack(600), extraBoxes: [references] },
    createAudioTrack(200),
    TELEMETRY_TRACK,
  ];
  expect(findBox(stripBytes(buildSmallMp4({ tracks })), 'moov', 'trak', 'tref')?.bytes).toEqual(
    buildBox('tref', buildBox('sync', encodeUint32s(2))),
  );
});

it('keeps the length and structure of any layout, and is idempotent', () => {
  const layoutArbitrary = fc.record({
    isRotated: fc.boolean(),
    isMovieFirst: fc.boolean(),
    hasLargeOffsets: fc.boolean(),
  });
  fc.assert(
    fc.property(layoutArbitrary, fc.uint8Array({ maxLength: 40 }), (layout, trailer) => {
      const bytes = concatenateBytes(buildSmallMp4({ ...layout, movieBoxes: [buildLocationBox()] }), trailer);
      const stripped = stripBytes(bytes);
      expect(stripped).toHaveLength(bytes.length);
      expect(() => readBoxes(stripped)).not.toThrow();
      expect(readVideoStructure(createMemoryFileHandle(stripped))).toEqual(
        readVideoStructure(createMemoryFileHandle(bytes)),
      );
      expect(Buffer.compare(stripBytes(stripped), stripped)).toBe(0);
    }),
    { seed: 1 },
  );
});

it('leaves a truncated file unchanged', () => {
  const bytes = buildSmallMp4({ isMovieFirst: true }).slice(0, -10);
  const handle = createMemoryFileHandle(bytes);
  expect(() => stripVideoMetadata(handle)).toThrow(expect.objectContaining({ code: 'file-truncated' }));
  expect(handle.bytes).toEqual(bytes);
});
