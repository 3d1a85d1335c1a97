import { Canvas, Group, Rect, Shader, Skia } from '@shopify/react-native-skia';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  Gesture,
  GestureDetector,
  type ComposedGesture,
  type GestureType,
} from 'react-native-gesture-handler';
import { useDerivedValue } from 'react-native-reanimated';

import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { toRect } from '@/domain/geometry';
import type { Zoom } from '@/hooks/useZoom';
import { compileShader } from '@/services/drawing/shaders';
import { checkerboardColors } from '@/theme/tokens';

const CHECKER_CELL_DP = 10;

const CHECKERBOARD_SHADER = `
uniform float cellSize;
uniform vec4 darkColor;
uniform vec4 lightColor;
vec4 main(vec2 position) {
  vec2 cell = floor(position / cellSize);
  return mix(darkColor, lightColor, mod(cell.x + cell.y, 2.0));
}`;

interface ZoomCanvasProps {
  zoom: Zoom;
  /** Skia nodes in content coordinates, drawn over a checkerboard and clipped to the content. */
  children: ReactNode;
  /** Skia nodes in view coordinates, such as handles. */
  viewNodes?: ReactNode;
  /** The tool's own one-finger gesture. Its coordinates are the view's; see `toContentPoint`. */
  editGesture?: GestureType | ComposedGesture;
  /** React Native views over the canvas. */
  overlay?: ReactNode;
}

/** The pinch-zoom surface under every image preview and editor. */
export function ZoomCanvas({
  zoom,
  children,
  viewNodes,
  editGesture,
  overlay,
}: ZoomCanvasProps): ReactElement {
  const { t } = useTranslation();
  const { viewport } = zoom;
  const [darkColor, lightColor] = checkerboardColors.map((color) => [...Skia.Color(color)]);
  const uniforms = useDerivedValue(() => ({
    cellSize: CHECKER_CELL_DP / viewport.get().scale,
    darkColor: darkColor ?? [],
    lightColor: lightColor ?? [],
  }));
  const zoomGesture = zoom.createGesture(editGesture !== undefined);
  const contentRect = toRect(zoom.contentSize);

  return (
    <View testID="preview-canvas" className="flex-1" onLayout={zoom.onLayout}>
      <GestureDetector gesture={editGesture ? Gesture.Simultaneous(zoomGesture, editGesture) : zoomGesture}>
        <View accessible role="img" aria-label={t('preview.label')} collapsable={false} className="flex-1">
          {zoom.viewSize.width > 0 && (
            <Canvas style={StyleSheet.absoluteFill}>
              <Group transform={zoom.transform}>
                <Group clip={contentRect}>
                  <Rect rect={contentRect}>
                    <Shader source={compileShader(CHECKERBOARD_SHADER)} uniforms={uniforms} />
                  </Rect>
                  {children}
                </Group>
              </Group>
              {viewNodes}
            </Canvas>
          )}
        </View>
      </GestureDetector>
      {overlay}
      <Touchable
        aria-label={t('preview.zoom')}
        testID="step-zoom"
        onPress={zoom.stepZoom}
        className="absolute bottom-0.5 right-0.5 h-11 w-11 items-center justify-center"
      >
        <View className="h-8 w-8 items-center justify-center rounded-full bg-scrim">
          <Icon name={zoom.isZoomed ? 'scan-outline' : 'search-outline'} size={16} />
        </View>
      </Touchable>
    </View>
  );
}
