import { Skia, type BlendMode, type SkPaint } from '@shopify/react-native-skia';

/** Returns a paint without antialiasing, so that `blendMode` applies fully up to the edge of what is drawn. */
export function createBlendPaint(blendMode: BlendMode): SkPaint {
  const paint = Skia.Paint();
  paint.setAntiAlias(false);
  paint.setBlendMode(blendMode);
  return paint;
}
