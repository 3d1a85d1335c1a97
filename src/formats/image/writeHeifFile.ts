import { BOX_HEADER_LENGTH, encodeBoxHeader } from '../video/isoBoxes';
import { createDamagedError, encodeAscii, encodeUint, sumLengths } from './bytes';
import type { HeifFile, HeifItem } from './heifItems';

const MAX_ITEM_COUNT = 0xffff;
const MAX_SHORT_PROPERTY_INDEX = 0x7f;

/** A box as a list of byte arrays, so that nesting copies nothing. */
type Parts = Uint8Array[];

function encodeBox(type: string, payload: Parts): Parts {
  return [encodeBoxHeader(type, BOX_HEADER_LENGTH + sumLengths(payload)), ...payload];
}

function encodeFullBox(type: string, payload: Parts, { version = 0, flags = 0 } = {}): Parts {
  return encodeBox(type, [encodeUint(version, 1), encodeUint(flags, 3), ...payload]);
}

function encodeItemInfos(items: HeifItem[]): Parts {
  // Each entry has protection index 0 before its type and an empty name after it.
  const entries = items.flatMap(({ id, type, isHidden }) =>
    encodeFullBox('infe', [encodeUint(id, 2), encodeAscii(`\0\0${type}\0`)], {
      version: 2,
      flags: Number(isHidden),
    }),
  );
  return encodeFullBox('iinf', [encodeUint(items.length, 2), ...entries]);
}

function encodeReferences(items: HeifItem[]): Parts {
  const references = items.flatMap(({ id, references }) =>
    references.flatMap(({ type, targetIds }) =>
      encodeBox(
        type,
        [id, targetIds.length, ...targetIds].map((value) => encodeUint(value, 2)),
      ),
    ),
  );
  return references.length > 0 ? encodeFullBox('iref', references) : [];
}

function encodeProperties(items: HeifItem[]): Parts {
  const boxes = [...new Set(items.flatMap(({ properties }) => properties.map(({ box }) => box)))];
  const hasLongIndexes = boxes.length > MAX_SHORT_PROPERTY_INDEX;
  const essentialBit = hasLongIndexes ? 0x8000 : 0x80;
  const describedItems = items.filter(({ properties }) => properties.length > 0);
  const associations = describedItems.flatMap(({ id, properties }) => [
    encodeUint(id, 2),
    encodeUint(properties.length, 1),
    ...properties.map(({ box, isEssential }) =>
      encodeUint(boxes.indexOf(box) + 1 + (isEssential ? essentialBit : 0), hasLongIndexes ? 2 : 1),
    ),
  ]);
  return encodeBox('iprp', [
    ...encodeBox(
      'ipco',
      boxes.map((box) => box.bytes),
    ),
    ...encodeFullBox('ipma', [encodeUint(describedItems.length, 4), ...associations], {
      flags: Number(hasLongIndexes),
    }),
  ]);
}

/** Gives each item one extent, with a 32-bit offset and length. */
function encodeLocations(items: HeifItem[], mediaDataOffset: number): Parts {
  const nextOffsets = { idat: 0, mdat: mediaDataOffset };
  const locatedItems = items.filter(({ extents }) => extents.length > 0);
  const locations = locatedItems.flatMap(({ id, isInline, extents }) => {
    const container = isInline ? 'idat' : 'mdat';
    const offset = nextOffsets[container];
    const length = sumLengths(extents);
    nextOffsets[container] += length;
    const [constructionMethod, dataReferenceIndex, extentCount] = [Number(isInline), 0, 1];
    return [
      ...[id, constructionMethod, dataReferenceIndex, extentCount].map((value) => encodeUint(value, 2)),
      encodeUint(offset, 4),
      encodeUint(length, 4),
    ];
  });
  return encodeFullBox('iloc', [Uint8Array.of(0x44, 0), encodeUint(locatedItems.length, 2), ...locations], {
    version: 1,
  });
}

/** Numbers the items from 1, and removes references to items that are not in `items`. */
function renumberItems(items: HeifItem[]): HeifItem[] {
  const newIds = new Map(items.map(({ id }, index) => [id, index + 1]));
  return items.map((item, index) => ({
    ...item,
    id: index + 1,
    references: item.references
      .map(({ type, targetIds }) => ({ type, targetIds: targetIds.flatMap((id) => newIds.get(id) ?? []) }))
      .filter(({ targetIds }) => targetIds.length > 0),
  }));
}

/** Serializes `ftyp`, `meta` and `mdat` from the given items alone, so no other byte of a source survives. */
export function writeHeifFile(file: Omit<HeifFile, 'boxes'>): Parts {
  if (file.items.length > MAX_ITEM_COUNT)
    throw createDamagedError(`${file.items.length} items exceed MAX_ITEM_COUNT`);
  const items = renumberItems(file.items);
  const primaryId = file.items.findIndex(({ id }) => id === file.primaryItem.id) + 1;
  const inlineData = items.flatMap(({ isInline, extents }) => (isInline ? extents : []));
  const mediaData = items.flatMap(({ isInline, extents }) => (isInline ? [] : extents));
  const [majorBrand = '', ...compatibleBrands] = file.brands;

  const encodeHeaders = (mediaDataOffset: number): Parts => [
    ...encodeBox('ftyp', [encodeAscii(majorBrand), new Uint8Array(4), ...compatibleBrands.map(encodeAscii)]),
    ...encodeFullBox('meta', [
      ...encodeFullBox('hdlr', [new Uint8Array(4), encodeAscii('pict'), new Uint8Array(13)]),
      ...encodeFullBox('pitm', [encodeUint(primaryId, 2)]),
      ...encodeLocations(items, mediaDataOffset),
      ...encodeItemInfos(items),
      ...encodeReferences(items),
      ...encodeProperties(items),
      ...(inlineData.length > 0 ? encodeBox('idat', inlineData) : []),
    ]),
  ];
  const mediaDataOffset = sumLengths(encodeHeaders(0)) + BOX_HEADER_LENGTH;
  return [...encodeHeaders(mediaDataOffset), ...encodeBox('mdat', mediaData)];
}
