import { createTestDevice } from '@test/device/createTestDevice';
import { createPhotoBytes } from '@test/support/imageFixtures';
import { pickFiles, pressControl, renderApp, saveOutput } from '@test/support/renderApp';
import { screen } from '@testing-library/react-native';
import sharp from 'sharp';

async function openWithAccess(photoAccess) {
  const device = await createTestDevice();
  device.picker.photoAccess = photoAccess;
  return renderApp('/tool/jpg-to-png', device);
}

describe('acceptance check 12: with photo access denied', () => {
  it('a tool opens on the explanation, whose button opens the system settings', async () => {
    const device = await openWithAccess('denied');
    await screen.findByText('Photo access is off');
    await pressControl('open-settings');
    expect(device.system.settingsOpenCount).toBe(1);
  });

  it('picking through Files still works', async () => {
    const device = await openWithAccess('denied');
    await pickFiles(device, [
      { name: 'a.jpg', bytes: await createPhotoBytes({ width: 64, height: 48, format: 'jpeg' }) },
    ]);
    expect((await sharp((await saveOutput(device)).bytes).metadata()).format).toBe('png');
  });
});

it('shows the explanation when the user declines the first request', async () => {
  const device = await openWithAccess('undetermined');
  device.picker.requestPhotoAccess = async () => 'denied';
  await pressControl('pick-photos');
  expect(await screen.findByTestId('photo-access-denied')).toBeOnTheScreen();
});

it('offers Photos again once the user returns with access granted', async () => {
  const device = await openWithAccess('denied');
  await screen.findByTestId('photo-access-denied');
  device.picker.photoAccess = 'granted';
  device.system.setForeground(true);
  expect(await screen.findByTestId('pick-photos')).toBeOnTheScreen();
});
