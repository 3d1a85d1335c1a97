import type { Transforms3d } from '@shopify/react-native-skia';
import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import {
  useAnimatedReaction,
  useDerivedValue,
  useSharedValue,
  type DerivedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { clampNumber, getContainRect, type Point, type Rect, type Size } from '@/domain/geometry';

const MIN_MAX_ZOOM = 8;
/** At the highest zoom, one content pixel covers at least this many dp. */
const MAX_DP_PER_PIXEL = 8;
const ZOOM_STEP = 2.5;

/** Maps content coordinates to the view: `view = content × scale + (x, y)`. */
export interface Viewport extends Point {
  scale: number;
}

export interface Zoom {
  contentSize: Size;
  /** Zero until the first layout. */
  viewSize: Size;
  /** Where the content lies in the view when it is not zoomed. */
  fitRect: Rect;
  viewport: DerivedValue<Viewport>;
  transform: DerivedValue<Transforms3d>;
  isZoomed: boolean;
  onLayout(event: LayoutChangeEvent): void;
  /** Zooms in by one step, or back out from the second step. */
  stepZoom(): void;
  /** With `isEditing`, one finger and taps are left to the tool, and panning takes two fingers. */
  createGesture(isEditing: boolean): ComposedGesture;
}

export function toContentPoint(viewport: Viewport, viewPoint: Point): Point {
  'worklet';
  return { x: (viewPoint.x - viewport.x) / viewport.scale, y: (viewPoint.y - viewport.y) / viewport.scale };
}

/** Pinch, pan and double-tap zoom on the UI thread. `inset` leaves room around the content for handles. */
export function useZoom({ width, height }: Size, inset = 0): Zoom {
  const [viewSize, setViewSize] = useState<Size>({ width: 0, height: 0 });
  const [isZoomed, setIsZoomed] = useState(false);
  const bounds = {
    x: inset,
    y: inset,
    width: Math.max(1, viewSize.width - 2 * inset),
    height: Math.max(1, viewSize.height - 2 * inset),
  };
  const fitRect = getContainRect({ width, height }, bounds);
  const fitScale = fitRect.width / width;
  const maxZoom = Math.max(MIN_MAX_ZOOM, MAX_DP_PER_PIXEL / fitScale);
  const center = { x: viewSize.width / 2, y: viewSize.height / 2 };
  /** The zoom level, and the offset of the content's center from the view's center. */
  const camera = useSharedValue({ level: 1, x: 0, y: 0 });

  function clampOffset(level: number, x: number, y: number): Point {
    'worklet';
    const maxX = Math.max(0, (fitRect.width * level - bounds.width) / 2);
    const maxY = Math.max(0, (fitRect.height * level - bounds.height) / 2);
    return { x: clampNumber(x, -maxX, maxX), y: clampNumber(y, -maxY, maxY) };
  }

  function zoomAround(requestedLevel: number, focusX: number, focusY: number): void {
    'worklet';
    const current = camera.get();
    const level = clampNumber(requestedLevel, 1, maxZoom);
    const ratio = level / current.level;
    const x = (focusX - center.x) * (1 - ratio) + current.x * ratio;
    const y = (focusY - center.y) * (1 - ratio) + current.y * ratio;
    camera.set({ level, ...clampOffset(level, x, y) });
  }

  function stepZoomAround(focusX: number, focusY: number): void {
    'worklet';
    const { level } = camera.get();
    zoomAround(level > ZOOM_STEP ? 1 : level * ZOOM_STEP, focusX, focusY);
  }

  const viewport = useDerivedValue(() => {
    const { level, x, y } = camera.get();
    const offset = clampOffset(level, x, y);
    const scale = fitScale * level;
    return {
      scale,
      x: center.x + offset.x - (width * scale) / 2,
      y: center.y + offset.y - (height * scale) / 2,
    };
  });

  const transform = useDerivedValue<Transforms3d>(() => {
    const { x, y, scale } = viewport.get();
    return [{ translateX: x }, { translateY: y }, { scale }];
  });

  useAnimatedReaction(
    () => camera.get().level > 1,
    (current, previous) => {
      if (current !== previous) scheduleOnRN(setIsZoomed, current);
    },
  );

  function createGesture(isEditing: boolean): ComposedGesture {
    const pinch = Gesture.Pinch().onChange((event) =>
      zoomAround(camera.get().level * event.scaleChange, event.focalX, event.focalY),
    );
    const pan = Gesture.Pan()
      .minPointers(isEditing ? 2 : 1)
      .averageTouches(true)
      .onChange((event) => {
        const { level, x, y } = camera.get();
        camera.set({ level, ...clampOffset(level, x + event.changeX, y + event.changeY) });
      });
    const doubleTap = Gesture.Tap()
      .enabled(!isEditing)
      .numberOfTaps(2)
      .onEnd((event) => stepZoomAround(event.x, event.y));
    return Gesture.Simultaneous(pinch, pan, doubleTap);
  }

  return {
    contentSize: { width, height },
    viewSize,
    fitRect,
    viewport,
    transform,
    isZoomed,
    onLayout: ({ nativeEvent: { layout } }) => setViewSize({ width: layout.width, height: layout.height }),
    stepZoom: () => stepZoomAround(center.x, center.y),
    createGesture,
  };
}
