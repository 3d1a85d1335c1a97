import { BlendMode, Skia, type SkImage } from '@shopify/react-native-skia';

import { toRect, type Size } from '@/domain/geometry';
import { createPaint, type Scene } from '@/services/drawing/scene';
import { createImageShader } from '@/services/effects/shaderScene';

export const BORDER_STYLES = ['classic', 'instant'] as const;

type BorderStyle = (typeof BORDER_STYLES)[number];

export interface BorderOptions {
  style: BorderStyle;
  color: string;
  /** Of the photo's short side. */
  widthPercent: number;
  /** Rounds the photo inside the border. Of its short side. */
  radiusPercent: number;
}

/** The bottom border as a multiple of the other three. */
const BOTTOM_WIDTH_RATIOS: Record<BorderStyle, number> = { classic: 1, instant: 4 };

/** Adds the border around the photo, so that none of it is covered or resampled. */
export function createBorderScene(image: SkImage, imageSize: Size, options: BorderOptions): Scene {
  const shortSide = Math.min(imageSize.width, imageSize.height);
  const borderWidth = Math.ceil((shortSide * options.widthPercent) / 100);
  const radius = (shortSide * options.radiusPercent) / 100;
  const size = {
    width: imageSize.width + 2 * borderWidth,
    height: imageSize.height + borderWidth + borderWidth * BOTTOM_WIDTH_RATIOS[options.style],
  };
  return {
    size,
    draw(canvas, disposeLater) {
      canvas.drawRect(toRect(size), disposeLater(createPaint(options.color)));
      // Replacing the border's pixels, instead of blending over them, keeps the photo's transparency.
      const imagePaint = disposeLater(Skia.Paint());
      imagePaint.setBlendMode(BlendMode.Src);
      imagePaint.setShader(createImageShader(image, imageSize)(disposeLater));
      canvas.save();
      canvas.translate(borderWidth, borderWidth);
      canvas.drawRRect({ rect: toRect(imageSize), rx: radius, ry: radius }, imagePaint);
      canvas.restore();
    },
  };
}
