import { Circle, Path, Picture } from '@shopify/react-native-skia';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Gesture } from 'react-native-gesture-handler';
import { useDerivedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { CanvasHint } from '@/components/preview/CanvasHint';
import { PreviewPlaceholder } from '@/components/preview/PreviewPlaceholder';
import { ZoomCanvas } from '@/components/preview/ZoomCanvas';
import { TextLayerOverlay } from '@/components/text/TextLayerControls';
import { TextLayerNodes } from '@/components/text/TextLayerNodes';
import { clampNumber, type Point } from '@/domain/geometry';
import { getImageSource } from '@/domain/media';
import { usePreviewImage, useScenePicture } from '@/hooks/useSkiaResources';
import { useStrokeGesture } from '@/hooks/useStrokeGesture';
import { findTextLayerId, useTextDragGesture, type TextLayerEditor } from '@/hooks/useTextLayerEditor';
import { useImageInput } from '@/hooks/useToolInputs';
import { toContentPoint, useZoom } from '@/hooks/useZoom';

import {
  createMarkedScene,
  createMarkPath,
  getStroke,
  type Mark,
  type MarkKind,
  type MarkStyle,
} from './marks';

const ANCHOR_RADIUS_DP = 6;

/** An arrow or rectangle whose ends are closer than this is a tap. */
const MIN_SHAPE_SPAN_DP = 8;

interface AnnotateCanvasProps {
  marks: Mark[];
  markStyle: MarkStyle;
  onAddMark(mark: Mark): void;
  textEditor: TextLayerEditor;
  /** One finger moves and adds text instead of drawing. */
  isTextMode: boolean;
}

export function AnnotateCanvas({
  marks,
  markStyle,
  onAddMark,
  textEditor,
  isTextMode,
}: AnnotateCanvasProps): ReactElement {
  const { t } = useTranslation('collage');
  const input = useImageInput();
  const { canvasSize, liveLayers } = textEditor;
  const { kind, color } = markStyle;
  const { value: preview, error } = usePreviewImage(getImageSource(input));
  const picture = useScenePicture(
    useMemo(
      () => preview && createMarkedScene(preview.image, canvasSize, marks),
      [preview, canvasSize, marks],
    ),
  );
  const zoom = useZoom(canvasSize);
  const { viewport } = zoom;
  // Two taps are the alternative to dragging out an arrow or a rectangle.
  const [anchor, setAnchor] = useState<{ kind: MarkKind; point: Point } | null>(null);
  if (anchor && (isTextMode || anchor.kind !== kind)) setAnchor(null);

  function finishStroke(points: Point[]): void {
    const [start] = points;
    const end = points.at(-1);
    if (!start || !end) return;
    if (kind === 'pen' || kind === 'highlighter') return onAddMark({ ...markStyle, points });
    const isTap = Math.hypot(end.x - start.x, end.y - start.y) * viewport.get().scale < MIN_SHAPE_SPAN_DP;
    if (isTap && !anchor) return setAnchor({ kind, point: start });
    onAddMark({ ...markStyle, points: [isTap && anchor ? anchor.point : start, end] });
    setAnchor(null);
  }

  function handleTextTap(layerId: string | null, { x, y }: Point): void {
    if (layerId) textEditor.activateLayer(layerId);
    else if (textEditor.selectedLayer) textEditor.selectLayer(null);
    else
      textEditor.addLayer({
        x: clampNumber(x / canvasSize.width, 0, 1),
        y: clampNumber(y / canvasSize.height, 0, 1),
      });
  }

  const { gesture: strokeGesture, points } = useStrokeGesture(viewport, finishStroke);
  const textPan = useTextDragGesture(textEditor, viewport);
  const textTap = Gesture.Tap()
    .withTestId('text-tap')
    .onEnd((event, isCompleted) => {
      const layerId = findTextLayerId(liveLayers.get(), canvasSize, viewport.get(), event);
      if (isCompleted) scheduleOnRN(handleTextTap, layerId, toContentPoint(viewport.get(), event));
    });
  const { strokeWidth, opacity } = getStroke(markStyle, canvasSize);
  const livePath = useDerivedValue(() => createMarkPath(kind, points.get(), strokeWidth));
  const anchorRadius = useDerivedValue(() => ANCHOR_RADIUS_DP / viewport.get().scale);

  if (!picture) return <PreviewPlaceholder hasFailed={error !== null} />;

  const isUntouched = marks.length === 0 && textEditor.layers.length === 0 && !isTextMode;
  const overlay = (
    <>
      {(anchor || isUntouched) && <CanvasHint message={t(anchor ? 'draw.endHint' : 'draw.startHint')} />}
      <TextLayerOverlay editor={textEditor} />
    </>
  );

  return (
    <ZoomCanvas
      zoom={zoom}
      editGesture={isTextMode ? Gesture.Exclusive(textPan, textTap) : strokeGesture}
      overlay={overlay}
    >
      <Picture picture={picture} />
      <Path
        path={livePath}
        style="stroke"
        strokeCap="round"
        strokeJoin="round"
        strokeWidth={strokeWidth}
        color={color}
        opacity={opacity}
      />
      {anchor && <Circle c={anchor.point} r={anchorRadius} color={color} />}
      <TextLayerNodes editor={textEditor} viewport={viewport} />
    </ZoomCanvas>
  );
}
