import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SceneThumbnail } from '@/components/preview/SceneThumbnail';
import { SceneTool } from '@/components/tool/SceneTool';
import { Card } from '@/components/ui/Card';
import { SliderField } from '@/components/ui/SliderField';
import { TileGroup } from '@/components/ui/TileGroup';
import { getImageSource } from '@/domain/media';
import type { SceneFactory } from '@/hooks/useSceneJob';
import { usePreviewImage } from '@/hooks/useSkiaResources';
import { useImageInput } from '@/hooks/useToolInputs';

import { createFilterScene, FILTER_NAMES, type FilterOptions } from './filterScene';

const THUMBNAIL_SOURCE_SIDE_PX = 320;

export function FiltersEditor(): ReactElement {
  const { t } = useTranslation('effects');
  const [options, setOptions] = useState<FilterOptions>({ name: 'mono', intensityPercent: 100 });
  const createScene = useCallback<SceneFactory>(
    (image, input) => createFilterScene(image, input, options),
    [options],
  );

  const thumbnail = usePreviewImage(getImageSource(useImageInput()), THUMBNAIL_SOURCE_SIDE_PX).value;
  const filterOptions = useMemo(
    () =>
      FILTER_NAMES.map((name) => {
        const scene =
          thumbnail && createFilterScene(thumbnail.image, thumbnail.source, { name, intensityPercent: 100 });
        return {
          value: name,
          label: t(`filters.names.${name}`),
          testID: `filter-${name}`,
          renderVisual: () => <SceneThumbnail scene={scene} width={60} height={60} />,
        };
      }),
    [thumbnail, t],
  );

  return (
    <SceneTool createScene={createScene} nameSuffix={options.name} isComparable>
      <TileGroup
        label={t('filters.label')}
        options={filterOptions}
        value={options.name}
        onChange={(name) => setOptions({ ...options, name })}
      />
      <Card>
        <SliderField
          label={t('filters.intensity')}
          testID="intensity-input"
          unit="%"
          minimum={0}
          maximum={100}
          value={options.intensityPercent}
          onChange={(intensityPercent) => setOptions({ ...options, intensityPercent })}
        />
      </Card>
    </SceneTool>
  );
}
