import type { Orientation } from './media';

/** In the order that screens list them. */
export const METADATA_GROUP_IDS = ['location', 'camera', 'date', 'other'] as const;

export type MetadataGroupId = (typeof METADATA_GROUP_IDS)[number];

/** `name` is the tag's name in its standard, such as `GPSLatitude`. Neither field is translated. */
export interface MetadataTag {
  name: string;
  value: string;
}

/** Decimal degrees; south and west are negative. */
export interface Coordinates {
  latitude: number;
  longitude: number;
}

export interface MetadataReport {
  /** What stripping removes. All four are empty for a stripped file. */
  groups: Record<MetadataGroupId, MetadataTag[]>;
  /** Tags that stripping keeps, or that only describe the pixels. */
  technicalTags: MetadataTag[];
  coordinates: Coordinates | null;
  /** The GPS position is all zeros, as Android's picker leaves it. The original may still have a location. */
  isLocationRedacted: boolean;
  /** Make and model, such as `Apple iPhone 15 Pro`. */
  cameraName: string | null;
  /** The camera's local time as `YYYY-MM-DDTHH:mm:ss`, without a time zone. */
  capturedAt: string | null;
  colorProfileName: string | null;
  orientation: Orientation;
  /** Stripping removes the gain map, so the photo loses its HDR highlights. */
  hasGainMap: boolean;
  /** Stripping removes the video of a motion photo and the track of an animated HEIC or AVIF. */
  hasMotionVideo: boolean;
}
