import { createPhotoBytes, getPixel, readPixels } from '@test/support/imageFixtures';
import { createSolidBytes, exportScenePixels, findRedChannelBounds } from '@test/support/markFixtures';
import { createServiceHarness } from '@test/support/serviceHarness';
import fc from 'fast-check';
import sharp from 'sharp';

import { assertOutputSize } from '@/domain/limits';
import type { PixelBuffer } from '@/domain/media';
import { contentColors } from '@/theme/tokens';

import { getPadLayout } from './padLayout';
import { createPadScene, DEFAULT_PAD_OPTIONS, type PadOptions } from './padScene';

async function exportPadded(bytes: Uint8Array, options: Partial<PadOptions>): Promise<PixelBuffer> {
  const harness = await createServiceHarness();
  const input = await harness.importImage(bytes);
  return exportScenePixels(harness, input, (image) =>
    createPadScene(image, input, { ...DEFAULT_PAD_OPTIONS, ...options }),
  );
}

describe('createPadScene', () => {
  it('keeps every pixel of the photo', async () => {
    const bytes = await createPhotoBytes({ width: 101, height: 60, format: 'png' });

    const { data, width, height } = await exportPadded(bytes, {});

    expect([width, height]).toEqual([101, 101]);
    expect(
      Buffer.from(data.subarray(20 * 101 * 4, 80 * 101 * 4)).equals((await readPixels(bytes)).data),
    ).toBe(true);
  });

  it('centers the photo on the chosen color, inside the margin', async () => {
    const bytes = await createSolidBytes(70, 100, [200, 0, 0, 255]);

    const pixels = await exportPadded(bytes, {
      ratio: 3 / 2,
      background: 'color',
      color: contentColors.navy,
      marginPercent: 10,
    });

    expect(getPixel(pixels, 0, 0)).toEqual([0x1e, 0x3a, 0x8a, 255]);
    expect(findRedChannelBounds(pixels, (red) => red === 200)).toEqual({
      x: 50,
      y: 7,
      width: 70,
      height: 100,
    });
  });

  it('leaves transparent padding transparent', async () => {
    const pixels = await exportPadded(await createSolidBytes(20, 10, [200, 0, 0, 255]), {
      background: 'transparent',
    });

    expect(getPixel(pixels, 0, 0)[3]).toBe(0);
  });

  it('blurs a sharp edge of the photo into a gradient that stays opaque to the corners', async () => {
    const bytes = await sharp(await createSolidBytes(200, 100, [0, 0, 0, 255]))
      .extend({ right: 200, background: 'white' })
      .toBuffer();

    const pixels = await exportPadded(bytes, {});

    expect(getPixel(pixels, 0, 0)).toEqual([0, 0, 0, 255]);
    expect(getPixel(pixels, 399, 399)).toEqual([255, 255, 255, 255]);
    expect(getPixel(pixels, 190, 0)[0]).toBeGreaterThan(30);
    expect(getPixel(pixels, 210, 0)[0]).toBeLessThan(225);
  });
});

describe('getPadLayout', () => {
  it('reduces a thin strip instead of padding it to 100 megapixels', () => {
    expect(getPadLayout({ width: 12_000, height: 6 }, 1, 0)).toMatchObject({
      size: { width: 2000, height: 2000 },
      isReduced: true,
    });
  });

  it('keeps the size of a 16:9 photo at 9:16 with the widest margin', () => {
    expect(getPadLayout({ width: 3840, height: 2160 }, 9 / 16, 25).isReduced).toBe(false);
  });

  it('stays within the size limits with the whole photo inside', () => {
    const side = fc.integer({ min: 1, max: 30_000 });
    fc.assert(
      fc.property(side, side, fc.constantFrom(1, 9 / 16, 16 / 9), (width, height, ratio) => {
        const { size, photoRect } = getPadLayout({ width, height }, ratio, 0);

        expect(() => assertOutputSize(size, 'webp')).not.toThrow();
        expect(Math.min(photoRect.x, photoRect.y)).toBeGreaterThanOrEqual(0);
      }),
      { seed: 1 },
    );
  });
});
