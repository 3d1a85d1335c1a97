import type { TestDevice } from '@test/device/createTestDevice';
import { createPhotoBytes } from '@test/support/imageFixtures';
import { createMigratedDevice, storeRecord } from '@test/support/libraryFixtures';
import {
  countRecords,
  pickFiles,
  pressControl,
  renderApp,
  saveOutput,
  typeText,
} from '@test/support/renderApp';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import { accentColors } from '@/theme/tokens';

async function openConvert(device: TestDevice): Promise<void> {
  router.navigate('/tool/png-to-jpg');
  await pickFiles(device, [
    { name: 'photo.png', bytes: await createPhotoBytes({ width: 64, height: 48, format: 'png' }) },
  ]);
}

describe('SettingsScreen', () => {
  it('applies the accent color at once', async () => {
    await renderApp('/settings');

    await pressControl('accent-pink');
    await pressControl('tab-library');

    expect(await screen.findByTestId('empty-action')).toHaveStyle({ backgroundColor: accentColors.pink });
  });

  it('makes Files the primary save action', async () => {
    const device = await renderApp('/settings');

    await pressControl('save-destination');
    await pressControl('save-destination-files');
    await openConvert(device);

    expect(await screen.findByTestId('save-to-files')).toHaveStyle({ backgroundColor: accentColors.sky });
  });

  it('asks where to save when the location is Ask', async () => {
    const device = await renderApp('/settings');

    await pressControl('save-destination');
    await pressControl('save-destination-ask');
    await openConvert(device);
    await pressControl('ask-destination');

    expect(await screen.findByText('Where do you want to save?')).toBeOnTheScreen();
  });

  it('starts Convert at the default JPG quality', async () => {
    const device = await renderApp('/settings');

    await typeText('default-quality', '42');
    await openConvert(device);

    expect(await screen.findByTestId('quality-input')).toHaveDisplayValue('42');
  });

  it('adds no record with history off, and keeps the existing one', async () => {
    const device = await createMigratedDevice();
    await storeRecord(device);
    await renderApp('/settings', device);

    await pressControl('keep-history');
    await openConvert(device);
    await saveOutput(device);

    expect(await countRecords(device)).toBe(1);
    expect(device.files.listAllFiles().filter((filePath) => filePath.startsWith('documents/'))).toEqual([
      'documents/outputs/record/record.jpg',
    ]);
  });

  it('shows the version', async () => {
    const device = await renderApp('/settings');

    expect(screen.getByTestId('app-version')).toHaveTextContent(`Version${device.system.appVersion}`);
  });

  it.each([
    ['/', 'privacy-badge'],
    ['/settings', 'open-privacy'],
  ])('opens Privacy from %s, which says that other apps may sync', async (route, testId) => {
    await renderApp(route);

    await pressControl(testId);

    expect(await screen.findByTestId('privacy-sync')).toHaveTextContent(/may sync or upload what you save/);
  });

  it('opens the text of a license', async () => {
    await renderApp('/settings');

    await pressControl('open-licenses');
    fireEvent.press((await screen.findAllByTestId('license-row'))[0]!);

    await waitFor(() => expect(screen.getByTestId('license-text')).toHaveTextContent(/copyright/i));
  });
});
