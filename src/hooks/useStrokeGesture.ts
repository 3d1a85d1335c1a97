import { useEffect, useState } from 'react';
import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import { useSharedValue, type DerivedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { Point } from '@/domain/geometry';

import { toContentPoint, type Viewport } from './useZoom';

/** A shorter movement adds no point. */
const MIN_STEP_DP = 2;

export interface StrokeGesture {
  /** The `editGesture` of a ZoomCanvas. Its parts have the test ids `stroke-pan` and `stroke-tap`. */
  gesture: ComposedGesture;
  /** The stroke under the finger, in content coordinates. It is emptied once React has rendered the result. */
  points: SharedValue<Point[]>;
}

/** Collects a one-finger stroke on the UI thread. A tap is a stroke of one point; a second finger abandons it. */
export function useStrokeGesture(
  viewport: DerivedValue<Viewport>,
  onStrokeEnd: (points: Point[]) => void,
): StrokeGesture {
  const points = useSharedValue<Point[]>([]);
  const isDrawing = useSharedValue(false);
  const [strokeCount, setStrokeCount] = useState(0);

  useEffect(() => {
    if (!isDrawing.get()) points.set([]);
  }, [strokeCount, isDrawing, points]);

  function finishStroke(strokePoints: Point[]): void {
    onStrokeEnd(strokePoints);
    setStrokeCount((count) => count + 1);
  }

  function abandonStroke(): void {
    'worklet';
    isDrawing.set(false);
    points.set([]);
  }

  function appendPoint(viewPoint: Point): void {
    'worklet';
    const lastPoint = points.get().at(-1);
    if (!isDrawing.get() || !lastPoint) return;
    const point = toContentPoint(viewport.get(), viewPoint);
    const stepDp = Math.hypot(point.x - lastPoint.x, point.y - lastPoint.y) * viewport.get().scale;
    if (stepDp >= MIN_STEP_DP) points.set([...points.get(), point]);
  }

  const pan = Gesture.Pan()
    .withTestId('stroke-pan')
    .maxPointers(1)
    .minDistance(MIN_STEP_DP)
    .onBegin((event) => {
      isDrawing.set(true);
      points.set([toContentPoint(viewport.get(), event)]);
    })
    .onTouchesDown((event) => {
      if (event.numberOfTouches > 1) abandonStroke();
    })
    .onStart(appendPoint)
    .onUpdate(appendPoint)
    .onFinalize((_event, isCompleted) => {
      if (!isCompleted || !isDrawing.get()) return abandonStroke();
      isDrawing.set(false);
      scheduleOnRN(finishStroke, points.get());
    });
  const tap = Gesture.Tap()
    .withTestId('stroke-tap')
    .onEnd((event, isCompleted) => {
      if (isCompleted) scheduleOnRN(finishStroke, [toContentPoint(viewport.get(), event)]);
    });

  return { gesture: Gesture.Exclusive(pan, tap), points };
}
