import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { SliderField } from '@/components/ui/SliderField';
import type { Point } from '@/domain/geometry';

const AXES = [
  { axis: 'x', labelKey: 'position.horizontal' },
  { axis: 'y', labelKey: 'position.vertical' },
] as const;

interface PositionFieldsProps {
  /** Each coordinate is from 0 to 1. */
  position: Point;
  onChange(position: Point): void;
}

/** The alternative to dragging. */
export function PositionFields({ position, onChange }: PositionFieldsProps): ReactElement {
  const { t } = useTranslation('collage');
  return (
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
  );
}
