import {
  AlphaType,
  BlendMode,
  ColorType,
  Skia,
  TileMode,
  type SkColorFilter,
  type SkImage,
  type SkPath,
} from '@shopify/react-native-skia';

import type { Device } from '@/domain/device/Device';
import type { SubjectMask } from '@/domain/device/recognition';
import { AppError } from '@/domain/errors';
import type { Size } from '@/domain/geometry';
import type { PixelBuffer } from '@/domain/media';
import { averageMaskBlocks, listEdgeBlocks } from '@/domain/subject/maskBlocks';

import { createSkiaImage } from '../decodeImage';
import { createBlendPaint } from '../drawing/blendPaint';
import { readScenePixels } from '../drawing/rasterizeScene';
import type { Scene } from '../drawing/scene';
import { createImageShader, createRuntimeShader, type ShaderFactory } from '../effects/shaderScene';
import { REFINEMENT_SHADER, SIDE_COLOR_SHADER } from './refinementShaders';

/** A mask with cells smaller than this already follows the photo, down to single hairs. */
const MIN_REFINED_CELL_PX = 1.5;

/** Removes the specks that a textured background leaves along a refined edge. */
const SMOOTHING_SIGMA_PX = 1.5;

interface ConfidenceRange {
  minimum: number;
  maximum: number;
}

/** Confidence outside these ranges becomes 0 or 1, so that no faint trace of the background remains. */
const FINE_CONFIDENCE_RANGE = { minimum: 0.04, maximum: 0.96 };
const COARSE_CONFIDENCE_RANGE = { minimum: 0.35, maximum: 0.75 };

function createMaskImage({ width, height, data }: SubjectMask): SkImage {
  const skiaData = Skia.Data.fromBytes(data);
  const imageInfo = { width, height, colorType: ColorType.Alpha_8, alphaType: AlphaType.Premul };
  const image = Skia.Image.MakeImage(imageInfo, skiaData, width);
  skiaData.dispose();
  if (!image) throw new AppError('unexpected', `Skia refused a ${width} × ${height} mask`);
  return image;
}

function createMaskShader(mask: SubjectMask, size: Size): ShaderFactory {
  return (disposeLater) => createImageShader(disposeLater(createMaskImage(mask)), size)(disposeLater);
}

function createPixelShader(pixels: PixelBuffer, size: Size): ShaderFactory {
  return (disposeLater) => createImageShader(disposeLater(createSkiaImage(pixels)), size)(disposeLater);
}

function createLevelsFilter({ minimum, maximum }: ConfidenceRange): SkColorFilter {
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

function createEdgeScene(createShader: ShaderFactory, blocks: SubjectMask, size: Size): Scene {
  return {
    size,
    draw(canvas, disposeLater) {
      const paint = disposeLater(createBlendPaint(BlendMode.Src));
      paint.setShader(createShader(disposeLater));
      // The shaders run on the CPU, so they cover only the blocks along the edge.
      canvas.drawPath(disposeLater(createEdgePath(blocks, size)), paint);
    },
  };
}

function createMaskScene(mask: SubjectMask, size: Size, range: ConfidenceRange): Scene {
  return {
    size,
    draw(canvas, disposeLater) {
      const paint = disposeLater(Skia.Paint());
      paint.setShader(createMaskShader(mask, size)(disposeLater));
      paint.setColorFilter(disposeLater(createLevelsFilter(range)));
      canvas.drawPaint(paint);
    },
  };
}

/** The colors on each side of the edge change slowly, so they are estimated once a mask cell, not once a pixel. */
async function estimateSideColors(
  device: Device,
  photo: SkImage,
  mask: SubjectMask,
  blocks: SubjectMask,
  side: 'subject' | 'background',
): Promise<PixelBuffer> {
  const size = { width: mask.width, height: mask.height };
  const createShader = createRuntimeShader(
    SIDE_COLOR_SHADER,
    [side === 'subject' ? 1 : 0],
    [createMaskShader(blocks, size), createImageShader(photo, size)],
  );
  return readScenePixels(device, createEdgeScene(createShader, blocks, size));
}

/** Returns a scene that draws `mask` as alpha at the size of the reduced `photo`, with its edges moved onto those of the photo. */
export async function createMatteScene(device: Device, photo: SkImage, mask: SubjectMask): Promise<Scene> {
  const size = { width: photo.width(), height: photo.height() };
  const cellSide = Math.max(size.width / mask.width, size.height / mask.height);
  if (cellSide < MIN_REFINED_CELL_PX) return createMaskScene(mask, size, FINE_CONFIDENCE_RANGE);

  const blocks = averageMaskBlocks(mask);
  const sideColors = [
    await estimateSideColors(device, photo, mask, blocks, 'subject'),
    await estimateSideColors(device, photo, mask, blocks, 'background'),
  ];
  const createRefinementShader = createRuntimeShader(
    REFINEMENT_SHADER,
    [COARSE_CONFIDENCE_RANGE.minimum, COARSE_CONFIDENCE_RANGE.maximum],
    [
      createMaskShader(mask, size),
      createImageShader(photo, size),
      ...sideColors.map((colors) => createPixelShader(colors, size)),
    ],
  );
  return {
    size,
    draw(canvas, disposeLater) {
      const blur = disposeLater(
        Skia.ImageFilter.MakeBlur(SMOOTHING_SIGMA_PX, SMOOTHING_SIGMA_PX, TileMode.Decal, null),
      );
      const levels = disposeLater(createLevelsFilter(COARSE_CONFIDENCE_RANGE));
      const smoothingPaint = disposeLater(Skia.Paint());
      smoothingPaint.setImageFilter(disposeLater(Skia.ImageFilter.MakeColorFilter(levels, blur)));

      canvas.saveLayer(smoothingPaint);
      createMaskScene(mask, size, COARSE_CONFIDENCE_RANGE).draw(canvas, disposeLater);
      createEdgeScene(createRefinementShader, blocks, size).draw(canvas, disposeLater);
      canvas.restore();
    },
  };
}
