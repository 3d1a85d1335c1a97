/** Reads the items of a HEIC or AVIF file (ISO/IEC 23008-12). */
import { AppError } from '@/domain/errors';

import {
  findBox,
  readBoxes,
  readBoxHeader,
  readFourCc,
  readUint,
  requireBox,
  type IsoBox,
} from '../video/isoBoxes';
import { createDamagedError, readRange } from './bytes';

export const FULL_BOX_PREFIX_LENGTH = 4;

export interface HeifItem {
  id: number;
  type: string;
  isHidden: boolean;
  /** The data lies in the `idat` box, not in `mdat`. */
  isInline: boolean;
  extents: Uint8Array[];
  /** In the order in which transformations apply. */
  properties: { box: IsoBox; isEssential: boolean }[];
  references: { type: string; targetIds: number[] }[];
}

export interface HeifFile {
  /** The major brand, then the compatible brands. */
  brands: string[];
  primaryItem: HeifItem;
  items: HeifItem[];
  /** The top-level boxes. */
  boxes: IsoBox[];
}

type ItemsById = Map<number, HeifItem>;

/** Returns the version and flags of a full box, and a function that reads its fields in order. */
function openFullBox({ payload }: IsoBox): {
  version: number;
  flags: number;
  readField(length: number): number;
} {
  let offset = FULL_BOX_PREFIX_LENGTH;
  return {
    version: readUint(payload, 0, 1),
    flags: readUint(payload, 1, 3),
    readField(length) {
      offset += length;
      return readUint(payload, offset - length, length);
    },
  };
}

/** Stops at the first incomplete box: vendors append data that is no box. Extents prove completeness. */
function readTopLevelBoxes(bytes: Uint8Array): IsoBox[] {
  let end = 0;
  let header = readBoxHeader(bytes, bytes.length);
  while (header && end + header.byteCount <= bytes.length) {
    end += header.byteCount;
    header = readBoxHeader(bytes.subarray(end), bytes.length - end);
  }
  return readBoxes(bytes.subarray(0, end));
}

function readItemInfos(iinf: IsoBox): ItemsById {
  const countLength = openFullBox(iinf).version === 0 ? 2 : 4;
  const items: ItemsById = new Map();
  for (const infe of readBoxes(iinf.payload.subarray(FULL_BOX_PREFIX_LENGTH + countLength))) {
    const { version, flags, readField } = openFullBox(infe);
    const idLength = version === 3 ? 4 : 2;
    const id = readField(idLength);
    const type = readFourCc(infe.payload, FULL_BOX_PREFIX_LENGTH + idLength + 2);
    items.set(id, {
      id,
      type,
      isHidden: (flags & 1) === 1,
      isInline: false,
      extents: [],
      properties: [],
      references: [],
    });
  }
  return items;
}

function addExtents(items: ItemsById, iloc: IsoBox, fileBytes: Uint8Array, idat: IsoBox | undefined): void {
  const { version, readField } = openFullBox(iloc);
  const lengths = readField(2);
  const [offsetLength, sizeLength, baseLength] = [lengths >> 12, (lengths >> 8) & 15, (lengths >> 4) & 15];
  const indexLength = version === 0 ? 0 : lengths & 15;
  const idLength = version === 2 ? 4 : 2;
  for (let remainingCount = readField(idLength); remainingCount > 0; remainingCount--) {
    const item = items.get(readField(idLength));
    const constructionMethod = version === 0 ? 0 : readField(2) & 15;
    const source = [fileBytes, idat?.payload][constructionMethod];
    const dataReferenceIndex = readField(2);
    const baseOffset = readField(baseLength);
    const extentCount = readField(2);
    if (extentCount > 1 && sizeLength === 0) throw createDamagedError('Multiple iloc extents have no length');
    for (let extentIndex = 0; extentIndex < extentCount; extentIndex++) {
      readField(indexLength);
      const offset = baseOffset + readField(offsetLength);
      const length = readField(sizeLength);
      if (!item || !source || dataReferenceIndex !== 0) continue;
      // Length 0 means the rest of the source.
      item.extents.push(readRange(source, offset, length || Math.max(0, source.length - offset)));
      item.isInline = source !== fileBytes;
    }
  }
}

function addProperties(items: ItemsById, iprp: IsoBox): void {
  const propertyBoxes = readBoxes(requireBox(iprp.payload, 'ipco').payload);
  for (const ipma of readBoxes(iprp.payload).filter(({ type }) => type === 'ipma')) {
    const { version, flags, readField } = openFullBox(ipma);
    const associationLength = flags & 1 ? 2 : 1;
    const essentialBit = flags & 1 ? 0x8000 : 0x80;
    for (let remainingCount = readField(4); remainingCount > 0; remainingCount--) {
      const item = items.get(readField(version === 0 ? 2 : 4));
      for (let associationCount = readField(1); associationCount > 0; associationCount--) {
        const association = readField(associationLength);
        const box = propertyBoxes[(association & ~essentialBit) - 1];
        if (box) item?.properties.push({ box, isEssential: association >= essentialBit });
      }
    }
  }
}

function addReferences(items: ItemsById, iref: IsoBox): void {
  const idLength = openFullBox(iref).version === 0 ? 2 : 4;
  for (const { type, payload } of readBoxes(iref.payload.subarray(FULL_BOX_PREFIX_LENGTH))) {
    const targetIds = Array.from({ length: readUint(payload, idLength, 2) }, (_, index) =>
      readUint(payload, 2 + (index + 1) * idLength, idLength),
    );
    items.get(readUint(payload, 0, idLength))?.references.push({ type, targetIds });
  }
}

function readBrands({ payload }: IsoBox): string[] {
  const brands = [readFourCc(payload, 0)];
  for (let offset = 8; offset + 4 <= payload.length; offset += 4) brands.push(readFourCc(payload, offset));
  return brands;
}

export function readHeifFile(bytes: Uint8Array): HeifFile {
  const boxes = readTopLevelBoxes(bytes);
  const [ftyp] = boxes;
  const meta = boxes.find(({ type }) => type === 'meta');
  if (!ftyp || !meta) {
    if (boxes.some(({ type }) => type === 'moov')) {
      throw new AppError('unsupported-format', 'The HEIF sequence has no still image');
    }
    throw new AppError('file-truncated', 'The HEIF file has no complete meta box');
  }

  const children = meta.payload.subarray(FULL_BOX_PREFIX_LENGTH);
  const items = readItemInfos(requireBox(children, 'iinf'));
  addExtents(items, requireBox(children, 'iloc'), bytes, findBox(children, 'idat'));
  addProperties(items, requireBox(children, 'iprp'));
  const iref = findBox(children, 'iref');
  if (iref) addReferences(items, iref);

  const pitm = openFullBox(requireBox(children, 'pitm'));
  const primaryItem = items.get(pitm.readField(pitm.version === 0 ? 2 : 4));
  if (!primaryItem) throw createDamagedError('The primary HEIF item is missing');
  return { brands: readBrands(ftyp), primaryItem, items: [...items.values()], boxes };
}

export function getTargetIds(item: HeifItem, referenceType: string): number[] {
  return item.references.filter(({ type }) => type === referenceType).flatMap(({ targetIds }) => targetIds);
}

export function getPropertyPayloads(item: HeifItem, propertyType: string): Uint8Array[] {
  return item.properties.filter(({ box }) => box.type === propertyType).map(({ box }) => box.payload);
}
