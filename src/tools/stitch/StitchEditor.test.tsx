import type { NamedBytes } from '@test/device/fakeExchange';
import { performGesture } from '@test/support/editorSteps';
import { getPixel, readPixels, type Rgba } from '@test/support/imageFixtures';
import { createSolidBytes } from '@test/support/markFixtures';
import { openTool, pressControl, saveOutput, typeText } from '@test/support/renderApp';
import { createServiceHarness } from '@test/support/serviceHarness';
import { screen } from '@testing-library/react-native';

import { contentColors } from '@/theme/tokens';

import { createStitchTask } from './stitchImages';
import { getStitchLayout } from './stitchLayout';

const RED: Rgba = [255, 0, 0, 255];
const BLUE: Rgba = [0, 0, 255, 255];

async function createFiles(): Promise<NamedBytes[]> {
  return [
    { name: 'red.png', bytes: await createSolidBytes(100, 50, RED) },
    { name: 'blue.png', bytes: await createSolidBytes(200, 200, BLUE) },
  ];
}

describe('Stitch', () => {
  it('stacks photos at a common width without a seam', async () => {
    const device = await openTool('stitch', await createFiles());

    const pixels = await readPixels((await saveOutput(device)).bytes);

    expect([pixels.width, pixels.height]).toEqual([100, 150]);
    expect([getPixel(pixels, 99, 49), getPixel(pixels, 99, 50)]).toEqual([RED, BLUE]);
  });

  it('exports the chosen order, direction and spacing', async () => {
    const device = await openTool('stitch', await createFiles());
    await pressControl('move-later');
    await pressControl('direction-horizontal');
    await typeText('spacing', '10');

    const pixels = await readPixels((await saveOutput(device)).bytes);

    expect([pixels.width, pixels.height]).toEqual([155, 50]);
    expect([49, 50, 55].map((x) => getPixel(pixels, x, 25))).toEqual([BLUE, [255, 255, 255, 255], RED]);
  });

  it('moves a photo that is dragged past its neighbor', async () => {
    await openTool('stitch', await createFiles());

    await performGesture('order-pan-0', [{ translationX: 0 }, { translationX: 300 }]);

    expect(screen.getByLabelText('2, red.png')).toBeChecked();
  });

  it('scales a result that is too long down, and says so', async () => {
    const bytes = await createSolidBytes(20, 10_000, RED);
    const device = await openTool('stitch', [
      { name: 'a.png', bytes },
      { name: 'b.png', bytes },
    ]);

    const { width, height } = await readPixels((await saveOutput(device)).bytes);

    expect([width, height]).toEqual([16, 16_000]);
    expect(screen.getByTestId('reduced-note')).toHaveTextContent(/16 × 16000/);
  });

  it('decodes each photo at the size of its cell', async () => {
    const { device, importImage, runTask } = await createServiceHarness();
    const inputs = await Promise.all((await createFiles()).map(({ bytes }) => importImage(bytes)));
    const decodePixels = jest.spyOn(device.imageCodec, 'decodePixels');
    const options = { inputs, layout: getStitchLayout(inputs, 'vertical', 0), gapColor: contentColors.white };

    await runTask(createStitchTask(options, { format: 'png', quality: 100 }));

    expect(decodePixels.mock.calls.map(([, size]) => size)).toEqual([
      { width: 100, height: 50 },
      { width: 100, height: 100 },
    ]);
  });
});
