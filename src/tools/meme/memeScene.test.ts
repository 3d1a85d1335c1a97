import { createSolidBytes, exportScenePixels, findRedChannelBounds } from '@test/support/markFixtures';
import { createServiceHarness } from '@test/support/serviceHarness';

import type { Rect } from '@/domain/geometry';
import { loadDrawingFonts } from '@/services/drawing/text';

import { createMemeScene, DEFAULT_MEME_OPTIONS, type MemeOptions } from './memeScene';

/** Returns where the white fill and the black outline lie on a gray square photo. */
async function measureMeme(
  options: Partial<MemeOptions>,
  side = 300,
): Promise<{ fill: Rect; outline: Rect | null }> {
  const harness = await createServiceHarness();
  const fonts = await loadDrawingFonts(harness.device.fontReader);
  const input = await harness.importImage(await createSolidBytes(side, side, [128, 128, 128, 255]));
  const pixels = await exportScenePixels(harness, input, (image) =>
    createMemeScene(image, input, { ...DEFAULT_MEME_OPTIONS, ...options }, fonts),
  );
  return {
    fill: findRedChannelBounds(pixels, (red) => red > 150)!,
    outline: findRedChannelBounds(pixels, (red) => red < 100),
  };
}

describe('createMemeScene', () => {
  it('centers the top text in the top third', async () => {
    const { fill } = await measureMeme({ topText: 'Hello' });

    expect(fill.y + fill.height).toBeLessThan(100);
    expect(fill.x + fill.width / 2).toBeCloseTo(150, -1);
  });

  it('draws the bottom text in the bottom third', async () => {
    expect((await measureMeme({ bottomText: 'Hello' })).fill.y).toBeGreaterThan(200);
  });

  it('surrounds the letters with an outline', async () => {
    const { fill, outline } = await measureMeme({ topText: 'Hello' });

    expect(outline!.x).toBeLessThan(fill.x);
    expect(outline!.width).toBeGreaterThan(fill.width + 2);
  });

  it('draws no outline at width 0', async () => {
    expect((await measureMeme({ topText: 'Hello', outlinePercent: 0 })).outline).toBeNull();
  });

  it.each([
    ['many words', 'word '.repeat(80)],
    ['one endless word', 'W'.repeat(200)],
  ])('wraps and shrinks %s into the top of the photo', async (_description, topText) => {
    const { fill } = await measureMeme({ topText, fontSizePercent: 25 });

    expect(fill.x).toBeGreaterThan(5);
    expect(fill.x + fill.width).toBeLessThan(295);
    expect(fill.y + fill.height).toBeGreaterThan(60);
    expect(fill.y + fill.height).toBeLessThan(120);
  });

  it('shrinks a long word instead of breaking it', async () => {
    expect(
      (await measureMeme({ topText: 'Donaudampfschifffahrt', fontSizePercent: 14 })).fill.height,
    ).toBeLessThan(35);
  });

  it('lays the text out alike at any resolution', async () => {
    const topText = 'The same words wrap at the same places';
    const small = (await measureMeme({ topText }, 300)).fill;
    const large = (await measureMeme({ topText }, 900)).fill;

    expect([large.width / 3, large.height / 3]).toEqual([
      expect.closeTo(small.width, -0.5),
      expect.closeTo(small.height, -0.5),
    ]);
  });
});
