import { BlendMode, PaintStyle, Skia, type SkImage } from '@shopify/react-native-skia';
import { useMemo, type ReactElement } from 'react';

import { PreviewPlaceholder } from '@/components/preview/PreviewPlaceholder';
import { ScenePreview } from '@/components/preview/ScenePreview';
import { toRect, type Rect, type Size } from '@/domain/geometry';
import { getImageSource } from '@/domain/media';
import { useAccent } from '@/hooks/useSetting';
import { usePreviewImage } from '@/hooks/useSkiaResources';
import { useImageInput } from '@/hooks/useToolInputs';
import { createBlendPaint } from '@/services/drawing/blendPaint';
import { createPaint, drawImageInRect, type Scene } from '@/services/drawing/scene';
import { contentColors } from '@/theme/tokens';

const DIMMING_OPACITY = 0.4;
/** Fractions of a line's thickness. */
const PADDING_RATIO = 0.18;
const OUTLINE_RATIO = 0.08;

/** Dims the photo everywhere but inside `boxes`. */
function createHighlightScene(photo: SkImage, size: Size, boxes: Rect[], outlineColor: string): Scene {
  return {
    size,
    draw(canvas, disposeLater) {
      const dimming = disposeLater(createPaint(contentColors.black));
      dimming.setAlphaf(DIMMING_OPACITY);
      canvas.drawPaint(dimming);

      const eraser = disposeLater(createBlendPaint(BlendMode.Clear));
      const outline = disposeLater(createPaint(outlineColor));
      outline.setStyle(PaintStyle.Stroke);
      for (const { x, y, width, height } of boxes) {
        const thickness = Math.min(width, height);
        const padding = thickness * PADDING_RATIO;
        const rect = Skia.XYWHRect(x - padding, y - padding, width + 2 * padding, height + 2 * padding);
        const shape = Skia.RRectXY(rect, 2 * padding, 2 * padding);
        outline.setStrokeWidth(thickness * OUTLINE_RATIO);
        canvas.drawRRect(shape, eraser);
        canvas.drawRRect(shape, outline);
      }
      drawImageInRect(canvas, photo, toRect(size), disposeLater(createBlendPaint(BlendMode.DstOver)));
    },
  };
}

/** Shows the input with its recognized lines highlighted. */
export function TextHighlights({ boxes }: { boxes: Rect[] }): ReactElement {
  const accent = useAccent();
  const { value, error } = usePreviewImage(getImageSource(useImageInput()));
  const scene = useMemo(
    () => value && createHighlightScene(value.image, value.source, boxes, accent),
    [value, boxes, accent],
  );
  return scene ? <ScenePreview scene={scene} /> : <PreviewPlaceholder hasFailed={error !== null} />;
}
