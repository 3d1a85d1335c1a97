import { ClipOp, FilterMode, MipmapMode, Skia, TileMode, type SkImage } from '@shopify/react-native-skia';

import { AppError } from '@/domain/errors';
import { getCoverRect, scaleSize, toRect, type Rect, type Size } from '@/domain/geometry';
import type { ImageInput } from '@/domain/media';
import { drawImageInRect, type DisposeLater, type Scene } from '@/services/drawing/scene';
import { contentColors } from '@/theme/tokens';

import { getPadLayout } from './padLayout';

/** The blur is computed at this long side and then enlarged, so its cost does not depend on the photo. */
const BLUR_SIDE_PX = 384;
const MIN_BLUR_SIGMA = 2;
const MAX_BLUR_SIGMA = 20;

export const BACKGROUNDS = ['blur', 'color', 'transparent'] as const;

export interface PadOptions {
  /** Width divided by height. */
  ratio: number;
  background: (typeof BACKGROUNDS)[number];
  color: string;
  blurPercent: number;
  marginPercent: number;
}

export const DEFAULT_PAD_OPTIONS: PadOptions = {
  ratio: 1,
  background: 'blur',
  color: contentColors.white,
  blurPercent: 50,
  marginPercent: 0,
};

/** Returns a small, opaque, blurred copy of `image` that is cropped to the aspect ratio of `size`. */
function createBlurredImage(
  image: SkImage,
  size: Size,
  blurPercent: number,
  disposeLater: DisposeLater,
): SkImage {
  const blurSize = scaleSize(size, BLUR_SIDE_PX / Math.max(size.width, size.height));
  const surface = Skia.Surface.Make(blurSize.width, blurSize.height);
  if (!surface)
    throw new AppError('unexpected', `Skia refused a ${blurSize.width} × ${blurSize.height} surface`);
  const canvas = disposeLater(surface).getCanvas();
  const imageRect = toRect({ width: image.width(), height: image.height() });
  canvas.clear(Skia.Color(contentColors.white));
  // Mipmaps would read every pixel of the full-size photo, and the blur removes the aliasing anyway.
  canvas.drawImageRectOptions(
    image,
    imageRect,
    getCoverRect(imageRect, toRect(blurSize)),
    FilterMode.Linear,
    MipmapMode.None,
    null,
  );

  const sigma = MIN_BLUR_SIGMA + ((MAX_BLUR_SIGMA - MIN_BLUR_SIGMA) * blurPercent) / 100;
  const sharpImage = disposeLater(surface.makeImageSnapshot());
  const paint = disposeLater(Skia.Paint());
  paint.setShader(
    disposeLater(
      sharpImage.makeShaderOptions(TileMode.Mirror, TileMode.Mirror, FilterMode.Nearest, MipmapMode.None),
    ),
  );
  paint.setImageFilter(disposeLater(Skia.ImageFilter.MakeBlur(sigma, sigma, TileMode.Decal, null)));
  canvas.drawPaint(paint);
  return disposeLater(surface.makeImageSnapshot());
}

/** Returns `rect` made 1% smaller on each side, so that a scaled preview shows no seam at its edge. */
function insetRect({ x, y, width, height }: Rect): Rect {
  return { x: x + width * 0.01, y: y + height * 0.01, width: width * 0.98, height: height * 0.98 };
}

export function createPadScene(
  image: SkImage,
  photo: Pick<ImageInput, 'width' | 'height' | 'hasAlpha'>,
  options: PadOptions,
): Scene {
  const { size, photoRect } = getPadLayout(photo, options.ratio, options.marginPercent);
  return {
    size,
    draw(canvas, disposeLater) {
      if (options.background === 'color') canvas.drawColor(Skia.Color(options.color));
      if (options.background === 'blur') {
        canvas.save();
        // Enlarging is the slow step, so it skips the pixels that the photo hides.
        if (!photo.hasAlpha) canvas.clipRect(insetRect(photoRect), ClipOp.Difference, false);
        drawImageInRect(
          canvas,
          createBlurredImage(image, size, options.blurPercent, disposeLater),
          toRect(size),
        );
        canvas.restore();
      }
      drawImageInRect(canvas, image, photoRect);
    },
  };
}
