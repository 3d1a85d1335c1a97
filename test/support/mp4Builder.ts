/** Builds MP4 containers whose samples are filler bytes. Shares no code with the app's parser. */

export interface TrackSpec {
  handlerType: string;
  /** The type of the sample entry, such as `avc1`. */
  format: string;
  byteCount: number;
  /** Every sample byte has this value, so that a test can find the samples in a file. */
  fillByte: number;
  /** Further children of the trak box. */
  extraBoxes?: Uint8Array[];
  /** Children of a video track's sample entry. */
  sampleEntryBoxes?: Uint8Array[];
}

export interface Mp4Spec {
  /** As displayed. */
  width: number;
  height: number;
  durationMs: number;
  frameRate?: number;
  /** Stores the frames turned by 90 degrees, with a rotation matrix. */
  isRotated?: boolean;
  isMovieFirst?: boolean;
  /** Uses a 64-bit mdat size and co64 offsets. */
  hasLargeOffsets?: boolean;
  /** Track IDs count from 1. Each track is one chunk. */
  tracks: TrackSpec[];
  /** Further children of the moov box. */
  movieBoxes?: Uint8Array[];
}

const TIMESCALE = 1000;
const FIXED_POINT_ONE = 0x10000;
const UPRIGHT_MATRIX = [FIXED_POINT_ONE, 0, 0, 0, FIXED_POINT_ONE, 0, 0, 0, 0x40000000];
const ROTATED_MATRIX = [0, FIXED_POINT_ONE, 0, -FIXED_POINT_ONE, 0, 0, 0, 0, 0x40000000];
/** 2024-06-01T12:00:00Z, in seconds since 1904. */
const CREATION_TIME = 3_800_088_000;

export function concatenateBytes(...parts: Uint8Array[]): Uint8Array {
  const bytes = new Uint8Array(parts.reduce((sum, part) => sum + part.length, 0));
  let offset = 0;
  for (const part of parts) {
    bytes.set(part, offset);
    offset += part.length;
  }
  return bytes;
}

export function encodeLatin1(text: string): Uint8Array {
  return Uint8Array.from(text, (character) => character.charCodeAt(0));
}

export function encodeUint32s(...values: number[]): Uint8Array {
  const view = new DataView(new ArrayBuffer(values.length * 4));
  values.forEach((value, index) => view.setUint32(index * 4, value));
  return new Uint8Array(view.buffer);
}

export function buildBox(type: string, ...parts: Uint8Array[]): Uint8Array {
  const payload = concatenateBytes(...parts);
  return concatenateBytes(encodeUint32s(8 + payload.length), encodeLatin1(type), payload);
}

/** A QuickTime user data text item, such as `©xyz`. */
export function buildTextItem(type: string, text: string): Uint8Array {
  const textBytes = new TextEncoder().encode(text);
  return buildBox(type, encodeUint32s((textBytes.length << 16) | 0x15c7), textBytes);
}

function buildSampleEntry(track: TrackSpec, packedSize: number): Uint8Array {
  const commonFields = encodeUint32s(0, 1);
  if (track.handlerType === 'vide') {
    const sizeFields = encodeUint32s(0, 0, 0, 0, packedSize, 0x480000, 0x480000, 0);
    const frameCountAndName = concatenateBytes(Uint8Array.of(0, 1), new Uint8Array(32));
    return buildBox(
      track.format,
      commonFields,
      sizeFields,
      frameCountAndName,
      encodeUint32s(0x18ffff),
      ...(track.sampleEntryBoxes ?? []),
    );
  }
  const soundFields = track.handlerType === 'soun' ? [0, 0, 0x20010, 0, 44_100 * FIXED_POINT_ONE] : [];
  return buildBox(track.format, commonFields, encodeUint32s(...soundFields));
}

/** Splits `total` into `count` integers that differ by at most 1. */
function splitEvenly(total: number, count: number): number[] {
  return Array.from({ length: count }, (_, index) => Math.floor((total + index) / count));
}

function buildSampleTable(spec: Mp4Spec, track: TrackSpec, packedSize: number, offset: number): Uint8Array {
  const frameCount = Math.max(1, Math.round((spec.durationMs * (spec.frameRate ?? 30)) / 1000));
  const sampleCount = track.handlerType === 'vide' ? frameCount : 1;
  const sampleSizes = new DataView(new ArrayBuffer(sampleCount * 4));
  splitEvenly(track.byteCount, sampleCount).forEach((size, index) => sampleSizes.setUint32(index * 4, size));
  const shortDuration = Math.floor(spec.durationMs / sampleCount);
  const longCount = spec.durationMs % sampleCount;
  return buildBox(
    'stbl',
    buildBox('stsd', encodeUint32s(0, 1), buildSampleEntry(track, packedSize)),
    buildBox(
      'stts',
      encodeUint32s(0, 2, sampleCount - longCount, shortDuration, longCount, shortDuration + 1),
    ),
    buildBox('stsc', encodeUint32s(0, 1, 1, sampleCount, 1)),
    buildBox('stsz', encodeUint32s(0, 0, sampleCount), new Uint8Array(sampleSizes.buffer)),
    spec.hasLargeOffsets
      ? buildBox('co64', encodeUint32s(0, 1, 0, offset))
      : buildBox('stco', encodeUint32s(0, 1, offset)),
  );
}

function buildTrack(spec: Mp4Spec, track: TrackSpec, id: number, offset: number): Uint8Array {
  const isVideo = track.handlerType === 'vide';
  const [width, height] = spec.isRotated ? [spec.height, spec.width] : [spec.width, spec.height];
  const timestamps = encodeUint32s(CREATION_TIME, CREATION_TIME);
  const trackHeader = buildBox(
    'tkhd',
    encodeUint32s(3),
    timestamps,
    encodeUint32s(id, 0, spec.durationMs, 0, 0, 0, 0),
    encodeUint32s(...(isVideo && spec.isRotated ? ROTATED_MATRIX : UPRIGHT_MATRIX)),
    encodeUint32s(isVideo ? width << 16 : 0, isVideo ? height << 16 : 0),
  );
  const mediaInfo = buildBox(
    'minf',
    isVideo ? buildBox('vmhd', encodeUint32s(1, 0, 0)) : buildBox('smhd', encodeUint32s(0, 0)),
    buildBox('dinf', buildBox('dref', encodeUint32s(0, 1), buildBox('url ', encodeUint32s(1)))),
    buildSampleTable(spec, track, (width << 16) | height, offset),
  );
  const media = buildBox(
    'mdia',
    buildBox('mdhd', encodeUint32s(0), timestamps, encodeUint32s(TIMESCALE, spec.durationMs, 0x55c40000)),
    buildBox('hdlr', encodeUint32s(0, 0), encodeLatin1(track.handlerType), new Uint8Array(13)),
    mediaInfo,
  );
  return buildBox('trak', trackHeader, ...(track.extraBoxes ?? []), media);
}

function buildMovie(spec: Mp4Spec, dataOffset: number): Uint8Array {
  let nextOffset = dataOffset;
  const tracks = spec.tracks.map((track, index) => {
    const box = buildTrack(spec, track, index + 1, nextOffset);
    nextOffset += track.byteCount;
    return box;
  });
  const header = buildBox(
    'mvhd',
    encodeUint32s(
      0,
      CREATION_TIME,
      CREATION_TIME,
      TIMESCALE,
      spec.durationMs,
      FIXED_POINT_ONE,
      0x1000000,
      0,
      0,
    ),
    encodeUint32s(...UPRIGHT_MATRIX, 0, 0, 0, 0, 0, 0, spec.tracks.length + 1),
  );
  return buildBox('moov', header, ...tracks, ...(spec.movieBoxes ?? []));
}

export function buildMp4(spec: Mp4Spec): Uint8Array {
  const fileType = buildBox('ftyp', encodeLatin1('isom'), encodeUint32s(0x200), encodeLatin1('isommp42'));
  const chunks = spec.tracks.map((track) => new Uint8Array(track.byteCount).fill(track.fillByte));
  const dataLength = chunks.reduce((sum, chunk) => sum + chunk.length, 0);
  const dataHeader = spec.hasLargeOffsets
    ? concatenateBytes(encodeUint32s(1), encodeLatin1('mdat'), encodeUint32s(0, 16 + dataLength))
    : concatenateBytes(encodeUint32s(8 + dataLength), encodeLatin1('mdat'));
  const leadingMovieLength = spec.isMovieFirst ? buildMovie(spec, 0).length : 0;
  const movie = buildMovie(spec, fileType.length + leadingMovieLength + dataHeader.length);
  return spec.isMovieFirst
    ? concatenateBytes(fileType, movie, dataHeader, ...chunks)
    : concatenateBytes(fileType, dataHeader, ...chunks, movie);
}

export function createVideoTrack(byteCount: number): TrackSpec {
  return { handlerType: 'vide', format: 'avc1', byteCount, fillByte: 0xe1 };
}

export function createAudioTrack(byteCount: number): TrackSpec {
  return { handlerType: 'soun', format: 'mp4a', byteCount, fillByte: 0xe2 };
}

/** User data with the coordinates 48.8584 N, 2.2945 E. */
export function buildLocationBox(): Uint8Array {
  return buildBox('udta', buildTextItem('©xyz', '+48.8584+002.2945/'));
}

/** Two seconds of 640 × 360 with 6,000 bytes of video and 2,000 of audio, unless overridden. */
export function buildSmallMp4(overrides: Partial<Mp4Spec> = {}): Uint8Array {
  const tracks = [createVideoTrack(6000), createAudioTrack(2000)];
  return buildMp4({ width: 640, height: 360, durationMs: 2000, tracks, ...overrides });
}
