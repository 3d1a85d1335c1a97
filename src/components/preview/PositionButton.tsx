import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomSheet } from '@/components/ui/BottomSheet';
import { IconButton } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { SliderField } from '@/components/ui/SliderField';
import type { Point } from '@/domain/geometry';

const AXES = [
  { axis: 'x', labelKey: 'position.horizontal' },
  { axis: 'y', labelKey: 'position.vertical' },
] as const;

interface PositionButtonProps {
  /** Each coordinate is from 0 to 1. */
  position: Point;
  onChange(position: Point): void;
  testID: string;
}

/** A toolbar button that opens two sliders, as the alternative to dragging. */
export function PositionButton({ position, onChange, testID }: PositionButtonProps): ReactElement {
  const { t } = useTranslation('collage');
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const title = t('position.title');
  return (
    <>
      <IconButton icon="move" label={title} testID={testID} onPress={() => setIsSheetVisible(true)} />
      <BottomSheet title={title} isVisible={isSheetVisible} onClose={() => setIsSheetVisible(false)}>
        <Card>
          {AXES.map(({ axis, labelKey }) => (
            <SliderField
              key={axis}
              label={t(labelKey)}
              testID={`position-${axis}`}
              unit="%"
              minimum={0}
              maximum={100}
              value={Math.round(position[axis] * 100)}
              onChange={(percent) => onChange({ ...position, [axis]: percent / 100 })}
            />
          ))}
        </Card>
      </BottomSheet>
    </>
  );
}
