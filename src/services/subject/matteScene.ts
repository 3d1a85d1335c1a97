import {
  AlphaType,
  ColorType,
  FilterMode,
  MipmapMode,
  Skia,
  TileMode,
  type SkImage,
  type SkShader,
} from '@shopify/react-native-skia';

import type { SubjectMask } from '@/domain/device/recognition';
import { AppError } from '@/domain/errors';
import { toRect, type Size } from '@/domain/geometry';

import type { Scene } from '../drawing/scene';
import { compileShader } from '../drawing/shaders';

/** A mask with cells smaller than this already follows the photo, down to single hairs. */
const MIN_REFINED_CELL_PX = 1.5;

/** Removes the faint confidence that would leave a trace of the background in the output. */
const LEVELS_SHADER = `
uniform shader mask;
vec4 main(vec2 position) {
  return vec4(0.0, 0.0, 0.0, clamp((mask.eval(position).a - 0.04) / 0.92, 0.0, 1.0));
}`;

/**
 * Near the edge of a coarse mask, estimates the subject's and the background's color from the pixels that
 * are clearly on either side, and takes alpha from where the pixel's own color lies between the two.
 * Where the two colors are alike, the mask decides. Lengths are in mask cells.
 */
const REFINEMENT_SHADER = `
uniform shader mask;
uniform shader photo;
uniform vec2 cellSize;

const float EDGE_RADIUS = 2.0;
const float SEARCH_RADIUS = 6.0;
const int SAMPLE_COUNT = 24;
const float GOLDEN_ANGLE = 2.39996;

// Near 0 or 1 only when the mask agrees within EDGE_RADIUS.
float getNeighborhoodMean(vec2 position) {
  vec2 offset = cellSize * EDGE_RADIUS;
  return (
    mask.eval(position + vec2(offset.x, 0.0)).a + mask.eval(position - vec2(offset.x, 0.0)).a +
    mask.eval(position + vec2(0.0, offset.y)).a + mask.eval(position - vec2(0.0, offset.y)).a
  ) / 4.0;
}

vec4 main(vec2 position) {
  float alpha = smoothstep(0.3, 0.7, mask.eval(position).a);
  float edgeWeight = smoothstep(0.08, 0.25, 0.5 - abs(getNeighborhoodMean(position) - 0.5));
  if (edgeWeight > 0.0) {
    vec3 color = photo.eval(position).rgb;
    vec4 subjectSum = vec4(0.0);
    vec4 backgroundSum = vec4(0.0);
    vec2 supportCounts = vec2(0.0);
    for (int index = 0; index < SAMPLE_COUNT; index++) {
      float angle = float(index) * GOLDEN_ANGLE;
      float radius = mix(EDGE_RADIUS, SEARCH_RADIUS, float(index) / float(SAMPLE_COUNT));
      vec2 samplePosition = position + cellSize * radius * vec2(cos(angle), sin(angle));
      vec3 sampleColor = photo.eval(samplePosition).rgb;
      float mean = getNeighborhoodMean(samplePosition);
      vec2 sides = smoothstep(0.8, 0.95, vec2(mean, 1.0 - mean));
      vec3 difference = sampleColor - color;
      vec4 weighted = vec4(sampleColor, 1.0) / (0.01 + dot(difference, difference));
      subjectSum += sides.x * weighted;
      backgroundSum += sides.y * weighted;
      supportCounts += sides;
    }
    vec3 background = backgroundSum.rgb / max(backgroundSum.a, 0.001);
    vec3 axis = subjectSum.rgb / max(subjectSum.a, 0.001) - background;
    float colorAlpha = smoothstep(0.2, 0.9, dot(color - background, axis) / max(dot(axis, axis), 0.001));
    float support = min(1.0, min(supportCounts.x, supportCounts.y));
    alpha = mix(alpha, colorAlpha, edgeWeight * support * smoothstep(0.06, 0.2, length(axis)));
  }
  return vec4(0.0, 0.0, 0.0, alpha);
}`;

function createMaskImage({ width, height, data }: SubjectMask): SkImage {
  const skiaData = Skia.Data.fromBytes(data);
  const imageInfo = { width, height, colorType: ColorType.Alpha_8, alphaType: AlphaType.Premul };
  const image = Skia.Image.MakeImage(imageInfo, skiaData, width);
  skiaData.dispose();
  if (!image) throw new AppError('unexpected', `Skia refused a ${width} × ${height} mask`);
  return image;
}

function createStretchedShader(image: SkImage, size: Size): SkShader {
  const matrix = Skia.Matrix().scale(size.width / image.width(), size.height / image.height());
  return image.makeShaderOptions(TileMode.Clamp, TileMode.Clamp, FilterMode.Linear, MipmapMode.None, matrix);
}

/** Draws `mask` as alpha at the size of the reduced `photo`, with its edges moved onto those of the photo. */
export function createMatteScene(photo: SkImage, mask: SubjectMask): Scene {
  const size = { width: photo.width(), height: photo.height() };
  const cellSize = [size.width / mask.width, size.height / mask.height];
  return {
    size,
    draw(canvas, disposeLater) {
      const maskShader = disposeLater(createStretchedShader(disposeLater(createMaskImage(mask)), size));
      const shader =
        Math.max(...cellSize) < MIN_REFINED_CELL_PX
          ? compileShader(LEVELS_SHADER).makeShaderWithChildren([], [maskShader])
          : compileShader(REFINEMENT_SHADER).makeShaderWithChildren(cellSize, [
              maskShader,
              disposeLater(createStretchedShader(photo, size)),
            ]);
      const paint = disposeLater(Skia.Paint());
      paint.setShader(disposeLater(shader));
      canvas.drawRect(toRect(size), paint);
    },
  };
}
