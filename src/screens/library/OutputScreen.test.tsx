import type { TestDevice } from '@test/device/createTestDevice';
import { createPhotoBytes } from '@test/support/imageFixtures';
import { createMigratedDevice, insertRecords, storeRecord } from '@test/support/libraryFixtures';
import { countRecords, pressControl, renderApp } from '@test/support/renderApp';
import { screen, waitFor } from '@testing-library/react-native';

import { getRecordThumbnailUri } from '@/services/sandboxLayout';

let photoBytes: Uint8Array;

beforeAll(async () => {
  photoBytes = await createPhotoBytes({ width: 64, height: 48, format: 'jpeg' });
});

async function openRecord(outputMime = 'image/jpeg', bytes = photoBytes): Promise<TestDevice> {
  const device = await createMigratedDevice();
  await storeRecord(device, { name: '100% été #1.jpg', outputMime }, bytes);
  await device.files.writeBytes(getRecordThumbnailUri(device.files, 'record'), photoBytes);
  await renderApp('/library', device);
  await pressControl('output-row');
  await screen.findByTestId('record-summary');
  return device;
}

describe('OutputScreen', () => {
  it.each([
    ['image/jpeg', 'preview-canvas'],
    ['image/gif', 'gif-preview'],
    ['video/mp4', 'video-preview'],
    ['application/pdf', 'thumbnail-preview'],
  ])('previews %s in %s', async (mimeType, testId) => {
    await openRecord(mimeType);

    expect(await screen.findByTestId(testId)).toBeOnTheScreen();
  });

  it('shows the content of a text file', async () => {
    await openRecord('text/plain', new TextEncoder().encode('░▒▓ art'));

    expect(await screen.findByText('░▒▓ art')).toBeOnTheScreen();
  });

  it('shows the thumbnail of an image that the platform cannot decode', async () => {
    await openRecord('image/tiff', new Uint8Array(16));

    expect(await screen.findByTestId('thumbnail-preview')).toBeOnTheScreen();
  });

  it('shares the stored file under its name, without a second record', async () => {
    const device = await openRecord();

    await pressControl('share-output');

    await waitFor(() =>
      expect(device.exporter.shares).toEqual([{ name: '100% été #1.jpg', bytes: photoBytes }]),
    );
    expect(await countRecords(device)).toBe(1);
  });

  it('marks the record after saving it to Photos', async () => {
    await openRecord();

    await pressControl('save-to-photos');
    await screen.findByTestId('saved-to-photos');
    await pressControl('go-back');

    expect(await screen.findByText('In Photos')).toBeOnTheScreen();
  });

  it('leaves the record unmarked when saving is denied', async () => {
    const device = await openRecord();
    device.exporter.isSavingDenied = true;

    await pressControl('save-to-photos');

    await screen.findByTestId('error-message');
    expect(await device.database.getAllAsync('SELECT savedToPhotos FROM outputs', [])).toEqual([
      { savedToPhotos: 0 },
    ]);
  });

  it('offers neither Photos nor another tool for a document', async () => {
    await openRecord('application/pdf');

    expect(screen.queryAllByTestId(/save-to-photos|continue-in-tool/)).toHaveLength(0);
  });

  it('continues in another tool', async () => {
    await openRecord();

    await pressControl('continue-in-tool');

    expect(await screen.findByTestId('chosen-media')).toHaveTextContent(/100% été #1\.jpg/);
  });

  it('deletes the record and its files after asking, and returns to the list', async () => {
    const device = await openRecord();

    await pressControl('delete-output');
    await pressControl('confirm-delete');

    await screen.findByTestId('outputs-empty');
    expect(device.files.listAllFiles()).toEqual([]);
  });

  it('explains a missing file and offers no export', async () => {
    const device = await createMigratedDevice();
    await insertRecords(device, 1);
    await renderApp('/output/record-1', device);

    await screen.findByTestId('file-missing');

    expect(screen.queryAllByTestId('share-output')).toHaveLength(0);
  });
});
