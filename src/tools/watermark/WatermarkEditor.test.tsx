import { getPixel, readPixels } from '@test/support/imageFixtures';
import { createSolidBytes } from '@test/support/markFixtures';
import { openTool, pickFiles, pressControl, saveOutputs } from '@test/support/renderApp';

describe('Watermark', () => {
  it('puts a picked logo on every photo of a batch', async () => {
    const device = await openTool('watermark', [
      { name: 'small.png', bytes: await createSolidBytes(100, 100, [0, 0, 0, 255]) },
      { name: 'large.png', bytes: await createSolidBytes(300, 200, [0, 0, 0, 255]) },
    ]);
    await pressControl('panel-logo');
    await pressControl('choose-logo');
    await pickFiles(
      device,
      [{ name: 'logo.png', bytes: await createSolidBytes(8, 8, [200, 0, 0, 255]) }],
      'add-from-files',
    );
    await pressControl('start-job');

    const photos = await Promise.all((await saveOutputs(device)).map(({ bytes }) => readPixels(bytes)));

    expect(photos.map((photo) => getPixel(photo, 15, photo.height - 15)[0])).toEqual([
      expect.closeTo(140, -0.5),
      expect.closeTo(140, -0.5),
    ]);
  });
});
