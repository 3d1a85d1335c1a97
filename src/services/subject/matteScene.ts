import {
  AlphaType,
  BlendMode,
  ColorType,
  FilterMode,
  MipmapMode,
  Skia,
  TileMode,
  type SkColorFilter,
  type SkImage,
  type SkPath,
  type SkShader,
} from '@shopify/react-native-skia';

import type { SubjectMask } from '@/domain/device/recognition';
import { AppError } from '@/domain/errors';
import type { Size } from '@/domain/geometry';
import { averageMaskBlocks, listEdgeBlocks } from '@/domain/subject/maskBlocks';

import { createBlendPaint } from '../drawing/blendPaint';
import type { Scene } from '../drawing/scene';
import { compileShader } from '../drawing/shaders';

/** A mask with cells smaller than this already follows the photo, down to single hairs. */
const MIN_REFINED_CELL_PX = 1.5;

/** Removes the specks that a textured background leaves along a refined edge. */
const SMOOTHING_SIGMA_PX = 1.5;

/** Confidence outside these ranges becomes 0 or 1, so that no faint trace of the background remains. */
const FINE_CONFIDENCE_RANGE = { minimum: 0.04, maximum: 0.96 };
const COARSE_CONFIDENCE_RANGE = { minimum: 0.35, maximum: 0.75 };

/**
 * Near the edge of a coarse mask, estimates the subject's and the background's color from the pixels that
 * are clearly on either side, and takes alpha from where the pixel's own color lies between the two.
 * Where the two are alike or textured, or the pixel is no blend of them, the mask decides.
 * Lengths are in mask cells.
 */
const REFINEMENT_SHADER = `
uniform shader mask;
uniform shader blockMeans;
uniform shader photo;
uniform vec2 cellSize;
uniform vec2 confidenceRange;

const float MIN_RADIUS = 3.0;
const float MAX_RADIUS = 8.0;
const int SAMPLE_COUNT = 16;
const float NOISE_VARIANCE = 0.005;
const float GOLDEN_ANGLE = 2.39996;

vec4 main(vec2 position) {
  float alpha = smoothstep(confidenceRange.x, confidenceRange.y, mask.eval(position).a);
  float edgeWeight = smoothstep(0.04, 0.12, 0.5 - abs(blockMeans.eval(position).a - 0.5));
  if (edgeWeight > 0.0) {
    vec3 color = photo.eval(position).rgb;
    // The sums of the colors, and in alpha the sum of their squared lengths.
    vec4 subject = vec4(0.0);
    vec4 background = vec4(0.0);
    vec2 weights = vec2(0.001);
    for (int index = 0; index < SAMPLE_COUNT; index++) {
      float angle = float(index) * GOLDEN_ANGLE;
      float radius = mix(MIN_RADIUS, MAX_RADIUS, float(index) / float(SAMPLE_COUNT));
      vec2 samplePosition = position + cellSize * radius * vec2(cos(angle), sin(angle));
      vec3 sampleColor = photo.eval(samplePosition).rgb;
      float mean = blockMeans.eval(samplePosition).a;
      vec2 sides = smoothstep(0.88, 0.96, vec2(mean, 1.0 - mean));
      vec4 moments = vec4(sampleColor, dot(sampleColor, sampleColor));
      subject += sides.x * moments;
      background += sides.y * moments;
      weights += sides;
    }
    subject /= weights.x;
    background /= weights.y;
    vec3 axis = subject.rgb - background.rgb;
    float contrast = max(length(axis), 0.001);
    float variance = subject.a - dot(subject.rgb, subject.rgb) + background.a - dot(background.rgb, background.rgb);
    float fraction = clamp(dot(color - background.rgb, axis) / (contrast * contrast), 0.0, 1.0);

    float support = smoothstep(0.5, 1.5, min(weights.x, weights.y));
    float separation = smoothstep(1.5, 3.5, contrast / sqrt(max(variance, 0.0) + NOISE_VARIANCE));
    float fit = 1.0 - smoothstep(0.22, 0.36, distance(color, background.rgb + fraction * axis) / contrast);
    alpha = mix(alpha, smoothstep(0.3, 0.85, fraction), edgeWeight * support * separation * fit);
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

function createLevelsFilter({ minimum, maximum }: typeof FINE_CONFIDENCE_RANGE): SkColorFilter {
  const gain = 1 / (maximum - minimum);
  return Skia.ColorFilter.MakeMatrix([...Array<number>(18).fill(0), gain, -minimum * gain]);
}

function createEdgePath(blocks: SubjectMask, size: Size): SkPath {
  const width = size.width / blocks.width;
  const height = size.height / blocks.height;
  const builder = Skia.PathBuilder.Make();
  for (const { x, y } of listEdgeBlocks(blocks))
    builder.addRect({ x: x * width, y: y * height, width, height });
  return builder.detach();
}

/** Draws `mask` as alpha at the size of the reduced `photo`, with its edges moved onto those of the photo. */
export function createMatteScene(photo: SkImage, mask: SubjectMask): Scene {
  const size = { width: photo.width(), height: photo.height() };
  const cellSize = [size.width / mask.width, size.height / mask.height];
  const isCoarse = Math.max(...cellSize) >= MIN_REFINED_CELL_PX;
  const range = isCoarse ? COARSE_CONFIDENCE_RANGE : FINE_CONFIDENCE_RANGE;
  return {
    size,
    draw(canvas, disposeLater) {
      const stretchImage = (image: SkImage) => disposeLater(createStretchedShader(image, size));
      const maskShader = stretchImage(disposeLater(createMaskImage(mask)));
      const levels = disposeLater(createLevelsFilter(range));
      const maskPaint = disposeLater(Skia.Paint());
      maskPaint.setShader(maskShader);
      maskPaint.setColorFilter(levels);
      if (!isCoarse) return canvas.drawPaint(maskPaint);

      const blocks = averageMaskBlocks(mask);
      const children = [maskShader, stretchImage(disposeLater(createMaskImage(blocks))), stretchImage(photo)];
      const uniforms = [...cellSize, range.minimum, range.maximum];
      const edgePaint = disposeLater(createBlendPaint(BlendMode.Src));
      edgePaint.setShader(
        disposeLater(compileShader(REFINEMENT_SHADER).makeShaderWithChildren(uniforms, children)),
      );

      const blur = disposeLater(
        Skia.ImageFilter.MakeBlur(SMOOTHING_SIGMA_PX, SMOOTHING_SIGMA_PX, TileMode.Decal, null),
      );
      const smoothingPaint = disposeLater(Skia.Paint());
      smoothingPaint.setImageFilter(disposeLater(Skia.ImageFilter.MakeColorFilter(levels, blur)));

      canvas.saveLayer(smoothingPaint);
      canvas.drawPaint(maskPaint);
      // The shader runs on the CPU, so it covers only the blocks along the edge.
      canvas.drawPath(disposeLater(createEdgePath(blocks, size)), edgePaint);
      canvas.restore();
    },
  };
}
