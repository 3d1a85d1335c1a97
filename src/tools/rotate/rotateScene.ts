import { Skia, type SkImage } from '@shopify/react-native-skia';

import type { Size } from '@/domain/geometry';
import { drawImageInRect, type Scene } from '@/services/drawing/scene';

export const CORNER_MODES = ['crop', 'color', 'transparent'] as const;

/** How the corners that a free angle uncovers are handled. */
export type CornerMode = (typeof CORNER_MODES)[number];

export interface Rotation {
  /** Clockwise steps of 90°; negative is counterclockwise. */
  quarterTurnCount: number;
  /** Added clockwise, from -45 to 45. */
  angleDegrees: number;
  cornerMode: CornerMode;
  backgroundColor: string;
}

/** With `crop`, the largest size of the same aspect ratio inside the image; otherwise its bounding box. */
function getRotatedSize(source: Size, { quarterTurnCount, angleDegrees, cornerMode }: Rotation): Size {
  const [width, height] =
    quarterTurnCount % 2 === 0 ? [source.width, source.height] : [source.height, source.width];
  const radians = (Math.abs(angleDegrees) * Math.PI) / 180;
  const boxWidth = width * Math.cos(radians) + height * Math.sin(radians);
  const boxHeight = width * Math.sin(radians) + height * Math.cos(radians);
  if (cornerMode !== 'crop') return { width: Math.ceil(boxWidth), height: Math.ceil(boxHeight) };

  const scale = Math.min(width / boxWidth, height / boxHeight);
  return { width: Math.max(1, Math.floor(width * scale)), height: Math.max(1, Math.floor(height * scale)) };
}

export function createRotateScene(image: SkImage, source: Size, rotation: Rotation): Scene {
  const { quarterTurnCount, angleDegrees, cornerMode, backgroundColor } = rotation;
  const size = getRotatedSize(source, rotation);
  const showsCorners = angleDegrees !== 0 && cornerMode !== 'crop';
  const { width, height } = source;
  return {
    size,
    draw(canvas, disposeLater) {
      if (showsCorners && cornerMode === 'color') canvas.drawColor(Skia.Color(backgroundColor));
      const paint = disposeLater(Skia.Paint());
      // Antialiasing would make the corner pixels of a cropped result translucent.
      paint.setAntiAlias(showsCorners);
      canvas.translate(size.width / 2, size.height / 2);
      canvas.rotate((quarterTurnCount % 4) * 90 + angleDegrees, 0, 0);
      drawImageInRect(canvas, image, { x: -width / 2, y: -height / 2, width, height }, paint);
    },
  };
}
