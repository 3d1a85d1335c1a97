import { Image, type SkImage } from '@shopify/react-native-skia';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Gesture } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { CanvasHint } from '@/components/preview/CanvasHint';
import { ZoomCanvas } from '@/components/preview/ZoomCanvas';
import { toRect, type Point, type Size } from '@/domain/geometry';
import { toContentPoint, useZoom } from '@/hooks/useZoom';

import { Loupe } from './Loupe';
import { snapToPixel, type PixelSample } from './samplePixel';

/** A finger that rests on a spot before it lifts still picks that spot. */
const MAX_TAP_DURATION_MS = 10_000;

interface PickerCanvasProps {
  photo: SkImage;
  size: Size;
  pixel: Point;
  patch: PixelSample['patch'];
  showsHint: boolean;
  /** Reports the pixel under a finger that is still down, and the first pixel again if the drag is cancelled. */
  onDrag(pixel: Point): void;
  onPick(pixel: Point): void;
}

export function PickerCanvas({
  photo,
  size,
  pixel,
  patch,
  showsHint,
  onDrag,
  onPick,
}: PickerCanvasProps): ReactElement {
  const { t } = useTranslation('smart');
  const zoom = useZoom(size);
  const { viewport, contentSize } = zoom;
  const livePixel = useSharedValue(pixel);
  const pixelBeforeDrag = useSharedValue<Point | null>(null);
  useEffect(() => {
    // During a drag, `pixel` lags behind the finger.
    if (!pixelBeforeDrag.get()) livePixel.set(pixel);
  }, [livePixel, pixelBeforeDrag, pixel]);

  function moveLoupe(viewPoint: Point): void {
    'worklet';
    livePixel.set(snapToPixel(toContentPoint(viewport.get(), viewPoint), contentSize));
  }

  const drag = Gesture.Pan()
    .withTestId('pick-drag')
    .maxPointers(1)
    .minDistance(2)
    .onStart((event) => {
      pixelBeforeDrag.set(livePixel.get());
      moveLoupe(event);
      scheduleOnRN(onDrag, livePixel.get());
    })
    .onUpdate((event) => {
      const previous = livePixel.get();
      moveLoupe(event);
      const current = livePixel.get();
      if (current.x !== previous.x || current.y !== previous.y) scheduleOnRN(onDrag, current);
    })
    .onEnd((_event, isCompleted) => {
      // A second finger cancels the drag: the user is zooming, not picking.
      if (!isCompleted) livePixel.set(pixelBeforeDrag.get() ?? pixel);
      pixelBeforeDrag.set(null);
      scheduleOnRN(isCompleted ? onPick : onDrag, livePixel.get());
    });
  const tap = Gesture.Tap()
    .withTestId('pick-tap')
    .maxDuration(MAX_TAP_DURATION_MS)
    .onEnd((event, isCompleted) => {
      if (!isCompleted) return;
      moveLoupe(event);
      scheduleOnRN(onPick, livePixel.get());
    });

  return (
    <ZoomCanvas
      zoom={zoom}
      editGesture={Gesture.Exclusive(drag, tap)}
      viewNodes={<Loupe zoom={zoom} photo={photo} patch={patch} pixel={livePixel} />}
      overlay={showsHint && <CanvasHint message={t('picker.hint')} />}
    >
      <Image image={photo} rect={toRect(contentSize)} fit="fill" />
    </ZoomCanvas>
  );
}
