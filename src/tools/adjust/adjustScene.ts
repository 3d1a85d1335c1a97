import type { SkImage } from '@shopify/react-native-skia';

import type { Size } from '@/domain/geometry';
import type { Scene } from '@/services/drawing/scene';
import { createColorGradeScene } from '@/services/effects/colorGrade';

export const ADJUSTMENT_NAMES = ['brightness', 'contrast', 'saturation', 'warmth', 'sharpness'] as const;

export type AdjustmentName = (typeof ADJUSTMENT_NAMES)[number];

/** From -100 to 100; sharpness starts at 0. */
export type Adjustments = Record<AdjustmentName, number>;

export const NEUTRAL_ADJUSTMENTS: Adjustments = {
  brightness: 0,
  contrast: 0,
  saturation: 0,
  warmth: 0,
  sharpness: 0,
};

export function createAdjustScene(image: SkImage, size: Size, adjustments: Adjustments): Scene {
  const grade = Object.fromEntries(ADJUSTMENT_NAMES.map((name) => [name, adjustments[name] / 100]));
  return createColorGradeScene(image, size, grade);
}
