import {
  ClipOp,
  Skia,
  TextAlign,
  type SkImage,
  type SkTypefaceFontProvider,
} from '@shopify/react-native-skia';

import { getLuminance, toRgbColor } from '@/domain/color';
import { getCoverRect, type Rect } from '@/domain/geometry';
import { createPaint, drawImageInRect, type Scene } from '@/services/drawing/scene';
import { createParagraph } from '@/services/drawing/text';
import { contentColors } from '@/theme/tokens';

const CARD_SIZE = { width: 1440, height: 1800 };
const MARGIN = 56;
const GAP = 20;
const CORNER_RADIUS = 32;
const SWATCH_HEIGHT = 260;
const MAX_COLUMN_COUNT = 5;
const LABEL_FONT_SIZE = 42;
const LABEL_PADDING = 24;
/** Above this luminance, black text has more contrast than white. */
const MAX_DARK_LUMINANCE = 0.179;

export interface LabelledColor {
  hex: string;
  shareLabel: string;
}

/** Returns one row, or two rows of about equal length. */
export function splitIntoRows<Item>(items: Item[]): Item[][] {
  if (items.length <= MAX_COLUMN_COUNT) return [items];
  const columnCount = Math.ceil(items.length / 2);
  return [items.slice(0, columnCount), items.slice(columnCount)];
}

export function getContrastingColor(hex: string): string {
  return getLuminance(toRgbColor(hex)) > MAX_DARK_LUMINANCE ? contentColors.black : contentColors.white;
}

/** The photo above its colors, each with its code and share. */
export function createSwatchCardScene(
  photo: SkImage,
  palette: LabelledColor[],
  fonts: SkTypefaceFontProvider,
): Scene {
  const rows = splitIntoRows(palette);
  const photoRect = {
    x: MARGIN,
    y: MARGIN,
    width: CARD_SIZE.width - 2 * MARGIN,
    height: CARD_SIZE.height - 2 * MARGIN - rows.length * (SWATCH_HEIGHT + GAP),
  };
  const swatches = rows.flatMap((row, rowIndex) => {
    const width = (photoRect.width + GAP) / row.length - GAP;
    const y = MARGIN + photoRect.height + GAP + rowIndex * (SWATCH_HEIGHT + GAP);
    return row.map((color, index) => ({
      ...color,
      rect: { x: MARGIN + index * (width + GAP), y, width, height: SWATCH_HEIGHT },
    }));
  });
  const roundCorners = (rect: Rect) => Skia.RRectXY(rect, CORNER_RADIUS, CORNER_RADIUS);

  return {
    size: CARD_SIZE,
    draw(canvas, disposeLater) {
      canvas.drawColor(Skia.Color(contentColors.white));
      canvas.save();
      canvas.clipRRect(roundCorners(photoRect), ClipOp.Intersect, true);
      drawImageInRect(
        canvas,
        photo,
        getCoverRect({ width: photo.width(), height: photo.height() }, photoRect),
      );
      canvas.restore();

      for (const { hex, shareLabel, rect } of swatches) {
        canvas.drawRRect(roundCorners(rect), disposeLater(createPaint(hex)));
        const paint = disposeLater(createPaint(getContrastingColor(hex)));
        const style = { font: 'sans', fontSize: LABEL_FONT_SIZE, paint, align: TextAlign.Left } as const;
        const label = disposeLater(
          createParagraph(fonts, `${shareLabel}\n${hex}`, style, rect.width - LABEL_PADDING),
        );
        label.paint(canvas, rect.x + LABEL_PADDING, rect.y + rect.height - LABEL_PADDING - label.getHeight());
      }
    },
  };
}
