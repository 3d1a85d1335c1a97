import { createTestDevice, type TestDevice } from '@test/device/createTestDevice';
import { createPhotoBytes } from '@test/support/imageFixtures';
import { openTool, pressControl, typeText } from '@test/support/renderApp';
import { screen } from '@testing-library/react-native';

async function openScreenshot(device?: TestDevice): Promise<TestDevice> {
  const bytes = await createPhotoBytes({ width: 120, height: 160, format: 'png' });
  return openTool('recognize-text', [{ name: 'screenshot.png', bytes }], device);
}

it('acceptance check 9: Copy puts the recognized text on the clipboard', async () => {
  const device = await openScreenshot();
  await pressControl('copy-text');
  await screen.findByText('Copied');
  expect(device.system.clipboardText).toBe('First line\nSecond line');
});

it('shares the text as edited', async () => {
  const device = await openScreenshot();
  await typeText('recognized-text', 'Corrected');
  await pressControl('share-text');
  expect(device.exporter.sharedTexts).toEqual(['Corrected']);
});

it('asks before edited text is lost', async () => {
  await openScreenshot();
  await typeText('recognized-text', 'Corrected');
  await pressControl('open-menu');
  await pressControl('choose-another');
  await pressControl('keep-editing');
  expect(screen.getByDisplayValue('Corrected')).toBeOnTheScreen();
});

it('says "No text found" for a photo without text', async () => {
  const device = await createTestDevice();
  device.textRecognizer.lines = [];
  await openScreenshot(device);
  expect(await screen.findByText('No text found')).toBeOnTheScreen();
});
