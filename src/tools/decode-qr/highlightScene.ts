import { ClipOp, PaintStyle, Skia, StrokeJoin, type SkImage } from '@shopify/react-native-skia';

import { toRect, type Point, type Size } from '@/domain/geometry';
import { createPaint, drawImageInRect, type Scene } from '@/services/drawing/scene';
import { colors } from '@/theme/tokens';

/** The outline lies this far outside the code, so that it covers no module. */
const OUTLINE_SCALE = 1.16;
const STROKE_FRACTION = 0.009;

function expandOutline(corners: Point[]): Point[] {
  const centerX = corners.reduce((sum, { x }) => sum + x, 0) / corners.length;
  const centerY = corners.reduce((sum, { y }) => sum + y, 0) / corners.length;
  return corners.map(({ x, y }) => ({
    x: centerX + (x - centerX) * OUTLINE_SCALE,
    y: centerY + (y - centerY) * OUTLINE_SCALE,
  }));
}

/** Draws the photo dimmed, except for the outlined code. */
export function createHighlightScene(image: SkImage, size: Size, corners: Point[], color: string): Scene {
  return {
    size,
    draw(canvas, disposeLater) {
      const outline = disposeLater(Skia.PathBuilder.Make().addPoly(expandOutline(corners), true).build());
      drawImageInRect(canvas, image, toRect(size));
      canvas.save();
      canvas.clipPath(outline, ClipOp.Difference, true);
      canvas.drawColor(Skia.Color(colors.scrim));
      canvas.restore();

      const paint = disposeLater(createPaint(color));
      paint.setStyle(PaintStyle.Stroke);
      paint.setStrokeJoin(StrokeJoin.Round);
      paint.setStrokeWidth(Math.max(size.width, size.height) * STROKE_FRACTION);
      canvas.drawPath(outline, paint);
    },
  };
}
