import type { SkImage } from '@shopify/react-native-skia';

import type { Rect, Size } from '@/domain/geometry';
import { drawImageInRect, type Scene } from '@/services/drawing/scene';

/** `rect` is in the pixels of `source`, the full size of `image`. */
export function createCropScene(image: SkImage, source: Size, rect: Rect): Scene {
  return {
    size: { width: rect.width, height: rect.height },
    draw: (canvas) =>
      drawImageInRect(canvas, image, { x: -rect.x, y: -rect.y, width: source.width, height: source.height }),
  };
}
