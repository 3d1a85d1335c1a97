import {
  DashPathEffect,
  Group,
  Picture,
  Rect,
  type SkTypefaceFontProvider,
  type Transforms3d,
} from '@shopify/react-native-skia';
import { useMemo, type ReactElement } from 'react';
import { useDerivedValue, type DerivedValue } from 'react-native-reanimated';

import { useScenePicture } from '@/hooks/useSkiaResources';
import type { MeasuredTextLayer, TextLayerEditor } from '@/hooks/useTextLayerEditor';
import type { Viewport } from '@/hooks/useZoom';
import { createTextScene } from '@/services/drawing/textLayers';
import { colors } from '@/theme/tokens';

const OUTLINE_DP = { width: 1.5, padding: 6, dash: 5 };

interface TextLayerNodesProps {
  editor: TextLayerEditor;
  viewport: DerivedValue<Viewport>;
}

interface TextLayerNodeProps extends TextLayerNodesProps {
  fonts: SkTypefaceFontProvider;
  layer: MeasuredTextLayer;
}

/** The text is recorded once at the canvas center; a gesture changes only its transform. */
function TextLayerNode({ editor, viewport, fonts, layer }: TextLayerNodeProps): ReactElement {
  const { canvasSize, liveLayers, selectedLayer } = editor;
  const { id, text, size, color } = layer;
  const center = { x: canvasSize.width / 2, y: canvasSize.height / 2 };
  const picture = useScenePicture(
    useMemo(
      () => createTextScene(fonts, [{ text, size, color, x: 0.5, y: 0.5 }], canvasSize),
      [fonts, text, size, color, canvasSize],
    ),
  );
  const transform = useDerivedValue<Transforms3d>(() => {
    const liveLayer = liveLayers.get().find((item) => item.id === id) ?? layer;
    return [
      { translateX: liveLayer.x * canvasSize.width },
      { translateY: liveLayer.y * canvasSize.height },
      { scale: liveLayer.size / size },
      { translateX: -center.x },
      { translateY: -center.y },
    ];
  });
  const outline = useDerivedValue(() => {
    const width = layer.width + (2 * OUTLINE_DP.padding) / viewport.get().scale;
    const height = layer.height + OUTLINE_DP.padding / viewport.get().scale;
    return { x: center.x - width / 2, y: center.y - height / 2, width, height };
  });
  const strokeWidth = useDerivedValue(() => OUTLINE_DP.width / viewport.get().scale);
  const dashIntervals = useDerivedValue(() => {
    const length = OUTLINE_DP.dash / viewport.get().scale;
    return [length, length];
  });

  return (
    <Group transform={transform}>
      {picture && <Picture picture={picture} />}
      {selectedLayer?.id === id && (
        <>
          <Rect rect={outline} style="stroke" strokeWidth={strokeWidth} color={colors.scrim} />
          <Rect rect={outline} style="stroke" strokeWidth={strokeWidth} color={colors.primary}>
            <DashPathEffect intervals={dashIntervals} />
          </Rect>
        </>
      )}
    </Group>
  );
}

/** The text layers and the selection outline, as Skia nodes in content coordinates. */
export function TextLayerNodes({ editor, viewport }: TextLayerNodesProps): ReactElement | null {
  const { fonts, layers } = editor;
  if (!fonts) return null;
  return (
    <Group>
      {layers.map((layer) => (
        <TextLayerNode key={layer.id} editor={editor} viewport={viewport} fonts={fonts} layer={layer} />
      ))}
    </Group>
  );
}
