import { BlendMode, Skia, type SkImage } from '@shopify/react-native-skia';

import type { Device } from '@/domain/device/Device';
import { getCoverRect, limitSize, scaleSize, toRect, type Rect, type Size } from '@/domain/geometry';
import type { ImageInput } from '@/domain/media';
import { findVisibleBounds } from '@/domain/subject/maskGeometry';
import { createSkiaImage } from '@/services/decodeImage';
import { createBlendPaint } from '@/services/drawing/blendPaint';
import { readScenePixels } from '@/services/drawing/rasterizeScene';
import { drawImageInRect, resizeScene, type Scene } from '@/services/drawing/scene';
import type { JobContext } from '@/services/jobTask';

const BOUNDS_SAMPLE_SIDE_PX = 256;

/** A `#rrggbb` color, an image that is cropped to fill the output, or null for transparency. */
export type Backdrop<Image> = string | Image | null;

export interface CutoutOptions {
  selection: Scene;
  backdrop: Backdrop<ImageInput>;
  cropsToSubject: boolean;
}

/** Returns the whole image when everything is erased. */
export async function measureSubjectBounds(device: Device, selection: Scene): Promise<Rect> {
  const sample = await readScenePixels(
    device,
    resizeScene(selection, limitSize(selection.size, BOUNDS_SAMPLE_SIDE_PX)),
  );
  return findVisibleBounds(sample, selection.size) ?? toRect(selection.size);
}

/** Blend modes build the result in the output surface itself, so a full-size export needs no extra layer. */
export function createCutoutScene(
  photo: SkImage,
  selection: Scene,
  cropRect: Rect,
  backdrop: Backdrop<SkImage>,
): Scene {
  const size = { width: cropRect.width, height: cropRect.height };
  return {
    size,
    draw(canvas, disposeLater) {
      canvas.save();
      canvas.translate(-cropRect.x, -cropRect.y);
      selection.draw(canvas, disposeLater);
      drawImageInRect(canvas, photo, toRect(selection.size), disposeLater(createBlendPaint(BlendMode.SrcIn)));
      canvas.restore();

      if (typeof backdrop === 'string') canvas.drawColor(Skia.Color(backdrop), BlendMode.DstOver);
      else if (backdrop) {
        const rect = getCoverRect({ width: backdrop.width(), height: backdrop.height() }, toRect(size));
        drawImageInRect(canvas, backdrop, rect, disposeLater(createBlendPaint(BlendMode.DstOver)));
      }
    },
  };
}

function getBackdropDecodeSize(backdrop: Size, outputSize: Size): Size {
  return scaleSize(backdrop, Math.min(1, getCoverRect(backdrop, toRect(outputSize)).width / backdrop.width));
}

/** Measures the crop, and decodes a backdrop image at the resolution that the output needs. */
export async function createCutoutExportScene(
  { device, signal }: JobContext,
  photo: SkImage,
  { selection, backdrop, cropsToSubject }: CutoutOptions,
): Promise<Scene> {
  const cropRect = cropsToSubject ? await measureSubjectBounds(device, selection) : toRect(selection.size);
  if (backdrop === null || typeof backdrop === 'string')
    return createCutoutScene(photo, selection, cropRect, backdrop);

  const pixels = await device.imageCodec.decodePixels(
    backdrop.decodableUri,
    getBackdropDecodeSize(backdrop, cropRect),
    signal,
  );
  return {
    size: { width: cropRect.width, height: cropRect.height },
    draw: (canvas, disposeLater) =>
      createCutoutScene(photo, selection, cropRect, disposeLater(createSkiaImage(pixels))).draw(
        canvas,
        disposeLater,
      ),
  };
}
