import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SceneTool } from '@/components/tool/SceneTool';
import { Card } from '@/components/ui/Card';
import { ColorField } from '@/components/ui/ColorField';
import { Note } from '@/components/ui/Notice';
import { COMMON_RATIOS, RatioPicker } from '@/components/ui/RatioPicker';
import { SliderField } from '@/components/ui/SliderField';
import { useFormatters } from '@/hooks/useFormatters';
import type { SceneFactory } from '@/hooks/useSceneJob';
import { useImageInputs } from '@/hooks/useToolInputs';

import { BackgroundPicker } from './BackgroundPicker';
import { getPadLayout } from './padLayout';
import { createPadScene, DEFAULT_PAD_OPTIONS, type PadOptions } from './padScene';

export function PadToRatioEditor(): ReactElement {
  const { t } = useTranslation(['create', 'common']);
  const { formatDimensions } = useFormatters();
  const inputs = useImageInputs();
  const [options, setOptions] = useState<PadOptions>({
    ...DEFAULT_PAD_OPTIONS,
    background: inputs.every((input) => input.hasAlpha) ? 'transparent' : 'blur',
  });
  const changeOptions = (change: Partial<PadOptions>): void => setOptions({ ...options, ...change });
  const createScene = useCallback<SceneFactory>(
    (image, input) => createPadScene(image, input, options),
    [options],
  );
  const reducedLayout = inputs
    .map((input) => getPadLayout(input, options.ratio, options.marginPercent))
    .find((layout) => layout.isReduced);

  return (
    <SceneTool createScene={createScene} nameSuffix="fitted" addsAlpha={options.background === 'transparent'}>
      {reducedLayout && (
        <Note
          tone="warning"
          testID="reduced-note"
          message={t('reduced', { size: formatDimensions(reducedLayout.size) })}
        />
      )}
      <RatioPicker
        options={COMMON_RATIOS}
        value={options.ratio}
        onChange={(ratio) => changeOptions({ ratio })}
      />
      <BackgroundPicker
        value={options.background}
        color={options.color}
        onChange={(background) => changeOptions({ background })}
      />
      <Card>
        {options.background === 'blur' && (
          <SliderField
            label={t('pad.blurStrength')}
            testID="blur-strength"
            unit="%"
            minimum={0}
            maximum={100}
            value={options.blurPercent}
            onChange={(blurPercent) => changeOptions({ blurPercent })}
          />
        )}
        {options.background === 'color' && (
          <ColorField
            hidesLabel
            label={t('common:fields.color')}
            value={options.color}
            onChange={(color) => changeOptions({ color })}
          />
        )}
        <SliderField
          label={t('margin')}
          testID="margin"
          unit="%"
          minimum={0}
          maximum={25}
          value={options.marginPercent}
          onChange={(marginPercent) => changeOptions({ marginPercent })}
        />
      </Card>
    </SceneTool>
  );
}
