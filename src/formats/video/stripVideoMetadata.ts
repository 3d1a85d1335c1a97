import type { FileHandle } from '@/domain/device/storage';

import { BOX_HEADER_LENGTH, encodeBoxHeader, readUint } from './isoBoxes';
import { sanitizeIndexBoxes } from './sanitizeIndexBoxes';
import {
  getEndOffset,
  readVideoContainer,
  sortRanges,
  type FileBox,
  type VideoContainer,
} from './videoContainer';
import { isMediaTrack, type ByteRange, type Track } from './videoTracks';

const ZERO_BLOCK_LENGTH = 1_000_000;

function writeZeros(handle: FileHandle, startOffset: number, endOffset: number): void {
  for (let offset = startOffset; offset < endOffset; offset += ZERO_BLOCK_LENGTH) {
    handle.write(offset, new Uint8Array(Math.min(ZERO_BLOCK_LENGTH, endOffset - offset)));
  }
}

/** Returns the range at the start of `box` that stays as it is, or null when the whole box goes. */
function getRetainedRange(
  handle: FileHandle,
  box: FileBox,
  container: VideoContainer,
  retainedTracks: Track[],
): ByteRange | null {
  switch (box.type) {
    case 'ftyp':
    case 'styp':
    case 'moof':
      return box;
    case 'mdat':
      return { offset: box.offset, byteCount: box.headerLength };
    case 'moov':
      return box.offset === container.movie.offset ? box : null;
    case 'sidx': {
      const trackId = readUint(handle.read(box.offset + box.headerLength, 8), 4, 4);
      return retainedTracks.some(({ id }) => id === trackId) ? box : null;
    }
    case 'mfra':
      return retainedTracks.length === container.tracks.length ? box : null;
    default:
      return null;
  }
}

/** Zeroes every byte of the file that playing the tracks selected by `shouldRetain` does not need. */
export function retainTracksInPlace(handle: FileHandle, shouldRetain: (track: Track) => boolean): void {
  const container = readVideoContainer(handle);
  const retainedTracks = container.tracks.filter(shouldRetain);
  sanitizeIndexBoxes(container, retainedTracks);

  const retainedRanges: ByteRange[] = retainedTracks.flatMap((track) => track.chunks);
  const freeRanges = container.trailer.byteCount >= BOX_HEADER_LENGTH ? [container.trailer] : [];
  for (const box of container.fileBoxes) {
    const range = getRetainedRange(handle, box, container, retainedTracks);
    if (range) retainedRanges.push(range);
    else freeRanges.push(box);
  }

  // Nothing is written above this line, so a file that is refused stays unchanged.
  let offset = 0;
  for (const range of sortRanges(retainedRanges).filter(({ byteCount }) => byteCount > 0)) {
    writeZeros(handle, offset, range.offset);
    offset = Math.max(offset, getEndOffset(range));
  }
  writeZeros(handle, offset, getEndOffset(container.trailer));
  for (const range of freeRanges) handle.write(range.offset, encodeBoxHeader('free', range.byteCount));
  for (const box of [container.movie, ...container.fragments.map((fragment) => fragment.box)]) {
    handle.write(box.offset, box.bytes);
  }
}

/**
 * Overwrites everything except the audio and video tracks of an MP4 or MOV file opened with
 * `update`: tags, timestamps, vendor boxes and trailers, stale bytes, and all other tracks (timed
 * metadata, GPS telemetry, timecode, subtitles) with their samples. The file keeps its length, and
 * no audio or video sample is read or changed. Throws `file-truncated` or `file-damaged`.
 */
export function stripVideoMetadata(handle: FileHandle): void {
  retainTracksInPlace(handle, isMediaTrack);
}
