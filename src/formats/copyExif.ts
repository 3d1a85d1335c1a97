import { AppError } from '@/domain/errors';
import type { ImageFormat } from '@/domain/fileFormats';
import type { ImageHeader } from '@/domain/media';

import { concatBytes, sumLengths } from './image/bytes';
import { ORIENTATION_TAG, readIfWellFormed } from './image/exif';
import { writeHeifExif } from './image/heif';
import {
  createEntry,
  readFirstIfd,
  readIfd,
  readNumber,
  writeIfds,
  type Ifd,
  type IfdEntry,
} from './image/ifd';
import { MAX_JPEG_EXIF_LENGTH, writeJpegExif } from './image/jpeg';
import { writePngExif } from './image/png';
import { readExif } from './image/readExif';
import { writeWebpExif } from './image/webp';
import { readImageHeader } from './readImageHeader';

const EXIF_WRITERS: Partial<Record<ImageFormat, (bytes: Uint8Array, exif: Uint8Array) => Uint8Array>> = {
  jpeg: writeJpegExif,
  png: writePngExif,
  webp: writeWebpExif,
  heic: writeHeifExif,
};

const TAG = {
  photoIfd: 34665,
  gpsIfd: 34853,
  colorSpace: 40961,
  pixelXDimension: 40962,
  pixelYDimension: 40963,
} as const;
const SRGB_COLOR_SPACE = 1;
const MAX_EXIF_LENGTH = 1_000_000;

/** The tags of the first directory that describe the photo. The rest describe the source's encoding. */
const DESCRIPTIVE_TAGS: number[] = Object.values({
  documentName: 269,
  imageDescription: 270,
  make: 271,
  model: 272,
  software: 305,
  dateTime: 306,
  artist: 315,
  hostComputer: 316,
  rating: 18246,
  ratingPercent: 18249,
  copyright: 33432,
  windowsTitle: 40091,
  windowsComment: 40092,
  windowsAuthor: 40093,
  windowsKeywords: 40094,
  windowsSubject: 40095,
});

/** Tags that a conversion invalidates. A maker note has absolute offsets and often a preview image. */
const STALE_PHOTO_TAGS: number[] = Object.values({
  ...TAG,
  compressedBitsPerPixel: 37122,
  subjectArea: 37396,
  makerNote: 37500,
  interoperabilityIfd: 40965,
  subjectLocation: 41492,
  gamma: 42240,
});

interface ExifEntries {
  main: IfdEntry[];
  photo: IfdEntry[];
  gps: IfdEntry[];
}

function readChildEntries(exif: Uint8Array, parent: Ifd, tag: number): IfdEntry[] {
  const offset = readNumber(parent, tag);
  return offset ? (readIfWellFormed(() => readIfd(exif, offset).entries) ?? []) : [];
}

function encodeExif(
  { main, photo, gps }: ExifEntries,
  output: ImageHeader,
  isLittleEndian: boolean,
): Uint8Array[] {
  const [width, height] =
    output.orientation >= 5 ? [output.height, output.width] : [output.width, output.height];
  const photoEntries = [
    ...photo,
    createEntry(TAG.colorSpace, 'short', [SRGB_COLOR_SPACE], isLittleEndian),
    createEntry(TAG.pixelXDimension, 'long', [width], isLittleEndian),
    createEntry(TAG.pixelYDimension, 'long', [height], isLittleEndian),
  ];
  const children = [
    { tag: TAG.photoIfd, entries: photoEntries },
    { tag: TAG.gpsIfd, entries: gps },
  ].filter((child) => child.entries.length > 0);
  const entries = [...main, createEntry(ORIENTATION_TAG, 'short', [output.orientation], isLittleEndian)];
  return writeIfds([{ entries, children }], isLittleEndian);
}

/** Removes the values of the greatest length, which in practice are comments and padding. */
function removeLongestValues({ main, photo, gps }: ExifEntries): ExifEntries {
  const maxLength = [...main, ...photo, ...gps].reduce((max, { value }) => Math.max(max, value.length), 0);
  const isShorter = ({ value }: IfdEntry): boolean => value.length < maxLength;
  return { main: main.filter(isShorter), photo: photo.filter(isShorter), gps: gps.filter(isShorter) };
}

/**
 * Carries the EXIF of `sourceBytes` into `outputBytes`, a stripped sRGB JPG, PNG, WebP or HEIC, with the
 * output's orientation and size and no thumbnail. Returns `outputBytes` itself if there is nothing to carry.
 */
export function copyExif(sourceBytes: Uint8Array, outputBytes: Uint8Array): Uint8Array {
  const exif = readExif(sourceBytes);
  const ifd = exif && readIfWellFormed(() => readFirstIfd(exif));
  if (!exif || !ifd) return outputBytes;
  let entries: ExifEntries = {
    main: ifd.entries.filter(({ tag }) => DESCRIPTIVE_TAGS.includes(tag)),
    photo: readChildEntries(exif, ifd, TAG.photoIfd).filter(({ tag }) => !STALE_PHOTO_TAGS.includes(tag)),
    gps: readChildEntries(exif, ifd, TAG.gpsIfd),
  };
  if (entries.main.length + entries.photo.length + entries.gps.length === 0) return outputBytes;

  const output = readImageHeader(outputBytes);
  const writeExif = EXIF_WRITERS[output.format];
  if (!writeExif) throw new AppError('unsupported-format', `Cannot write EXIF into ${output.format}`);

  const maxLength = output.format === 'jpeg' ? MAX_JPEG_EXIF_LENGTH : MAX_EXIF_LENGTH;
  while (sumLengths(encodeExif(entries, output, ifd.isLittleEndian)) > maxLength) {
    entries = removeLongestValues(entries);
  }
  return writeExif(outputBytes, concatBytes(encodeExif(entries, output, ifd.isLittleEndian)));
}
