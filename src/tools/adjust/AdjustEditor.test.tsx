import { createPhotoFile } from '@test/support/effectFixtures';
import { getPixel, readPixels } from '@test/support/imageFixtures';
import { openTool, pressControl, saveOutput, typeText } from '@test/support/renderApp';

it('leaves every pixel unchanged at neutral settings', async () => {
  const photo = await createPhotoFile();
  const device = await openTool('adjust', [photo]);
  expect(await readPixels((await saveOutput(device)).bytes)).toEqual(await readPixels(photo.bytes));
});

it('resets one adjustment and keeps the others', async () => {
  const device = await openTool('adjust', [await createPhotoFile()]);
  await typeText('adjustment-input', '80');
  await pressControl('adjustment-saturation');
  await typeText('adjustment-input', '-100');
  await pressControl('adjustment-brightness');
  await pressControl('reset-adjustment');
  // The luma of the red corner.
  expect(getPixel(await readPixels((await saveOutput(device)).bytes), 2, 2)).toEqual([70, 70, 70, 255]);
});
