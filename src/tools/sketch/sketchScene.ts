import type { SkImage } from '@shopify/react-native-skia';

import type { Size } from '@/domain/geometry';
import type { Scene } from '@/services/drawing/scene';
import { createImageShader, createRuntimeShader, createShaderScene } from '@/services/effects/shaderScene';

export const PENCILS = ['graphite', 'colored'] as const;

export type Pencil = (typeof PENCILS)[number];

export interface SketchOptions {
  /** From `createStrokeMap`. The preview and the export share it, so both have the same lines. */
  strokeMap: SkImage;
  pencil: Pencil;
  /** 1 to 100. */
  strength: number;
}

/** Each pair is the value at strength 0 and at strength 100. */
const EDGE_THRESHOLDS = [0.3, 0.263] as const;
const LINE_GAINS = [2, 7] as const;
const SHADE_GAINS = [0.2, 1.15] as const;

const SHADER_HEADER = `
uniform shader image;
uniform shader strokeMap;
uniform vec2 thresholds;
uniform vec2 gains;

const vec3 PAPER = vec3(0.985, 0.975, 0.95);
const vec3 GRAPHITE = vec3(0.12, 0.12, 0.14);`;

/** In both, `ink.x` is the line and `ink.y` is the shading. An edge below the threshold is noise, and leaves no line. */
const PENCIL_SHADERS: Record<Pencil, string> = {
  graphite: `${SHADER_HEADER}

vec4 main(vec2 position) {
  vec2 ink = saturate((strokeMap.eval(position).rg - thresholds) * gains);
  return vec4(mix(PAPER, GRAPHITE, mix(ink.y, 1.0, 0.92 * ink.x)), 1.0) * image.eval(position).a;
}`,
  colored: `${SHADER_HEADER}

vec4 main(vec2 position) {
  vec4 strokes = strokeMap.eval(position);
  vec2 ink = saturate((strokes.rg - thresholds) * gains);
  vec4 photo = unpremul(image.eval(position));
  // The photo's color, lightened. The offset keeps the color noise of shadows gray.
  vec3 pigment = (photo.rgb + 0.12) / (0.83 * max(photo.r, max(photo.g, photo.b)) + 0.27);
  vec3 color = PAPER * mix(vec3(1.0), pigment, 1.5 * strokes.b + 0.35 * gains.y) * (1.0 - 0.75 * ink.y);
  return saturate(vec4(mix(color, 0.3 * pigment * pigment, 0.85 * ink.x), 1.0)) * photo.a;
}`,
};

export function createSketchScene(
  image: SkImage,
  size: Size,
  { strokeMap, pencil, strength }: SketchOptions,
): Scene {
  const interpolate = ([weakest, strongest]: readonly [number, number]): number =>
    weakest + ((strongest - weakest) * strength) / 100;
  const shader = createRuntimeShader(
    PENCIL_SHADERS[pencil],
    [interpolate(EDGE_THRESHOLDS), 0, interpolate(LINE_GAINS), interpolate(SHADE_GAINS)],
    [createImageShader(image, size), createImageShader(strokeMap, size)],
  );
  return createShaderScene(shader, size);
}
