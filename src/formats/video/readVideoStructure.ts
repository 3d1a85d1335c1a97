import type { FileHandle } from '@/domain/device/storage';
import type { Size } from '@/domain/geometry';
import { sumByteCounts } from '@/domain/lists';
import type { VideoInfo } from '@/domain/media';

import { isHdrTransfer } from '../image/storedImage';
import {
  assertIntact,
  findBox,
  getTimeFieldLength,
  readInt32,
  readUint,
  requireBox,
  type IsoBox,
} from './isoBoxes';
import { readVideoContainer, type VideoContainer } from './videoContainer';
import { isAudioTrack, isMediaTrack, isVideoTrack, readTimescale, type Track } from './videoTracks';

const VISUAL_ENTRY_FIELDS_LENGTH = 78;
const H264_ENTRY_TYPES = ['avc1', 'avc3'];
/** Sample entries of GoPro, Google, DJI and Sony telemetry, and Apple's timed location key. */
const TELEMETRY_PATTERN = /gpmd|camm|djmd|rtmd|location/;

/** Without a video track, the size, frame rate and bitrate are 0. */
export interface VideoStructure extends VideoInfo {
  hasVideo: boolean;
  isH264: boolean;
  /** The duration of the video track alone; the audio track may run longer. */
  videoDurationMs: number;
  /** The file has timed telemetry that can hold a GPS route. */
  hasLocationTrack: boolean;
}

type VideoTrackInfo = Omit<VideoInfo, 'durationMs' | 'hasAudio'>;

const EMPTY_VIDEO_TRACK_INFO: VideoTrackInfo = {
  width: 0,
  height: 0,
  frameRate: 0,
  videoBitrate: 0,
  isHdr: false,
};

function hasSamples(track: Track): boolean {
  return track.chunks.some((chunk) => chunk.sampleCount > 0);
}

/** The track header's own width and height are ignored: editors leave stale values there. */
function readDisplaySize(track: Track, sampleEntry: IsoBox): Size {
  const width = readUint(sampleEntry.payload, 24, 2);
  const height = readUint(sampleEntry.payload, 26, 2);
  assertIntact(width > 0 && height > 0, `Track ${track.id} has size ${width} × ${height}`);
  const header = requireBox(track.box.payload, 'tkhd');
  const matrixOffset = 28 + 3 * getTimeFieldLength(header);
  const cosine = readInt32(header.payload, matrixOffset);
  const sine = readInt32(header.payload, matrixOffset + 4);
  return Math.abs(sine) > Math.abs(cosine) ? { width: height, height: width } : { width, height };
}

function hasHdrTransfer(sampleEntry: IsoBox): boolean {
  const color = findBox(sampleEntry.payload.subarray(VISUAL_ENTRY_FIELDS_LENGTH), 'colr');
  return color !== undefined && isHdrTransfer(readUint(color.payload, 6, 2));
}

function readVideoTrackInfo(track: Track): VideoTrackInfo {
  const [sampleEntry] = track.sampleEntries;
  assertIntact(sampleEntry, `Track ${track.id} has no sample entry`);
  // A single frame may declare no duration.
  const seconds = Math.max(1, track.sampleDuration) / track.timescale;
  return {
    ...readDisplaySize(track, sampleEntry),
    frameRate: track.chunks.reduce((sum, chunk) => sum + chunk.sampleCount, 0) / seconds,
    videoBitrate: Math.round((8 * sumByteCounts(track.chunks)) / seconds),
    isHdr: hasHdrTransfer(sampleEntry),
  };
}

/** Returns the presented duration in movie timescale units, or 0 without an edit list. */
function sumEditDurations(track: Track): number {
  const editList = findBox(track.box.payload, 'edts', 'elst');
  if (!editList) return 0;
  const fieldLength = getTimeFieldLength(editList);
  const editCount = readUint(editList.payload, 4, 4);
  let duration = 0;
  for (let index = 0; index < editCount; index++) {
    duration += readUint(editList.payload, 8 + index * (2 * fieldLength + 4), fieldLength);
  }
  return duration;
}

function getTrackDurationMs(track: Track, { movie, fragments }: VideoContainer): number {
  // The edit list of a fragmented file was written before its length was known.
  const editDuration = fragments.length === 0 ? sumEditDurations(track) : 0;
  const seconds =
    editDuration > 0
      ? editDuration / readTimescale(requireBox(movie.payload, 'mvhd'))
      : track.sampleDuration / track.timescale;
  return Math.round(seconds * 1000);
}

export function hasLocationTrack({ movie, tracks }: VideoContainer): boolean {
  const sampleEntries = tracks
    .filter((track) => !isMediaTrack(track))
    .flatMap((track) => track.sampleEntries);
  return (
    sampleEntries.some((entry) => TELEMETRY_PATTERN.test(new TextDecoder().decode(entry.bytes))) ||
    // Dashboard cameras index their GPS records in this box instead of a track.
    findBox(movie.payload, 'gps ') !== undefined
  );
}

/** Describes an MP4 or MOV file from its index alone. Throws `file-truncated` or `file-damaged`. */
export function readVideoStructure(handle: FileHandle): VideoStructure {
  const container = readVideoContainer(handle);
  const mediaTracks = container.tracks.filter((track) => isMediaTrack(track) && hasSamples(track));
  const videoTrack = mediaTracks.find(isVideoTrack);
  return {
    ...(videoTrack ? readVideoTrackInfo(videoTrack) : EMPTY_VIDEO_TRACK_INFO),
    durationMs: Math.max(0, ...mediaTracks.map((track) => getTrackDurationMs(track, container))),
    videoDurationMs: videoTrack ? getTrackDurationMs(videoTrack, container) : 0,
    hasVideo: videoTrack !== undefined,
    isH264: H264_ENTRY_TYPES.includes(videoTrack?.sampleEntries[0]?.type ?? ''),
    hasAudio: mediaTracks.some(isAudioTrack),
    hasLocationTrack: hasLocationTrack(container),
  };
}
