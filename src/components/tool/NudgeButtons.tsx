import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/Button';
import type { Point } from '@/domain/geometry';

const DIRECTIONS = [
  { name: 'left', icon: 'chevron-back', x: -1, y: 0 },
  { name: 'up', icon: 'chevron-up', x: 0, y: -1 },
  { name: 'down', icon: 'chevron-down', x: 0, y: 1 },
  { name: 'right', icon: 'chevron-forward', x: 1, y: 0 },
] as const;

interface NudgeButtonsProps {
  /** Receives a unit vector. */
  onNudge(direction: Point): void;
  disabled?: boolean;
}

/** The alternative to dragging: four arrows, for a parent that lays them out in a row. */
export function NudgeButtons({ onNudge, disabled }: NudgeButtonsProps): ReactElement {
  const { t } = useTranslation('smart');
  return (
    <>
      {DIRECTIONS.map(({ name, icon, x, y }) => (
        <IconButton
          key={name}
          icon={icon}
          label={t(`move.${name}`)}
          testID={`nudge-${name}`}
          disabled={disabled}
          onPress={() => onNudge({ x, y })}
        />
      ))}
    </>
  );
}
