import { Skia, type SkCanvas, type SkImage, type SkTypefaceFontProvider } from '@shopify/react-native-skia';

import { getContainRect, toRect, type Size } from '@/domain/geometry';
import { createPaint, drawImageInRect, type DisposeLater, type Scene } from '@/services/drawing/scene';
import { createParagraph } from '@/services/drawing/text';

const LAYOUT_FONT_SIZE = 100;
/** Wide enough that the text stays on one line. */
const LAYOUT_WIDTH = 100_000;
const MARGIN_FRACTION = 0.035;
const TILE_ANGLE_DEGREES = -30;
/** Bounds the number of drawing calls for a tiny mark or a very long photo. */
const MAX_TILES_PER_AXIS = 40;

export type Mark =
  | { kind: 'text'; text: string; color: string; fonts: SkTypefaceFontProvider }
  | { kind: 'logo'; image: SkImage };

/** The nine positions, as the share of the free space that lies to the left of the mark and above it. */
export const ANCHORS = {
  'top-left': [0, 0],
  top: [0.5, 0],
  'top-right': [1, 0],
  left: [0, 0.5],
  center: [0.5, 0.5],
  right: [1, 0.5],
  'bottom-left': [0, 1],
  bottom: [0.5, 1],
  'bottom-right': [1, 1],
} as const;

export type Placement = keyof typeof ANCHORS | 'tiled';

export interface WatermarkOptions {
  placement: Placement;
  /** The mark fits within this share of the photo's width and height. */
  sizePercent: number;
  opacityPercent: number;
}

export const DEFAULT_WATERMARK_OPTIONS: WatermarkOptions = {
  placement: 'bottom-left',
  sizePercent: 35,
  opacityPercent: 70,
};

/** A mark that is ready to be drawn at the origin, any number of times. */
interface MarkLayout {
  size: Size;
  draw(canvas: SkCanvas): void;
}

function layOutMark(mark: Mark, opacity: number, disposeLater: DisposeLater): MarkLayout {
  const paint = disposeLater(mark.kind === 'text' ? createPaint(mark.color) : Skia.Paint());
  paint.setAlphaf(opacity);
  if (mark.kind === 'logo') {
    const size = { width: mark.image.width(), height: mark.image.height() };
    return { size, draw: (canvas) => drawImageInRect(canvas, mark.image, toRect(size), paint) };
  }
  const paragraph = disposeLater(
    createParagraph(mark.fonts, mark.text, { font: 'sans', fontSize: LAYOUT_FONT_SIZE, paint }, LAYOUT_WIDTH),
  );
  return {
    size: { width: Math.max(1, paragraph.getLongestLine()), height: paragraph.getHeight() },
    draw: (canvas) => paragraph.paint(canvas, 0, 0),
  };
}

/** Returns staggered positions that cover the photo at any rotation around its center. */
function getTileOrigins(size: Size, markSize: Size): [x: number, y: number][] {
  const diagonal = Math.hypot(size.width, size.height);
  const gap = (markSize.width + markSize.height) / 3;
  const columnPitch = Math.max(markSize.width + gap, diagonal / MAX_TILES_PER_AXIS);
  const rowPitch = Math.max(markSize.height + gap, diagonal / MAX_TILES_PER_AXIS);
  const lastColumn = Math.ceil(diagonal / 2 / columnPitch);
  const lastRow = Math.ceil(diagonal / 2 / rowPitch);
  const origins: [number, number][] = [];
  for (let row = -lastRow; row <= lastRow; row++) {
    for (let column = -lastColumn; column <= lastColumn; column++) {
      origins.push([
        (size.width - markSize.width) / 2 + (column + (row % 2) / 2) * columnPitch,
        (size.height - markSize.height) / 2 + row * rowPitch,
      ]);
    }
  }
  return origins;
}

export function createWatermarkScene(
  image: SkImage,
  size: Size,
  mark: Mark,
  options: WatermarkOptions,
): Scene {
  const { placement, sizePercent, opacityPercent } = options;
  const margin = Math.min(size.width, size.height) * MARGIN_FRACTION;
  const innerWidth = size.width - 2 * margin;
  const innerHeight = size.height - 2 * margin;
  const bounds = toRect({
    width: (innerWidth * sizePercent) / 100,
    height: (innerHeight * sizePercent) / 100,
  });

  return {
    size,
    draw(canvas, disposeLater) {
      const layout = layOutMark(mark, opacityPercent / 100, disposeLater);
      const markSize = getContainRect(layout.size, bounds);
      const scale = markSize.width / layout.size.width;

      function drawMark(x: number, y: number): void {
        canvas.save();
        canvas.translate(Math.round(x), Math.round(y));
        canvas.scale(scale, scale);
        layout.draw(canvas);
        canvas.restore();
      }

      drawImageInRect(canvas, image, toRect(size));
      if (placement === 'tiled') {
        canvas.rotate(TILE_ANGLE_DEGREES, size.width / 2, size.height / 2);
        for (const [x, y] of getTileOrigins(size, markSize)) drawMark(x, y);
      } else {
        const [anchorX, anchorY] = ANCHORS[placement];
        drawMark(
          margin + (innerWidth - markSize.width) * anchorX,
          margin + (innerHeight - markSize.height) * anchorY,
        );
      }
    },
  };
}
