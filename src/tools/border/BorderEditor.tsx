import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SceneTool } from '@/components/tool/SceneTool';
import { Card } from '@/components/ui/Card';
import { ColorField } from '@/components/ui/ColorField';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { SliderField } from '@/components/ui/SliderField';
import { TileGroup } from '@/components/ui/TileGroup';
import type { SceneFactory } from '@/hooks/useSceneJob';
import { contentColors } from '@/theme/tokens';

import { BORDER_STYLES, createBorderScene, type BorderOptions } from './borderScene';

const PANELS = ['style', 'size'] as const;

const MAX_WIDTH_PERCENT = 25;
const MAX_RADIUS_PERCENT = 50;

const DEFAULT_OPTIONS: BorderOptions = {
  style: 'classic',
  color: contentColors.white,
  widthPercent: 5,
  radiusPercent: 0,
};

export function BorderEditor(): ReactElement {
  const { t } = useTranslation(['effects', 'common']);
  const [panel, setPanel] = useState<(typeof PANELS)[number]>('style');
  const [options, setOptions] = useState(DEFAULT_OPTIONS);
  const createScene = useCallback<SceneFactory>(
    (image, input) => createBorderScene(image, input, options),
    [options],
  );

  const styleOptions = BORDER_STYLES.map((value) => ({
    value,
    label: t(`border.styles.${value}`),
    testID: `style-${value}`,
    renderVisual: (color: string) => (
      <View
        className="mt-1 h-9 w-8 rounded-sm"
        style={{ borderColor: color, borderWidth: 3, borderBottomWidth: value === 'instant' ? 10 : 3 }}
      />
    ),
  }));

  return (
    <SceneTool createScene={createScene} nameSuffix="border" showsOutline>
      <SegmentedControl
        label={t('border.panelsLabel')}
        options={PANELS.map((value) => ({
          value,
          label: t(`border.panels.${value}`),
          testID: `panel-${value}`,
        }))}
        value={panel}
        onChange={setPanel}
      />
      {panel === 'style' ? (
        <>
          <TileGroup
            label={t('border.panels.style')}
            options={styleOptions}
            columnCount={2}
            value={options.style}
            onChange={(style) => setOptions({ ...options, style })}
          />
          <Card>
            <ColorField
              label={t('common:fields.color')}
              value={options.color}
              onChange={(color) => setOptions({ ...options, color })}
            />
          </Card>
        </>
      ) : (
        <Card>
          <SliderField
            label={t('border.width')}
            testID="width-input"
            unit="%"
            minimum={0}
            maximum={MAX_WIDTH_PERCENT}
            step={0.5}
            value={options.widthPercent}
            onChange={(widthPercent) => setOptions({ ...options, widthPercent })}
          />
          <SliderField
            label={t('cornerRadius')}
            testID="radius-input"
            unit="%"
            minimum={0}
            maximum={MAX_RADIUS_PERCENT}
            value={options.radiusPercent}
            onChange={(radiusPercent) => setOptions({ ...options, radiusPercent })}
          />
        </Card>
      )}
    </SceneTool>
  );
}
