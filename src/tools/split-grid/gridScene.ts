import {
  ClipOp,
  PaintStyle,
  Skia,
  TextAlign,
  type SkImage,
  type SkTypefaceFontProvider,
} from '@shopify/react-native-skia';

import { toRect, type Size } from '@/domain/geometry';
import { createPaint, drawImageInRect, type Scene } from '@/services/drawing/scene';
import { createParagraph } from '@/services/drawing/text';
import { colors } from '@/theme/tokens';

import type { GridLayout } from './gridLayout';

/** Shares of the photo's long side. */
const LINE_WIDTH_FRACTION = 0.005;
const MAX_BADGE_FRACTION = 0.07;
/** A badge is laid out at this diameter, and then scaled. */
const BADGE_LAYOUT_SIDE = 100;

/** The preview: the photo with numbered tiles, dimmed where no tile covers it. */
export function createGridScene(
  image: SkImage,
  size: Size,
  { bounds, tiles }: GridLayout,
  fonts: SkTypefaceFontProvider,
): Scene {
  const longSide = Math.max(size.width, size.height);
  return {
    size,
    draw(canvas, disposeLater) {
      drawImageInRect(canvas, image, toRect(size));
      canvas.save();
      canvas.clipRect(bounds, ClipOp.Difference, false);
      canvas.drawColor(Skia.Color(colors.scrim));
      canvas.restore();

      const badgePaint = disposeLater(createPaint(colors.scrim));
      const textPaint = disposeLater(createPaint(colors.primary));
      const linePaint = disposeLater(createPaint(colors.primary));
      linePaint.setStyle(PaintStyle.Stroke);
      linePaint.setStrokeWidth(longSide * LINE_WIDTH_FRACTION);
      const radius = BADGE_LAYOUT_SIDE / 2;
      const style = { font: 'sans', fontSize: radius, paint: textPaint, align: TextAlign.Center } as const;

      tiles.forEach((tile, index) => {
        const badgeSide = Math.min(longSide * MAX_BADGE_FRACTION, tile.width / 2, tile.height / 2);
        const label = disposeLater(createParagraph(fonts, String(index + 1), style, BADGE_LAYOUT_SIDE));
        canvas.drawRect(tile, linePaint);
        canvas.save();
        canvas.translate(tile.x + badgeSide / 4, tile.y + badgeSide / 4);
        canvas.scale(badgeSide / BADGE_LAYOUT_SIDE, badgeSide / BADGE_LAYOUT_SIDE);
        canvas.drawCircle(radius, radius, radius, badgePaint);
        label.paint(canvas, 0, radius - label.getHeight() / 2);
        canvas.restore();
      });
    },
  };
}
