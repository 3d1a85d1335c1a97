import { Group, Picture, Points, Rect as SkiaRect } from '@shopify/react-native-skia';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Gesture } from 'react-native-gesture-handler';
import { useDerivedValue, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { CanvasHint } from '@/components/preview/CanvasHint';
import { ZoomCanvas } from '@/components/preview/ZoomCanvas';
import type { Point, Rect } from '@/domain/geometry';
import { useLiveValue } from '@/hooks/useLiveValue';
import { useAccent } from '@/hooks/useSetting';
import { useScenePicture } from '@/hooks/useSkiaResources';
import { toContentPoint, useZoom } from '@/hooks/useZoom';
import type { Scene } from '@/services/drawing/scene';
import { colors } from '@/theme/tokens';

import { findRegionIndex, getDraggedRegion, listCorners, startDrag, type RegionDrag } from './regions';

const HANDLE_TOUCH_RADIUS_DP = 22;
const HANDLE_DIAMETER_DP = 14;
const CANVAS_INSET_DP = 10;
const EMPTY_RECT = { x: 0, y: 0, width: 0, height: 0 };

interface RegionCanvasProps {
  /** Memoized. */
  scene: Scene;
  regions: Rect[];
  /** -1 when no region is selected. */
  selectedIndex: number;
  onSelect(index: number): void;
  /** An `index` past the last region adds one. */
  onChange(index: number, region: Rect): void;
}

/** Draws, selects, moves and resizes regions. The frame follows the finger on the UI thread. */
export function RegionCanvas({
  scene,
  regions,
  selectedIndex,
  onSelect,
  onChange,
}: RegionCanvasProps): ReactElement {
  const { t } = useTranslation('smart');
  const accent = useAccent();
  const zoom = useZoom(scene.size, CANVAS_INSET_DP);
  const { viewport, contentSize } = zoom;
  const picture = useScenePicture(scene);
  const selectedRegion = regions[selectedIndex] ?? null;
  const drag = useSharedValue<RegionDrag | null>(null);
  const liveRegion = useLiveValue(selectedRegion);

  function updateLiveRegion(viewPoint: Point): void {
    'worklet';
    const currentDrag = drag.get();
    if (currentDrag)
      liveRegion.set(getDraggedRegion(currentDrag, toContentPoint(viewport.get(), viewPoint), contentSize));
  }

  const pan = Gesture.Pan()
    .withTestId('region-pan')
    .maxPointers(1)
    .minDistance(6)
    .onBegin((event) => {
      const handleRadius = HANDLE_TOUCH_RADIUS_DP / viewport.get().scale;
      drag.set(startDrag(regions, selectedIndex, toContentPoint(viewport.get(), event), handleRadius));
    })
    .onTouchesDown((event) => {
      if (event.numberOfTouches > 1) drag.set(null);
    })
    .onStart(updateLiveRegion)
    .onUpdate(updateLiveRegion)
    .onEnd((_event, isCompleted) => {
      const index = drag.get()?.index;
      const region = liveRegion.get();
      if (isCompleted && index !== undefined && region) scheduleOnRN(onChange, index, region);
      else liveRegion.set(selectedRegion);
    });
  const tap = Gesture.Tap()
    .withTestId('region-tap')
    .onEnd((event, isCompleted) => {
      if (isCompleted)
        scheduleOnRN(onSelect, findRegionIndex(regions, toContentPoint(viewport.get(), event)));
    });

  const frame = useDerivedValue(() => {
    const { x, y, scale } = viewport.get();
    const region = liveRegion.get() ?? EMPTY_RECT;
    return {
      x: x + region.x * scale,
      y: y + region.y * scale,
      width: region.width * scale,
      height: region.height * scale,
    };
  });
  const corners = useDerivedValue(() => listCorners(frame.get()));
  const frameOpacity = useDerivedValue(() => (liveRegion.get() ? 1 : 0));

  const frameNodes = (
    <Group opacity={frameOpacity} style="stroke" strokeCap="round">
      <SkiaRect rect={frame} strokeWidth={2} color={accent} />
      <Points points={corners} mode="points" strokeWidth={HANDLE_DIAMETER_DP + 4} color={accent} />
      <Points points={corners} mode="points" strokeWidth={HANDLE_DIAMETER_DP} color={colors.primary} />
    </Group>
  );

  return (
    <ZoomCanvas
      zoom={zoom}
      editGesture={Gesture.Exclusive(pan, tap)}
      viewNodes={frameNodes}
      overlay={regions.length === 0 && <CanvasHint message={t('redact.hint')} />}
    >
      {picture && <Picture picture={picture} />}
    </ZoomCanvas>
  );
}
