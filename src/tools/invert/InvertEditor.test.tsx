import { createPhotoFile } from '@test/support/effectFixtures';
import { readPixels } from '@test/support/imageFixtures';
import { openTool, saveOutput } from '@test/support/renderApp';
import sharp from 'sharp';

it('saves the exact negative', async () => {
  const photo = await createPhotoFile();
  const device = await openTool('invert', [photo]);
  const negative = await sharp(photo.bytes).negate().png().toBuffer();
  expect(await readPixels((await saveOutput(device)).bytes)).toEqual(await readPixels(negative));
});
