import {
  FilterMode,
  MipmapMode,
  Skia,
  type SkCanvas,
  type SkImage,
  type SkPaint,
  type SkPicture,
} from '@shopify/react-native-skia';

import { toRect, type Rect, type Size } from '@/domain/geometry';

/** Returns its argument, and disposes of it once the scene is recorded. */
export type DisposeLater = <Resource extends { dispose(): void }>(resource: Resource) => Resource;

/** One drawing that serves both the live preview and the export. */
export interface Scene {
  /** The exported size in pixels. */
  size: Size;
  /**
   * Draws in the coordinates of `size`, on transparency. Pass shaders, filters and paragraphs to
   * `disposeLater`: an image shader otherwise keeps a full-size image alive.
   */
  draw(canvas: SkCanvas, disposeLater: DisposeLater): void;
}

/** Records drawing commands without producing pixels. The caller disposes of the picture. */
export function recordScene(scene: Scene): SkPicture {
  const resources: { dispose(): void }[] = [];
  const recorder = Skia.PictureRecorder();
  try {
    scene.draw(recorder.beginRecording(toRect(scene.size)), (resource) => {
      resources.push(resource);
      return resource;
    });
    return recorder.finishRecordingAsPicture();
  } finally {
    resources.forEach((resource) => resource.dispose());
  }
}

/** Draws all of `image`, whatever its resolution, into `destination`, without aliasing. */
export function drawImageInRect(canvas: SkCanvas, image: SkImage, destination: Rect, paint?: SkPaint): void {
  'worklet';
  // drawImageRectOptions has a strict source constraint, under which Skia ignores the mipmap mode.
  canvas.save();
  canvas.translate(destination.x, destination.y);
  canvas.scale(destination.width / image.width(), destination.height / image.height());
  canvas.drawImageOptions(image, 0, 0, FilterMode.Linear, MipmapMode.Linear, paint ?? null);
  canvas.restore();
}

/** Returns an antialiased fill paint. */
export function createPaint(color: string): SkPaint {
  'worklet';
  const paint = Skia.Paint();
  paint.setAntiAlias(true);
  paint.setColor(Skia.Color(color));
  return paint;
}

export function createImageScene(image: SkImage, size: Size): Scene {
  return { size, draw: (canvas) => drawImageInRect(canvas, image, toRect(size)) };
}

/** Returns `scene` stretched to `size`. */
export function resizeScene(scene: Scene, size: Size): Scene {
  return {
    size,
    draw(canvas, disposeLater) {
      canvas.save();
      canvas.scale(size.width / scene.size.width, size.height / scene.size.height);
      scene.draw(canvas, disposeLater);
      canvas.restore();
    },
  };
}
