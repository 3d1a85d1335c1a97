import { readPixels } from '@test/support/imageFixtures';
import { createSolidBytes, findRedChannelBounds } from '@test/support/markFixtures';
import { openTool, saveOutput, typeText } from '@test/support/renderApp';

describe('Meme', () => {
  it('exports the typed caption without the sample caption of the empty field', async () => {
    const device = await openTool('meme', [
      { name: 'cat.png', bytes: await createSolidBytes(300, 300, [0, 0, 90, 255]) },
    ]);
    await typeText('bottom-text', 'Hello');

    const { name, bytes } = await saveOutput(device);

    expect(name).toBe('cat-meme.png');
    expect(findRedChannelBounds(await readPixels(bytes), (red) => red > 0)?.y).toBeGreaterThan(200);
  });
});
