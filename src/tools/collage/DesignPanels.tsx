import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { ColorField } from '@/components/ui/ColorField';
import type { IconName } from '@/components/ui/Icon';
import { Note } from '@/components/ui/Notice';
import { COMMON_RATIOS, RatioPicker } from '@/components/ui/RatioPicker';
import { SliderField } from '@/components/ui/SliderField';
import { TileGroup } from '@/components/ui/TileGroup';
import {
  changeCells,
  getCommonMaskId,
  MASK_IDS,
  MAX_FRAME_WIDTH,
  type Collage,
  type CollageCell,
  type MaskId,
} from '@/domain/collage/collage';
import { createLayout, LAYOUT_IDS, type LayoutId } from '@/domain/collage/layouts';
import { getContainRect } from '@/domain/geometry';
import type { UndoHistory } from '@/hooks/useUndoHistory';

const THUMBNAIL_BOUNDS = { x: 0, y: 0, width: 60, height: 42 };
const THUMBNAIL_GAP_DP = 1.5;
const THUMBNAIL_OPACITIES = [0.95, 0.55, 0.75];

const MASK_ICONS: Record<MaskId, IconName> = {
  square: 'square-sharp',
  rounded: 'square',
  circle: 'ellipse',
  heart: 'heart',
};

interface PanelProps {
  history: UndoHistory<Collage>;
}

function renderLayoutThumbnail(
  layoutId: LayoutId,
  { cells, aspectRatio }: Collage,
  color: string,
): ReactElement {
  const bounds = getContainRect({ width: aspectRatio, height: 1 }, THUMBNAIL_BOUNDS);
  return (
    <View style={{ width: THUMBNAIL_BOUNDS.width, height: THUMBNAIL_BOUNDS.height }}>
      {createLayout(layoutId, cells.length, aspectRatio).map(({ x, y, width, height }, index) => (
        <View
          key={index}
          className="absolute rounded-[1.5px]"
          style={{
            left: bounds.x + x * bounds.width + THUMBNAIL_GAP_DP / 2,
            top: bounds.y + y * bounds.height + THUMBNAIL_GAP_DP / 2,
            width: width * bounds.width - THUMBNAIL_GAP_DP,
            height: height * bounds.height - THUMBNAIL_GAP_DP,
            backgroundColor: color,
            opacity: THUMBNAIL_OPACITIES[index % THUMBNAIL_OPACITIES.length],
          }}
        />
      ))}
    </View>
  );
}

export function LayoutPanel({ history: { value: collage, update } }: PanelProps): ReactElement {
  const { t } = useTranslation('collage');
  const layouts = LAYOUT_IDS.map((layoutId) => ({
    value: layoutId,
    label: t(`layouts.${layoutId}`),
    testID: `layout-${layoutId}`,
    renderVisual: (color: string) => renderLayoutThumbnail(layoutId, collage, color),
  }));
  return (
    <>
      <TileGroup
        label={t('panels.layout')}
        options={layouts}
        value={collage.layoutId}
        onChange={(layoutId) => update((current) => ({ ...current, layoutId }))}
      />
      <RatioPicker
        options={COMMON_RATIOS}
        value={collage.aspectRatio}
        onChange={(aspectRatio) => update((current) => ({ ...current, aspectRatio }))}
      />
    </>
  );
}

/** Masks the selected photo, or all of them while none is selected. */
export function MaskPanel({
  history,
  selectedCell,
}: PanelProps & { selectedCell: CollageCell | null }): ReactElement {
  const { t } = useTranslation('collage');
  const masks = MASK_IDS.map((maskId) => ({
    value: maskId,
    label: t(`masks.${maskId}`),
    icon: MASK_ICONS[maskId],
    testID: `mask-${maskId}`,
  }));
  return (
    <>
      <TileGroup
        label={t('masks.label')}
        options={masks}
        value={selectedCell?.maskId ?? getCommonMaskId(history.value.cells)}
        onChange={(maskId) =>
          history.update((collage) => changeCells(collage, selectedCell?.id ?? null, { maskId }))
        }
      />
      <Note message={t(selectedCell ? 'masks.appliesToSelected' : 'masks.appliesToAll')} />
    </>
  );
}

export function FramePanel({ history: { value: collage, update } }: PanelProps): ReactElement {
  const { t } = useTranslation('collage');
  return (
    <Card>
      <SliderField
        label={t('frame.width')}
        testID="frame-width"
        minimum={0}
        maximum={MAX_FRAME_WIDTH}
        value={collage.frameWidth}
        onChange={(frameWidth) => update((current) => ({ ...current, frameWidth }), 'frameWidth')}
      />
      <ColorField
        hidesLabel
        label={t('frame.color')}
        testID="frame-color"
        value={collage.frameColor}
        onChange={(frameColor) => update((current) => ({ ...current, frameColor }))}
      />
    </Card>
  );
}
