import {
  PaintStyle,
  StrokeJoin,
  TextAlign,
  type SkImage,
  type SkPaint,
  type SkParagraph,
  type SkTypefaceFontProvider,
} from '@shopify/react-native-skia';

import { getLuminance, toRgbColor } from '@/domain/color';
import { toRect, type Size } from '@/domain/geometry';
import { createPaint, drawImageInRect, type Scene } from '@/services/drawing/scene';
import { createParagraph } from '@/services/drawing/text';
import { contentColors } from '@/theme/tokens';

/** Captions are laid out on a canvas with this short side, so that they wrap alike at every resolution. */
const LAYOUT_SHORT_SIDE = 1000;
const LAYOUT_MARGIN = 40;
const MAX_CAPTION_HEIGHT_FRACTION = 0.28;
const LINE_HEIGHT = 1.18;
const SHRINK_FACTOR = 0.92;
const MIN_FONT_SIZE = 1;
/** A word that is too wide even at this font size is broken across lines. */
const WORD_BREAK_FONT_SIZE = 45;
/** Text darker than this gets a white outline. */
const DARK_TEXT_LUMINANCE = 0.1;

export interface MemeOptions {
  topText: string;
  bottomText: string;
  /** The largest font size, in percent of the photo's short side. */
  fontSizePercent: number;
  /** In percent of the font size. */
  outlinePercent: number;
  color: string;
  isUpperCase: boolean;
}

export const DEFAULT_MEME_OPTIONS: MemeOptions = {
  topText: '',
  bottomText: '',
  fontSizePercent: 13,
  outlinePercent: 6,
  color: contentColors.white,
  isUpperCase: true,
};

type LayOutCaption = (fontSize: number, paint: SkPaint) => SkParagraph;

function findFittingFontSize(
  layOutCaption: LayOutCaption,
  paint: SkPaint,
  maxFontSize: number,
  bounds: Size,
): number {
  let fontSize = maxFontSize;
  for (; fontSize > MIN_FONT_SIZE; fontSize *= SHRINK_FACTOR) {
    const paragraph = layOutCaption(fontSize, paint);
    const fitsWidth =
      fontSize <= WORD_BREAK_FONT_SIZE || paragraph.getMinIntrinsicWidth() < bounds.width - fontSize;
    if (fitsWidth && paragraph.getHeight() <= bounds.height) break;
  }
  return fontSize;
}

function createOutlinePaint({ color, outlinePercent }: MemeOptions, fontSize: number): SkPaint {
  const isDarkText = getLuminance(toRgbColor(color)) < DARK_TEXT_LUMINANCE;
  const paint = createPaint(isDarkText ? contentColors.white : contentColors.black);
  paint.setStyle(PaintStyle.Stroke);
  paint.setStrokeJoin(StrokeJoin.Round);
  // The fill covers the inner half of the stroke.
  paint.setStrokeWidth((2 * fontSize * outlinePercent) / 100);
  return paint;
}

/** Each caption wraps, and shrinks until it leaves the middle of the photo free. */
export function createMemeScene(
  image: SkImage,
  size: Size,
  options: MemeOptions,
  fonts: SkTypefaceFontProvider,
): Scene {
  const scale = Math.min(size.width, size.height) / LAYOUT_SHORT_SIDE;
  const layoutHeight = size.height / scale;
  const bounds = {
    width: size.width / scale - 2 * LAYOUT_MARGIN,
    height: layoutHeight * MAX_CAPTION_HEIGHT_FRACTION,
  };
  const maxFontSize = (LAYOUT_SHORT_SIDE * options.fontSizePercent) / 100;

  return {
    size,
    draw(canvas, disposeLater) {
      const fillPaint = disposeLater(createPaint(options.color));

      function drawCaption(typedText: string, edge: 'top' | 'bottom'): void {
        const text = (options.isUpperCase ? typedText.toUpperCase() : typedText).trim();
        if (!text) return;
        const layOutCaption: LayOutCaption = (fontSize, paint) =>
          disposeLater(
            createParagraph(
              fonts,
              text,
              { font: 'display', fontSize, paint, align: TextAlign.Center, lineHeight: LINE_HEIGHT },
              bounds.width,
            ),
          );
        const fontSize = findFittingFontSize(layOutCaption, fillPaint, maxFontSize, bounds);
        const fill = layOutCaption(fontSize, fillPaint);
        const y = edge === 'top' ? LAYOUT_MARGIN : layoutHeight - LAYOUT_MARGIN - fill.getHeight();
        if (options.outlinePercent > 0) {
          layOutCaption(fontSize, disposeLater(createOutlinePaint(options, fontSize))).paint(
            canvas,
            LAYOUT_MARGIN,
            y,
          );
        }
        fill.paint(canvas, LAYOUT_MARGIN, y);
      }

      drawImageInRect(canvas, image, toRect(size));
      canvas.scale(scale, scale);
      drawCaption(options.topText, 'top');
      drawCaption(options.bottomText, 'bottom');
    },
  };
}
