import sharp from 'sharp';

import { createPhotoBytes } from '@test/support/imageFixtures';

import { stripMetadata } from './stripMetadata';
import { writeDensity } from './writeDensity';

const readDensity = async (bytes: Uint8Array) => (await sharp(Buffer.from(bytes)).metadata()).density;

describe.each(['jpeg', 'png'] as const)('%s', (format) => {
  it('replaces an earlier density', async () => {
    const bytes = stripMetadata(await createPhotoBytes({ width: 8, height: 8, format }));
    expect(await readDensity(writeDensity(writeDensity(bytes, 150), 300))).toBe(300);
  });

  it('loses the density when stripped again', async () => {
    const bytes = writeDensity(await createPhotoBytes({ width: 8, height: 8, format }), 300);
    expect(await readDensity(stripMetadata(bytes))).not.toBe(300);
  });
});
