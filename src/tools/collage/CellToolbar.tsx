import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PositionButton } from '@/components/preview/PositionButton';
import { SelectionToolbar } from '@/components/preview/SelectionToolbar';
import { IconButton } from '@/components/ui/Button';
import { changeCells, removeCell, swapCells, type Collage, type PlacedCell } from '@/domain/collage/collage';
import type { Point } from '@/domain/geometry';
import { INPUT_RULES } from '@/domain/inputRules';
import { useAccent } from '@/hooks/useSetting';
import type { UndoHistory } from '@/hooks/useUndoHistory';

interface CellToolbarProps {
  history: UndoHistory<Collage>;
  cell: PlacedCell;
  canvasHeight: number;
  onReplace(): void;
  onDeselect(): void;
}

/** The actions of the selected photo, which include an alternative to each drag. */
export function CellToolbar({
  history,
  cell,
  canvasHeight,
  onReplace,
  onDeselect,
}: CellToolbarProps): ReactElement {
  const { t } = useTranslation(['collage', 'common']);
  const accent = useAccent();
  const { id, crop, frame } = cell;
  const { cells } = history.value;
  const index = cells.findIndex((item) => item.id === id);

  function changePosition({ x, y }: Point): void {
    const nextCrop = { ...crop, offsetX: 1 - 2 * x, offsetY: 1 - 2 * y };
    history.update((collage) => changeCells(collage, id, { crop: nextCrop }), `crop-${id}`);
  }

  return (
    <SelectionToolbar selectionY={(frame.y + frame.height / 2) / canvasHeight}>
      <IconButton
        icon="image-outline"
        label={t('photos.replace')}
        testID="replace-photo"
        onPress={onReplace}
      />
      <PositionButton
        testID="position-photo"
        position={{ x: (1 - crop.offsetX) / 2, y: (1 - crop.offsetY) / 2 }}
        onChange={changePosition}
      />
      <IconButton
        icon="arrow-back"
        label={t('common:order.earlier')}
        testID="move-earlier"
        disabled={index === 0}
        onPress={() => history.update((collage) => swapCells(collage, index, index - 1))}
      />
      <IconButton
        icon="arrow-forward"
        label={t('common:order.later')}
        testID="move-later"
        disabled={index === cells.length - 1}
        onPress={() => history.update((collage) => swapCells(collage, index, index + 1))}
      />
      <IconButton
        icon="trash-outline"
        label={t('common:actions.remove')}
        testID="remove-photo"
        disabled={cells.length <= INPUT_RULES['image-set'].minCount}
        onPress={() => history.update((collage) => removeCell(collage, id))}
      />
      <IconButton
        icon="checkmark"
        color={accent}
        label={t('common:actions.done')}
        testID="deselect"
        onPress={onDeselect}
      />
    </SelectionToolbar>
  );
}
