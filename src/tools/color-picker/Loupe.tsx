import {
  Circle,
  FilterMode,
  ImageShader,
  MipmapMode,
  Shader,
  type SkImage,
} from '@shopify/react-native-skia';
import { useMemo, type ReactElement } from 'react';
import { useDerivedValue, type SharedValue } from 'react-native-reanimated';

import { clampNumber, toRect, type Point } from '@/domain/geometry';
import { useDisposal } from '@/hooks/useSkiaResources';
import type { Zoom } from '@/hooks/useZoom';
import { createSkiaImage } from '@/services/decodeImage';
import { compileShader } from '@/services/drawing/shaders';
import { colors } from '@/theme/tokens';

import type { PixelSample } from './samplePixel';

const LOUPE_RADIUS_DP = 54;
/** From the picked point to the loupe's center, which keeps the loupe clear of the finger. */
const LOUPE_OFFSET_DP = 88;
const MARKER_RADIUS_DP = 9;
const NEAREST_SAMPLING = { filter: FilterMode.Nearest, mipmap: MipmapMode.None };

/** A grid of pixels inside a ring of the center pixel's color. The exact patch overrides the reduced photo. */
const LOUPE_SHADER = `
uniform shader photo;
uniform shader detail;
uniform vec2 detailOrigin;
uniform vec2 detailSize;
uniform vec2 pixel;
uniform vec2 center;
uniform float radius;

const float CELL_SIZE = 10.0;
const float RING_WIDTH = 11.0;

vec3 getColor(vec2 cell) {
  vec2 position = pixel + cell + 0.5;
  bool isInDetail = all(greaterThan(position, detailOrigin)) && all(lessThan(position, detailOrigin + detailSize));
  vec4 color = isInDetail ? detail.eval(position) : photo.eval(position);
  return color.rgb + (1.0 - color.a) * 0.2;
}

vec4 main(vec2 position) {
  vec2 offset = position - center;
  vec2 cell = floor(offset / CELL_SIZE + 0.5);
  vec2 cellOffset = abs(offset - cell * CELL_SIZE);
  vec3 color = mix(getColor(cell), vec3(0.5), 0.25 * step(CELL_SIZE / 2.0 - 0.4, max(cellOffset.x, cellOffset.y)));

  float frameOffset = max(abs(offset.x), abs(offset.y)) - CELL_SIZE / 2.0;
  if (frameOffset > 0.0 && frameOffset < 2.5) color = vec3(step(frameOffset, 1.5));

  float ringOffset = length(offset) - radius + RING_WIDTH;
  color = mix(color, vec3(1.0), smoothstep(-1.8, -1.2, ringOffset));
  return vec4(mix(color, getColor(vec2(0.0)), smoothstep(-0.3, 0.3, ringOffset)), 1.0);
}`;

interface LoupeProps {
  zoom: Zoom;
  photo: SkImage;
  patch: PixelSample['patch'];
  /** The pixel under the finger. */
  pixel: SharedValue<Point>;
}

/** Skia nodes in view coordinates, which follow `pixel` on the UI thread. */
export function Loupe({ zoom, photo, patch, pixel }: LoupeProps): ReactElement {
  const { viewport, viewSize, contentSize } = zoom;
  const patchImage = useMemo(() => createSkiaImage(patch), [patch]);
  useDisposal(patchImage);
  const patchRect = { x: patch.x, y: patch.y, width: patch.width, height: patch.height };

  const marker = useDerivedValue(() => {
    const { x, y, scale } = viewport.get();
    return { x: x + (pixel.get().x + 0.5) * scale, y: y + (pixel.get().y + 0.5) * scale };
  });
  const center = useDerivedValue(() => {
    const { x, y } = marker.get();
    const margin = LOUPE_RADIUS_DP + 4;
    // Near the top the loupe moves sideways, because the hand would cover it below the finger.
    const rise = clampNumber(y - margin, 0, LOUPE_OFFSET_DP);
    const shift = Math.sqrt(LOUPE_OFFSET_DP ** 2 - rise ** 2) * (x > viewSize.width / 2 ? -1 : 1);
    return {
      x: clampNumber(x + shift, margin, viewSize.width - margin),
      y: clampNumber(y - rise, margin, viewSize.height - margin),
    };
  });
  const uniforms = useDerivedValue(() => ({
    detailOrigin: [patchRect.x, patchRect.y],
    detailSize: [patchRect.width, patchRect.height],
    pixel: [pixel.get().x, pixel.get().y],
    center: [center.get().x, center.get().y],
    radius: LOUPE_RADIUS_DP,
  }));

  return (
    <>
      <Circle c={marker} r={MARKER_RADIUS_DP} style="stroke" strokeWidth={4} color={colors.scrim} />
      <Circle c={marker} r={MARKER_RADIUS_DP} style="stroke" strokeWidth={2} color={colors.primary} />
      <Circle c={center} r={LOUPE_RADIUS_DP + 3} color={colors.scrim} />
      <Circle c={center} r={LOUPE_RADIUS_DP + 2} color={colors.primary} />
      <Circle c={center} r={LOUPE_RADIUS_DP}>
        <Shader source={compileShader(LOUPE_SHADER)} uniforms={uniforms}>
          <ImageShader image={photo} rect={toRect(contentSize)} fit="fill" tx="decal" ty="decal" />
          <ImageShader image={patchImage} rect={patchRect} fit="fill" sampling={NEAREST_SAMPLING} />
        </Shader>
      </Circle>
    </>
  );
}
