import { BlendMode, Skia, TileMode, type SkImage, type SkPaint } from '@shopify/react-native-skia';

import type { Device } from '@/domain/device/Device';
import { limitSize, toRect } from '@/domain/geometry';
import { createSkiaImage } from '@/services/decodeImage';
import { createBlendPaint } from '@/services/drawing/blendPaint';
import { readScenePixels } from '@/services/drawing/rasterizeScene';
import { drawImageInRect, resizeScene, type DisposeLater, type Scene } from '@/services/drawing/scene';

export const MAX_STRENGTH = 100;

/** Standard deviations, as fractions of the photo's long side. */
const MIN_SIGMA = 0.0015;
const MAX_SIGMA = 0.025;
const SUBJECT_MARGIN_SIGMA = 0.001;
const ALPHA_GAIN = 12;

/** A blurred image has no fine detail, so an export blurs at this long side and scales the result up. */
const BACKDROP_SIDE_PX = 1024;

/** Blurs, then makes all but the faintest coverage opaque, in the mean color of what was drawn nearby. */
function createSpreadPaint(blendMode: BlendMode, sigma: number, disposeLater: DisposeLater): SkPaint {
  const blur = disposeLater(Skia.ImageFilter.MakeBlur(sigma, sigma, TileMode.Decal, null));
  const gain = disposeLater(
    Skia.ColorFilter.MakeMatrix([1, 0, 0, 0, 0, 0, 1, 0, 0, 0, 0, 0, 1, 0, 0, 0, 0, 0, ALPHA_GAIN, 0]),
  );
  const paint = disposeLater(createBlendPaint(blendMode));
  paint.setImageFilter(disposeLater(Skia.ImageFilter.MakeColorFilter(gain, blur)));
  return paint;
}

/** The subject is cut out before the blur, so that none of its color spreads into a halo. */
function createBackdropScene(photo: SkImage, selection: Scene, strength: number): Scene {
  const { size } = selection;
  const longSide = Math.max(size.width, size.height);
  const sigma = longSide * (MIN_SIGMA + ((MAX_SIGMA - MIN_SIGMA) * strength) / MAX_STRENGTH);
  return {
    size,
    draw(canvas, disposeLater) {
      canvas.saveLayer(createSpreadPaint(BlendMode.SrcOver, sigma, disposeLater));
      drawImageInRect(canvas, photo, toRect(size));
      canvas.saveLayer(createSpreadPaint(BlendMode.DstOut, longSide * SUBJECT_MARGIN_SIGMA, disposeLater));
      selection.draw(canvas, disposeLater);
      canvas.restore();
      canvas.restore();
    },
  };
}

/** Puts `backdrop` over the photo outside the selection. The photo keeps its own alpha. */
function createCompositeScene(photo: SkImage, selection: Scene, backdrop: Scene): Scene {
  return {
    size: selection.size,
    draw(canvas, disposeLater) {
      selection.draw(canvas, disposeLater);
      canvas.saveLayer(disposeLater(createBlendPaint(BlendMode.SrcOut)));
      backdrop.draw(canvas, disposeLater);
      canvas.restore();
      drawImageInRect(
        canvas,
        photo,
        toRect(selection.size),
        disposeLater(createBlendPaint(BlendMode.DstATop)),
      );
    },
  };
}

/** Blurs at the resolution of the canvas, which suits the GPU. `strength` is 1 to MAX_STRENGTH. */
export function createBlurPreviewScene(photo: SkImage, selection: Scene, strength: number): Scene {
  return createCompositeScene(photo, selection, createBackdropScene(photo, selection, strength));
}

/** The same drawing for a full-size CPU surface. */
export async function createBlurExportScene(
  device: Device,
  photo: SkImage,
  selection: Scene,
  strength: number,
): Promise<Scene> {
  const { size } = selection;
  const backdrop = resizeScene(
    createBackdropScene(photo, selection, strength),
    limitSize(size, BACKDROP_SIDE_PX),
  );
  const pixels = await readScenePixels(device, backdrop);
  return createCompositeScene(photo, selection, {
    size,
    draw: (canvas, disposeLater) =>
      drawImageInRect(canvas, disposeLater(createSkiaImage(pixels)), toRect(size)),
  });
}
