/** Image file directories (IFDs): the structure of both TIFF files and EXIF blocks. */
import {
  assertRange,
  concatBytes,
  createDamagedError,
  encodeAscii,
  encodeUint,
  hasAscii,
  readRange,
  readUint,
} from './bytes';

const IFD_TYPE = { short: 3, long: 4, rational: 5 } as const;

/** Bytes a value, indexed by field type. */
const TYPE_SIZES = [0, 1, 1, 2, 4, 8, 1, 1, 2, 4, 8, 4, 8, 4];
const HEADER_SIZE = 8;
const ENTRY_SIZE = 12;
const INLINE_VALUE_SIZE = 4;

export interface IfdEntry {
  tag: number;
  type: number;
  /** In the byte order of the file. */
  value: Uint8Array;
}

export interface Ifd {
  isLittleEndian: boolean;
  entries: IfdEntry[];
  /** Tags whose value lies beyond the end of the data. They are not in `entries`. */
  truncatedTags: number[];
  /** Offset of the next directory's offset. */
  linkOffset: number;
}

export interface IfdDraft {
  entries: IfdEntry[];
  /** Sub-directories, each referenced by an offset under `tag`. */
  children?: { tag: number; entries: IfdEntry[] }[];
  /** Strips or tiles, referenced by offsets and byte counts under the two tags. */
  pixelData?: { offsetsTag: number; byteCountsTag: number; blocks: Uint8Array[] };
}

export function readIfd(bytes: Uint8Array, offset: number): Ifd {
  const isLittleEndian = hasAscii(bytes, 'II');
  const linkOffset = offset + 2 + readUint(bytes, offset, 2, isLittleEndian) * ENTRY_SIZE;
  assertRange(bytes, linkOffset, 0);
  const ifd: Ifd = { isLittleEndian, entries: [], truncatedTags: [], linkOffset };
  const seenTags = new Set<number>();
  for (let entryOffset = offset + 2; entryOffset < linkOffset; entryOffset += ENTRY_SIZE) {
    const tag = readUint(bytes, entryOffset, 2, isLittleEndian);
    const type = readUint(bytes, entryOffset + 2, 2, isLittleEndian);
    const length = (TYPE_SIZES[type] ?? 0) * readUint(bytes, entryOffset + 4, 4, isLittleEndian);
    if (length === 0 || seenTags.has(tag)) continue;
    seenTags.add(tag);
    const valueOffset =
      length > INLINE_VALUE_SIZE ? readUint(bytes, entryOffset + 8, 4, isLittleEndian) : entryOffset + 8;
    if (valueOffset + length > bytes.length) ifd.truncatedTags.push(tag);
    else ifd.entries.push({ tag, type, value: readRange(bytes, valueOffset, length) });
  }
  return ifd;
}

export function readFirstIfd(bytes: Uint8Array): Ifd {
  if (!hasAscii(bytes, 'II*\0') && !hasAscii(bytes, 'MM\0*')) throw createDamagedError('No TIFF header');
  return readIfd(bytes, readUint(bytes, 4, 4, hasAscii(bytes, 'II')));
}

export function findEntry(ifd: Ifd, tag: number): IfdEntry | undefined {
  return ifd.entries.find((entry) => entry.tag === tag);
}

/** Returns the unsigned integers of `tag`, or an empty array if it is absent. */
export function readNumbers(ifd: Ifd, tag: number): number[] {
  const entry = findEntry(ifd, tag);
  if (!entry) return [];
  const size = TYPE_SIZES[entry.type] ?? 1;
  return Array.from({ length: entry.value.length / size }, (_, index) =>
    readUint(entry.value, index * size, size, ifd.isLittleEndian),
  );
}

export function readNumber(ifd: Ifd, tag: number): number | undefined {
  const entry = findEntry(ifd, tag);
  return entry && readUint(entry.value, 0, TYPE_SIZES[entry.type] ?? 1, ifd.isLittleEndian);
}

/** A rational takes two of `values`: numerator and denominator. */
export function createEntry(
  tag: number,
  type: keyof typeof IFD_TYPE,
  values: number[],
  isLittleEndian: boolean,
): IfdEntry {
  const size = type === 'short' ? 2 : 4;
  const value = concatBytes(values.map((number) => encodeUint(number, size, isLittleEndian)));
  return { tag, type: IFD_TYPE[type], value };
}

/** Serializes a TIFF structure with `drafts` as its directory chain. Returns its parts, uncopied. */
export function writeIfds(drafts: IfdDraft[], isLittleEndian: boolean): Uint8Array[] {
  let link = new Uint8Array(4);
  const parts = [encodeAscii(isLittleEndian ? 'II*\0' : 'MM\0*'), link];
  let length = HEADER_SIZE;

  /** Returns the offset of `part`. TIFF requires offsets to be even. */
  function appendPart(part: Uint8Array): number {
    const offset = length;
    parts.push(part);
    if (part.length % 2 === 1) parts.push(new Uint8Array(1));
    length += part.length + (part.length % 2);
    return offset;
  }

  function encodeEntry({ tag, type, value }: IfdEntry): Uint8Array {
    const entry = new Uint8Array(ENTRY_SIZE);
    entry.set(encodeUint(tag, 2, isLittleEndian));
    entry.set(encodeUint(type, 2, isLittleEndian), 2);
    entry.set(encodeUint(value.length / (TYPE_SIZES[type] ?? 1), 4, isLittleEndian), 4);
    entry.set(value.length > INLINE_VALUE_SIZE ? encodeUint(appendPart(value), 4, isLittleEndian) : value, 8);
    return entry;
  }

  /** Appends what the directory refers to, then the directory, and returns the directory's offset. */
  function appendDirectory({ entries, children = [], pixelData }: IfdDraft): number {
    const allEntries = [...entries];
    if (pixelData) {
      const { offsetsTag, byteCountsTag, blocks } = pixelData;
      allEntries.push(
        createEntry(offsetsTag, 'long', blocks.map(appendPart), isLittleEndian),
        createEntry(
          byteCountsTag,
          'long',
          blocks.map((block) => block.length),
          isLittleEndian,
        ),
      );
    }
    for (const child of children) {
      allEntries.push(createEntry(child.tag, 'long', [appendDirectory(child)], isLittleEndian));
      appendPart(new Uint8Array(4));
    }
    const table = allEntries.sort((first, second) => first.tag - second.tag).map(encodeEntry);
    return appendPart(concatBytes([encodeUint(table.length, 2, isLittleEndian), ...table]));
  }

  for (const draft of drafts) {
    link.set(encodeUint(appendDirectory(draft), 4, isLittleEndian));
    link = new Uint8Array(4);
    appendPart(link);
  }
  return parts;
}
