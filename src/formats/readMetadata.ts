import type { ExpandedTags } from 'exifreader';

import type { ImageFormat } from '@/domain/fileFormats';
import type { MetadataReport, MetadataTag } from '@/domain/metadata';

import { readExif } from './image/readExif';
import { classifyTag } from './metadata/classifyTag';
import { formatValue, listTags, loadBlockTags, loadTags } from './metadata/loadTags';
import { describeBlock, readContainerExtras, type EmbeddedBlock } from './metadata/readContainerExtras';
import { hasZeroedPosition, readCoordinates } from './metadata/readPosition';
import { readImageHeader } from './readImageHeader';

const CAPTURE_DATE_TAG_NAMES = ['DateTimeOriginal', 'DateTimeDigitized', 'DateCreated', 'CreateDate'];
const DATE_TIME_PATTERN =
  /^([12]\d{3})[:-](0[1-9]|1[0-2])[:-](0[1-9]|[12]\d|3[01])[ T]([0-2]\d:[0-5]\d)(:[0-5]\d)?/;
/** What exifreader makes of zeroed rationals and strings. */
const ZEROED_VALUE_PATTERN = /NaN|^[0:. m]*$/;

function findValue(tags: MetadataTag[], name: string): string | undefined {
  return tags.find((tag) => tag.name === name && tag.value)?.value;
}

function readCameraName(tags: MetadataTag[]): string | null {
  const make = findValue(tags, 'Make');
  const model = findValue(tags, 'Model');
  if (!make || !model) return model ?? make ?? null;
  // The make "NIKON CORPORATION" comes with models such as "NIKON D750".
  const [brand = make] = make.toLowerCase().split(' ');
  return model.toLowerCase().startsWith(brand) ? model : `${make} ${model}`;
}

function readCaptureDate(tags: MetadataTag[]): string | null {
  for (const name of CAPTURE_DATE_TAG_NAMES) {
    const match = DATE_TIME_PATTERN.exec(findValue(tags, name) ?? '');
    if (match) return `${match[1]}-${match[2]}-${match[3]}T${match[4]}${match[5] ?? ':00'}`;
  }
  return null;
}

function listTextTags({ xmp, iptc }: ExpandedTags): MetadataTag[] {
  const xmpTags = listTags(xmp).filter(({ value }) => value);
  const isXmpUnparsed = xmp !== undefined && xmpTags.length === 0;
  return [
    ...(isXmpUnparsed ? [{ name: 'XMP', value: formatValue(xmp._raw ?? '') }] : xmpTags),
    ...listTags(iptc),
  ];
}

/** Describes the EXIF thumbnail, and an EXIF block that has no readable tag, by their size. */
function describeExifBlocks(
  exif: Uint8Array | undefined,
  tags: ExpandedTags,
  format: ImageFormat,
): MetadataTag[] {
  // exifreader takes the second page of a TIFF for a thumbnail.
  if (!exif || format === 'tiff') return [];
  const thumbnail = tags.Thumbnail?.image;
  if (thumbnail) return [describeBlock('Thumbnail', thumbnail)];
  return listTags(tags.exif).length === 0 ? [describeBlock('EXIF', exif)] : [];
}

function listBlockTags(block: EmbeddedBlock, tags: ExpandedTags): MetadataTag[] {
  if (block.kind === 'icc' || block.kind === 'exif') return [];
  const textTags = listTextTags(tags);
  return textTags.length > 0 ? textTags : [describeBlock(block.kind.toUpperCase(), block.bytes)];
}

/** Lists an image's metadata. A malformed metadata block is listed by its size; a malformed image throws. */
export function readMetadata(bytes: Uint8Array): MetadataReport {
  const { format, orientation } = readImageHeader(bytes);
  const extras = readContainerExtras(bytes, format);
  const exif = readExif(bytes);
  const fileTags = loadTags(bytes);
  // The block that stripping and copying see, whatever identifier or encoding the container gave it.
  const exifTags = exif && exif !== bytes ? loadTags(exif) : fileTags;
  const blocks = extras.embeddedBlocks.map((block) => ({ block, tags: loadBlockTags(block) }));
  const sources = [exifTags, fileTags, ...blocks.map(({ tags }) => tags)];

  const coordinates = sources.map(readCoordinates).find(Boolean) ?? null;
  const isLocationRedacted = !coordinates && hasZeroedPosition(exifTags);
  const exifTagList = listTags(exifTags.exif).filter(
    ({ name, value }) => !(isLocationRedacted && name.startsWith('GPS') && ZEROED_VALUE_PATTERN.test(value)),
  );
  const otherTagList = [
    ...listTextTags(fileTags),
    ...blocks.flatMap(({ block, tags }) => listBlockTags(block, tags)),
    ...describeExifBlocks(exif, exifTags, format),
    ...extras.tags.map(({ name, value }) => ({ name, value: formatValue(value) })),
  ];

  const groups: MetadataReport['groups'] = { location: [], camera: [], date: [], other: [] };
  const technicalTags = listTags({
    ...fileTags.file,
    ...fileTags.jfif,
    ...fileTags.pngFile,
    ...fileTags.gif,
  });
  const listedTags = new Set<string>();
  [...exifTagList, ...otherTagList].forEach((tag, index) => {
    const groupId = classifyTag(tag.name, index < exifTagList.length);
    const key = `${tag.name}\0${tag.value}`;
    if (!groupId || !tag.value || listedTags.has(key)) return;
    listedTags.add(key);
    (groupId === 'technical' ? technicalTags : groups[groupId]).push(tag);
  });

  return {
    groups,
    technicalTags,
    coordinates,
    isLocationRedacted,
    cameraName: readCameraName(groups.camera),
    capturedAt: readCaptureDate(groups.date),
    colorProfileName:
      findValue(
        sources.flatMap(({ icc }) => listTags(icc)),
        'ICC Description',
      ) ?? null,
    orientation,
    hasGainMap: extras.hasGainMap,
    hasMotionVideo: extras.hasMotionVideo,
  };
}
