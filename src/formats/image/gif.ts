import { concatIfChanged, createDamagedError, readAscii, readRange, readUint } from './bytes';
import type { StoredImage } from './storedImage';

const SCREEN_DESCRIPTOR_END = 13;
const IMAGE_DESCRIPTOR_LENGTH = 10;
const INTRODUCER = { padding: 0x00, extension: 0x21, image: 0x2c, trailer: 0x3b } as const;
const EXTENSION_KINDS: Record<number, GifBlock['kind']> = {
  0xf9: 'control',
  0xfe: 'comment',
  0xff: 'application',
};
/** The loop count, in both spellings, and the color profile. */
const DISPLAY_APPLICATIONS = ['NETSCAPE2.0', 'ANIMEXTS1.0', 'ICCRGBG1012'];

export interface GifBlock {
  kind: 'screen' | 'image' | 'control' | 'comment' | 'application' | 'unknown';
  bytes: Uint8Array;
}

function getColorTableLength(packedFields: number): number {
  return packedFields & 0x80 ? 3 * 2 ** ((packedFields & 7) + 1) : 0;
}

/** Returns the offset after the terminator of the sub-blocks at `startOffset`, or past the end of `bytes`. */
function skipSubBlocks(bytes: Uint8Array, startOffset: number): number {
  let offset = startOffset;
  for (let length = bytes[offset]; length; length = bytes[offset]) offset += length + 1;
  return offset + 1;
}

function readBlock(bytes: Uint8Array, offset: number): GifBlock {
  if (bytes[offset] === INTRODUCER.image) {
    const codeSizeOffset =
      offset + IMAGE_DESCRIPTOR_LENGTH + getColorTableLength(readUint(bytes, offset + 9, 1));
    return {
      kind: 'image',
      bytes: readRange(bytes, offset, skipSubBlocks(bytes, codeSizeOffset + 1) - offset),
    };
  }
  if (bytes[offset] === INTRODUCER.extension) {
    const kind = EXTENSION_KINDS[readUint(bytes, offset + 1, 1)] ?? 'unknown';
    return { kind, bytes: readRange(bytes, offset, skipSubBlocks(bytes, offset + 2) - offset) };
  }
  if (bytes[offset] === INTRODUCER.padding) return { kind: 'unknown', bytes: readRange(bytes, offset, 1) };
  throw createDamagedError(`Invalid GIF block introducer at offset ${offset}`);
}

/** Returns the blocks before the trailer. The first holds the signature, screen descriptor and color table. */
export function readGifBlocks(bytes: Uint8Array): GifBlock[] {
  let offset = SCREEN_DESCRIPTOR_END + getColorTableLength(readUint(bytes, 10, 1));
  const blocks: GifBlock[] = [{ kind: 'screen', bytes: readRange(bytes, 0, offset) }];
  while (readUint(bytes, offset, 1) !== INTRODUCER.trailer) {
    const block = readBlock(bytes, offset);
    blocks.push(block);
    offset += block.bytes.length;
  }
  return blocks;
}

export function readApplicationName(block: GifBlock): string {
  return readAscii(block.bytes, 3, 11);
}

export function isDisplayBlock(block: GifBlock): boolean {
  if (block.kind === 'application') return DISPLAY_APPLICATIONS.includes(readApplicationName(block));
  return block.kind === 'screen' || block.kind === 'image' || block.kind === 'control';
}

export function readGifHeader(bytes: Uint8Array): StoredImage {
  const blocks = readGifBlocks(bytes);
  const frames = blocks.filter(({ kind }) => kind === 'image');
  const firstFrame = frames[0]?.bytes;
  if (!firstFrame) throw createDamagedError('The GIF has no image');
  const frameWidth = readUint(firstFrame, 5, 2, true);
  const frameHeight = readUint(firstFrame, 7, 2, true);
  // Decoders enlarge a screen that is smaller than its first frame.
  const width = Math.max(readUint(bytes, 6, 2, true), readUint(firstFrame, 1, 2, true) + frameWidth);
  const height = Math.max(readUint(bytes, 8, 2, true), readUint(firstFrame, 3, 2, true) + frameHeight);
  const hasTransparentIndex = blocks.some((block) => block.kind === 'control' && (block.bytes[3] ?? 0) & 1);
  return {
    width,
    height,
    orientation: 1,
    hasAlphaChannel: hasTransparentIndex || frameWidth < width || frameHeight < height,
    isHdr: false,
    frameCount: frames.length,
  };
}

export function stripGif(bytes: Uint8Array): Uint8Array {
  const parts = readGifBlocks(bytes)
    .filter(isDisplayBlock)
    .map((block) => block.bytes);
  return concatIfChanged(bytes, [...parts, Uint8Array.of(INTRODUCER.trailer)]);
}
