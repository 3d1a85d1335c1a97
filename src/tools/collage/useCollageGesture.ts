import { Gesture, type ComposedGesture } from 'react-native-gesture-handler';
import { useSharedValue, type DerivedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { PlacedCell } from '@/domain/collage/collage';
import { panCrop, zoomCrop, type Crop } from '@/domain/collage/crop';
import { clampNumber, type Point } from '@/domain/geometry';
import { MAX_TEXT_SIZE, MIN_TEXT_SIZE } from '@/domain/textLayer';
import { findTextLayerId, useTextDragGesture, type TextLayerEditor } from '@/hooks/useTextLayerEditor';
import { toContentPoint, type Viewport } from '@/hooks/useZoom';
import { useDevice } from '@/providers/ServicesProvider';

const NO_INDEX = -1;

/** A photo that is held over another cell. `point` is in canvas pixels. */
export interface SwapDrag {
  sourceIndex: number;
  targetIndex: number;
  point: Point;
}

export interface CanvasActions {
  /** Null for a tap outside every cell. */
  onTapCell(cellId: string | null): void;
  onTapText(layerId: string): void;
  onCrop(cellId: string, crop: Crop): void;
  onSwap(firstIndex: number, secondIndex: number): void;
}

interface CollageGestureOptions extends CanvasActions {
  liveCells: SharedValue<PlacedCell[]>;
  textEditor: TextLayerEditor;
  viewport: DerivedValue<Viewport>;
}

/** The cell under the first finger. `canSwap` ends when a second finger joins. */
interface ActiveCell {
  index: number;
  startCrop: Crop;
  canSwap: boolean;
}

function findCellIndex(cells: PlacedCell[], { x, y }: Point): number {
  'worklet';
  return cells.findIndex(
    ({ slot }) => x >= slot.x && x < slot.x + slot.width && y >= slot.y && y < slot.y + slot.height,
  );
}

/**
 * A drag pans a photo while the finger stays in its cell, and swaps it when it ends on another. A pinch
 * resizes the selected text, or else zooms the photo.
 */
export function useCollageGesture(options: CollageGestureOptions): {
  gesture: ComposedGesture;
  swapDrag: SharedValue<SwapDrag | null>;
} {
  const { liveCells, textEditor, viewport, onTapCell, onTapText, onCrop, onSwap } = options;
  const { liveLayers, canvasSize, changeLayer } = textEditor;
  const selectedTextId = textEditor.selectedLayer?.id;
  const { system } = useDevice();
  const activeCell = useSharedValue<ActiveCell | null>(null);
  const swapDrag = useSharedValue<SwapDrag | null>(null);
  const textPan = useTextDragGesture(textEditor, viewport);
  const playSelectionHaptic = (): void => system.playHaptic('selection');

  function setLiveCrop(index: number, crop: Crop): void {
    'worklet';
    liveCells.set(liveCells.get().map((cell, cellIndex) => (cellIndex === index ? { ...cell, crop } : cell)));
  }

  function activateCell(viewPoint: Point): void {
    'worklet';
    const index = findCellIndex(liveCells.get(), toContentPoint(viewport.get(), viewPoint));
    const cell = liveCells.get()[index];
    activeCell.set(cell ? { index, startCrop: cell.crop, canSwap: true } : null);
  }

  function finishCellGesture(isCompleted: boolean): void {
    'worklet';
    const active = activeCell.get();
    const swap = swapDrag.get();
    const cell = active && liveCells.get()[active.index];
    swapDrag.set(null);
    if (!cell) return;
    if (swap && isCompleted) scheduleOnRN(onSwap, swap.sourceIndex, swap.targetIndex);
    else scheduleOnRN(onCrop, cell.id, cell.crop);
  }

  const cellPan = Gesture.Pan()
    .withTestId('cell-pan')
    .minDistance(4)
    .averageTouches(true)
    .onBegin((event) => {
      if (findTextLayerId(liveLayers.get(), canvasSize, viewport.get(), event)) activeCell.set(null);
      else activateCell(event);
    })
    .onChange((event) => {
      const active = activeCell.get();
      const cell = active && liveCells.get()[active.index];
      if (!active || !cell) return;
      const point = toContentPoint(viewport.get(), event);
      const canSwap = active.canSwap && event.numberOfPointers === 1;
      const targetIndex = canSwap ? findCellIndex(liveCells.get(), point) : NO_INDEX;
      if (targetIndex !== NO_INDEX && targetIndex !== active.index) {
        if (swapDrag.get()?.targetIndex !== targetIndex) scheduleOnRN(playSelectionHaptic);
        if (!swapDrag.get()) setLiveCrop(active.index, active.startCrop);
        swapDrag.set({ sourceIndex: active.index, targetIndex, point });
        return;
      }
      swapDrag.set(null);
      const { scale } = viewport.get();
      const change = { x: event.changeX / scale, y: event.changeY / scale };
      if (cell.photo) setLiveCrop(active.index, panCrop(cell.photo, cell.frame, cell.crop, change));
    })
    .onEnd((_event, isCompleted) => finishCellGesture(isCompleted));

  const cellPinch = Gesture.Pinch()
    .withTestId('cell-pinch')
    .enabled(!selectedTextId)
    .onStart(({ focalX, focalY }) => {
      if (!activeCell.get()) activateCell({ x: focalX, y: focalY });
      const active = activeCell.get();
      activeCell.set(active && { ...active, canSwap: false });
    })
    .onChange(({ scaleChange, focalX, focalY }) => {
      const index = activeCell.get()?.index ?? NO_INDEX;
      const cell = liveCells.get()[index];
      const focus = toContentPoint(viewport.get(), { x: focalX, y: focalY });
      if (cell?.photo) setLiveCrop(index, zoomCrop(cell.photo, cell.frame, cell.crop, scaleChange, focus));
    })
    .onEnd(() => finishCellGesture(false));

  const textPinch = Gesture.Pinch()
    .withTestId('text-pinch')
    .enabled(Boolean(selectedTextId))
    .onStart(() => activeCell.set(null))
    .onChange(({ scaleChange }) => {
      const scaleSize = (size: number): number =>
        clampNumber(size * scaleChange, MIN_TEXT_SIZE, MAX_TEXT_SIZE);
      liveLayers.set(
        liveLayers
          .get()
          .map((layer) => (layer.id === selectedTextId ? { ...layer, size: scaleSize(layer.size) } : layer)),
      );
    })
    .onEnd(() => {
      const layer = liveLayers.get().find(({ id }) => id === selectedTextId);
      if (layer) scheduleOnRN(changeLayer, layer.id, { size: Math.round(layer.size) });
    });

  const tap = Gesture.Tap()
    .withTestId('canvas-tap')
    .onEnd((event, isCompleted) => {
      if (!isCompleted) return;
      const layerId = findTextLayerId(liveLayers.get(), canvasSize, viewport.get(), event);
      const cellIndex = findCellIndex(liveCells.get(), toContentPoint(viewport.get(), event));
      if (layerId) scheduleOnRN(onTapText, layerId);
      else scheduleOnRN(onTapCell, liveCells.get()[cellIndex]?.id ?? null);
    });

  return {
    gesture: Gesture.Race(Gesture.Simultaneous(cellPan, textPan, cellPinch, textPinch), tap),
    swapDrag,
  };
}
