import type { FileHandle } from '@/domain/device/storage';

import { parseXmpCoordinate } from '../metadata/parseXmpCoordinate';
import { getTimeFieldLength, readBoxes, readUint, requireBox, type IsoBox } from './isoBoxes';
import { hasLocationTrack } from './readVideoStructure';
import { loadFileBox, readVideoContainer, type VideoContainer } from './videoContainer';
import { readTags, type VideoTag } from './videoTags';
import { isMediaTrack } from './videoTracks';

/** `zeroed` is a location tag that holds 0, 0: a camera without a fix, or a picker that redacted it. */
export type VideoLocation =
  { status: 'absent' } | { status: 'zeroed' } | { status: 'present'; latitude: number; longitude: number };

export interface VideoMetadata {
  location: VideoLocation;
  /** The file has timed telemetry that can hold a GPS route, whatever `location` says. */
  hasLocationTrack: boolean;
  /** Make and model, for example `Apple iPhone 15 Pro`. */
  camera: string | null;
  /** The time of recording, in milliseconds since 1970. */
  recordedAtMs: number | null;
  /** Every tag that the fields above do not show. */
  otherTags: VideoTag[];
  /** Tracks other than audio and video: timed metadata, timecode, subtitles. */
  dataTrackCount: number;
}

const METADATA_BOX_TYPES = ['udta', 'meta', 'uuid'];
const MAX_METADATA_BOX_BYTE_COUNT = 4_000_000;
const SECONDS_FROM_1904_TO_1970 = 2_082_844_800;

const ISO_6709_NAME = /^(©xyz|loci|location(-\w+)?|.*\.location\.ISO6709)$/;
const XMP_LATITUDE_NAME = /:GPSLatitude$/;
const XMP_LONGITUDE_NAME = /:GPSLongitude$/;
const MAKE_NAME = /^(©mak|tiff:Make|com\.apple\.quicktime\.make|com\.android\.manufacturer)$/;
const MODEL_NAME = /^(©mod|©mdl|tiff:Model|com\.apple\.quicktime\.model|com\.android\.model)$/;
const DATE_NAME = /^(©day|com\.apple\.quicktime\.creationdate)$/;

function readAllTags(handle: FileHandle, { fileBoxes, movie, tracks }: VideoContainer): VideoTag[] {
  const isMetadataBox = ({ type }: { type: string }): boolean => METADATA_BOX_TYPES.includes(type);
  const nestedBoxes = [movie, ...tracks.map((track) => track.box)].flatMap((box) => readBoxes(box.payload));
  return [
    ...nestedBoxes.filter(isMetadataBox).flatMap(readTags),
    ...fileBoxes
      .filter(isMetadataBox)
      .flatMap((box) =>
        box.byteCount > MAX_METADATA_BOX_BYTE_COUNT
          ? [{ name: box.type, value: null }]
          : readTags(loadFileBox(handle, box)),
      ),
  ];
}

/** Returns latitude and longitude in degrees, for example from `+48.8584+002.2945+035.000/`. */
function parseIso6709(text: string): number[] {
  return /^([+-]\d+(?:\.\d+)?)([+-]\d+(?:\.\d+)?)/.exec(text)?.slice(1).map(Number) ?? [];
}

function findValue(tags: VideoTag[], namePattern: RegExp): string | null {
  return tags.find(({ name, value }) => value !== null && namePattern.test(name))?.value ?? null;
}

function findLocation(tags: VideoTag[]): VideoLocation {
  const locations = [
    ...tags.filter(({ name }) => ISO_6709_NAME.test(name)).map(({ value }) => parseIso6709(value ?? '')),
    [XMP_LATITUDE_NAME, XMP_LONGITUDE_NAME].map((name) => parseXmpCoordinate(findValue(tags, name))),
  ]
    .map(([latitude = NaN, longitude = NaN]) => ({ latitude, longitude }))
    .filter(({ latitude, longitude }) => Math.abs(latitude) <= 90 && Math.abs(longitude) <= 180);
  const location = locations.find(({ latitude, longitude }) => latitude !== 0 || longitude !== 0);
  if (location) return { status: 'present', ...location };
  return { status: locations.length > 0 ? 'zeroed' : 'absent' };
}

function findCamera(tags: VideoTag[]): string | null {
  const make = findValue(tags, MAKE_NAME) ?? '';
  const model = findValue(tags, MODEL_NAME) ?? '';
  return (model.toLowerCase().startsWith(make.toLowerCase()) ? model : `${make} ${model}`.trim()) || null;
}

/** Returns null for anything but a full timestamp; `©day` may hold only a year. */
function parseTimestampMs(text: string | null): number | null {
  if (!text?.includes('T')) return null;
  // Apple writes the zone as +0300, and `Date.parse` requires +03:00.
  return Date.parse(text.replace(/([+-]\d\d)(\d\d)$/, '$1:$2')) || null;
}

function readCreationTimeMs(movie: IsoBox): number | null {
  const header = requireBox(movie.payload, 'mvhd');
  const seconds = readUint(header.payload, 4, getTimeFieldLength(header)) - SECONDS_FROM_1904_TO_1970;
  return seconds > 0 ? seconds * 1000 : null;
}

/** Lists what `stripVideoMetadata` would remove. Throws `file-truncated` or `file-damaged`. */
export function readVideoMetadata(handle: FileHandle): VideoMetadata {
  const container = readVideoContainer(handle);
  const tags = readAllTags(handle, container);
  const location = findLocation(tags);
  const taggedTimeMs = parseTimestampMs(findValue(tags, DATE_NAME));
  const shownNames = [
    MAKE_NAME,
    MODEL_NAME,
    ...(location.status === 'absent' ? [] : [ISO_6709_NAME, XMP_LATITUDE_NAME, XMP_LONGITUDE_NAME]),
    ...(taggedTimeMs === null ? [] : [DATE_NAME]),
  ];
  return {
    location,
    hasLocationTrack: hasLocationTrack(container),
    camera: findCamera(tags),
    // Editing rewrites the movie header's time, so the camera's tag comes first.
    recordedAtMs: taggedTimeMs ?? readCreationTimeMs(container.movie),
    otherTags: tags.filter(({ name }) => !shownNames.some((pattern) => pattern.test(name))),
    dataTrackCount: container.tracks.filter((track) => !isMediaTrack(track)).length,
  };
}
