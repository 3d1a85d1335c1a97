import { DOMParser } from '@xmldom/xmldom';

import { findBox, readBoxes, readFourCc, readInt32, readUint, type IsoBox } from './isoBoxes';

export interface VideoTag {
  /** As the file names it, for example `©xyz` or `com.apple.quicktime.model`. */
  name: string;
  /** Null for binary content. */
  value: string | null;
}

const XMP_UUID = [0xbe7acfcb, 0x97a942e8, 0x9c719994, 0x91e3afac];
const UUID_LENGTH = 16;
const UTF8_DATA_TYPE = 1;
const INTEGER_DATA_TYPES = [21, 22];
const FIXED_POINT_ONE = 0x10000;
/** 3GPP text boxes: version, flags and a language code, then the text. */
const THREE_GPP_TEXT_TYPES = ['titl', 'dscp', 'cprt', 'perf', 'auth', 'gnre', 'albm'];
const PADDING_TYPES = ['free', 'skip', 'wide', '\0\0\0\0'];

function decodeText(bytes: Uint8Array): string {
  const terminatorIndex = bytes.indexOf(0);
  return new TextDecoder().decode(terminatorIndex < 0 ? bytes : bytes.subarray(0, terminatorIndex)).trim();
}

function readXmpTags(bytes: Uint8Array): VideoTag[] {
  const parser = new DOMParser({ onError: () => undefined });
  const elements = Array.from(
    parser.parseFromString(decodeText(bytes), 'text/xml').getElementsByTagName('*'),
  );
  const isProperty = (name: string): boolean => !/^(xmlns|xml|rdf):/.test(name);
  return elements.flatMap((element) => {
    const tags = Array.from(element.attributes, ({ name, value }) => ({ name, value }));
    const descendants = Array.from(element.getElementsByTagName('*'));
    if (descendants.every(({ tagName }) => !isProperty(tagName))) {
      const leaves =
        descendants.length > 0 ? descendants.filter(({ tagName }) => tagName === 'rdf:li') : [element];
      const values = leaves.map((leaf) => leaf.textContent?.trim()).filter(Boolean);
      tags.push({ name: element.tagName, value: values.join(', ') });
    }
    return tags.filter(({ name }) => isProperty(name));
  });
}

function readItemValue(item: IsoBox): string | null {
  const data = findBox(item.payload, 'data');
  if (!data) return null;
  const dataType = readUint(data.payload, 0, 4);
  const content = data.payload.subarray(8);
  if (dataType === UTF8_DATA_TYPE) return decodeText(content);
  return INTEGER_DATA_TYPES.includes(dataType) ? String(readUint(content, 0, content.length)) : null;
}

function readItemListTags(meta: IsoBox): VideoTag[] {
  // QuickTime's meta box lacks the version and flags of the ISO one.
  const children = readUint(meta.payload, 0, 4) === 0 ? meta.payload.subarray(4) : meta.payload;
  const keys = findBox(children, 'keys');
  const keyNames = keys ? readBoxes(keys.payload.subarray(8)).map((key) => decodeText(key.payload)) : [];
  return readBoxes(children).flatMap((child) => {
    if (child.type === 'xml ') return readXmpTags(child.payload.subarray(4));
    if (child.type !== 'ilst') return [];
    // With a keys box, an item's type is the 1-based index of its name.
    return readBoxes(child.payload).map((item) => ({
      name: keyNames[readUint(item.bytes, 4, 4) - 1] ?? item.type,
      value: readItemValue(item),
    }));
  });
}

/** Converts a 3GPP location box to the ISO 6709 text that the other location tags hold. */
function readThreeGppLocation({ payload }: IsoBox): string {
  const longitudeOffset = payload.indexOf(0, 6) + 2;
  return [longitudeOffset + 4, longitudeOffset]
    .map((offset) => readInt32(payload, offset) / FIXED_POINT_ONE)
    .map((degrees) => `${degrees < 0 ? '' : '+'}${degrees.toFixed(5)}`)
    .join('');
}

function readUserDataValue(box: IsoBox): string | null {
  if (box.type === 'loci') return readThreeGppLocation(box);
  if (THREE_GPP_TEXT_TYPES.includes(box.type)) return decodeText(box.payload.subarray(6));
  if (!box.type.startsWith('©')) return null;
  if (readFourCc(box.payload, 4) === 'data') return readItemValue(box);
  return decodeText(box.payload.subarray(4, 4 + readUint(box.payload, 0, 2)));
}

function parseTags(box: IsoBox): VideoTag[] {
  if (PADDING_TYPES.includes(box.type)) return [];
  if (box.type === 'udta') return readBoxes(box.payload).flatMap(readTags);
  if (box.type === 'meta') return readItemListTags(box);
  if (box.type === 'XMP_') return readXmpTags(box.payload);
  if (box.type === 'uuid' && XMP_UUID.every((word, index) => readUint(box.payload, index * 4, 4) === word)) {
    return readXmpTags(box.payload.subarray(UUID_LENGTH));
  }
  return [{ name: box.type, value: readUserDataValue(box) }];
}

/** Lists the tags of a metadata box. A malformed box counts as one binary tag: the video still plays. */
export function readTags(box: IsoBox): VideoTag[] {
  try {
    return parseTags(box).filter(({ value }) => value !== '');
  } catch {
    return [{ name: box.type, value: null }];
  }
}
