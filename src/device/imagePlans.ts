import type { UprightTransform } from '@modules/image-codec/ImageCodecModule';
import type { Size } from '@/domain/geometry';
import type { ImageHeader, Orientation } from '@/domain/media';

export const UPRIGHT_TRANSFORMS: Record<Orientation, UprightTransform> = {
  1: { isMirrored: false, rotationDegrees: 0 },
  2: { isMirrored: true, rotationDegrees: 0 },
  3: { isMirrored: false, rotationDegrees: 180 },
  4: { isMirrored: true, rotationDegrees: 180 },
  5: { isMirrored: true, rotationDegrees: 270 },
  6: { isMirrored: false, rotationDegrees: 90 },
  7: { isMirrored: true, rotationDegrees: 90 },
  8: { isMirrored: false, rotationDegrees: 270 },
};

/** Whether expo-image-manipulator's own loaders give an upright SDR image on both platforms. */
export function canManipulatorLoad({ format, orientation, isHdr }: ImageHeader): boolean {
  // Android's loader ignores the orientation and the color profile of an AVIF.
  if (isHdr || format === 'avif') return false;
  if (format === 'heic') return !UPRIGHT_TRANSFORMS[orientation].isMirrored;
  return format === 'jpeg' || orientation === 1;
}

/** Returns the sizes to pass through. Android's filter is bilinear, so no step reduces by more than half. */
export function getResizeSteps(source: Size, target: Size): Size[] {
  if (source.width === target.width && source.height === target.height) return [];
  const step = {
    width: Math.max(target.width, Math.ceil(source.width / 2)),
    height: Math.max(target.height, Math.ceil(source.height / 2)),
  };
  return [step, ...getResizeSteps(step, target)];
}

/** Android truncates `compress * 100`, which would turn a `quality` of 29, 57 or 58 into the one below. */
export function toCompressionFraction(quality: number): number {
  return Math.min(1, (quality + 0.5) / 100);
}
