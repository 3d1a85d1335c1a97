import {
  FilterMode,
  Group,
  Image,
  MipmapMode,
  Path,
  Rect,
  type SkImage,
  type SkPath,
  type Transforms3d,
} from '@shopify/react-native-skia';
import { useMemo, type ReactElement } from 'react';
import { useDerivedValue, type SharedValue } from 'react-native-reanimated';

import type { PlacedCell } from '@/domain/collage/collage';
import { getPhotoRect } from '@/domain/collage/crop';
import { useDisposal } from '@/hooks/useSkiaResources';
import { colors } from '@/theme/tokens';

import { createMaskPath } from './collageScene';
import type { SwapDrag } from './useCollageGesture';

const SAMPLING = { filter: FilterMode.Linear, mipmap: MipmapMode.Linear };
const OUTLINE_WIDTH_DP = 3;
const DRAGGED_PHOTO_SIDE_DP = 104;
const DIMMED_SCRIM_OPACITY = 0.6;
const SWAP_TARGET_TINT_OPACITY = 0.35;

interface CellNodeProps {
  cell: PlacedCell;
  index: number;
  image: SkImage | undefined;
  liveCells: SharedValue<PlacedCell[]>;
  swapDrag: SharedValue<SwapDrag | null>;
  pixelsPerDp: number;
  accent: string;
  isSelected: boolean;
  /** Another cell is selected. An outline alone is lost on a photo of the accent's color. */
  isDimmed: boolean;
}

function useMaskPath({ maskId, cornerRadius, frame: { x, y, width, height } }: PlacedCell): SkPath {
  const path = useMemo(
    () => createMaskPath({ maskId, cornerRadius, frame: { x, y, width, height } }),
    [maskId, cornerRadius, x, y, width, height],
  );
  useDisposal(path);
  return path;
}

/** One photo in its mask, with the marks of selection and swapping. */
export function CellNode(props: CellNodeProps): ReactElement {
  const { cell, index, image, liveCells, swapDrag, pixelsPerDp, accent, isSelected, isDimmed } = props;
  const { frame, photo } = cell;
  const maskPath = useMaskPath(cell);
  const photoRect = useDerivedValue(() => {
    const { crop } = liveCells.get().find(({ id }) => id === cell.id) ?? cell;
    return getPhotoRect(photo ?? frame, frame, crop);
  });
  const idleScrimOpacity = isDimmed ? DIMMED_SCRIM_OPACITY : 0;
  const scrimOpacity = useDerivedValue(() => (swapDrag.get()?.sourceIndex === index ? 1 : idleScrimOpacity));
  const tintOpacity = useDerivedValue(() =>
    swapDrag.get()?.targetIndex === index ? SWAP_TARGET_TINT_OPACITY : 0,
  );
  const outlineOpacity = useDerivedValue(() => (isSelected || swapDrag.get()?.targetIndex === index ? 1 : 0));

  return (
    <Group clip={maskPath}>
      {image ? (
        <Image image={image} rect={photoRect} fit="fill" sampling={SAMPLING} />
      ) : (
        <Rect rect={frame} color={colors.track} />
      )}
      <Rect rect={frame} color={colors.scrim} opacity={scrimOpacity} />
      <Rect rect={frame} color={accent} opacity={tintOpacity} />
      {/* The clip hides the outer half of the stroke. */}
      <Path
        path={maskPath}
        style="stroke"
        strokeWidth={2 * OUTLINE_WIDTH_DP * pixelsPerDp}
        color={accent}
        opacity={outlineOpacity}
      />
    </Group>
  );
}

/** The small copy of a photo that follows the finger during a swap. Otherwise it lies off the canvas. */
export function DraggedCellNode({ cell, index, image, swapDrag, pixelsPerDp }: CellNodeProps): ReactElement {
  const { frame, photo, crop } = cell;
  const maskPath = useMaskPath(cell);
  const side = DRAGGED_PHOTO_SIDE_DP * pixelsPerDp;
  const scale = side / Math.max(frame.width, frame.height);
  const transform = useDerivedValue<Transforms3d>(() => {
    const drag = swapDrag.get();
    const center = drag?.sourceIndex === index ? drag.point : { x: -side, y: -side };
    return [
      { translateX: center.x },
      { translateY: center.y },
      { scale },
      { translateX: -frame.x - frame.width / 2 },
      { translateY: -frame.y - frame.height / 2 },
    ];
  });

  return (
    <Group transform={transform}>
      <Group clip={maskPath}>
        {image && (
          <Image
            image={image}
            rect={getPhotoRect(photo ?? frame, frame, crop)}
            fit="fill"
            sampling={SAMPLING}
          />
        )}
      </Group>
      <Path
        path={maskPath}
        style="stroke"
        strokeWidth={(OUTLINE_WIDTH_DP * pixelsPerDp) / scale}
        color={colors.primary}
      />
    </Group>
  );
}
