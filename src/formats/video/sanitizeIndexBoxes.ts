import { AppError } from '@/domain/errors';

import {
  BOX_HEADER_LENGTH,
  encodeBoxHeader,
  findBox,
  getTimeFieldLength,
  listBoxes,
  readBoxes,
  readUint,
  requireBox,
  writeUint,
  type IsoBox,
} from './isoBoxes';
import type { MovieFragment, VideoContainer } from './videoContainer';
import { readFlags, TFHD_BASE_IS_MOOF, TRUN_DATA_OFFSET, type TrackFragment } from './videoFragments';
import { isVideoTrack, type Track } from './videoTracks';

const SAMPLE_DETAIL_TYPES = ['sdtp', 'sbgp', 'sgpd', 'csgp', 'subs', 'saiz', 'saio', 'senc'];
const SAMPLE_TIMING_TYPES = ['stts', 'ctts', 'cslg', 'stss', 'stps', 'stsh'];

/** The children that playback needs, by parent. An allowlist, so that unknown vendor boxes go too. */
const PLAYBACK_CHILD_TYPES = new Map([
  ['moov', ['mvhd', 'trak', 'mvex']],
  ['mvex', ['mehd', 'trex']],
  ['trak', ['tkhd', 'tapt', 'edts', 'tref', 'mdia']],
  ['edts', ['elst']],
  ['mdia', ['mdhd', 'hdlr', 'elng', 'minf']],
  ['minf', ['vmhd', 'smhd', 'hdlr', 'dinf', 'stbl']],
  ['stbl', ['stsd', 'stsc', 'stsz', 'stz2', 'stco', 'co64', ...SAMPLE_TIMING_TYPES, ...SAMPLE_DETAIL_TYPES]],
  ['moof', ['mfhd', 'traf']],
  ['traf', ['tfhd', 'tfdt', 'trun', ...SAMPLE_DETAIL_TYPES]],
]);
const TIMESTAMPED_TYPES = ['mvhd', 'tkhd', 'mdhd'];
const HANDLER_VENDOR_OFFSET = 12;
const VISUAL_ENTRY_VENDOR_RANGE = [12, 16] as const;
const COMPRESSOR_NAME_RANGE = [42, 74] as const;

function overwriteAsFreeBox(bytes: Uint8Array): void {
  bytes.fill(0).set(encodeBoxHeader('free', bytes.length));
}

function sanitizeBox(box: IsoBox): void {
  if (TIMESTAMPED_TYPES.includes(box.type)) box.payload.fill(0, 4, 4 + 2 * getTimeFieldLength(box));
  // Cameras write their brand as the handler's name.
  if (box.type === 'hdlr') box.payload.fill(0, HANDLER_VENDOR_OFFSET);

  const allowedTypes = PLAYBACK_CHILD_TYPES.get(box.type);
  if (!allowedTypes) return;
  for (const child of readBoxes(box.payload)) {
    if (allowedTypes.includes(child.type)) sanitizeBox(child);
    else overwriteAsFreeBox(child.bytes);
  }
}

function readReferencedIds({ payload }: IsoBox): number[] {
  return Array.from({ length: Math.floor(payload.length / 4) }, (_, index) =>
    readUint(payload, index * 4, 4),
  );
}

/** Shrinks the tref box, because a free box inside it would read as a reference to track 0. */
function removeDanglingReferences(track: Track, retainedIds: number[]): void {
  const box = findBox(track.box.payload, 'tref');
  if (!box) return;
  const references = readBoxes(box.payload);
  const validReferences = references.filter((reference) =>
    readReferencedIds(reference).every((id) => retainedIds.includes(id)),
  );
  if (validReferences.length === references.length) return;

  const payload = validReferences.flatMap((reference) => [...reference.bytes]);
  const byteCount = payload.length > 0 ? BOX_HEADER_LENGTH + payload.length : 0;
  box.bytes.set([...encodeBoxHeader('tref', byteCount), ...payload]);
  overwriteAsFreeBox(box.bytes.subarray(byteCount));
}

function clearEncoderNames(track: Track): void {
  for (const { payload } of track.sampleEntries) {
    payload.fill(0, ...VISUAL_ENTRY_VENDOR_RANGE).fill(0, ...COMPRESSOR_NAME_RANGE);
  }
}

/** The movie is as long as its longest track, which may have been a removed one. */
function shortenMovieDuration(movie: IsoBox, retainedTracks: Track[]): void {
  const durations = retainedTracks.map(({ box }) => {
    const trackHeader = requireBox(box.payload, 'tkhd');
    const length = getTimeFieldLength(trackHeader);
    return readUint(trackHeader.payload, 12 + 2 * length, length);
  });
  const header = requireBox(movie.payload, 'mvhd');
  const fieldLength = getTimeFieldLength(header);
  const fieldOffset = 8 + 2 * fieldLength;
  const duration = Math.max(0, ...durations);
  if (duration > 0 && duration < readUint(header.payload, fieldOffset, fieldLength)) {
    writeUint(header.payload, fieldOffset, fieldLength, duration);
  }
}

/** Makes the data offsets count from the moof box, so that they survive a preceding traf's removal. */
function rebaseTrackFragment({ box, runs, trackId }: TrackFragment, moofOffset: number): void {
  const header = requireBox(box.payload, 'tfhd');
  writeUint(header.payload, 1, 3, readFlags(header) | TFHD_BASE_IS_MOOF);
  runs.forEach((run, index) => {
    if (readFlags(run.box) & TRUN_DATA_OFFSET) writeUint(run.box.payload, 8, 4, run.offset - moofOffset);
    else if (index === 0) {
      throw new AppError('unsupported-codec', `A fragment of track ${trackId} has no data offset to rebase`);
    }
  });
}

function sanitizeFragment({ box, trackFragments }: MovieFragment, retainedIds: number[]): void {
  let followsRemovedTrack = false;
  for (const trackFragment of trackFragments) {
    if (!retainedIds.includes(trackFragment.trackId)) {
      overwriteAsFreeBox(trackFragment.box.bytes);
      followsRemovedTrack = true;
    } else if (followsRemovedTrack && trackFragment.hasChainedBase) {
      rebaseTrackFragment(trackFragment, box.offset);
    }
  }
  sanitizeBox(box);
}

/**
 * Edits the loaded moov and moof boxes of `container`, in memory and at their length, so that they
 * hold only what playing `retainedTracks` needs.
 */
export function sanitizeIndexBoxes(
  { movie, tracks, fragments }: VideoContainer,
  retainedTracks: Track[],
): void {
  const retainedIds = retainedTracks.map(({ id }) => id);
  for (const track of tracks) {
    if (retainedTracks.includes(track)) removeDanglingReferences(track, retainedIds);
    else overwriteAsFreeBox(track.box.bytes);
  }
  retainedTracks.filter(isVideoTrack).forEach(clearEncoderNames);

  const movieExtends = findBox(movie.payload, 'mvex');
  for (const defaults of movieExtends ? listBoxes(movieExtends.payload, 'trex') : []) {
    if (!retainedIds.includes(readUint(defaults.payload, 4, 4))) overwriteAsFreeBox(defaults.bytes);
  }
  if (retainedTracks.length < tracks.length) shortenMovieDuration(movie, retainedTracks);
  sanitizeBox(movie);
  for (const fragment of fragments) sanitizeFragment(fragment, retainedIds);
}
