import {
  FilterMode,
  MipmapMode,
  Skia,
  TileMode,
  type SkImage,
  type SkShader,
} from '@shopify/react-native-skia';

import { toRect, type Size } from '@/domain/geometry';
import type { DisposeLater, Scene } from '@/services/drawing/scene';
import { compileShader } from '@/services/drawing/shaders';

export type ShaderFactory = (disposeLater: DisposeLater) => SkShader;

/** Samples `image`, whatever its resolution, in the coordinates of `size`. */
export function createImageShader(image: SkImage, size: Size, mipmapMode = MipmapMode.None): ShaderFactory {
  return (disposeLater) =>
    disposeLater(
      image.makeShaderOptions(
        TileMode.Clamp,
        TileMode.Clamp,
        FilterMode.Linear,
        mipmapMode,
        Skia.Matrix().scale(size.width / image.width(), size.height / image.height()),
      ),
    );
}

/** `uniforms` and `children` are in the order in which the SkSL `source` declares them. */
export function createRuntimeShader(
  source: string,
  uniforms: number[],
  children: ShaderFactory[],
): ShaderFactory {
  return (disposeLater) =>
    disposeLater(
      compileShader(source).makeShaderWithChildren(
        uniforms,
        children.map((createChild) => createChild(disposeLater)),
      ),
    );
}

export function createShaderScene(createShader: ShaderFactory, size: Size): Scene {
  return {
    size,
    draw(canvas, disposeLater) {
      const paint = disposeLater(Skia.Paint());
      paint.setShader(createShader(disposeLater));
      canvas.drawRect(toRect(size), paint);
    },
  };
}
