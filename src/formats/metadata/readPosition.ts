import type { ExpandedTags } from 'exifreader';

import type { Coordinates } from '@/domain/metadata';

/** Degrees, then optionally minutes and seconds, then a hemisphere: `48,51.5N`. */
const XMP_COORDINATE_PATTERN = /^(-?[\d.]+)(?:,([\d.]+))?(?:,([\d.]+))?([NSEW])?$/;

function toCoordinates(latitude = NaN, longitude = NaN): Coordinates | null {
  const isInRange = Math.abs(latitude) <= 90 && Math.abs(longitude) <= 180;
  return isInRange && (latitude !== 0 || longitude !== 0) ? { latitude, longitude } : null;
}

function parseXmpCoordinate(value: unknown): number {
  const [, degrees, minutes = 0, seconds = 0, hemisphere] = XMP_COORDINATE_PATTERN.exec(String(value)) ?? [];
  const magnitude = Number(degrees) + Number(minutes) / 60 + Number(seconds) / 3600;
  return hemisphere === 'S' || hemisphere === 'W' ? -magnitude : magnitude;
}

export function readCoordinates({ gps, xmp }: ExpandedTags): Coordinates | null {
  return (
    toCoordinates(gps?.Latitude, gps?.Longitude) ??
    toCoordinates(parseXmpCoordinate(xmp?.GPSLatitude?.value), parseXmpCoordinate(xmp?.GPSLongitude?.value))
  );
}

/** Android overwrites the values with zeros, denominators included, and leaves the tags. */
export function hasZeroedPosition({ exif, gps }: ExpandedTags): boolean {
  return exif?.GPSLatitude !== undefined && !gps?.Latitude && !gps?.Longitude;
}
