import { Canvas, Fill, Group, type SkImage } from '@shopify/react-native-skia';
import { useCallback, useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { PixelRatio, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { TextLayerNodes } from '@/components/text/TextLayerNodes';
import { Icon } from '@/components/ui/Icon';
import type { PlacedCell } from '@/domain/collage/collage';
import { getPhotoRect } from '@/domain/collage/crop';
import { toRect } from '@/domain/geometry';
import { getImageSource } from '@/domain/media';
import { useLiveValue } from '@/hooks/useLiveValue';
import { useAccent } from '@/hooks/useSetting';
import { PREVIEW_SIDE_PX, usePreviewImage } from '@/hooks/useSkiaResources';
import type { TextLayerEditor } from '@/hooks/useTextLayerEditor';
import { useZoom } from '@/hooks/useZoom';
import { colors } from '@/theme/tokens';

import { CellNode, DraggedCellNode } from './CellNodes';
import { useCollageGesture, type CanvasActions } from './useCollageGesture';

/** Keeps the collage's corners clear of the rounded corners of the preview. */
const CANVAS_INSET_DP = 6;

/** Preview images come in multiples of this size, so that a slider does not decode them at every step. */
const DECODE_STEP_PX = 256;

interface CellImageLoaderProps {
  cell: PlacedCell;
  pixelsPerDp: number;
  onChange(cellId: string, image: SkImage | undefined): void;
}

/** Decodes a cell's photo for the screen. Skia nodes cannot do so, because they have no React context. */
function CellImageLoader({
  cell: { id, photo, frame, crop },
  pixelsPerDp,
  onChange,
}: CellImageLoaderProps): null {
  const { width, height } = getPhotoRect(photo ?? frame, frame, crop);
  const screenSidePx = (Math.max(width, height) / pixelsPerDp) * PixelRatio.get();
  const maxSide = Math.min(PREVIEW_SIDE_PX, Math.ceil(screenSidePx / DECODE_STEP_PX) * DECODE_STEP_PX);
  const { value } = usePreviewImage(photo && getImageSource(photo), maxSide);
  const image = value?.source.uri === photo?.decodableUri ? value?.image : undefined;

  useEffect(() => {
    onChange(id, image);
    return () => onChange(id, undefined);
  }, [id, image, onChange]);
  return null;
}

interface CollageCanvasProps extends CanvasActions {
  /** Memoized. */
  cells: PlacedCell[];
  frameColor: string;
  selectedCellId: string | null;
  textEditor: TextLayerEditor;
}

/** The live collage. A pinch belongs to a photo or a text, so the canvas as a whole does not zoom. */
export function CollageCanvas({
  cells,
  frameColor,
  selectedCellId,
  textEditor,
  ...actions
}: CollageCanvasProps): ReactElement {
  const { t } = useTranslation();
  const accent = useAccent();
  const { canvasSize } = textEditor;
  const { viewSize, fitRect, viewport, transform, onLayout } = useZoom(canvasSize, CANVAS_INSET_DP);
  const liveCells = useLiveValue(cells);
  const { gesture, swapDrag } = useCollageGesture({ ...actions, liveCells, textEditor, viewport });
  const [images, setImages] = useState<Record<string, SkImage | undefined>>({});
  const setImage = useCallback(
    (cellId: string, image: SkImage | undefined) => setImages((current) => ({ ...current, [cellId]: image })),
    [],
  );
  const pixelsPerDp = canvasSize.width / fitRect.width;
  const nodeProps = cells.map((cell, index) => ({
    cell,
    index,
    image: images[cell.id],
    isSelected: cell.id === selectedCellId,
    isDimmed: selectedCellId !== null && cell.id !== selectedCellId,
    liveCells,
    swapDrag,
    pixelsPerDp,
    accent,
  }));

  function renderMissingMark({ id, frame }: PlacedCell): ReactElement {
    const bounds = {
      left: fitRect.x + frame.x / pixelsPerDp,
      top: fitRect.y + frame.y / pixelsPerDp,
      width: frame.width / pixelsPerDp,
      height: frame.height / pixelsPerDp,
    };
    return (
      <View key={id} pointerEvents="none" className="absolute items-center justify-center" style={bounds}>
        <Icon name="warning-outline" size={28} color={colors.warning} />
      </View>
    );
  }

  return (
    <View testID="preview-canvas" className="flex-1" onLayout={onLayout}>
      <GestureDetector gesture={gesture}>
        <View accessible role="img" aria-label={t('preview.label')} collapsable={false} className="flex-1">
          {viewSize.width > 0 && (
            <>
              <Canvas style={StyleSheet.absoluteFill}>
                <Group transform={transform}>
                  <Group clip={toRect(canvasSize)}>
                    <Fill color={frameColor} />
                    {nodeProps.map((props) => (
                      <CellNode key={props.cell.id} {...props} />
                    ))}
                    <TextLayerNodes editor={textEditor} viewport={viewport} />
                    {nodeProps.map((props) => (
                      <DraggedCellNode key={props.cell.id} {...props} />
                    ))}
                  </Group>
                </Group>
              </Canvas>
              {cells.filter(({ photo }) => !photo).map(renderMissingMark)}
              {cells.map((cell) => (
                <CellImageLoader key={cell.id} cell={cell} pixelsPerDp={pixelsPerDp} onChange={setImage} />
              ))}
            </>
          )}
        </View>
      </GestureDetector>
    </View>
  );
}
