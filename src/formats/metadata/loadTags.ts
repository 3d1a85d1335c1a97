import { DOMParser, onErrorStopParsing } from '@xmldom/xmldom';
import { load, type ExpandedTags } from 'exifreader';

import type { MetadataTag } from '@/domain/metadata';

import { concatBytes } from '../image/bytes';
import { writeIfds } from '../image/ifd';
import type { EmbeddedBlock } from './readContainerExtras';

const MAX_VALUE_LENGTH = 500;
const BYTE_TYPE = 1;
const TIFF_TAGS_BY_BLOCK_KIND: Record<string, number> = { xmp: 700, iptc: 33723, icc: 34675 };

/** Returns no tags for metadata that exifreader cannot parse. */
export function loadTags(bytes: Uint8Array): ExpandedTags {
  try {
    return load(bytes, { expanded: true, domParser: new DOMParser({ onError: onErrorStopParsing }) });
  } catch {
    return {};
  }
}

/** exifreader reads only whole files, so the block is wrapped in a TIFF directory. */
export function loadBlockTags({ kind, bytes }: EmbeddedBlock): ExpandedTags {
  const tag = TIFF_TAGS_BY_BLOCK_KIND[kind];
  if (!tag) return {};
  return loadTags(concatBytes(writeIfds([{ entries: [{ tag, type: BYTE_TYPE, value: bytes }] }], false)));
}

/** Removes control characters and shortens long values, which are encoded binary data in practice. */
export function formatValue(value: string): string {
  const text = value
    .slice(0, MAX_VALUE_LENGTH)
    .replace(/[\0-\x1f]+/g, ' ')
    .trim();
  return value.length > MAX_VALUE_LENGTH && text ? `${text}…` : text;
}

function describeTag(tag: unknown): string {
  if (Array.isArray(tag)) return tag.map(describeTag).join(', ');
  if (typeof tag !== 'object' || tag === null || !('description' in tag)) return '';
  // exifreader has no description for some valid values, such as GPSVersionID 2.3.0.0.
  if (tag.description === 'Unknown' && 'value' in tag) return [tag.value].flat().join('.');
  return String(tag.description ?? '');
}

/** Flattens one of exifreader's groups, such as `exif` or `xmp`. */
export function listTags(group: object | undefined): MetadataTag[] {
  return Object.entries(group ?? {}).map(([name, tag]) => ({ name, value: formatValue(describeTag(tag)) }));
}
