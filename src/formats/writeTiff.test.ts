import { createPhotoBytes, readPixels } from '@test/support/imageFixtures';

import { stripMetadata } from './stripMetadata';
import { writeTiff } from './writeTiff';

it('keeps every pixel', async () => {
  const pixels = await readPixels(await createPhotoBytes({ width: 33, height: 21, format: 'png' }));
  expect(await readPixels(writeTiff(pixels))).toEqual(pixels);
});

it('declares straight alpha', async () => {
  const pixels = { width: 1, height: 1, data: Uint8Array.of(200, 100, 50, 128) };
  expect(await readPixels(writeTiff(pixels))).toEqual(pixels);
});

it('writes nothing that stripping removes', () => {
  const bytes = writeTiff({ width: 2, height: 2, data: new Uint8Array(16) });
  expect(stripMetadata(bytes)).toBe(bytes);
});
