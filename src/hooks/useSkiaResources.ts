import type { SkImage, SkPicture, SkTypefaceFontProvider } from '@shopify/react-native-skia';
import { useCallback, useEffect, useMemo } from 'react';

import type { ImageSource } from '@/domain/media';
import { useDevice } from '@/providers/ServicesProvider';
import { decodeImage } from '@/services/decodeImage';
import { recordScene, type Scene } from '@/services/drawing/scene';
import { loadDrawingFonts } from '@/services/drawing/text';

import { useAsyncResult, type AsyncResult } from './useAsyncResult';

/** The long side of the image that live previews draw. */
export const PREVIEW_SIDE_PX = 1440;

/** The UI thread may draw a replaced resource for a few more frames. */
const DISPOSAL_DELAY_MS = 500;

/** Disposes of `resource` shortly after it is replaced or the component unmounts. */
export function useDisposal(resource: { dispose(): void } | null): void {
  useEffect(() => {
    if (!resource) return undefined;
    return () => void setTimeout(() => resource.dispose(), DISPOSAL_DELAY_MS);
  }, [resource]);
}

/** A reduced image, with the full-size source that it was decoded from. */
export interface PreviewImage {
  image: SkImage;
  source: ImageSource;
}

function disposePreviewImage({ image }: PreviewImage): void {
  image.dispose();
}

/** Decodes a reduced copy of `source`. The previous image stays as `value` until the next is ready. */
export function usePreviewImage(
  source: ImageSource | null,
  maxSide = PREVIEW_SIDE_PX,
): AsyncResult<PreviewImage> {
  const device = useDevice();
  const { uri, width = 0, height = 0 } = source ?? {};
  const decodedSide = Math.min(maxSide, Math.max(width, height));
  const task = useMemo(() => {
    if (!uri) return null;
    const stableSource = { uri, width, height };
    return async (signal: AbortSignal) => ({
      image: await decodeImage(device, stableSource, decodedSide, signal),
      source: stableSource,
    });
  }, [device, uri, width, height, decodedSide]);

  const result = useAsyncResult(task, disposePreviewImage);
  useDisposal(result.value?.image ?? null);
  return result;
}

/** Records the memoized `scene` in a layer of its own, so that its blend modes leave the screen behind it alone. */
export function useScenePicture(scene: Scene | null): SkPicture | null {
  const picture = useMemo(
    () =>
      scene &&
      recordScene({
        size: scene.size,
        draw(canvas, disposeLater) {
          canvas.saveLayer();
          scene.draw(canvas, disposeLater);
          canvas.restore();
        },
      }),
    [scene],
  );
  useDisposal(picture);
  return picture;
}

/** Returns null until the bundled drawing fonts are loaded. */
export function useDrawingFonts(): SkTypefaceFontProvider | null {
  const { fontReader } = useDevice();
  return useAsyncResult(useCallback(() => loadDrawingFonts(fontReader), [fontReader])).value;
}
