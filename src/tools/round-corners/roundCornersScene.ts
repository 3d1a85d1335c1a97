import { ClipOp, type SkImage } from '@shopify/react-native-skia';

import { toRect, type Size } from '@/domain/geometry';
import { drawImageInRect, type Scene } from '@/services/drawing/scene';

export const MAX_RADIUS_PERCENT = 50;

export interface RoundCornersOptions {
  /** Of the short side. */
  radiusPercent: number;
  /** Keeps the centered square, which the largest radius turns into a circle. */
  isSquare: boolean;
}

export function createRoundCornersScene(
  image: SkImage,
  imageSize: Size,
  options: RoundCornersOptions,
): Scene {
  const shortSide = Math.min(imageSize.width, imageSize.height);
  const size = options.isSquare ? { width: shortSide, height: shortSide } : imageSize;
  const radius = (shortSide * options.radiusPercent) / 100;
  // Whole-pixel offsets, because half a pixel would blur the photo.
  const imageRect = {
    ...toRect(imageSize),
    x: Math.round((size.width - imageSize.width) / 2),
    y: Math.round((size.height - imageSize.height) / 2),
  };
  return {
    size,
    draw(canvas) {
      canvas.save();
      canvas.clipRRect({ rect: toRect(size), rx: radius, ry: radius }, ClipOp.Intersect, true);
      drawImageInRect(canvas, image, imageRect);
      canvas.restore();
    },
  };
}
