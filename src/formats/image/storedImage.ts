import type { ImageHeader } from '@/domain/media';

/** An image header whose `width` and `height` are as stored, before the orientation is applied. */
export type StoredImage = Omit<ImageHeader, 'format'>;

const PQ_TRANSFER = 16;
const HLG_TRANSFER = 18;

/** `transferCharacteristics` is a code point of ITU-T H.273. */
export function isHdrTransfer(transferCharacteristics: number | undefined): boolean {
  return transferCharacteristics === PQ_TRANSFER || transferCharacteristics === HLG_TRANSFER;
}
