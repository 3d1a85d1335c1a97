import {
  BlendMode,
  PaintStyle,
  Skia,
  StrokeCap,
  StrokeJoin,
  type SkImage,
  type SkPath,
} from '@shopify/react-native-skia';

import { toRect, type Point, type Size } from '@/domain/geometry';
import { contentColors } from '@/theme/tokens';

import { createPaint, drawImageInRect, type Scene } from '../drawing/scene';

export const BRUSH_MODES = ['erase', 'restore'] as const;

export type BrushMode = (typeof BRUSH_MODES)[number];

/** In pixels of the input. */
export interface BrushStroke {
  mode: BrushMode;
  width: number;
  points: Point[];
}

/** A single point gives a zero-length line, which a round cap draws as a dot. */
export function createBrushPath(points: Point[]): SkPath {
  'worklet';
  const builder = Skia.PathBuilder.Make();
  const [first] = points;
  if (first) builder.moveTo(first.x, first.y);
  for (const { x, y } of points) builder.lineTo(x, y);
  return builder.detach();
}

/** Returns a scene whose alpha is the subject: `matte`, or else the whole image, corrected by `strokes`. */
export function createSelectionScene(size: Size, matte: SkImage | null, strokes: BrushStroke[]): Scene {
  return {
    size: { width: size.width, height: size.height },
    draw(canvas, disposeLater) {
      const paint = disposeLater(createPaint(contentColors.black));
      if (matte) drawImageInRect(canvas, matte, toRect(size));
      else canvas.drawPaint(paint);

      paint.setStyle(PaintStyle.Stroke);
      paint.setStrokeCap(StrokeCap.Round);
      paint.setStrokeJoin(StrokeJoin.Round);
      for (const { mode, width, points } of strokes) {
        paint.setStrokeWidth(width);
        paint.setBlendMode(mode === 'erase' ? BlendMode.DstOut : BlendMode.SrcOver);
        canvas.drawPath(disposeLater(createBrushPath(points)), paint);
      }
    },
  };
}
