import type { SkImage } from '@shopify/react-native-skia';

import type { Size } from '@/domain/geometry';
import type { Scene } from '@/services/drawing/scene';
import { createColorGradeScene, scaleGrade, type ColorGrade } from '@/services/effects/colorGrade';

const FILTER_GRADES = {
  mono: { saturation: -1, contrast: 0.3, brightness: 0.05 },
  sepia: {
    saturation: -1,
    contrast: 0.3,
    brightness: 0.1,
    vignette: 0.25,
    blackLevels: [0.14, 0.06, 0.02],
    whiteLevels: [1.04, 0.93, 0.77],
  },
  duotone: {
    saturation: -1,
    contrast: 0.7,
    brightness: 0.15,
    blackLevels: [0.16, 0.0, 0.4],
    whiteLevels: [1.25, 0.82, 0.6],
  },
  vivid: { saturation: 0.35, contrast: 0.35, brightness: 0.1 },
  golden: { warmth: 0.6, saturation: 0.08, contrast: 0.2, brightness: 0.1, blackLevels: [0.04, 0.01, 0] },
  cool: { warmth: -0.45, saturation: -0.15, contrast: 0.2, brightness: 0.1, blackLevels: [0.01, 0.04, 0.06] },
  vintage: {
    saturation: -0.3,
    contrast: 0.35,
    brightness: 0.1,
    vignette: 0.3,
    blackLevels: [0.12, 0.12, 0.16],
    whiteLevels: [1.02, 0.94, 0.8],
  },
  noir: { saturation: -1, contrast: 1, brightness: -0.1, vignette: 0.65 },
  lagoon: { saturation: -1, contrast: 0.6, blackLevels: [0, 0.1, 0.2], whiteLevels: [0.6, 1.08, 0.9] },
} satisfies Record<string, ColorGrade>;

export type FilterName = keyof typeof FILTER_GRADES;

export const FILTER_NAMES = Object.keys(FILTER_GRADES) as FilterName[];

export interface FilterOptions {
  name: FilterName;
  intensityPercent: number;
}

export function createFilterScene(
  image: SkImage,
  size: Size,
  { name, intensityPercent }: FilterOptions,
): Scene {
  return createColorGradeScene(image, size, scaleGrade(FILTER_GRADES[name], intensityPercent / 100));
}
