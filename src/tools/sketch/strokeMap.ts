import { BlendMode, FilterMode, MipmapMode, Skia, TileMode, type SkImage } from '@shopify/react-native-skia';

import type { Device } from '@/domain/device/Device';
import { toRect, type Size } from '@/domain/geometry';
import { createSkiaImage } from '@/services/decodeImage';
import { readScenePixels } from '@/services/drawing/rasterizeScene';
import { createPaint, drawImageInRect, type Scene } from '@/services/drawing/scene';
import {
  createImageShader,
  createRuntimeShader,
  createShaderScene,
  type ShaderFactory,
} from '@/services/effects/shaderScene';
import { contentColors } from '@/theme/tokens';

/** The long side to which a photo is reduced for `createStrokeMap`. Reducing it also averages out sensor noise. */
export const STROKE_MAP_SIDE_PX = 1280;

/** A small image is not reduced, so a blur of at least this scale has to remove its noise. */
const MIN_STROKE_SCALE = 0.8;

/** The blur of the red, green and blue channel, in pixels at `STROKE_MAP_SIDE_PX`. */
const BLUR_SIGMAS = [0.9, 2.1, 60];

const LUMA_ROW = [0.3, 0.59, 0.11, 0, 0];
const ZERO_ROW = [0, 0, 0, 0, 0];
const OPAQUE_ROW = [0, 0, 0, 0, 1];

const NOISE_SIDE_PX = 128;
const HATCH_ANGLE_RADIANS = 0.7;
const HATCH_SIZE_PX = { width: 1.8, height: 34 };
const GRAIN_SIZE_PX = { width: 1, height: 1.5 };

const STROKE_MAP_SHADER = `
uniform shader blurredLuma;
uniform shader hatchNoise;
uniform shader grainNoise;

vec4 main(vec2 position) {
  vec4 luma = blurredLuma.eval(position);
  float hatching = mix(hatchNoise.eval(position).r, grainNoise.eval(position).r, 0.3);
  // A difference of Gaussians, which is positive along the dark side of an edge.
  float edge = (luma.g - luma.r) / (luma.g + 0.35) * (0.75 + 0.5 * hatching);
  // Relative to the surroundings, so that a night photo is not shaded solid.
  float darkness = saturate(1.0 - (luma.r + 0.06) / (0.5 * luma.b + 0.44));
  float shade = darkness * (0.55 * darkness + 1.2 * hatching - 0.3);
  return saturate(vec4(0.2 + 6.0 * edge, shade, hatching, 1.0));
}`;

/** Seeded, so that a photo always gets the same strokes. */
function createNoiseImage(): SkImage {
  let seed = 1;
  const data = new Uint8Array(NOISE_SIDE_PX ** 2 * 4).fill(255);
  for (let offset = 0; offset < data.length; offset += 4) {
    seed = Math.imul(seed, 1664525) + 1013904223;
    data[offset] = seed >>> 24;
  }
  return createSkiaImage({ width: NOISE_SIDE_PX, height: NOISE_SIDE_PX, data });
}

/** Tiles `noise` diagonally, with each of its pixels stretched to `pixelSize`. */
function createNoiseShader(noise: SkImage, pixelSize: Size, scale: number): ShaderFactory {
  const matrix = Skia.Matrix()
    .rotate(HATCH_ANGLE_RADIANS)
    .scale(pixelSize.width * scale, pixelSize.height * scale);
  return (disposeLater) =>
    disposeLater(
      noise.makeShaderOptions(TileMode.Repeat, TileMode.Repeat, FilterMode.Linear, MipmapMode.None, matrix),
    );
}

/** Each channel is the luma of `image` on white, blurred by one of `BLUR_SIGMAS`. */
function createBlurredLumaScene(image: SkImage, scale: number): Scene {
  const size = { width: image.width(), height: image.height() };
  return {
    size,
    draw(canvas, disposeLater) {
      BLUR_SIGMAS.forEach((sigma, channelIndex) => {
        const rows = BLUR_SIGMAS.map((_, rowIndex) => (rowIndex === channelIndex ? LUMA_ROW : ZERO_ROW));
        const toChannel = disposeLater(Skia.ColorFilter.MakeMatrix([...rows.flat(), ...OPAQUE_ROW]));
        const blur = disposeLater(
          Skia.ImageFilter.MakeBlur(sigma * scale, sigma * scale, TileMode.Decal, null),
        );
        const paint = disposeLater(Skia.Paint());
        paint.setImageFilter(disposeLater(Skia.ImageFilter.MakeColorFilter(toChannel, blur)));
        paint.setBlendMode(BlendMode.Plus);
        canvas.saveLayer(paint);
        canvas.drawRect(toRect(size), disposeLater(createPaint(contentColors.white)));
        drawImageInRect(canvas, image, toRect(size));
        canvas.restore();
      });
    },
  };
}

/**
 * Analyzes a reduced photo once, off the JavaScript thread. In the result, red is the edge strength,
 * green is the shading and blue is the hatching. The caller disposes of it.
 */
export async function createStrokeMap(device: Device, image: SkImage): Promise<SkImage> {
  const size = { width: image.width(), height: image.height() };
  const scale = Math.max(MIN_STROKE_SCALE, Math.max(size.width, size.height) / STROKE_MAP_SIDE_PX);
  const blurredLuma = createSkiaImage(await readScenePixels(device, createBlurredLumaScene(image, scale)));
  const noise = createNoiseImage();
  try {
    const shader = createRuntimeShader(
      STROKE_MAP_SHADER,
      [],
      [
        createImageShader(blurredLuma, size),
        createNoiseShader(noise, HATCH_SIZE_PX, scale),
        createNoiseShader(noise, GRAIN_SIZE_PX, scale),
      ],
    );
    return createSkiaImage(await readScenePixels(device, createShaderScene(shader, size)));
  } finally {
    blurredLuma.dispose();
    noise.dispose();
  }
}
