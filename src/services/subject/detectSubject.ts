import type { SkImage } from '@shopify/react-native-skia';

import type { Device } from '@/domain/device/Device';
import type { SubjectMask } from '@/domain/device/recognition';
import { getImageSource, type ImageInput } from '@/domain/media';
import { containsSubject } from '@/domain/subject/maskGeometry';

import { createSkiaImage, withDecodedImage } from '../decodeImage';
import { readScenePixels } from '../drawing/rasterizeScene';
import { createImageScene } from '../drawing/scene';
import { withRecognitionFile } from '../withRecognitionFile';
import { createMatteScene } from './matteScene';

/** The long side at which the subject is found and its edge refined. Exports scale the matte up. */
const MATTE_SIDE_PX = 1440;

/** Outlives the editor, which Reset mounts afresh. */
const masksByInput = new WeakMap<ImageInput, SubjectMask | null>();

/** Returns an image whose alpha is the subject, or null when there is none. The caller disposes of it. */
export function detectSubject(
  device: Device,
  input: ImageInput,
  signal: AbortSignal,
): Promise<SkImage | null> {
  return withDecodedImage({ device, signal }, getImageSource(input), MATTE_SIDE_PX, async (photo) => {
    if (!masksByInput.has(input)) {
      const scene = createImageScene(photo, { width: photo.width(), height: photo.height() });
      const segmentFile = (uri: string) => device.subjectSegmenter.segmentSubject(uri, signal);
      masksByInput.set(input, await withRecognitionFile(device, scene, segmentFile));
    }
    const mask = masksByInput.get(input);
    if (!mask || !containsSubject(mask)) return null;
    return createSkiaImage(await readScenePixels(device, await createMatteScene(device, photo, mask)));
  });
}
