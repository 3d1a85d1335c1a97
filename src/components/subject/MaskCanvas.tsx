import {
  BlendMode,
  Circle,
  Group,
  Image,
  Paint,
  Path,
  Picture,
  Skia,
  type SkImage,
} from '@shopify/react-native-skia';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useDerivedValue } from 'react-native-reanimated';

import { CanvasHint } from '@/components/preview/CanvasHint';
import { ZoomCanvas } from '@/components/preview/ZoomCanvas';
import { toRect, type Point } from '@/domain/geometry';
import { useScenePicture } from '@/hooks/useSkiaResources';
import { useStrokeGesture } from '@/hooks/useStrokeGesture';
import type { Zoom } from '@/hooks/useZoom';
import type { Scene } from '@/services/drawing/scene';
import { createBrushPath, type BrushMode } from '@/services/subject/selection';
import { colors, contentColors } from '@/theme/tokens';

import type { Selection } from './useSelection';

const OVERLAY_COLOR = contentColors.red;
const OVERLAY_OPACITY = 0.6;

function createOverlayScene(selection: Scene): Scene {
  return {
    size: selection.size,
    draw(canvas, disposeLater) {
      selection.draw(canvas, disposeLater);
      canvas.drawColor(Skia.Color(OVERLAY_COLOR), BlendMode.SrcOut);
    },
  };
}

interface BrushCursorProps {
  viewport: Zoom['viewport'];
  position: Point;
  diameterDp: number;
}

/** Skia nodes in view coordinates. */
function BrushCursor({ viewport, position, diameterDp }: BrushCursorProps): ReactElement {
  const center = useDerivedValue(() => {
    const { x, y, scale } = viewport.get();
    return { x: x + position.x * scale, y: y + position.y * scale };
  });
  return (
    <>
      <Circle c={center} r={diameterDp / 2} style="stroke" strokeWidth={4} color={colors.scrim} />
      <Circle c={center} r={diameterDp / 2} style="stroke" strokeWidth={2} color={colors.primary} />
    </>
  );
}

interface MaskCanvasProps {
  zoom: Zoom;
  photo: SkImage;
  selection: Selection;
  brushMode: BrushMode;
  /** The brush keeps its size on screen, so zooming in makes it finer. */
  brushSizeDp: number;
  /** Where the buttons paint, in content coordinates. Null until they are used. */
  cursor: Point | null;
  onStroke(points: Point[]): void;
}

/** Shows the background tinted, and takes the brush strokes. */
export function MaskCanvas({
  zoom,
  photo,
  selection,
  brushMode,
  brushSizeDp,
  cursor,
  onStroke,
}: MaskCanvasProps): ReactElement {
  const { t } = useTranslation('smart');
  const { scene, strokes } = selection;
  const { viewport } = zoom;
  const overlay = useScenePicture(useMemo(() => createOverlayScene(scene), [scene]));
  const strokeWidth = useDerivedValue(() => brushSizeDp / viewport.get().scale);
  const { gesture, points: livePoints } = useStrokeGesture(viewport, onStroke);
  const livePath = useDerivedValue(() => createBrushPath(livePoints.get()));

  return (
    <ZoomCanvas
      zoom={zoom}
      editGesture={gesture}
      viewNodes={cursor && <BrushCursor viewport={viewport} position={cursor} diameterDp={brushSizeDp} />}
      overlay={strokes.value.length === 0 && <CanvasHint message={t('subject.brushHint')} />}
    >
      <Image image={photo} rect={toRect(scene.size)} fit="fill" />
      <Group layer={<Paint opacity={OVERLAY_OPACITY} />}>
        {overlay && <Picture picture={overlay} />}
        <Path
          path={livePath}
          style="stroke"
          strokeCap="round"
          strokeJoin="round"
          strokeWidth={strokeWidth}
          color={OVERLAY_COLOR}
          blendMode={brushMode === 'erase' ? 'srcOver' : 'dstOut'}
        />
      </Group>
    </ZoomCanvas>
  );
}
