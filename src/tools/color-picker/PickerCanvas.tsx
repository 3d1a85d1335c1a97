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
  sample: PixelSample;
  showsHint: boolean;
  onPick(pixel: Point): void;
}

export function PickerCanvas({ photo, size, sample, showsHint, onPick }: PickerCanvasProps): ReactElement {
  const { t } = useTranslation('smart');
  const zoom = useZoom(size);
  const { viewport, contentSize } = zoom;
  const { pixel } = sample;
  const livePixel = useSharedValue(pixel);
  useEffect(() => livePixel.set(pixel), [livePixel, pixel]);

  function moveLoupe(viewPoint: Point): void {
    'worklet';
    livePixel.set(snapToPixel(toContentPoint(viewport.get(), viewPoint), contentSize));
  }

  const drag = Gesture.Pan()
    .withTestId('pick-drag')
    .maxPointers(1)
    .minDistance(2)
    .onStart(moveLoupe)
    .onUpdate(moveLoupe)
    .onEnd((_event, isCompleted) => {
      // A second finger cancels the drag: the user is zooming, not picking.
      if (isCompleted) scheduleOnRN(onPick, livePixel.get());
      else livePixel.set(pixel);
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
      viewNodes={<Loupe zoom={zoom} photo={photo} patch={sample.patch} pixel={livePixel} />}
      overlay={showsHint && <CanvasHint message={t('picker.hint')} />}
    >
      <Image image={photo} rect={toRect(contentSize)} fit="fill" />
    </ZoomCanvas>
  );
}
