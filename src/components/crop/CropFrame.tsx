import { Picture } from '@shopify/react-native-skia';
import { useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import {
  useAnimatedReaction,
  useDerivedValue,
  useSharedValue,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { PreviewPlaceholder } from '@/components/preview/PreviewPlaceholder';
import { ZoomCanvas } from '@/components/preview/ZoomCanvas';
import { AppText } from '@/components/ui/AppText';
import type { Rect, Size } from '@/domain/geometry';
import type { ImageSource } from '@/domain/media';
import { useFormatters } from '@/hooks/useFormatters';
import { useLiveValue } from '@/hooks/useLiveValue';
import { usePreviewImage, useScenePicture } from '@/hooks/useSkiaResources';
import { toContentPoint, useZoom } from '@/hooks/useZoom';
import { createImageScene } from '@/services/drawing/scene';

import { CropOverlay } from './CropOverlay';
import { dragRect, findHandle } from './cropRect';

/** Leaves room for the handles and the badge. */
const CONTENT_INSET_DP = 26;
const HANDLE_TOLERANCE_DP = 24;
const MIN_SIDE_DP = 44;

function Badge({ label }: { label: string }): ReactElement {
  return (
    <View pointerEvents="none" className="absolute bottom-0 self-center rounded-full bg-scrim px-2.5 py-0.5">
      <AppText testID="crop-badge" variant="caption" isTabular>
        {label}
      </AppText>
    </View>
  );
}

/** Holds its own state, so that a drag re-renders only the badge. */
function SizeBadge({
  liveRect,
  initialSize,
}: {
  liveRect: SharedValue<Rect>;
  initialSize: Size;
}): ReactElement {
  const { formatDimensions } = useFormatters();
  const [size, setSize] = useState(initialSize);
  useAnimatedReaction(
    () => liveRect.get(),
    ({ width, height }, previous) => {
      if (width !== previous?.width || height !== previous.height) scheduleOnRN(setSize, { width, height });
    },
  );
  return <Badge label={formatDimensions(size)} />;
}

interface CropFrameProps {
  source: ImageSource;
  /** Memoized, in the pixels of `source`. */
  rect: Rect;
  /** Width divided by height; null leaves the sides independent. */
  ratio: number | null;
  /** Called when a drag ends. */
  onChange(rect: Rect): void;
  /** Replaces the live pixel size in the badge. */
  label?: string;
}

/** The photo under a frame that one finger moves and resizes on the UI thread. Two fingers zoom. */
export function CropFrame({ source, rect, ratio, onChange, label }: CropFrameProps): ReactElement {
  const { value: preview, error } = usePreviewImage(source);
  const picture = useScenePicture(
    useMemo(() => preview && createImageScene(preview.image, preview.source), [preview]),
  );
  const zoom = useZoom(source, CONTENT_INSET_DP);
  const { viewport, contentSize } = zoom;
  const liveRect = useLiveValue(rect);
  const drag = useSharedValue({ rect, handle: { x: 0, y: 0 }, point: { x: 0, y: 0 } });

  const frame = useDerivedValue(() => {
    const { x, y, width, height } = liveRect.get();
    const { x: offsetX, y: offsetY, scale } = viewport.get();
    return { x: x * scale + offsetX, y: y * scale + offsetY, width: width * scale, height: height * scale };
  });

  const pan = Gesture.Pan()
    .withTestId('crop-pan')
    .maxPointers(1)
    .minDistance(2)
    .onBegin((event) => {
      const point = toContentPoint(viewport.get(), event);
      const handle = findHandle(liveRect.get(), point, HANDLE_TOLERANCE_DP / viewport.get().scale);
      drag.set({ rect: liveRect.get(), handle, point });
    })
    .onUpdate((event) => {
      const start = drag.get();
      const point = toContentPoint(viewport.get(), event);
      const offset = { x: point.x - start.point.x, y: point.y - start.point.y };
      const minSide = MIN_SIDE_DP / viewport.get().scale;
      liveRect.set(dragRect(start.rect, start.handle, offset, { bounds: contentSize, ratio }, minSide));
    })
    .onEnd(() => scheduleOnRN(onChange, liveRect.get()));

  if (!picture) return <PreviewPlaceholder hasFailed={error !== null} />;
  return (
    <ZoomCanvas
      zoom={zoom}
      editGesture={pan}
      viewNodes={<CropOverlay frame={frame} viewSize={zoom.viewSize} />}
      overlay={label ? <Badge label={label} /> : <SizeBadge liveRect={liveRect} initialSize={rect} />}
    >
      <Picture picture={picture} />
    </ZoomCanvas>
  );
}
