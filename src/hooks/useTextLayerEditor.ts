import type { SkTypefaceFontProvider } from '@shopify/react-native-skia';
import { useMemo, useState } from 'react';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import { useSharedValue, type DerivedValue, type SharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { clampNumber, type Point, type Size } from '@/domain/geometry';
import { DEFAULT_TEXT_SIZE, upsertTextLayer, type TextLayer } from '@/domain/textLayer';
import { useDevice } from '@/providers/ServicesProvider';
import { measureTextLayer } from '@/services/drawing/textLayers';
import { contentColors } from '@/theme/tokens';

import { useLiveValue } from './useLiveValue';
import { useDrawingFonts } from './useSkiaResources';
import { toContentPoint, type Viewport } from './useZoom';

const MIN_TARGET_DP = 44;
/** Successive new layers start at these heights, so that they do not hide each other. */
const START_Y_FRACTIONS = [0.5, 0.7, 0.3, 0.85, 0.15];

/** A layer with its measured size in canvas pixels. */
export type MeasuredTextLayer = TextLayer & Size;

export interface TextLayerEditor {
  fonts: SkTypefaceFontProvider | null;
  canvasSize: Size;
  /** The layers, with the text that is being typed. */
  layers: MeasuredTextLayer[];
  liveLayers: SharedValue<MeasuredTextLayer[]>;
  selectedLayer: TextLayer | null;
  /** The layer in the typing sheet. It reaches the undo history when the sheet closes. */
  typedLayer: TextLayer | null;
  setTypedLayer(layer: TextLayer): void;
  finishTyping(): void;
  /** Opens the typing sheet on a new layer. */
  addLayer(center?: Point): void;
  selectLayer(id: string | null): void;
  /** Selects a layer, or opens the typing sheet on the selected one. */
  activateLayer(id: string): void;
  changeLayer(id: string, change: Partial<TextLayer>, mergeKey?: string): void;
  removeLayer(id: string): void;
}

/** The selection and editing of the memoized `storedLayers`, which the tool keeps in its undo history. */
export function useTextLayerEditor(
  storedLayers: TextLayer[],
  updateLayers: (getNextLayers: (layers: TextLayer[]) => TextLayer[], mergeKey?: string) => void,
  { width, height }: Size,
): TextLayerEditor {
  const { system } = useDevice();
  const fonts = useDrawingFonts();
  const [selectedId, selectLayer] = useState<string | null>(null);
  const [typedLayer, setTypedLayer] = useState<TextLayer | null>(null);
  const canvasSize = useMemo(() => ({ width, height }), [width, height]);
  const layers = useMemo(() => {
    if (!fonts) return [];
    const visibleLayers = typedLayer ? upsertTextLayer(storedLayers, typedLayer) : storedLayers;
    return visibleLayers.map((layer) => ({ ...layer, ...measureTextLayer(fonts, layer, canvasSize) }));
  }, [fonts, storedLayers, typedLayer, canvasSize]);
  const selectedLayer = storedLayers.find(({ id }) => id === selectedId) ?? null;

  return {
    fonts,
    canvasSize,
    layers,
    liveLayers: useLiveValue(layers),
    selectedLayer,
    typedLayer,
    setTypedLayer,
    selectLayer,
    finishTyping() {
      if (!typedLayer) return;
      const isUnchanged = typedLayer === selectedLayer;
      const isAbandoned = typedLayer.id !== selectedId && !typedLayer.text.trim();
      if (!isUnchanged && !isAbandoned) updateLayers((current) => upsertTextLayer(current, typedLayer));
      selectLayer(typedLayer.id);
      setTypedLayer(null);
    },
    addLayer(
      center = { x: 0.5, y: START_Y_FRACTIONS[storedLayers.length % START_Y_FRACTIONS.length] ?? 0.5 },
    ) {
      const { size, color } = storedLayers.at(-1) ?? { size: DEFAULT_TEXT_SIZE, color: contentColors.white };
      setTypedLayer({ id: system.createUuid(), text: '', ...center, size, color });
    },
    activateLayer: (id) => (id === selectedLayer?.id ? setTypedLayer(selectedLayer) : selectLayer(id)),
    changeLayer: (id, change, mergeKey) =>
      updateLayers(
        (current) => current.map((layer) => (layer.id === id ? { ...layer, ...change } : layer)),
        mergeKey,
      ),
    removeLayer: (id) => updateLayers((current) => current.filter((layer) => layer.id !== id)),
  };
}

/** Returns the id of the topmost layer under `viewPoint`. */
export function findTextLayerId(
  layers: MeasuredTextLayer[],
  canvasSize: Size,
  viewport: Viewport,
  viewPoint: Point,
): string | null {
  'worklet';
  const point = toContentPoint(viewport, viewPoint);
  const minSide = MIN_TARGET_DP / viewport.scale;
  const hitLayers = layers.filter(
    ({ x, y, width, height }) =>
      Math.abs(point.x - x * canvasSize.width) <= Math.max(width, minSide) / 2 &&
      Math.abs(point.y - y * canvasSize.height) <= Math.max(height, minSide) / 2,
  );
  return hitLayers.at(-1)?.id ?? null;
}

/** Moves the layer under the finger on the UI thread. A drag that starts elsewhere does nothing. */
export function useTextDragGesture(editor: TextLayerEditor, viewport: DerivedValue<Viewport>): PanGesture {
  const { liveLayers, canvasSize, changeLayer } = editor;
  const draggedId = useSharedValue<string | null>(null);

  return Gesture.Pan()
    .withTestId('text-pan')
    .maxPointers(1)
    .minDistance(4)
    .onBegin((event) => draggedId.set(findTextLayerId(liveLayers.get(), canvasSize, viewport.get(), event)))
    .onChange(({ changeX, changeY }) => {
      if (draggedId.get() === null) return;
      const { scale } = viewport.get();
      const moveLayer = (layer: MeasuredTextLayer): MeasuredTextLayer => ({
        ...layer,
        x: clampNumber(layer.x + changeX / scale / canvasSize.width, 0, 1),
        y: clampNumber(layer.y + changeY / scale / canvasSize.height, 0, 1),
      });
      liveLayers.set(
        liveLayers.get().map((layer) => (layer.id === draggedId.get() ? moveLayer(layer) : layer)),
      );
    })
    .onEnd(() => {
      const layer = liveLayers.get().find(({ id }) => id === draggedId.get());
      if (layer) scheduleOnRN(changeLayer, layer.id, { x: layer.x, y: layer.y });
    });
}
