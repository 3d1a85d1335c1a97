import type { SkImage } from '@shopify/react-native-skia';

import { toRect, type Size } from '@/domain/geometry';
import { drawImageInRect, type Scene } from '@/services/drawing/scene';

export const FLIP_DIRECTIONS = ['horizontal', 'vertical', 'both'] as const;

export type FlipDirection = (typeof FLIP_DIRECTIONS)[number];

export function createFlipScene(image: SkImage, { width, height }: Size, direction: FlipDirection): Scene {
  const size = { width, height };
  return {
    size,
    draw(canvas) {
      canvas.translate(width / 2, height / 2);
      canvas.scale(direction === 'vertical' ? 1 : -1, direction === 'horizontal' ? 1 : -1);
      canvas.translate(-width / 2, -height / 2);
      drawImageInRect(canvas, image, toRect(size));
    },
  };
}
