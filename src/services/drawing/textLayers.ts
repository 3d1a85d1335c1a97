import {
  BlurStyle,
  Skia,
  TextAlign,
  type SkPaint,
  type SkParagraph,
  type SkTypefaceFontProvider,
} from '@shopify/react-native-skia';

import { getLuminance, toRgbColor } from '@/domain/color';
import type { Size } from '@/domain/geometry';
import { getCanvasUnit, type TextLayer } from '@/domain/textLayer';
import { contentColors } from '@/theme/tokens';

import { createPaint, type Scene } from './scene';
import { createParagraph } from './text';

/** Text is laid out at this size and then scaled, so that it wraps alike at every resolution. */
const LAYOUT_FONT_SIZE = 100;
const MAX_WIDTH_RATIO = 0.92;
const SHADOW = { blurSigma: 7, opacity: 0.65 };
/** Text below this luminance gets a light glow instead of a dark shadow. */
const DARK_TEXT_LUMINANCE = 0.08;

type TextContent = Pick<TextLayer, 'text' | 'size'>;

function getTextScale({ size }: TextContent, canvasSize: Size): number {
  return (size * getCanvasUnit(canvasSize)) / LAYOUT_FONT_SIZE;
}

function layOutText(
  fonts: SkTypefaceFontProvider,
  content: TextContent,
  canvasSize: Size,
  paint: SkPaint,
): SkParagraph {
  const maxWidth = (canvasSize.width * MAX_WIDTH_RATIO) / getTextScale(content, canvasSize);
  const style = { font: 'sans', fontSize: LAYOUT_FONT_SIZE, paint, align: TextAlign.Center } as const;
  return createParagraph(fonts, content.text, style, maxWidth);
}

/** Returns the size of the wrapped text in canvas pixels. */
export function measureTextLayer(
  fonts: SkTypefaceFontProvider,
  content: TextContent,
  canvasSize: Size,
): Size {
  const scale = getTextScale(content, canvasSize);
  const paint = Skia.Paint();
  const paragraph = layOutText(fonts, content, canvasSize, paint);
  const size = {
    width: Math.max(0, paragraph.getLongestLine()) * scale,
    height: paragraph.getHeight() * scale,
  };
  paragraph.dispose();
  paint.dispose();
  return size;
}

/** Draws `layers` with a soft shadow, which keeps them legible on any photo. */
export function createTextScene(
  fonts: SkTypefaceFontProvider,
  layers: Omit<TextLayer, 'id'>[],
  size: Size,
): Scene {
  return {
    size,
    draw(canvas, disposeLater) {
      for (const layer of layers) {
        const isDark = getLuminance(toRgbColor(layer.color)) < DARK_TEXT_LUMINANCE;
        const shadowPaint = disposeLater(createPaint(isDark ? contentColors.white : contentColors.black));
        shadowPaint.setAlphaf(SHADOW.opacity);
        // The native mask filter has no `dispose` method, despite its type.
        shadowPaint.setMaskFilter(Skia.MaskFilter.MakeBlur(BlurStyle.Normal, SHADOW.blurSigma, true));
        const scale = getTextScale(layer, size);
        canvas.save();
        canvas.translate(layer.x * size.width, layer.y * size.height);
        canvas.scale(scale, scale);
        for (const paint of [shadowPaint, disposeLater(createPaint(layer.color))]) {
          const paragraph = disposeLater(layOutText(fonts, layer, size, paint));
          paragraph.paint(canvas, -paragraph.getMaxWidth() / 2, -paragraph.getHeight() / 2);
        }
        canvas.restore();
      }
    },
  };
}
