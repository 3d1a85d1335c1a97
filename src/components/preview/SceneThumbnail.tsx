import { useCallback, type ReactElement } from 'react';
import { PixelRatio, View } from 'react-native';

import { Thumbnail } from '@/components/ui/Thumbnail';
import { getCoverRect, scaleSize, toRect, type Size } from '@/domain/geometry';
import { useAsyncResult } from '@/hooks/useAsyncResult';
import { useDevice } from '@/providers/ServicesProvider';
import { encodeScene } from '@/services/drawing/rasterizeScene';
import type { Scene } from '@/services/drawing/scene';

const THUMBNAIL_QUALITY = 85;

function coverScene(scene: Scene, size: Size): Scene {
  const rect = getCoverRect(scene.size, toRect(size));
  return {
    size,
    draw(canvas, disposeLater) {
      canvas.translate(rect.x, rect.y);
      canvas.scale(rect.width / scene.size.width, rect.height / scene.size.height);
      scene.draw(canvas, disposeLater);
    },
  };
}

interface SceneThumbnailProps extends Size {
  /** Memoized. It is cropped to fill the thumbnail. */
  scene: Scene | null;
}

/** A small still of a scene, for a visual choice. It needs no Skia view, so a row of them is cheap. */
export function SceneThumbnail({ scene, width, height }: SceneThumbnailProps): ReactElement {
  const device = useDevice();
  const renderDataUri = useCallback(async () => {
    if (!scene) return null;
    const bytes = await encodeScene(
      device,
      coverScene(scene, scaleSize({ width, height }, PixelRatio.get())),
      'webp',
      THUMBNAIL_QUALITY,
    );
    return `data:image/webp;base64,${btoa(Array.from(bytes, (byte) => String.fromCharCode(byte)).join(''))}`;
  }, [device, scene, width, height]);
  const uri = useAsyncResult(renderDataUri).value;

  return (
    <View className="overflow-hidden rounded-[10px] bg-highlight" style={{ width, height }}>
      {uri && <Thumbnail source={{ uri }} style={{ width, height }} />}
    </View>
  );
}
