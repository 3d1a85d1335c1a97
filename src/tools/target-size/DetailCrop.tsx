import { useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { SceneThumbnail } from '@/components/preview/SceneThumbnail';
import { getCoverRect, type Size } from '@/domain/geometry';
import { usePreviewImage, type PreviewImage } from '@/hooks/useSkiaResources';
import { drawImageInRect, type Scene } from '@/services/drawing/scene';

import type { ModeResult } from './fitToTarget';

export const CROP_HEIGHT = 68;

/** The crop shows this many times less than the image's width, whatever its resolution. */
const MAGNIFICATION = 4;

function createCropScene({ image, source }: PreviewImage, size: Size): Scene {
  const inset = (1 - MAGNIFICATION) / 2;
  const magnifiedBounds = {
    x: size.width * inset,
    y: size.height * inset,
    width: size.width * MAGNIFICATION,
    height: size.height * MAGNIFICATION,
  };
  return { size, draw: (canvas) => drawImageInRect(canvas, image, getCoverRect(source, magnifiedBounds)) };
}

/** The magnified center of an encoded result. */
export function DetailCrop({ result }: { result: ModeResult }): ReactElement {
  const [width, setWidth] = useState(0);
  const preview = usePreviewImage({ uri: result.uri, ...result.size }).value;
  const scene = useMemo(
    () => preview && createCropScene(preview, { width, height: CROP_HEIGHT }),
    [preview, width],
  );
  return (
    <View
      testID="detail-crop"
      className="absolute inset-0"
      onLayout={(event) => setWidth(Math.round(event.nativeEvent.layout.width))}
    >
      {width > 0 && <SceneThumbnail scene={scene} width={width} height={CROP_HEIGHT} />}
    </View>
  );
}
