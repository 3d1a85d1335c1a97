import { Skia, type SkImage } from '@shopify/react-native-skia';

import type { Orientation } from '@/domain/media';

import { drawImageInRect, type Scene } from './scene';

/** The affine rows that take a point of the stored unit square to the displayed one. */
const ORIENTATION_MATRICES: Record<Orientation, number[]> = {
  1: [1, 0, 0, 0, 1, 0],
  2: [-1, 0, 1, 0, 1, 0],
  3: [-1, 0, 1, 0, -1, 1],
  4: [1, 0, 0, 0, -1, 1],
  5: [0, 1, 0, 1, 0, 0],
  6: [0, -1, 1, 1, 0, 0],
  7: [0, -1, 1, -1, 0, 1],
  8: [0, 1, 0, -1, 0, 1],
};

export function swapsAxes(orientation: Orientation): boolean {
  return orientation >= 5;
}

/** Draws an image whose pixels are in stored order as it is meant to be displayed. */
export function createOrientedScene(image: SkImage, orientation: Orientation): Scene {
  const [width, height] = swapsAxes(orientation)
    ? [image.height(), image.width()]
    : [image.width(), image.height()];
  return {
    size: { width, height },
    draw(canvas) {
      canvas.scale(width, height);
      canvas.concat(Skia.Matrix([...ORIENTATION_MATRICES[orientation], 0, 0, 1]));
      drawImageInRect(canvas, image, { x: 0, y: 0, width: 1, height: 1 });
    },
  };
}
