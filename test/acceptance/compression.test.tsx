import { createTestDevice, type TestDevice } from '@test/device/createTestDevice';
import { createFakeImageCodec, createPaddedJpeg } from '@test/device/fakeImageCodec';
import { createPhotoBytes } from '@test/support/imageFixtures';
import { countRecords, openTool, saveOutput, typeText, waitForOutput } from '@test/support/renderApp';
import { screen, within } from '@testing-library/react-native';

import type { ToolId } from '@/domain/toolIds';

const CODEC_CASES = [
  {
    codecName: 'the fake codec',
    createCodec: (device: TestDevice) => createFakeImageCodec(device.files),
    createPhoto: (megabytes: number) =>
      createPaddedJpeg({ width: 2400, height: 1800 }, megabytes * 1e6 + 1000),
  },
  {
    codecName: 'a real encoder',
    createCodec: (device: TestDevice) => device.imageCodec,
    // At quality 100 the fixture takes about 0.5 bytes a pixel.
    createPhoto: (megabytes: number) =>
      createPhotoBytes({ width: 3000, height: megabytes * 750, format: 'jpeg', quality: 100, hasGps: true }),
  },
];

/** Returns the result's size as the summary shows it, in bytes. */
function readShownByteCount(): number {
  const sizeTexts = within(screen.getByTestId('output-summary')).getAllByText(/^[\d.]+ [KM]B$/);
  const [value, unit] = sizeTexts.at(-1).props.children.split(' ');
  return Math.round(Number(value) * (unit === 'MB' ? 1e6 : 1e3));
}

describe.each(CODEC_CASES)('with $codecName', ({ createCodec, createPhoto }) => {
  async function openToolWithPhoto(toolId: ToolId, megabytes: number): Promise<TestDevice> {
    const device = await createTestDevice();
    device.imageCodec = createCodec(device);
    const bytes = await createPhoto(megabytes);
    expect(Math.floor(bytes.length / 1e6)).toBe(megabytes);
    return openTool(toolId, [{ name: 'photo.jpg', bytes }], device);
  }

  it('acceptance check 2: quality 90 to 40 lowers the size, which matches the saved file within 1%', async () => {
    const device = await openToolWithPhoto('compress', 4);
    await typeText('quality-input', '90');
    await waitForOutput();
    const byteCountAt90 = readShownByteCount();

    await typeText('quality-input', '40');
    const { bytes } = await saveOutput(device);

    expect(readShownByteCount()).toBeLessThan(byteCountAt90);
    expect(Math.abs(readShownByteCount() / bytes.length - 1)).toBeLessThan(0.01);
  });

  it('acceptance check 3: Target KB 200 saves at most 200 KB, and reports the size of that file', async () => {
    const device = await openToolWithPhoto('target-size', 3);

    await typeText('target-kb-input', '200');
    const { bytes } = await saveOutput(device);

    expect(bytes.length).toBeLessThanOrEqual(200_000);
    expect(bytes.length).toBeGreaterThan(180_000);
    expect(readShownByteCount()).toBe(Math.round(bytes.length / 100) * 100);
  });

  it('acceptance check 4: Target KB 1 says "Target too small" and saves nothing', async () => {
    const device = await openToolWithPhoto('target-size', 3);

    await typeText('target-kb-input', '1');

    expect(await screen.findByTestId('error-message')).toHaveTextContent(/Target too small/);
    expect(screen.getByTestId('save-to-photos')).toBeDisabled();
    expect(screen.getByTestId('save-to-files')).toBeDisabled();
    expect(await countRecords(device)).toBe(0);
  });
});
