import { createPhotoBytes, readPixels } from '@test/support/imageFixtures';
import { openTool, pressControl, saveOutputs } from '@test/support/renderApp';
import { screen } from '@testing-library/react-native';
import sharp from 'sharp';

describe('Split into Grid', () => {
  it('exports tiles that reassemble into the exact pixels of the photo', async () => {
    const bytes = await createPhotoBytes({ width: 100, height: 71, format: 'png' });
    const device = await openTool('split-grid', [{ name: 'photo.png', bytes }]);

    const tiles = (await saveOutputs(device)).map((tile, index) => ({
      input: Buffer.from(tile.bytes),
      left: [0, 33, 67][index % 3],
      top: [0, 24, 47][Math.floor(index / 3)],
    }));
    const reassembledPixels = await sharp({
      create: { width: 100, height: 71, channels: 4, background: 'black' },
    })
      .composite(tiles)
      .raw()
      .toBuffer();

    expect(reassembledPixels.equals((await readPixels(bytes)).data)).toBe(true);
  });

  it('saves the slides of a carousel to Photos in order', async () => {
    const bytes = await createPhotoBytes({ width: 120, height: 80, format: 'jpeg' });
    const device = await openTool('split-grid', [{ name: 'photo.jpg', bytes }]);
    await pressControl('mode-carousel');

    await pressControl('save-to-photos');
    await screen.findByTestId('saved-to-photos');

    expect(device.exporter.photos.map(({ name }) => name)).toEqual([
      'photo-01.jpg',
      'photo-02.jpg',
      'photo-03.jpg',
    ]);
  });
});
