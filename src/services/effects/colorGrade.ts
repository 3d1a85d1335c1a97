import { BlendMode, Skia, type SkImage } from '@shopify/react-native-skia';

import { toRect, type Size } from '@/domain/geometry';
import type { Scene } from '@/services/drawing/scene';

import { createImageShader, createRuntimeShader, type ShaderFactory } from './shaderScene';

type Channels = [red: number, green: number, blue: number];

/** A missing value leaves the image unchanged. */
export interface ColorGrade {
  /** -1 to 1. */
  brightness?: number;
  /** -1 to 1. */
  contrast?: number;
  /** -1 (gray) to 1. */
  saturation?: number;
  /** -1 to 1. */
  warmth?: number;
  /** 0 to 1. */
  sharpness?: number;
  /** 0 to 1. */
  vignette?: number;
  /** What black becomes, from 0 to 1. */
  blackLevels?: Channels;
  /** What white becomes. A level above 1 saturates that channel before white. */
  whiteLevels?: Channels;
}

const CHANNEL_INDICES = [0, 1, 2] as const;
const LUMA_WEIGHTS: Channels = [0.2126, 0.7152, 0.0722];
const MAX_WARMTH_GAINS: Channels = [0.14, 0, -0.2];
const MAX_BRIGHTNESS_STOPS = 1.8;
/** The lowest contrast moves each channel this fraction of the way to middle gray. */
const MAX_FLATTENING = 0.45;

/** Relative to the long side, so that a reduced copy shows the same sharpening. */
const SHARPEN_RADIUS_RATIO = 1 / 2000;
const MIN_SHARPEN_RADIUS_PX = 0.5;

/** An unsharp mask on luma alone, so that color noise stays as it is. Large differences are damped to prevent halos. */
const SHARPEN_SHADER = `
uniform shader image;
uniform vec4 offsets;
uniform float amount;

vec4 main(vec2 position) {
  vec4 pixel = image.eval(position);
  vec4 sum = image.eval(position + offsets.xy) + image.eval(position - offsets.xy) +
    image.eval(position + offsets.zw) + image.eval(position - offsets.zw);
  float detail = dot(pixel.rgb - sum.rgb * (pixel.a / (sum.a + 0.0001)), vec3(${LUMA_WEIGHTS.join(', ')}));
  return clamp(pixel + vec4(vec3(amount * detail / (1.0 + 10.0 * abs(detail))), 0.0), 0.0, pixel.a);
}`;

/** Both curves keep black and white in place, so neither clips. */
const TONE_CURVE_SHADER = `
uniform shader image;
uniform float contrast;
uniform float gain;

vec4 main(vec2 position) {
  vec4 color = unpremul(image.eval(position));
  color.rgb = mix(color.rgb, smoothstep(0.0, 1.0, color.rgb), contrast);
  color.rgb *= color.a / mix(vec3(1.0 / gain), vec3(1.0), color.rgb);
  return color;
}`;

/** Black that is clear in the middle and has the opacity `amount` in the corners. */
const VIGNETTE_SHADER = `
uniform vec2 size;
uniform float amount;

vec4 main(vec2 position) {
  vec2 offset = position / size - 0.5;
  float cornerProximity = 2.0 * dot(offset, offset);
  return vec4(0.0, 0.0, 0.0, amount * cornerProximity * cornerProximity);
}`;

/** Returns `grade` reduced toward no change. `intensity` is 0 to 1. */
export function scaleGrade(grade: ColorGrade, intensity: number): ColorGrade {
  const { blackLevels = [0, 0, 0], whiteLevels = [1, 1, 1], ...amounts } = grade;
  return {
    ...Object.fromEntries(Object.entries(amounts).map(([name, amount]) => [name, amount * intensity])),
    blackLevels: blackLevels.map((level) => level * intensity) as Channels,
    whiteLevels: whiteLevels.map((level) => 1 + (level - 1) * intensity) as Channels,
  };
}

function applySharpening(image: ShaderFactory, size: Size, { sharpness = 0 }: ColorGrade): ShaderFactory {
  if (sharpness === 0) return image;
  const radius = Math.max(MIN_SHARPEN_RADIUS_PX, Math.max(size.width, size.height) * SHARPEN_RADIUS_RATIO);
  return createRuntimeShader(SHARPEN_SHADER, [radius, radius, radius, -radius, 2 * sharpness], [image]);
}

function applyToneCurve(image: ShaderFactory, { brightness = 0, contrast = 0 }: ColorGrade): ShaderFactory {
  if (brightness === 0 && contrast <= 0) return image;
  const uniforms = [Math.max(0, contrast), 2 ** (brightness * MAX_BRIGHTNESS_STOPS)];
  return createRuntimeShader(TONE_CURVE_SHADER, uniforms, [image]);
}

/** Combines every linear step, because on the CPU a color matrix costs a fraction of a runtime shader. */
function createColorMatrix(grade: ColorGrade): number[] {
  const {
    contrast = 0,
    saturation = 0,
    warmth = 0,
    blackLevels = [0, 0, 0],
    whiteLevels = [1, 1, 1],
  } = grade;
  const flattening = Math.max(0, -contrast) * MAX_FLATTENING;
  const rows = CHANNEL_INDICES.flatMap((row) => {
    const gain = (whiteLevels[row] - blackLevels[row]) * (1 + warmth * MAX_WARMTH_GAINS[row]);
    const saturated = LUMA_WEIGHTS.map(
      (weight, column) => (column === row ? 1 + saturation : 0) - saturation * weight,
    );
    return [
      ...saturated.map((weight) => weight * (1 - flattening) * gain),
      0,
      blackLevels[row] + (gain * flattening) / 2,
    ];
  });
  return [...rows, 0, 0, 0, 1, 0];
}

/** Leaves out each step that would change nothing. */
export function createColorGradeScene(image: SkImage, size: Size, grade: ColorGrade): Scene {
  const createShader = applyToneCurve(applySharpening(createImageShader(image, size), size, grade), grade);
  return {
    size,
    draw(canvas, disposeLater) {
      const paint = disposeLater(Skia.Paint());
      paint.setShader(createShader(disposeLater));
      paint.setColorFilter(disposeLater(Skia.ColorFilter.MakeMatrix(createColorMatrix(grade))));
      canvas.drawRect(toRect(size), paint);
      if (!grade.vignette) return;

      const createVignette = createRuntimeShader(
        VIGNETTE_SHADER,
        [size.width, size.height, grade.vignette],
        [],
      );
      const vignettePaint = disposeLater(Skia.Paint());
      vignettePaint.setShader(createVignette(disposeLater));
      vignettePaint.setBlendMode(BlendMode.SrcATop);
      canvas.drawRect(toRect(size), vignettePaint);
    },
  };
}
