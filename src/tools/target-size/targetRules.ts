import { BYTES_PER_KB } from '@/domain/limits';
import type { ImageInput } from '@/domain/media';

const COMMON_TARGETS_KB = [20, 50, 100, 200, 500, 1000, 2000, 5000];
const PREFERRED_TARGET_KB = 200;

export function isWithinTarget(input: ImageInput, targetKb: number): boolean {
  return input.byteCount <= targetKb * BYTES_PER_KB;
}

/** A single photo needs a target below its size. A batch accepts any, and passes smaller photos through. */
export function isTargetAccepted(inputs: ImageInput[], targetKb: number): boolean {
  return inputs.length > 1 || !inputs.every((input) => isWithinTarget(input, targetKb));
}

export function listCommonTargets(inputs: ImageInput[]): number[] {
  return COMMON_TARGETS_KB.filter((targetKb) => isTargetAccepted(inputs, targetKb));
}

/** Returns an accepted target, or null for a single photo of at most 1 KB, which has none. */
export function getDefaultTargetKb(inputs: ImageInput[]): number | null {
  const commonTargetKb = listCommonTargets(inputs).findLast((targetKb) => targetKb <= PREFERRED_TARGET_KB);
  const largestTargetKb = Math.ceil(Math.max(...inputs.map((input) => input.byteCount)) / BYTES_PER_KB) - 1;
  return commonTargetKb ?? (largestTargetKb >= 1 ? largestTargetKb : null);
}
