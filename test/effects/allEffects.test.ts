import { createTestDevice, type TestDevice } from '@test/device/createTestDevice';
import { EFFECT_CASES, EFFECT_NAMES, type EffectName, type EffectScenes } from '@test/support/effectCases';
import { getMeanDifference } from '@test/support/effectFixtures';
import { createPhotoBytes, getPixel, readPixels } from '@test/support/imageFixtures';
import sharp from 'sharp';

import { limitSize, type Size } from '@/domain/geometry';
import type { PixelBuffer } from '@/domain/media';
import { createSkiaImage } from '@/services/decodeImage';
import { encodeScene } from '@/services/drawing/rasterizeScene';
import { resizeScene, type Scene } from '@/services/drawing/scene';

const FULL_SIZE = { width: 480, height: 360 };
const PREVIEW_SIDE_PX = 240;
const COMPARED_SIZE = { width: 60, height: 45 };

let device: TestDevice;

beforeAll(async () => {
  device = await createTestDevice();
});

async function reduceImage(bytes: Uint8Array, size: Size): Promise<PixelBuffer> {
  return readPixels(
    await sharp(bytes)
      .resize({ ...size, fit: 'fill' })
      .png()
      .toBuffer(),
  );
}

async function prepareEffect(name: EffectName, photoBytes: Uint8Array): Promise<EffectScenes> {
  const photo = await readPixels(photoBytes);
  return EFFECT_CASES[name]({
    device,
    fullImage: createSkiaImage(photo),
    previewImage: createSkiaImage(await reduceImage(photoBytes, limitSize(photo, PREVIEW_SIDE_PX))),
    size: { width: photo.width, height: photo.height },
  });
}

function encodePng(scene: Scene): Promise<Uint8Array> {
  return encodeScene(device, scene, 'png', 100);
}

describe.each(EFFECT_NAMES)('%s', (name) => {
  let preview: PixelBuffer;
  let exported: PixelBuffer;
  let photo: PixelBuffer;

  beforeAll(async () => {
    const photoBytes = await createPhotoBytes({ ...FULL_SIZE, format: 'png', hasAlpha: true });
    const { createPreviewScene, createExportScene } = await prepareEffect(name, photoBytes);
    const scene = createPreviewScene();
    const previewSize = limitSize(scene.size, Math.max(scene.size.width, scene.size.height) / 2);
    preview = await reduceImage(await encodePng(resizeScene(scene, previewSize)), COMPARED_SIZE);
    exported = await reduceImage(await encodePng(await createExportScene()), COMPARED_SIZE);
    photo = await reduceImage(photoBytes, COMPARED_SIZE);
  });

  it('exports what the preview shows', () => {
    // Glyphs of a few pixels are antialiased differently at each size.
    expect(getMeanDifference(preview, exported)).toBeLessThan(name === 'asciiArt' ? 7 : 1.5);
  });

  it('exports something other than the photo', () => {
    expect(getMeanDifference(photo, exported)).toBeGreaterThan(0.5);
  });

  it('keeps transparent areas transparent', () => {
    expect(getPixel(exported, 30, 22)[3]).toBe(0);
  });

  it('keeps opaque areas opaque', () => {
    expect(getPixel(exported, 10, 22)[3]).toBe(255);
  });
});
