import {
  BlendMode,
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
import { toRect } from '@/domain/geometry';
import { useScenePicture } from '@/hooks/useSkiaResources';
import { useStrokeGesture } from '@/hooks/useStrokeGesture';
import { useZoom } from '@/hooks/useZoom';
import type { Scene } from '@/services/drawing/scene';
import { createBrushPath, type BrushMode } from '@/services/subject/selection';
import { contentColors } from '@/theme/tokens';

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

interface MaskCanvasProps {
  photo: SkImage;
  selection: Selection;
  brushMode: BrushMode;
  /** The brush keeps its size on screen, so zooming in makes it finer. */
  brushSizeDp: number;
}

/** Shows the background tinted, and takes the brush strokes. */
export function MaskCanvas({ photo, selection, brushMode, brushSizeDp }: MaskCanvasProps): ReactElement {
  const { t } = useTranslation('smart');
  const { scene, strokes } = selection;
  const zoom = useZoom(scene.size);
  const { viewport } = zoom;
  const overlay = useScenePicture(useMemo(() => createOverlayScene(scene), [scene]));
  const strokeWidth = useDerivedValue(() => brushSizeDp / viewport.get().scale);
  const { gesture, points: livePoints } = useStrokeGesture(viewport, (points) => {
    const stroke = { mode: brushMode, width: brushSizeDp / viewport.get().scale, points };
    strokes.update((previous) => [...previous, stroke]);
  });
  const livePath = useDerivedValue(() => createBrushPath(livePoints.get()));

  return (
    <ZoomCanvas
      zoom={zoom}
      editGesture={gesture}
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
