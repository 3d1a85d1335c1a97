import type { SkImage } from '@shopify/react-native-skia';
import { useMemo, type ReactElement } from 'react';

import { ScenePreview } from '@/components/preview/ScenePreview';
import { toRect } from '@/domain/geometry';
import { getImageSource } from '@/domain/media';
import { useAsyncResult } from '@/hooks/useAsyncResult';
import { usePreviewImage } from '@/hooks/useSkiaResources';
import { useDevice } from '@/providers/ServicesProvider';
import { flattenScene } from '@/services/drawing/rasterizeScene';

import { createCutoutScene, measureSubjectBounds, type CutoutOptions } from './cutoutScene';

interface CutoutPreviewProps extends CutoutOptions {
  photo: SkImage;
  /** The output format has no alpha. */
  isFlattened: boolean;
}

export function CutoutPreview({
  photo,
  selection,
  backdrop,
  cropsToSubject,
  isFlattened,
}: CutoutPreviewProps): ReactElement {
  const device = useDevice();
  const backdropSource = backdrop === null || typeof backdrop === 'string' ? null : getImageSource(backdrop);
  const backdropImage = usePreviewImage(backdropSource).value?.image ?? null;
  const previewBackdrop = typeof backdrop === 'string' ? backdrop : backdrop && backdropImage;
  const bounds = useAsyncResult(
    useMemo(
      () => (cropsToSubject ? () => measureSubjectBounds(device, selection) : null),
      [cropsToSubject, device, selection],
    ),
  ).value;
  const cropRect = cropsToSubject ? bounds : null;

  const scene = useMemo(() => {
    const cutout = createCutoutScene(photo, selection, cropRect ?? toRect(selection.size), previewBackdrop);
    return isFlattened ? flattenScene(cutout) : cutout;
  }, [photo, selection, cropRect, previewBackdrop, isFlattened]);
  return <ScenePreview scene={scene} />;
}
