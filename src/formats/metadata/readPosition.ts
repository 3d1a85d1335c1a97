import type { ExpandedTags } from 'exifreader';

import type { Coordinates } from '@/domain/metadata';

import { parseXmpCoordinate } from './parseXmpCoordinate';

function toCoordinates(latitude = NaN, longitude = NaN): Coordinates | null {
  const isInRange = Math.abs(latitude) <= 90 && Math.abs(longitude) <= 180;
  return isInRange && (latitude !== 0 || longitude !== 0) ? { latitude, longitude } : null;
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
