import type { MetadataGroupId } from '@/domain/metadata';

const TECHNICAL_TAG_NAMES = [
  ...['ImageWidth', 'ImageLength', 'PixelXDimension', 'PixelYDimension', 'Orientation', 'SubfileType'],
  ...['XResolution', 'YResolution', 'ResolutionUnit', 'ExifVersion', 'FlashpixVersion'],
  ...[
    'BitsPerSample',
    'SamplesPerPixel',
    'ExtraSamples',
    'SampleFormat',
    'SMinSampleValue',
    'SMaxSampleValue',
  ],
  ...[
    'Compression',
    'Predictor',
    'FillOrder',
    'PlanarConfiguration',
    'RowsPerStrip',
    'TileWidth',
    'TileLength',
  ],
  ...['T4Options', 'T6Options', 'CompressedBitsPerPixel', 'InteroperabilityIndex', 'InteroperabilityVersion'],
  ...['PhotometricInterpretation', 'ColorSpace', 'ComponentsConfiguration', 'WhitePoint', 'Gamma', 'InkSet'],
  ...['PrimaryChromaticities', 'TransferFunction', 'ReferenceBlackWhite'],
  // Cameras without a receiver write it too, so it is no evidence of a location.
  'GPSVersionID',
  ...['YCbCrCoefficients', 'YCbCrSubSampling', 'YCbCrPositioning'],
];

/** File offsets, tables, and blocks whose contents are reported as tags of their own. */
const STRUCTURAL_TAG_PATTERN =
  /IFD Pointer$|^(Strip|Tile)(Offsets|ByteCounts)$|^(ColorMap|JPEGTables|ICC_Profile|ApplicationNotes|IPTC-NAA|_raw|about)$/;

/** The first match decides. */
const GROUP_PATTERNS: [MetadataGroupId, RegExp][] = [
  [
    'location',
    /^gps|(?<!subject)location|city$|country|province|^state$|latitude|longitude|altitude|ContactInfo/i,
  ],
  ['date', /^date|Date|^(OffsetTime|SubSecTime)|^Time Created$|Creation Time$/],
  [
    'camera',
    /^(Make|Model|HostComputer|FNumber|Flash|Contrast|Saturation|Sharpness|GainControl|LightSource)$/,
  ],
  ['camera', /camera|lens|serial|makernote|exposure|aperture|focal|shutter|metering|sensing|sensitivity/i],
  ['camera', /^(ISO|WhiteBalance|BrightnessValue|Scene|Subject(Area|Distance|Location)|DigitalZoom)/],
];

/** Returns null for a tag that is not shown. Only EXIF has technical tags: stripping removes all XMP. */
export function classifyTag(name: string, isExif: boolean): MetadataGroupId | 'technical' | null {
  if (STRUCTURAL_TAG_PATTERN.test(name)) return null;
  if (isExif && TECHNICAL_TAG_NAMES.includes(name)) return 'technical';
  return GROUP_PATTERNS.find(([, pattern]) => pattern.test(name))?.[0] ?? 'other';
}
