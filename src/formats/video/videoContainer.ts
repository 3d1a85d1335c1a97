import type { FileHandle } from '@/domain/device/storage';
import { AppError } from '@/domain/errors';
import { sumByteCounts } from '@/domain/lists';

import {
  assertIntact,
  LARGE_BOX_HEADER_LENGTH,
  listBoxes,
  readBoxHeader,
  requireBox,
  type BoxHeader,
  type IsoBox,
} from './isoBoxes';
import { readTrackFragments, type TrackFragment } from './videoFragments';
import { isAudioTrack, isMediaTrack, readTrack, type ByteRange, type Track } from './videoTracks';

/** The movie box of a three-hour recording is about 10 MB. */
const MAX_LOADED_BOX_BYTE_COUNT = 64_000_000;
const ESSENTIAL_BOX_TYPES = ['ftyp', 'moov', 'moof', 'mdat'];

/** A top-level box, not loaded. */
export interface FileBox extends BoxHeader, ByteRange {}

export interface MovieFragment {
  box: IsoBox;
  trackFragments: TrackFragment[];
}

/** The index of an MP4 or MOV file. The `offset` of `movie` and of each fragment is a file offset. */
export interface VideoContainer {
  fileBoxes: FileBox[];
  /** The bytes after the last box, which some cameras append. Usually empty. */
  trailer: ByteRange;
  movie: IsoBox;
  fragments: MovieFragment[];
  tracks: Track[];
}

export function getEndOffset(range: ByteRange): number {
  return range.offset + range.byteCount;
}

export function sortRanges<Range extends ByteRange>(ranges: Range[]): Range[] {
  return [...ranges].sort((first, second) => first.offset - second.offset);
}

function readFileBoxes(handle: FileHandle, fileSize: number): FileBox[] {
  const boxes: FileBox[] = [];
  let offset = 0;
  while (offset < fileSize) {
    const header = readBoxHeader(handle.read(offset, LARGE_BOX_HEADER_LENGTH), fileSize - offset);
    if (!header) break;
    if (offset + header.byteCount > fileSize) {
      if (!ESSENTIAL_BOX_TYPES.includes(header.type)) break;
      throw new AppError('file-truncated', `Box ${header.type} at ${offset} exceeds file size ${fileSize}`);
    }
    boxes.push({ ...header, offset });
    offset += header.byteCount;
  }
  return boxes;
}

export function loadFileBox(handle: FileHandle, { type, offset, byteCount, headerLength }: FileBox): IsoBox {
  assertIntact(
    byteCount <= MAX_LOADED_BOX_BYTE_COUNT,
    `Box ${type} of ${byteCount} bytes is implausibly long`,
  );
  const bytes = handle.read(offset, byteCount);
  return { type, offset, bytes, payload: bytes.subarray(headerLength) };
}

function appendFragmentRuns(tracks: Track[], fragments: MovieFragment[]): void {
  for (const { trackId, runs } of fragments.flatMap((fragment) => fragment.trackFragments)) {
    const track = tracks.find(({ id }) => id === trackId);
    assertIntact(track, `A fragment refers to missing track ${trackId}`);
    for (const run of runs) {
      track.chunks.push(run);
      track.sampleDuration += run.duration;
    }
  }
}

/**
 * Checks that every audio and video chunk lies inside an mdat box. Classic QuickTime sound declares
 * 1 byte a sample whatever its real size, so such a chunk is extended to the start of the next one.
 */
function resolveChunkExtents({ fileBoxes, tracks }: VideoContainer, fileSize: number): void {
  const dataBoxes = fileBoxes.filter(({ type }) => type === 'mdat');
  const chunks = sortRanges(
    tracks.flatMap((track) => track.chunks.map((chunk) => ({ ...chunk, chunk, track }))),
  ).filter(({ byteCount }) => byteCount > 0);

  let boxIndex = 0;
  chunks.forEach(({ chunk, track }, chunkIndex) => {
    if (!isMediaTrack(track)) return;
    let box = dataBoxes[boxIndex];
    while (box && getEndOffset(box) <= chunk.offset) box = dataBoxes[++boxIndex];

    if (box && isAudioTrack(track) && chunk.byteCount === chunk.sampleCount) {
      chunk.byteCount =
        Math.min(chunks[chunkIndex + 1]?.offset ?? Infinity, getEndOffset(box)) - chunk.offset;
    }
    if (getEndOffset(chunk) > fileSize) {
      throw new AppError('file-truncated', `Chunk at ${chunk.offset} exceeds file size ${fileSize}`);
    }
    assertIntact(
      box && chunk.offset >= box.offset + box.headerLength && getEndOffset(chunk) <= getEndOffset(box),
      `Chunk at ${chunk.offset} of track ${track.id} is outside every mdat box`,
    );
  });
}

/** Loads the index boxes and no sample. Throws `file-truncated` or `file-damaged`. */
export function readVideoContainer(handle: FileHandle): VideoContainer {
  const fileSize = handle.getSize();
  const fileBoxes = readFileBoxes(handle, fileSize);
  const trailerOffset = sumByteCounts(fileBoxes);
  const trailer = { offset: trailerOffset, byteCount: fileSize - trailerOffset };

  const movieBox = fileBoxes.find(({ type }) => type === 'moov');
  if (!movieBox) {
    const isTruncated = trailer.byteCount < LARGE_BOX_HEADER_LENGTH;
    throw new AppError(isTruncated ? 'file-truncated' : 'file-damaged', 'Box moov is missing');
  }
  const movie = loadFileBox(handle, movieBox);
  const tracks = listBoxes(movie.payload, 'trak').map(readTrack);
  const fragments = fileBoxes
    .filter(({ type }) => type === 'moof')
    .map((fileBox) => loadFileBox(handle, fileBox))
    .map((box) => ({ box, trackFragments: readTrackFragments(box, requireBox(movie.payload, 'mvex')) }));
  appendFragmentRuns(tracks, fragments);

  const container = { fileBoxes, trailer, movie, fragments, tracks };
  resolveChunkExtents(container, fileSize);
  return container;
}
