import { createMemoryFileHandle } from '@test/support/memoryFileHandle';
import {
  buildBox,
  buildSmallMp4,
  createAudioTrack,
  createVideoTrack,
  encodeLatin1,
  encodeUint32s,
} from '@test/support/mp4Builder';
import { createVideoBytes } from '@test/support/videoFixtures';
import fc from 'fast-check';

import { AppError } from '@/domain/errors';

import { readVideoStructure } from './readVideoStructure';

const readStructure = (bytes: Uint8Array) => readVideoStructure(createMemoryFileHandle(bytes));

it('reads the displayed size and duration in every layout', () => {
  const specArbitrary = fc.record({
    width: fc.integer({ min: 1, max: 8192 }),
    height: fc.integer({ min: 1, max: 8192 }),
    durationMs: fc.integer({ min: 1, max: 20_000 }),
    isRotated: fc.boolean(),
    isMovieFirst: fc.boolean(),
    hasLargeOffsets: fc.boolean(),
  });
  fc.assert(
    fc.property(specArbitrary, (spec) => {
      const { width, height, durationMs } = spec;
      expect(readStructure(buildSmallMp4(spec))).toMatchObject({ width, height, durationMs });
    }),
    { seed: 1 },
  );
});

it('derives the frame rate and bitrate from the video samples', () => {
  expect(readStructure(buildSmallMp4())).toMatchObject({ frameRate: 30, videoBitrate: 24_000 });
});

it.each([
  [[createVideoTrack(100)], { hasVideo: true, hasAudio: false, hasLocationTrack: false }],
  [[createAudioTrack(100)], { hasVideo: false, hasAudio: true, width: 0 }],
  [[{ handlerType: 'meta', format: 'gpmd', byteCount: 100, fillByte: 1 }], { hasLocationTrack: true }],
  [[{ handlerType: 'meta', format: 'mebx', byteCount: 100, fillByte: 1 }], { hasLocationTrack: false }],
])('reports the kinds of the tracks %j', (tracks, expected) => {
  expect(readStructure(buildSmallMp4({ tracks }))).toMatchObject(expected);
});

it.each([
  ['avc1', true],
  ['hvc1', false],
])('reads the sample entry %s as isH264 %s', (format, isH264) => {
  const tracks = [{ ...createVideoTrack(100), format }];
  expect(readStructure(buildSmallMp4({ tracks })).isH264).toBe(isH264);
});

it.each([
  ['BT.709', false, 1],
  ['PQ', true, 16],
  ['HLG', true, 18],
])('reads the %s transfer function as isHdr %s', (_name, isHdr, transferCode) => {
  const color = buildBox('colr', encodeLatin1('nclx'), Uint8Array.of(0, 9, 0, transferCode, 0, 9, 0));
  const tracks = [{ ...createVideoTrack(100), sampleEntryBoxes: [color] }];
  expect(readStructure(buildSmallMp4({ tracks })).isHdr).toBe(isHdr);
});

it('takes the duration from an edit list', () => {
  const editList = buildBox('edts', buildBox('elst', encodeUint32s(0, 1, 750, 500, 0x10000)));
  const tracks = [{ ...createVideoTrack(6000), extraBoxes: [editList] }];
  expect(readStructure(buildSmallMp4({ tracks })).durationMs).toBe(750);
});

it('reads the index and no sample', () => {
  const handle = createMemoryFileHandle(createVideoBytes({ byteCount: 2_000_000 }));
  readVideoStructure(handle);
  expect(handle.readByteCount).toBeLessThan(5000);
});

it.each([true, false])('reports a cut at any offset as truncated (isMovieFirst %s)', (isMovieFirst) => {
  const bytes = buildSmallMp4({ isMovieFirst, tracks: [createVideoTrack(100)] });
  for (let length = 0; length < bytes.length; length++) {
    expect(() => readStructure(bytes.subarray(0, length))).toThrow(
      expect.objectContaining({ code: 'file-truncated' }),
    );
  }
});

it('reports a missing sample table as damaged', () => {
  const bytes = buildSmallMp4();
  bytes.fill(0x78, Buffer.from(bytes).indexOf('stsz'), Buffer.from(bytes).indexOf('stsz') + 4);
  expect(() => readStructure(bytes)).toThrow(expect.objectContaining({ code: 'file-damaged' }));
});

it('throws only AppError for a file with changed bytes', () => {
  const original = buildSmallMp4({ tracks: [createVideoTrack(60), createAudioTrack(20)] });
  const changesArbitrary = fc.array(fc.tuple(fc.nat(original.length - 1), fc.nat(255)), { minLength: 1 });
  fc.assert(
    fc.property(changesArbitrary, (changes) => {
      const bytes = original.slice();
      for (const [offset, value] of changes) bytes[offset] = value;
      try {
        return Number.isFinite(readStructure(bytes).durationMs);
      } catch (error) {
        return error instanceof AppError;
      }
    }),
    { seed: 1, numRuns: 500 },
  );
});
