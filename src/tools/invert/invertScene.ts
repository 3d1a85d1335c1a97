import { Skia, type SkImage } from '@shopify/react-native-skia';

import { toRect, type Size } from '@/domain/geometry';
import { drawImageInRect, type Scene } from '@/services/drawing/scene';

const INVERT_MATRIX = [
  [-1, 0, 0, 0, 1],
  [0, -1, 0, 0, 1],
  [0, 0, -1, 0, 1],
  [0, 0, 0, 1, 0],
].flat();

export function createInvertScene(image: SkImage, size: Size): Scene {
  return {
    size,
    draw(canvas, disposeLater) {
      const paint = disposeLater(Skia.Paint());
      paint.setColorFilter(disposeLater(Skia.ColorFilter.MakeMatrix(INVERT_MATRIX)));
      drawImageInRect(canvas, image, toRect(size), paint);
    },
  };
}
