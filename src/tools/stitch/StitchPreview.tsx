import { useCallback, useMemo, useState, type ReactElement } from 'react';

import { PreviewPlaceholder } from '@/components/preview/PreviewPlaceholder';
import { ScenePreview } from '@/components/preview/ScenePreview';
import { useAsyncResult } from '@/hooks/useAsyncResult';
import { PREVIEW_SIDE_PX, useDisposal } from '@/hooks/useSkiaResources';
import { useDevice } from '@/providers/ServicesProvider';

import { createStitchScene, decodeImages, type DecodedImages, type StitchOptions } from './stitchImages';

/** All the preview's images together have at most this many pixels. */
const PREVIEW_PIXEL_COUNT = 10_000_000;

function disposeImages(images: DecodedImages): void {
  images.dispose();
}

/** `options` is memoized. Reordering or removing an input decodes nothing. */
export function StitchPreview({ options }: { options: StitchOptions }): ReactElement {
  const device = useDevice();
  const [decodedInputs, setDecodedInputs] = useState(options.inputs);
  if (options.inputs.some((input) => !decodedInputs.includes(input))) setDecodedInputs(options.inputs);

  const decodePreviews = useCallback(
    (signal: AbortSignal) =>
      decodeImages({ device, signal }, decodedInputs, ({ width, height }) => {
        const scale = Math.sqrt(PREVIEW_PIXEL_COUNT / decodedInputs.length / (width * height));
        return Math.min(PREVIEW_SIDE_PX, Math.max(width, height) * scale);
      }),
    [device, decodedInputs],
  );
  const { value: images, error } = useAsyncResult(decodePreviews, disposeImages);
  useDisposal(images);
  const scene = useMemo(() => images && createStitchScene(options, images), [options, images]);

  return scene ? <ScenePreview scene={scene} /> : <PreviewPlaceholder hasFailed={error !== null} />;
}
