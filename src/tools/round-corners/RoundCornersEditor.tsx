import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SceneTool } from '@/components/tool/SceneTool';
import { Card, ToggleRow } from '@/components/ui/Card';
import { SliderField } from '@/components/ui/SliderField';
import type { SceneFactory } from '@/hooks/useSceneJob';

import { createRoundCornersScene, MAX_RADIUS_PERCENT, type RoundCornersOptions } from './roundCornersScene';

export function RoundCornersEditor(): ReactElement {
  const { t } = useTranslation('effects');
  const [options, setOptions] = useState<RoundCornersOptions>({ radiusPercent: 12, isSquare: false });
  const createScene = useCallback<SceneFactory>(
    (image, input) => createRoundCornersScene(image, input, options),
    [options],
  );

  return (
    <SceneTool createScene={createScene} nameSuffix="rounded" addsAlpha showsOutline>
      <Card>
        <SliderField
          label={t('cornerRadius')}
          testID="radius-input"
          unit="%"
          minimum={0}
          maximum={MAX_RADIUS_PERCENT}
          value={options.radiusPercent}
          onChange={(radiusPercent) => setOptions({ ...options, radiusPercent })}
        />
        <ToggleRow
          label={t('roundCorners.square')}
          caption={t('roundCorners.squareCaption')}
          testID="crop-to-square"
          value={options.isSquare}
          onChange={(isSquare) => setOptions({ ...options, isSquare })}
        />
      </Card>
    </SceneTool>
  );
}
