import { createPhotoBytes, getPixel, readPixels } from '@test/support/imageFixtures';
import { openTool, pressControl, saveOutput, saveOutputs } from '@test/support/renderApp';

describe('Fit Without Cropping', () => {
  it('pads every photo of a batch to the chosen ratio', async () => {
    const device = await openTool('pad-to-ratio', [
      { name: 'wide.jpg', bytes: await createPhotoBytes({ width: 80, height: 40, format: 'jpeg' }) },
      { name: 'tall.jpg', bytes: await createPhotoBytes({ width: 40, height: 150, format: 'jpeg' }) },
    ]);
    await pressControl('ratio-4-5');
    await pressControl('start-job');

    const photos = await Promise.all((await saveOutputs(device)).map(({ bytes }) => readPixels(bytes)));

    expect(photos.map(({ width, height }) => [width, height])).toEqual([
      [80, 100],
      [120, 150],
    ]);
  });

  it('keeps the transparency of an input by default', async () => {
    const bytes = await createPhotoBytes({ width: 80, height: 40, format: 'png', hasAlpha: true });
    const device = await openTool('pad-to-ratio', [{ name: 'sticker.png', bytes }]);

    expect(getPixel(await readPixels((await saveOutput(device)).bytes), 40, 40)[3]).toBe(0);
  });
});
