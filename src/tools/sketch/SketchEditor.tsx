import type { SkImage } from '@shopify/react-native-skia';
import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SceneThumbnail } from '@/components/preview/SceneThumbnail';
import { SceneTool } from '@/components/tool/SceneTool';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { SliderField } from '@/components/ui/SliderField';
import { TileGroup } from '@/components/ui/TileGroup';
import { getImageSource, type ImageInput } from '@/domain/media';
import { useAsyncResult, type AsyncResult } from '@/hooks/useAsyncResult';
import { useFormatters } from '@/hooks/useFormatters';
import type { SceneFactory } from '@/hooks/useSceneJob';
import { useDisposal, usePreviewImage } from '@/hooks/useSkiaResources';
import { useImageInput } from '@/hooks/useToolInputs';
import { useDevice } from '@/providers/ServicesProvider';
import { withDecodedImage } from '@/services/decodeImage';

import { createSketchScene, PENCILS, type Pencil } from './sketchScene';
import { createStrokeMap, STROKE_MAP_SIDE_PX } from './strokeMap';

const DEFAULT_STRENGTH = 60;
const THUMBNAIL_SOURCE_SIDE_PX = 320;

function disposeImage(image: SkImage): void {
  image.dispose();
}

function useStrokeMap(input: ImageInput): AsyncResult<SkImage> {
  const device = useDevice();
  const task = useCallback(
    (signal: AbortSignal) =>
      withDecodedImage({ device, signal }, getImageSource(input), STROKE_MAP_SIDE_PX, (image) =>
        createStrokeMap(device, image),
      ),
    [device, input],
  );
  const result = useAsyncResult(task, disposeImage);
  useDisposal(result.value);
  return result;
}

export function SketchEditor(): ReactElement {
  const { t } = useTranslation('effects');
  const { formatError } = useFormatters();
  const input = useImageInput();
  const [pencil, setPencil] = useState<Pencil>('graphite');
  const [strength, setStrength] = useState(DEFAULT_STRENGTH);
  const { value: strokeMap, error } = useStrokeMap(input);
  const createScene = useMemo<SceneFactory | null>(
    () => strokeMap && ((image, size) => createSketchScene(image, size, { strokeMap, pencil, strength })),
    [strokeMap, pencil, strength],
  );

  const thumbnail = usePreviewImage(getImageSource(input), THUMBNAIL_SOURCE_SIDE_PX).value;
  const pencilOptions = useMemo(
    () =>
      PENCILS.map((value) => {
        const scene =
          thumbnail &&
          strokeMap &&
          createSketchScene(thumbnail.image, thumbnail.source, {
            strokeMap,
            pencil: value,
            strength: DEFAULT_STRENGTH,
          });
        return {
          value,
          label: t(`sketch.pencils.${value}`),
          testID: `pencil-${value}`,
          renderVisual: () => <SceneThumbnail scene={scene} width={124} height={56} />,
        };
      }),
    [thumbnail, strokeMap, t],
  );

  return (
    <SceneTool createScene={createScene} nameSuffix="sketch" isComparable>
      {error && <Notice tone="error" testID="error-message" {...formatError(error)} />}
      <TileGroup
        label={t('sketch.pencil')}
        options={pencilOptions}
        columnCount={2}
        value={pencil}
        onChange={setPencil}
      />
      <Card>
        <SliderField
          label={t('sketch.strength')}
          testID="strength-input"
          minimum={1}
          maximum={100}
          value={strength}
          onChange={setStrength}
        />
      </Card>
    </SceneTool>
  );
}
