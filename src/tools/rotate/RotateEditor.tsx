import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SceneTool } from '@/components/tool/SceneTool';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { ColorField } from '@/components/ui/ColorField';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { SliderField } from '@/components/ui/SliderField';
import type { SceneFactory } from '@/hooks/useSceneJob';
import { contentColors } from '@/theme/tokens';

import { CORNER_MODES, createRotateScene, type Rotation } from './rotateScene';

const MAX_ANGLE_DEGREES = 45;

const DEFAULT_ROTATION: Rotation = {
  quarterTurnCount: 0,
  angleDegrees: 0,
  cornerMode: 'crop',
  backgroundColor: contentColors.white,
};

const TURN_BUTTONS = [
  { direction: 'left', step: -1, icon: 'arrow-undo-outline' },
  { direction: 'right', step: 1, icon: 'arrow-redo-outline' },
] as const;

export function RotateEditor(): ReactElement {
  const { t } = useTranslation('transform');
  const [rotation, setRotation] = useState(DEFAULT_ROTATION);
  const updateRotation = (change: Partial<Rotation>): void =>
    setRotation((current) => ({ ...current, ...change }));
  const createScene = useCallback<SceneFactory>(
    (image, input) => createRotateScene(image, input, rotation),
    [rotation],
  );

  return (
    <SceneTool
      createScene={createScene}
      nameSuffix="rotated"
      addsAlpha={rotation.cornerMode === 'transparent' && rotation.angleDegrees !== 0}
    >
      <View className="flex-row gap-2">
        {TURN_BUTTONS.map(({ direction, step, icon }) => (
          <Button
            key={direction}
            variant="secondary"
            icon={icon}
            label={t(`rotate.${direction}`)}
            testID={`rotate-${direction}`}
            className="flex-1"
            onPress={() => updateRotation({ quarterTurnCount: rotation.quarterTurnCount + step })}
          />
        ))}
      </View>
      <Card>
        <SliderField
          label={t('rotate.angle')}
          unit="°"
          testID="angle-input"
          minimum={-MAX_ANGLE_DEGREES}
          maximum={MAX_ANGLE_DEGREES}
          step={0.5}
          value={rotation.angleDegrees}
          onChange={(angleDegrees) => updateRotation({ angleDegrees })}
        />
      </Card>
      <SegmentedControl
        label={t('rotate.corners')}
        options={CORNER_MODES.map((value) => ({
          value,
          label: t(`rotate.cornerModes.${value}`),
          testID: `corners-${value}`,
        }))}
        value={rotation.cornerMode}
        onChange={(cornerMode) => updateRotation({ cornerMode })}
      />
      {rotation.cornerMode === 'color' && (
        <Card>
          <ColorField
            label={t('rotate.background')}
            testID="background"
            hidesLabel
            value={rotation.backgroundColor}
            onChange={(backgroundColor) => updateRotation({ backgroundColor })}
          />
        </Card>
      )}
    </SceneTool>
  );
}
