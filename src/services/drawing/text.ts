import {
  Skia,
  TextAlign,
  type SkPaint,
  type SkParagraph,
  type SkTypeface,
  type SkTypefaceFontProvider,
} from '@shopify/react-native-skia';

import { DRAWING_FONTS, type DrawingFont, type FontReader } from '@/domain/device/imageCodec';
import { AppError } from '@/domain/errors';

export interface DrawingTextStyle {
  font: DrawingFont;
  fontSize: number;
  /** A fill or stroke paint for the glyphs. */
  paint: SkPaint;
  align?: TextAlign;
  /** A multiple of `fontSize`. */
  lineHeight?: number;
}

const fontProviders = new WeakMap<FontReader, Promise<SkTypefaceFontProvider>>();

export async function loadTypeface(fontReader: FontReader, font: DrawingFont): Promise<SkTypeface> {
  const typeface = Skia.Typeface.MakeFreeTypeFaceFromData(
    Skia.Data.fromBytes(await fontReader.readFont(font)),
  );
  if (!typeface) throw new AppError('unexpected', `Skia could not parse the font ${font}`);
  return typeface;
}

async function createFontProvider(fontReader: FontReader): Promise<SkTypefaceFontProvider> {
  const provider = Skia.TypefaceFontProvider.Make();
  for (const font of DRAWING_FONTS) {
    provider.registerFont(await loadTypeface(fontReader, font), font);
  }
  return provider;
}

/** Loads the bundled drawing fonts once. */
export function loadDrawingFonts(fontReader: FontReader): Promise<SkTypefaceFontProvider> {
  const provider = fontProviders.get(fontReader) ?? createFontProvider(fontReader);
  fontProviders.set(fontReader, provider);
  return provider;
}

/**
 * Returns `text` laid out within `maxWidth`. On the phone, Paragraph falls back to the system fonts
 * for CJK and emoji, which plain text drawing does not. The caller disposes of the paragraph.
 */
export function createParagraph(
  fonts: SkTypefaceFontProvider,
  text: string,
  style: DrawingTextStyle,
  maxWidth: number,
): SkParagraph {
  const textStyle = {
    fontFamilies: [style.font, 'sans'],
    fontSize: style.fontSize,
    heightMultiplier: style.lineHeight ?? 1.2,
    halfLeading: true,
  };
  const paragraph = Skia.ParagraphBuilder.Make({ textAlign: style.align ?? TextAlign.Left }, fonts)
    .pushStyle(textStyle, style.paint)
    .addText(text)
    .build();
  paragraph.layout(maxWidth);
  return paragraph;
}
