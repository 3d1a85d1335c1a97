import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SceneThumbnail } from '@/components/preview/SceneThumbnail';
import { SceneTool } from '@/components/tool/SceneTool';
import { TileGroup } from '@/components/ui/TileGroup';
import { getImageSource } from '@/domain/media';
import type { SceneFactory } from '@/hooks/useSceneJob';
import { usePreviewImage } from '@/hooks/useSkiaResources';
import { useImageInput } from '@/hooks/useToolInputs';

import { createFlipScene, FLIP_DIRECTIONS, type FlipDirection } from './flipScene';

const THUMBNAIL_SIZE = { width: 74, height: 64 };
const THUMBNAIL_SOURCE_SIDE_PX = 320;

export function FlipEditor(): ReactElement {
  const { t } = useTranslation('transform');
  const [direction, setDirection] = useState<FlipDirection>('horizontal');
  const createScene = useCallback<SceneFactory>(
    (image, input) => createFlipScene(image, input, direction),
    [direction],
  );

  const preview = usePreviewImage(getImageSource(useImageInput()), THUMBNAIL_SOURCE_SIDE_PX).value;
  const options = useMemo(
    () =>
      FLIP_DIRECTIONS.map((value) => {
        const scene = preview && createFlipScene(preview.image, preview.source, value);
        return {
          value,
          label: t(`flip.${value}`),
          testID: `flip-${value}`,
          renderVisual: () => <SceneThumbnail scene={scene} {...THUMBNAIL_SIZE} />,
        };
      }),
    [preview, t],
  );

  return (
    <SceneTool createScene={createScene} nameSuffix="flipped">
      <TileGroup
        label={t('flip.direction')}
        options={options}
        value={direction}
        onChange={setDirection}
        columnCount={3}
      />
    </SceneTool>
  );
}
