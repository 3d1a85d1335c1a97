import { execFileSync } from 'node:child_process';

type Tags = Record<string, string | number>;

/** The camera make and models are fictional. */
export const SUNSET_TAGS: Tags = {
  'EXIF:Make': 'Lumora',
  'EXIF:Model': 'Lumora Phone 8',
  'EXIF:DateTimeOriginal': '2025:09:20 19:12:44',
  'EXIF:OffsetTimeOriginal': '+02:00',
  'EXIF:FNumber': 1.8,
  'EXIF:ExposureTime': '1/240',
  'EXIF:ISO': 64,
  'EXIF:GPSLatitude': 46.5405,
  'EXIF:GPSLatitudeRef': 'N',
  'EXIF:GPSLongitude': 12.1357,
  'EXIF:GPSLongitudeRef': 'E',
};

export const LAKE_TAGS: Tags = {
  'EXIF:Make': 'Lumora',
  'EXIF:Model': 'Lumora X20',
  'EXIF:LensModel': 'Lumora 24-70mm f/2.8',
  'EXIF:DateTimeOriginal': '2025:07:14 08:41:07',
  'EXIF:OffsetTimeOriginal': '-06:00',
  'EXIF:FNumber': 8,
  'EXIF:ExposureTime': '1/320',
  'EXIF:ISO': 100,
  'EXIF:FocalLength': 28,
  'EXIF:GPSLatitude': 51.2481,
  'EXIF:GPSLatitudeRef': 'N',
  'EXIF:GPSLongitude': 115.4969,
  'EXIF:GPSLongitudeRef': 'W',
  'EXIF:GPSAltitude': 1480,
  'EXIF:GPSAltitudeRef': 'Above Sea Level',
  'XMP-photoshop:City': 'Banff',
  'XMP-photoshop:Country': 'Canada',
  'IPTC:City': 'Banff',
  'IPTC:Country-PrimaryLocationName': 'Canada',
};

export function writeTags(filePath: string, tags: Tags): void {
  const assignments = Object.entries(tags).map(([name, value]) => `-${name}=${value}`);
  execFileSync('exiftool', ['-overwrite_original', ...assignments, filePath]);
}
