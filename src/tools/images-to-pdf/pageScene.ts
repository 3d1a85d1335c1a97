import type { SkImage } from '@shopify/react-native-skia';

import { scaleSize, toRect } from '@/domain/geometry';
import { createPaint, drawImageInRect, resizeScene, type Scene } from '@/services/drawing/scene';
import { contentColors } from '@/theme/tokens';

import type { PageLayout } from './pageLayout';

const PIXELS_PER_POINT = 2;

/** Draws a page as a PDF reader shows it. */
export function createPageScene(image: SkImage, { size, imageRect }: PageLayout): Scene {
  const scene: Scene = {
    size,
    draw(canvas, disposeLater) {
      canvas.drawRect(toRect(size), disposeLater(createPaint(contentColors.white)));
      drawImageInRect(canvas, image, imageRect);
    },
  };
  return resizeScene(scene, scaleSize(size, PIXELS_PER_POINT));
}
