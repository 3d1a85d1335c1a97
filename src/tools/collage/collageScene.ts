import { ClipOp, Skia, type SkImage, type SkPath } from '@shopify/react-native-skia';

import { placeCells, type Collage, type PlacedCell } from '@/domain/collage/collage';
import { getPhotoRect } from '@/domain/collage/crop';
import type { Device } from '@/domain/device/Device';
import { throwIfAborted } from '@/domain/errors';
import type { Rect, Size } from '@/domain/geometry';
import { getImageSource, type ImageInput } from '@/domain/media';
import { createSkiaImage, decodeImage } from '@/services/decodeImage';
import { readScenePixels } from '@/services/drawing/rasterizeScene';
import { drawImageInRect, type Scene } from '@/services/drawing/scene';
import { loadDrawingFonts } from '@/services/drawing/text';
import { createTextScene } from '@/services/drawing/textLayers';

/** A decoded photo with more than this multiple of its cell's area is cropped at once, which bounds memory. */
const MAX_DECODED_AREA_RATIO = 2;

/** Cubic Bézier segments in the unit square, clockwise from the tip at (0.5, 0.96). */
const HEART_CURVES = [
  [0.36, 0.84, 0, 0.62, 0, 0.32],
  [0, 0.15, 0.12, 0.04, 0.27, 0.04],
  [0.37, 0.04, 0.46, 0.1, 0.5, 0.2],
  [0.54, 0.1, 0.63, 0.04, 0.73, 0.04],
  [0.88, 0.04, 1, 0.15, 1, 0.32],
  [1, 0.62, 0.64, 0.84, 0.5, 0.96],
] as const;

interface DecodeContext {
  device: Device;
  signal: AbortSignal;
}

interface CellImage {
  cell: PlacedCell;
  image: SkImage;
  /** Where the whole of `image` lies on the canvas. */
  rect: Rect;
}

/** The caller disposes of the path. */
export function createMaskPath({
  maskId,
  frame,
  cornerRadius,
}: Pick<PlacedCell, 'maskId' | 'frame' | 'cornerRadius'>): SkPath {
  const builder = Skia.PathBuilder.Make();
  const toX = (fraction: number): number => frame.x + fraction * frame.width;
  const toY = (fraction: number): number => frame.y + fraction * frame.height;
  switch (maskId) {
    case 'square':
      builder.addRect(frame);
      break;
    case 'rounded':
      builder.addRRect({ rect: frame, rx: cornerRadius, ry: cornerRadius });
      break;
    case 'circle':
      builder.addOval(frame);
      break;
    case 'heart':
      builder.moveTo(toX(0.5), toY(0.96));
      for (const [x1, y1, x2, y2, x3, y3] of HEART_CURVES) {
        builder.cubicTo(toX(x1), toY(y1), toX(x2), toY(y2), toX(x3), toY(y3));
      }
      builder.close();
  }
  const path = builder.build();
  builder.dispose();
  return path;
}

/** Decodes `photo` at the resolution at which `cell` shows it. */
async function decodeCellImage(
  { device, signal }: DecodeContext,
  cell: PlacedCell,
  photo: ImageInput,
): Promise<CellImage> {
  const { frame } = cell;
  const rect = getPhotoRect(photo, frame, cell.crop);
  const image = await decodeImage(device, getImageSource(photo), Math.max(rect.width, rect.height), signal);
  if (image.width() * image.height() <= frame.width * frame.height * MAX_DECODED_AREA_RATIO) {
    return { cell, image, rect };
  }
  try {
    const pixels = await readScenePixels(device, {
      size: frame,
      draw: (canvas) => drawImageInRect(canvas, image, { ...rect, x: rect.x - frame.x, y: rect.y - frame.y }),
    });
    return { cell, image: createSkiaImage(pixels), rect: frame };
  } finally {
    image.dispose();
  }
}

/** Runs `task` on the scene of `collage` at `size`, and releases the decoded photos afterwards. */
export async function withCollageScene<Result>(
  context: DecodeContext,
  collage: Collage,
  size: Size,
  task: (scene: Scene) => Promise<Result>,
): Promise<Result> {
  const textScene = createTextScene(await loadDrawingFonts(context.device.fontReader), collage.texts, size);
  const cellImages: CellImage[] = [];
  try {
    for (const cell of placeCells(collage, size)) {
      throwIfAborted(context.signal);
      if (cell.photo) cellImages.push(await decodeCellImage(context, cell, cell.photo));
    }
    return await task({
      size,
      draw(canvas, disposeLater) {
        canvas.drawColor(Skia.Color(collage.frameColor));
        for (const { cell, image, rect } of cellImages) {
          canvas.save();
          canvas.clipPath(disposeLater(createMaskPath(cell)), ClipOp.Intersect, true);
          drawImageInRect(canvas, image, rect);
          canvas.restore();
        }
        textScene.draw(canvas, disposeLater);
      },
    });
  } finally {
    cellImages.forEach(({ image }) => image.dispose());
  }
}
