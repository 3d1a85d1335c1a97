import { createPhotoBytes } from '@test/support/imageFixtures';
import { createServiceHarness } from '@test/support/serviceHarness';
import sharp from 'sharp';

import { joinUri } from '@/domain/uris';
import { getTemporaryDirectory } from '@/services/sandboxLayout';

import { fitToTarget, type TargetOptions } from './fitToTarget';

async function createFixture(photoOptions = {}) {
  const harness = await createServiceHarness();
  const { files } = harness.device;
  const input = await harness.importImage(
    await createPhotoBytes({
      width: 800,
      height: 600,
      format: 'jpeg',
      quality: 95,
      hasGps: true,
      ...photoOptions,
    }),
  );
  const cache = { directory: getTemporaryDirectory(files, 'searches'), measurements: new Map() };
  return {
    ...harness,
    input,
    listCachedFiles: () => files.listDirectory(joinUri(cache.directory, input.id)),
    runFit: (options: Partial<TargetOptions>) =>
      harness.runStep((context) =>
        fitToTarget(context, cache, input, {
          targetKb: 6,
          mode: 'resolution',
          chosenFormat: null,
          ...options,
        }),
      ),
  };
}

it.each([
  ['resolution', 2],
  ['resolution', 40],
  ['quality', 2],
  ['quality', 40],
] as const)('stays within the target in %s mode at %d KB', async (mode, targetKb) => {
  const { runFit } = await createFixture();
  expect((await runFit({ mode, targetKb })).bytes.length).toBeLessThanOrEqual(targetKb * 1000);
});

it('trades pixels for a quality of at least 50 in quality mode', async () => {
  const { runFit } = await createFixture();
  const { bytes, details } = await runFit({ mode: 'quality' });
  expect(details.results.quality.quality).toBeGreaterThanOrEqual(50);
  expect((await sharp(bytes).metadata()).width).toBeLessThan(details.results.resolution.size.width);
});

it('keeps transparency by writing WebP', async () => {
  const { runFit } = await createFixture({ width: 320, height: 240, format: 'png', hasAlpha: true });
  expect(await sharp((await runFit({})).bytes).metadata()).toMatchObject({ format: 'webp', hasAlpha: true });
});

it('neither decodes nor encodes when only the mode changes', async () => {
  const { runFit, services, device } = await createFixture();
  await runFit({ mode: 'resolution' });
  services.imageCache.releaseImage();
  const openImage = jest.spyOn(device.imageCodec, 'openImage');

  await runFit({ mode: 'quality' });

  expect(openImage).not.toHaveBeenCalled();
});

it('keeps only the result of each mode on disk', async () => {
  const { runFit, listCachedFiles } = await createFixture();
  await runFit({ targetKb: 12 });
  const { resolution, quality } = (await runFit({})).details.results;
  expect((await listCachedFiles()).map(({ uri }) => uri).sort()).toEqual(
    [resolution.uri, quality.uri].sort(),
  );
});

it('gives the same file for a target that it returns to', async () => {
  const { runFit } = await createFixture();
  const firstOutput = await runFit({});
  await runFit({ targetKb: 30 });
  expect((await runFit({})).bytes).toEqual(firstOutput.bytes);
});

it('deletes its trial files when an encode fails', async () => {
  const { runFit, listCachedFiles, services, input } = await createFixture();
  const image = await services.imageCache.getNativeImage(input);
  const { encode } = image;
  image.encode = jest.fn().mockImplementationOnce(encode).mockRejectedValue(new Error('Encoder failure'));

  await expect(runFit({})).rejects.toThrow('Encoder failure');

  expect(await listCachedFiles()).toEqual([]);
});
