import { useCallback, useMemo, useState, type ReactElement } from 'react';

import { getImageSource, type ImageSource } from '@/domain/media';
import type { Job } from '@/hooks/useJob';
import { PREVIEW_SIDE_PX, usePreviewImage, type PreviewImage } from '@/hooks/useSkiaResources';
import { useImageInput } from '@/hooks/useToolInputs';
import { createImageScene, type Scene } from '@/services/drawing/scene';

import { PreviewPlaceholder } from './PreviewPlaceholder';
import { ScenePreview } from './ScenePreview';

/** Shows every pixel of a 12 MP photo, and is the largest texture that every GPU accepts. */
const ZOOMED_SIDE_PX = 4096;

function useImageScene(preview: PreviewImage | null): Scene | null {
  return useMemo(() => preview && createImageScene(preview.image, preview.source), [preview]);
}

interface ImagePreviewProps {
  source: ImageSource;
  /** Adds the before/after handle. `pending` keeps the last result on screen until the next arrives. */
  resultSource?: ImageSource | 'pending' | null;
  /** Shown when `source` cannot be decoded. */
  fallback?: ReactElement;
}

/** Shows image files, and decodes them in more detail once the user zooms in. */
export function ImagePreview({ source, resultSource = null, fallback }: ImagePreviewProps): ReactElement {
  const [maxSide, setMaxSide] = useState(PREVIEW_SIDE_PX);
  const original = usePreviewImage(source, maxSide);
  const originalScene = useImageScene(original.value);
  const result = usePreviewImage(resultSource === 'pending' ? null : resultSource, maxSide);
  const resultScene = useImageScene(resultSource ? result.value : null);
  const loadDetail = useCallback(() => setMaxSide(ZOOMED_SIDE_PX), []);

  if (original.error && fallback) return fallback;
  if (!originalScene) return <PreviewPlaceholder hasFailed={original.error !== null} />;
  return (
    <ScenePreview
      scene={resultScene ?? originalScene}
      beforeScene={resultScene && originalScene}
      onZoomIn={loadDetail}
    />
  );
}

/** Compares the selected input with the file that `job` made from it. */
export function ResultPreview({ job }: { job: Job }): ReactElement {
  const input = useImageInput();
  const output = job.items.find((item) => item.inputs.includes(input))?.outputs[0];
  const isResultPending = job.previousItems.length > 0 && job.task?.start === 'auto';
  return (
    <ImagePreview
      key={input.id}
      source={getImageSource(input)}
      resultSource={output?.preview ?? (isResultPending ? 'pending' : null)}
    />
  );
}
