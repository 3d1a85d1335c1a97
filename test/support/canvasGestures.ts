import { act } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import type { Point } from '@/domain/geometry';

import { layOutPreview } from './renderApp';

/** Reanimated updates derived values on its next frame. */
const FRAME_DELAY_MS = 100;

function waitForFrame(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, FRAME_DELAY_MS));
}

/** Lays the canvas out as a square of `viewSide`, then moves one finger through `points` of the view. */
export async function performGesture(
  gestureTestId: string,
  viewSide: number,
  points: Point[],
): Promise<void> {
  await layOutPreview(viewSide, viewSide);
  await waitForFrame();
  act(() =>
    fireGestureHandler(getByGestureTestId(gestureTestId), [
      { ...points[0], state: State.BEGAN },
      ...points.map((point) => ({ ...point, state: State.ACTIVE })),
      { ...points.at(-1), state: State.END },
    ]),
  );
  await waitForFrame();
}
