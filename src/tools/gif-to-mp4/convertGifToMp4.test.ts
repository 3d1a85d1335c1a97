import { readFileSync } from 'node:fs';

import { toPath } from '@test/device/nodeFileStore';
import { createGifBytes, GIF_DISPOSAL } from '@test/support/gifFixtures';
import { getPixel, readPixels } from '@test/support/imageFixtures';
import { createServiceHarness } from '@test/support/serviceHarness';

import type { PixelBuffer } from '@/domain/media';

import { convertGifToMp4 } from './convertGifToMp4';
import { planGifVideoLayout } from './planGifVideo';

const COLOR_NAMES: Record<string, string> = { '100': 'red', '010': 'green', '001': 'blue', '111': 'white' };

/** Returns the frames that the encoder received. */
async function convertGif(bytes: Uint8Array) {
  const harness = await createServiceHarness();
  const { videoCodec, files } = harness.device;
  const { encodeFrames } = videoCodec;
  const frames: { pixels: PixelBuffer; durationMs: number }[] = [];
  videoCodec.encodeFrames = async (plan, ...rest) => {
    for (const { uri, durationMs } of plan.frames)
      frames.push({ pixels: await readPixels(readFileSync(toPath(uri))), durationMs });
    return encodeFrames(plan, ...rest);
  };
  const input = await harness.importImage(bytes, 'loop.gif');
  const output = await harness.runStep((context) => convertGifToMp4(context, input));
  return { frames, output, files };
}

function readStripeColors(pixels: PixelBuffer, stripeCount: number): string[] {
  return Array.from({ length: stripeCount }, (_, index) => {
    const rgb = getPixel(pixels, ((index + 0.5) * pixels.width) / stripeCount, 10).slice(0, 3);
    return COLOR_NAMES[rgb.map((channel) => Math.round(channel / 255)).join('')] ?? String(rgb);
  });
}

it('keeps each delay, and plays delays of 10 ms or less for 100 ms', async () => {
  const { frames } = await convertGif(
    createGifBytes([0, 10, 20, 1500].map((delayMs) => ({ stripes: 'r', delayMs }))),
  );
  expect(frames.map(({ durationMs }) => durationMs)).toEqual([100, 100, 20, 1500]);
});

it.each([
  ['keep', ['red', 'green', 'blue']],
  ['background', ['white', 'white', 'blue']],
  ['previous', ['red', 'white', 'blue']],
] as const)('composites on white after the disposal mode %s', async (mode, expectedColors) => {
  const { frames } = await convertGif(
    createGifBytes([
      { stripes: 'r..' },
      { stripes: '.g.', disposal: GIF_DISPOSAL[mode] },
      { stripes: '..b' },
    ]),
  );
  expect(frames.map(({ pixels }) => readStripeColors(pixels, 3)).at(-1)).toEqual(expectedColors);
});

it('makes odd sides even without a line along the edge', async () => {
  const { frames, output } = await convertGif(createGifBytes([{ stripes: 'b' }], 201, 177));
  expect(output.size).toEqual({ width: 202, height: 178 });
  expect(frames.map(({ pixels }) => getPixel(pixels, 201, 177))).toEqual(
    frames.map(({ pixels }) => getPixel(pixels, 100, 80)),
  );
});

it('leaves no frame file behind', async () => {
  const { files } = await convertGif(createGifBytes([{ stripes: 'r' }, { stripes: 'g' }]));
  expect(files.listAllFiles().filter((path) => path.endsWith('.jpg'))).toEqual([]);
});

it.each([
  [480, 270, 480, 270],
  [1, 1, 176, 176],
  [100, 75, 300, 226],
  [4000, 3000, 1440, 1080],
  [1081, 1921, 1080, 1920],
  [4000, 1, 1920, 176],
])('plans a %d × %d GIF as a %d × %d video', (gifWidth, gifHeight, width, height) => {
  expect(planGifVideoLayout({ width: gifWidth, height: gifHeight }).size).toEqual({ width, height });
});
