import { Group, Rect as SkiaRect } from '@shopify/react-native-skia';
import type { ReactElement } from 'react';
import { useDerivedValue, type DerivedValue } from 'react-native-reanimated';

import { toRect, type Rect, type Size } from '@/domain/geometry';
import { colors } from '@/theme/tokens';

const HANDLE_LENGTH_DP = 22;
const HANDLE_THICKNESS_DP = 3;
const GRID_FRACTIONS = [1 / 3, 2 / 3];
/** Positions along each axis of the frame: the four corners and the middle of each edge. */
const HANDLE_FRACTIONS = [0, 0.5, 1]
  .flatMap((x) => [0, 0.5, 1].map((y) => ({ x, y })))
  .filter(({ x, y }) => x !== 0.5 || y !== 0.5);

interface FrameProps {
  /** The crop frame in view coordinates. */
  frame: DerivedValue<Rect>;
}

function GridLines({ frame, fraction }: FrameProps & { fraction: number }): ReactElement {
  const column = useDerivedValue(() => {
    const { x, y, width, height } = frame.get();
    return { x: x + width * fraction, y, width: 1, height };
  });
  const row = useDerivedValue(() => {
    const { x, y, width, height } = frame.get();
    return { x, y: y + height * fraction, width, height: 1 };
  });
  return (
    <>
      <SkiaRect rect={column} color={colors.muted} />
      <SkiaRect rect={row} color={colors.muted} />
    </>
  );
}

/** A square that overlaps the frame's border. Only its part outside the frame is drawn. */
function Handle({ frame, x: fractionX, y: fractionY }: FrameProps & { x: number; y: number }): ReactElement {
  const rect = useDerivedValue(() => {
    const { x, y, width, height } = frame.get();
    const outerWidth = width + 2 * HANDLE_THICKNESS_DP;
    const outerHeight = height + 2 * HANDLE_THICKNESS_DP;
    const length = Math.min(HANDLE_LENGTH_DP, outerWidth, outerHeight);
    return {
      x: x - HANDLE_THICKNESS_DP + (outerWidth - length) * fractionX,
      y: y - HANDLE_THICKNESS_DP + (outerHeight - length) * fractionY,
      width: length,
      height: length,
    };
  });
  return <SkiaRect rect={rect} color={colors.primary} />;
}

/** Skia nodes: the dimmed outside, the handles, the thirds grid and the border. */
export function CropOverlay({ frame, viewSize }: FrameProps & { viewSize: Size }): ReactElement {
  return (
    <>
      <Group clip={frame} invertClip>
        <SkiaRect rect={toRect(viewSize)} color={colors.scrim} />
        {HANDLE_FRACTIONS.map(({ x, y }) => (
          <Handle key={`${x},${y}`} frame={frame} x={x} y={y} />
        ))}
      </Group>
      {GRID_FRACTIONS.map((fraction) => (
        <GridLines key={fraction} frame={frame} fraction={fraction} />
      ))}
      <SkiaRect rect={frame} color={colors.primary} style="stroke" strokeWidth={1} />
    </>
  );
}
