import { Group, Picture } from '@shopify/react-native-skia';
import { useEffect, useMemo, type ReactElement } from 'react';
import { useDerivedValue, useSharedValue } from 'react-native-reanimated';

import { useScenePicture } from '@/hooks/useSkiaResources';
import { useZoom } from '@/hooks/useZoom';
import { resizeScene, type Scene } from '@/services/drawing/scene';

import { CompareHandle } from './CompareHandle';
import { ZoomCanvas } from './ZoomCanvas';

const OUTLINE_INSET_DP = 12;

interface ScenePreviewProps {
  /** Memoized. */
  scene: Scene;
  /** Memoized. Adds the before/after handle; it is stretched to the size of `scene`. */
  beforeScene?: Scene | null;
  onZoomIn?(): void;
  /** The outline is part of the result, so it stays clear of the preview's own rounded corners. */
  showsOutline?: boolean;
}

export function ScenePreview({
  scene,
  beforeScene,
  onZoomIn,
  showsOutline,
}: ScenePreviewProps): ReactElement {
  const { width, height } = scene.size;
  const zoom = useZoom(scene.size, showsOutline ? OUTLINE_INSET_DP : 0);
  const { viewport, isZoomed } = zoom;
  const viewWidth = zoom.viewSize.width;
  const picture = useScenePicture(scene);
  const beforePicture = useScenePicture(
    useMemo(
      () => (beforeScene ? resizeScene(beforeScene, { width, height }) : null),
      [beforeScene, width, height],
    ),
  );

  const split = useSharedValue(0.5);
  const splitX = useDerivedValue(() => (split.get() * viewWidth - viewport.get().x) / viewport.get().scale);
  const beforeClip = useDerivedValue(() => ({ x: 0, y: 0, width: Math.max(0, splitX.get()), height }));
  const afterClip = useDerivedValue(() => ({
    x: splitX.get(),
    y: 0,
    width: Math.max(0, width - splitX.get()),
    height,
  }));

  useEffect(() => {
    if (isZoomed) onZoomIn?.();
  }, [isZoomed, onZoomIn]);

  return (
    <ZoomCanvas zoom={zoom} overlay={beforePicture && <CompareHandle split={split} viewWidth={viewWidth} />}>
      {beforePicture && (
        <Group clip={beforeClip}>
          <Picture picture={beforePicture} />
        </Group>
      )}
      {picture && (
        <Group clip={beforePicture ? afterClip : undefined}>
          <Picture picture={picture} />
        </Group>
      )}
    </ZoomCanvas>
  );
}
