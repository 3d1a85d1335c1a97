import {
  BlendMode,
  ClipOp,
  MipmapMode,
  PaintStyle,
  Skia,
  type SkCanvas,
  type SkFont,
  type SkImage,
  type SkPaint,
  type SkTypeface,
} from '@shopify/react-native-skia';

import { clampNumber, type Size } from '@/domain/geometry';
import type { PixelBuffer } from '@/domain/media';
import { createSkiaImage } from '@/services/decodeImage';
import { readScenePixelsSync } from '@/services/drawing/rasterizeScene';
import { createPaint, resizeScene, type Scene } from '@/services/drawing/scene';
import { createCellScene } from '@/services/effects/cellGrid';
import { createImageShader, createShaderScene } from '@/services/effects/shaderScene';
import { contentColors } from '@/theme/tokens';

import {
  CELL_HEIGHT_RATIO,
  CHARACTER_SETS,
  convertCellsToLines,
  getGridSize,
  type CharacterSetName,
} from './asciiText';

export const INK_STYLES = ['color', 'light', 'dark'] as const;

export type InkStyle = (typeof INK_STYLES)[number];

export interface AsciiOptions {
  columnCount: number;
  characterSet: CharacterSetName;
  inkStyle: InkStyle;
}

export interface AsciiArt {
  /** Every row ends with a line feed. */
  text: string;
  scene: Scene;
}

/** The metrics of the bundled monospace font, as multiples of the font size. */
const ADVANCE_RATIO = 0.6;
const BASELINE_RATIO = 0.96;
/** An outline of this width thickens the glyphs, which are otherwise too faint at a distance. */
const OUTLINE_RATIO = 0.06;

/** The image is about as large as the photo, within these limits for its long side. */
const MIN_OUTPUT_SIDE_PX = 1600;
const MAX_OUTPUT_SIDE_PX = 4096;
const MIN_CELL_WIDTH_PX = 6;

/** Returns the color matrix that multiplies each channel by `gain`, adds `offset`, and keeps alpha. */
function createLevelsMatrix(gain: number, offset: number): number[] {
  return [
    [gain, 0, 0, 0, offset],
    [0, gain, 0, 0, offset],
    [0, 0, gain, 0, offset],
    [0, 0, 0, 1, 0],
  ].flat();
}

/** How a cell's mean color becomes its ink and its background. Glyphs cover little of a cell, so colored ink is brightened. */
const INK_MATRICES: Record<InkStyle, Record<'ink' | 'background', number[]>> = {
  color: { ink: createLevelsMatrix(1.25, 0.1), background: createLevelsMatrix(0.42, 0) },
  light: { ink: createLevelsMatrix(0, 1), background: createLevelsMatrix(0, 0) },
  dark: { ink: createLevelsMatrix(0, 0), background: createLevelsMatrix(0, 1) },
};

/** Block characters cover up to the whole cell, so their ink needs less brightening. */
const SOLID_COLOR_MATRICES = { ink: createLevelsMatrix(1.1, 0.05), background: createLevelsMatrix(0.5, 0) };

function getCellSize(gridSize: Size, photoSize: Size): Size {
  const longSide = clampNumber(
    Math.max(photoSize.width, photoSize.height),
    MIN_OUTPUT_SIDE_PX,
    MAX_OUTPUT_SIDE_PX,
  );
  const cellWidth = longSide / Math.max(gridSize.width, gridSize.height * CELL_HEIGHT_RATIO);
  const width = Math.max(MIN_CELL_WIDTH_PX, Math.round(cellWidth));
  return { width, height: width * CELL_HEIGHT_RATIO };
}

/** Plain text drawing, because Paragraph would join neighbors such as `==` into ligatures. */
function drawLines(canvas: SkCanvas, lines: string[], size: Size, font: SkFont, paints: SkPaint[]): void {
  const height = size.height / lines.length;
  const baseline = Math.round(font.getSize() * BASELINE_RATIO);
  lines.forEach((line, row) => {
    canvas.save();
    // Block characters are higher than a row.
    canvas.clipRect({ x: 0, y: row * height, width: size.width, height }, ClipOp.Intersect, false);
    paints.forEach((paint) => canvas.drawText(line, 0, row * height + baseline, paint, font));
    canvas.restore();
  });
}

function createAsciiScene(
  cells: PixelBuffer,
  lines: string[],
  cellSize: Size,
  typeface: SkTypeface,
  { inkStyle, characterSet }: AsciiOptions,
): Scene {
  const isSolid = characterSet === 'blocks';
  const matrices = inkStyle === 'color' && isSolid ? SOLID_COLOR_MATRICES : INK_MATRICES[inkStyle];
  const size = { width: cells.width * cellSize.width, height: cells.height * cellSize.height };
  return {
    size,
    draw(canvas, disposeLater) {
      function drawCells(colorMatrix: number[], blendMode: BlendMode): void {
        const paint = disposeLater(Skia.Paint());
        paint.setColorFilter(disposeLater(Skia.ColorFilter.MakeMatrix(colorMatrix)));
        paint.setBlendMode(blendMode);
        resizeScene(createCellScene(cells, paint), size).draw(canvas, disposeLater);
      }

      const font = disposeLater(Skia.Font(typeface, cellSize.width / ADVANCE_RATIO));
      const fillPaint = disposeLater(createPaint(contentColors.white));
      const outlinePaint = disposeLater(createPaint(contentColors.white));
      outlinePaint.setStyle(PaintStyle.Stroke);
      outlinePaint.setStrokeWidth(font.getSize() * OUTLINE_RATIO);
      // The glyphs are a mask for the ink, which takes one call a row instead of one a character.
      drawLines(canvas, lines, size, font, isSolid ? [fillPaint] : [fillPaint, outlinePaint]);
      drawCells(matrices.ink, BlendMode.SrcIn);
      drawCells(matrices.background, BlendMode.DstOver);
    },
  };
}

/** Reduces to square pixels first, because a mipmap level that suits the cell's height would blur across columns. */
function averageCells(image: SkImage, gridSize: Size): PixelBuffer {
  const squareGridSize = { width: gridSize.width, height: gridSize.height * CELL_HEIGHT_RATIO };
  // On the CPU, blending two mipmap levels costs several times as much as sampling one.
  const reduction = createImageShader(image, squareGridSize, MipmapMode.Nearest);
  const squareCells = createSkiaImage(readScenePixelsSync(createShaderScene(reduction, squareGridSize)));
  try {
    return readScenePixelsSync(createShaderScene(createImageShader(squareCells, gridSize), gridSize));
  } finally {
    squareCells.dispose();
  }
}

/** `image` is the photo reduced to about `getSampleSide`, because its cells are averaged on the calling thread. */
export function createAsciiArt(
  image: SkImage,
  photoSize: Size,
  typeface: SkTypeface,
  options: AsciiOptions,
): AsciiArt {
  const gridSize = getGridSize(photoSize, options.columnCount);
  const cells = averageCells(image, gridSize);
  const lines = convertCellsToLines(cells, CHARACTER_SETS[options.characterSet], options.inkStyle === 'dark');
  return {
    text: `${lines.join('\n')}\n`,
    scene: createAsciiScene(cells, lines, getCellSize(gridSize, photoSize), typeface, options),
  };
}
