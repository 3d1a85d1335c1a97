import { AppError } from '@/domain/errors';
import type { Size } from '@/domain/geometry';
import type { Orientation } from '@/domain/media';

import { findBox, readUint } from '../video/isoBoxes';
import {
  concatBytes,
  concatIfChanged,
  createDamagedError,
  encodeAscii,
  encodeUint,
  hasAscii,
  sumLengths,
} from './bytes';
import { EXIF_IDENTIFIER, readIfWellFormed, removeExifIdentifier } from './exif';
import {
  FULL_BOX_PREFIX_LENGTH,
  getPropertyPayloads,
  getTargetIds,
  readHeifFile,
  type HeifFile,
  type HeifItem,
} from './heifItems';
import { isHdrTransfer, type StoredImage } from './storedImage';
import { writeHeifFile } from './writeHeifFile';

const ALPHA_URNS = ['urn:mpeg:hevc:2015:auxid:1\0', 'urn:mpeg:mpegB:cicp:systems:auxiliary:alpha'];
const IMAGE_ITEM_TYPES = ['hvc1', 'av01', 'grid', 'iden', 'iovl', 'tmap'];
const DISPLAY_REFERENCE_TYPES = ['dimg', 'auxl', 'prem'];
const DISPLAY_PROPERTY_TYPES = [
  ...['hvcC', 'av1C', 'a1op', 'a1lx', 'lsel', 'pixi', 'auxC'],
  ...['ispe', 'clap', 'irot', 'imir', 'pasp'],
  ...['colr', 'clli', 'mdcv', 'cclv', 'amve'],
];
/** Brands that promise a gain map or an image sequence, neither of which stripping keeps. */
const REMOVED_BRANDS = ['tmap', 'msf1', 'iso8', 'avio'];
const STILL_BRANDS_BY_SEQUENCE_BRAND: Record<string, string> = { avis: 'avif', hevc: 'heic', hevx: 'heix' };

/** Each table maps an orientation to the one that results from a further transformation. */
type OrientationTable = Record<Orientation, Orientation>;
const AFTER_COUNTERCLOCKWISE_TURN: OrientationTable = { 1: 8, 2: 5, 3: 6, 4: 7, 5: 4, 6: 1, 7: 2, 8: 3 };
const AFTER_TOP_BOTTOM_MIRROR: OrientationTable = { 1: 4, 2: 3, 3: 2, 4: 1, 5: 8, 6: 7, 7: 6, 8: 5 };
const AFTER_LEFT_RIGHT_MIRROR: OrientationTable = { 1: 2, 2: 1, 3: 4, 4: 3, 5: 6, 6: 5, 7: 8, 8: 7 };

/** Applies the transformative properties in order. HEIF decoders ignore the EXIF orientation. */
function readGeometry(item: HeifItem): Size & { orientation: Orientation } {
  const [extent] = getPropertyPayloads(item, 'ispe');
  if (!extent) throw createDamagedError('The primary HEIF item has no ispe property');
  let size = { width: readUint(extent, 4, 4), height: readUint(extent, 8, 4) };
  let orientation: Orientation = 1;
  for (const { type, payload } of item.properties.map(({ box }) => box)) {
    if (type === 'clap') {
      const width = Math.round(readUint(payload, 0, 4) / readUint(payload, 4, 4));
      const height = Math.round(readUint(payload, 8, 4) / readUint(payload, 12, 4));
      const crop = orientation >= 5 ? { width: height, height: width } : { width, height };
      size = { width: Math.min(size.width, crop.width), height: Math.min(size.height, crop.height) };
    } else if (type === 'irot') {
      for (let turnCount = readUint(payload, 0, 1) & 3; turnCount > 0; turnCount--) {
        orientation = AFTER_COUNTERCLOCKWISE_TURN[orientation];
      }
    } else if (type === 'imir') {
      const table = readUint(payload, 0, 1) & 1 ? AFTER_LEFT_RIGHT_MIRROR : AFTER_TOP_BOTTOM_MIRROR;
      orientation = table[orientation];
    }
  }
  return { ...size, orientation };
}

function isAlphaItem(item: HeifItem): boolean {
  return getPropertyPayloads(item, 'auxC').some((payload) =>
    ALPHA_URNS.some((urn) => hasAscii(payload, urn, FULL_BOX_PREFIX_LENGTH)),
  );
}

/** Returns the primary item with its tiles and alpha planes, in file order. */
export function selectDisplayItems({ primaryItem, items }: HeifFile): HeifItem[] {
  const itemsById = new Map(items.map((item) => [item.id, item]));
  const alphaItems = items.filter(isAlphaItem);
  // Iterating a Set also visits the members that the loop adds.
  const displayItems = new Set([primaryItem]);
  for (const item of displayItems) {
    if (item.extents.length === 0 && item.type !== 'iden')
      throw createDamagedError(`HEIF item ${item.id} has no data`);
    for (const id of getTargetIds(item, 'dimg')) {
      const inputItem = itemsById.get(id);
      if (!inputItem) throw createDamagedError(`HEIF item ${id} is missing`);
      displayItems.add(inputItem);
    }
    for (const alphaItem of alphaItems) {
      if (getTargetIds(alphaItem, 'auxl').includes(item.id)) displayItems.add(alphaItem);
    }
  }
  return items.filter((item) => displayItems.has(item));
}

function countFrames({ boxes }: HeifFile): number {
  const moov = boxes.find(({ type }) => type === 'moov');
  const sampleSizes = moov && findBox(moov.payload, 'trak', 'mdia', 'minf', 'stbl', 'stsz');
  return sampleSizes ? Math.max(1, readUint(sampleSizes.payload, 8, 4)) : 1;
}

export function readHeifHeader(bytes: Uint8Array): StoredImage {
  const file = readHeifFile(bytes);
  const items = selectDisplayItems(file);
  return {
    ...readGeometry(file.primaryItem),
    hasAlphaChannel: items.some(isAlphaItem),
    isHdr: items
      .flatMap((item) => getPropertyPayloads(item, 'colr'))
      .some((payload) => hasAscii(payload, 'nclx') && isHdrTransfer(readUint(payload, 6, 2))),
    frameCount: countFrames(file),
  };
}

function stripItem(item: HeifItem): HeifItem {
  if (!IMAGE_ITEM_TYPES.includes(item.type)) {
    throw new AppError('unsupported-format', `HEIF item type ${item.type} may hold metadata of its own`);
  }
  const properties = item.properties.filter(({ box }) => DISPLAY_PROPERTY_TYPES.includes(box.type));
  const unknownProperty = item.properties.find(
    (property) => property.isEssential && !properties.includes(property),
  );
  if (unknownProperty) {
    throw new AppError(
      'unsupported-format',
      `Essential HEIF property ${unknownProperty.box.type} is unknown`,
    );
  }
  return {
    ...item,
    properties,
    references: item.references.filter(({ type }) => DISPLAY_REFERENCE_TYPES.includes(type)),
  };
}

function selectStillBrands([majorBrand = '', ...compatibleBrands]: string[]): string[] {
  const toStillBrand = (brand: string): string => STILL_BRANDS_BY_SEQUENCE_BRAND[brand] ?? brand;
  return [
    REMOVED_BRANDS.includes(majorBrand) ? 'mif1' : toStillBrand(majorBrand),
    ...new Set(compatibleBrands.filter((brand) => !REMOVED_BRANDS.includes(brand)).map(toStillBrand)),
  ];
}

/** Thumbnails, depth maps, gain maps and sequence tracks go with the metadata: each is another picture. */
export function stripHeif(bytes: Uint8Array): Uint8Array {
  const file = readHeifFile(bytes);
  const items = selectDisplayItems(file).map(stripItem);
  if (sumLengths(items.flatMap(({ extents }) => extents)) > bytes.length)
    throw createDamagedError('The HEIF extents overlap');
  return concatIfChanged(bytes, writeHeifFile({ ...file, brands: selectStillBrands(file.brands), items }));
}

export function readHeifExif(bytes: Uint8Array): Uint8Array | undefined {
  const { items, primaryItem } = readHeifFile(bytes);
  const exifItems = items.filter(({ type }) => type === 'Exif');
  const item =
    exifItems.find((candidate) => getTargetIds(candidate, 'cdsc').includes(primaryItem.id)) ?? exifItems[0];
  if (!item) return undefined;
  // The item starts with the offset of the TIFF header.
  const data = concatBytes(item.extents);
  return readIfWellFormed(() => removeExifIdentifier(data.subarray(4 + readUint(data, 0, 4))));
}

/** `bytes` is a stripped file. */
export function writeHeifExif(bytes: Uint8Array, exif: Uint8Array): Uint8Array {
  const file = readHeifFile(bytes);
  const exifItem: HeifItem = {
    // No image has id 0, and the writer renumbers all items.
    id: 0,
    type: 'Exif',
    isHidden: true,
    isInline: false,
    extents: [encodeUint(EXIF_IDENTIFIER.length, 4), encodeAscii(EXIF_IDENTIFIER), exif],
    properties: [],
    references: [{ type: 'cdsc', targetIds: [file.primaryItem.id] }],
  };
  return concatBytes(writeHeifFile({ ...file, items: [...selectDisplayItems(file), exifItem] }));
}
