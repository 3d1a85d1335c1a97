import type { TestDevice } from '@test/device/createTestDevice';
import { createMigratedDevice, insertRecords, storeRecord } from '@test/support/libraryFixtures';
import { createPhotoBytes } from '@test/support/imageFixtures';
import {
  countRecords,
  openTool,
  pickFiles,
  pressControl,
  renderApp,
  typeText,
} from '@test/support/renderApp';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { router } from 'expo-router';

import { createPaletteRepository } from '@/stores/paletteRepository';
import { createPresetRepository } from '@/stores/presetRepository';
import { createSettingsStore } from '@/stores/settingsStore';

import { getDayStart } from './groupByDay';

async function deleteThroughButtons(): Promise<void> {
  await pressControl('reveal-delete');
  await pressControl('delete-row');
}

async function deleteThroughAction(testId: string): Promise<void> {
  fireEvent(await screen.findByTestId(testId), 'accessibilityAction', {
    nativeEvent: { actionName: 'delete' },
  });
}

describe('Outputs', () => {
  async function openOutputs(): Promise<TestDevice> {
    const device = await createMigratedDevice();
    await storeRecord(device, { name: 'lake.jpg', savedToPhotos: true }, new Uint8Array(612_400));
    await renderApp('/library', device);
    await screen.findByTestId('output-row');
    return device;
  }

  it('leads from the empty state to choosing a photo', async () => {
    await renderApp('/library');

    await pressControl('empty-action');

    expect(await screen.findByTestId('pick-photos')).toBeOnTheScreen();
  });

  it('offers to turn history on while it is off', async () => {
    const device = await createMigratedDevice();
    createSettingsStore(device.keyValueStore).setState({ keepHistory: false });
    await renderApp('/library', device);

    fireEvent.press(await screen.findByText('Turn on history'));

    expect(createSettingsStore(device.keyValueStore).getState().keepHistory).toBe(true);
  });

  it('shows the name, size, tool and saved state of a record', async () => {
    await openOutputs();

    expect(screen.getByTestId('output-row')).toHaveTextContent(/lake\.jpg612\.4 KBConvert · .+In Photos/);
  });

  it('groups the records by local day, newest first', async () => {
    const device = await createMigratedDevice();
    const todayStartMs = getDayStart(Date.now());
    const times = [new Date(2024, 2, 5, 12).getTime(), todayStartMs - 1, todayStartMs, todayStartMs + 1];
    for (const [index, createdAt] of times.entries())
      await storeRecord(device, { id: `r${index}`, createdAt });
    await renderApp('/library', device);

    await screen.findByText('r0.jpg');

    expect(screen.getByTestId('output-list')).toHaveTextContent(
      /Today.*r3\.jpg.*r2\.jpg.*Yesterday.*r1\.jpg.*March 5, 2024.*r0\.jpg/,
    );
  });

  it('totals all 5,000 records while it renders only a screenful', async () => {
    const device = await createMigratedDevice();
    await insertRecords(device, 5000);
    await renderApp('/library', device);

    await screen.findByText('5,000 files · 5.0 MB');

    expect((await screen.findAllByTestId('output-row')).length).toBeLessThan(50);
  });

  it('loads the next page at the end of the list', async () => {
    const device = await createMigratedDevice();
    await insertRecords(device, 5000);
    await renderApp('/library', device);
    await screen.findAllByTestId('output-row');
    const querySpy = jest.spyOn(device.database, 'getAllAsync');

    fireEvent(screen.getByTestId('output-list'), 'endReached');

    await waitFor(() => expect(querySpy).toHaveBeenCalledWith(expect.stringContaining('OFFSET'), [50, 50]));
  });

  it('marks a record whose file is missing', async () => {
    const device = await createMigratedDevice();
    await insertRecords(device, 1);
    await renderApp('/library', device);

    expect(await screen.findByText('File missing')).toBeOnTheScreen();
  });

  it('deletes a record and its file through the screen reader action', async () => {
    const device = await openOutputs();

    await deleteThroughAction('output-row');

    await screen.findByTestId('outputs-empty');
    expect(device.files.listAllFiles()).toEqual([]);
  });

  it('clears the decoded thumbnails after a deletion', async () => {
    const clearSpy = jest.spyOn(Image, 'clearMemoryCache');
    await openOutputs();

    await deleteThroughAction('output-row');

    await waitFor(() => expect(clearSpy).toHaveBeenCalledTimes(1));
  });

  it('lists an invalid row beside the valid ones until the user deletes it', async () => {
    const device = await createMigratedDevice();
    await storeRecord(device, { id: 'invalid' });
    await device.database.execAsync("UPDATE outputs SET toolId = 'retired'");
    await storeRecord(device, { id: 'valid' });
    await renderApp('/library', device);
    await screen.findByText('valid.jpg');

    await deleteThroughAction('invalid-row');

    await waitFor(() => expect(device.files.listAllFiles()).toEqual(['documents/outputs/valid/valid.jpg']));
  });

  it('keeps everything when Clear all is cancelled', async () => {
    const device = await openOutputs();

    await pressControl('clear-all');
    await pressControl('cancel-delete');

    await waitFor(() => expect(screen.queryByTestId('cancel-delete') === null).toBe(true));
    expect(await countRecords(device)).toBe(1);
  });

  it('deletes everything when Clear all is confirmed', async () => {
    const device = await openOutputs();

    await pressControl('clear-all');
    await pressControl('confirm-delete');

    await screen.findByTestId('outputs-empty');
    expect(device.files.listAllFiles()).toEqual([]);
  });
});

describe('Presets', () => {
  async function openPresets(
    params: Record<string, unknown> = { format: 'webp', quality: 33 },
  ): Promise<TestDevice> {
    const device = await createMigratedDevice();
    await createPresetRepository(device.database).addPreset({
      id: 'shop',
      toolId: 'convert',
      name: 'Shop',
      params,
      createdAt: 1,
    });
    return renderApp('/library?tab=presets', device);
  }

  async function createPhoto() {
    return { name: 'photo.png', bytes: await createPhotoBytes({ width: 64, height: 48, format: 'png' }) };
  }

  it('offers no way to rename or delete a built-in preset', async () => {
    await renderApp('/library?tab=presets');

    const row = await screen.findByTestId('built-in-video-messaging');

    expect(row.props.accessibilityActions).toBeUndefined();
    expect(
      screen.queryAllByTestId(/rename-preset|reveal-delete|delete-row/, { includeHiddenElements: true }),
    ).toHaveLength(0);
  });

  it('lists a preset that a tool saved, with its options', async () => {
    await openTool('convert', [await createPhoto()]);
    await pressControl('format-webp');
    await pressControl('save-preset');
    await typeText('preset-name-input', 'Shop');
    await pressControl('confirm-preset-name');
    await screen.findByText('Preset saved');

    router.navigate('/library?tab=presets');

    expect(await screen.findByTestId('preset-row')).toHaveTextContent(/ShopConvert · WebP · Quality 85/);
  });

  it('opens the tool with the options of the preset', async () => {
    const device = await openPresets();

    await pressControl('preset-row');
    await pickFiles(device, [await createPhoto()]);

    expect(await screen.findByDisplayValue('33')).toBeOnTheScreen();
    expect(screen.getByTestId('format-webp')).toBeChecked();
  });

  it('renames a preset', async () => {
    await openPresets();

    await pressControl('rename-preset');
    await typeText('preset-name-input', 'Blog');
    await pressControl('confirm-preset-name');

    expect(await screen.findByText('Blog')).toBeOnTheScreen();
  });

  it('refuses a name of 41 characters and states the limit', async () => {
    await openPresets();

    await pressControl('rename-preset');
    await typeText('preset-name-input', 'a'.repeat(41));

    expect(await screen.findByText('Use 1 to 40 characters.')).toBeOnTheScreen();
    expect(screen.getByTestId('confirm-preset-name')).toBeDisabled();
  });

  it('deletes a preset', async () => {
    await openPresets();

    await deleteThroughButtons();

    expect(await screen.findByTestId('presets-empty')).toBeOnTheScreen();
  });

  it('lists a preset whose options do not fit its tool as invalid', async () => {
    await openPresets({ format: 'exr' });

    expect(await screen.findByTestId('invalid-row')).toBeOnTheScreen();
  });
});

describe('Palette', () => {
  async function openPalette(): Promise<TestDevice> {
    const device = await createMigratedDevice();
    await createPaletteRepository(device.database).addColor({ id: 'sky', hex: '#0EA5E9', createdAt: 1 });
    await renderApp('/library', device);
    await pressControl('library-tab-palette');
    return device;
  }

  it('copies the code of a pressed color', async () => {
    const device = await openPalette();

    await pressControl('color-row');

    await waitFor(() => expect(device.system.clipboardText).toBe('#0EA5E9'));
  });

  it('deletes a color', async () => {
    await openPalette();

    await deleteThroughButtons();

    expect(await screen.findByTestId('palette-empty')).toBeOnTheScreen();
  });
});
