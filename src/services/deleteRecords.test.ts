import { buildRecord, storeRecord } from '@test/support/libraryFixtures';
import { createServiceHarness } from '@test/support/serviceHarness';

import { joinUri } from '@/domain/uris';

import { deleteAllRecords, deleteRecord } from './deleteRecords';
import { getRecordDirectory, getRecordThumbnailUri } from './sandboxLayout';

describe('deleteRecord', () => {
  it('deletes the row, the file and the thumbnail of that record only', async () => {
    const { device, services } = await createServiceHarness();
    await storeRecord(device, { id: 'deleted' });
    await device.files.writeBytes(getRecordThumbnailUri(device.files, 'deleted'), new Uint8Array(1));
    await storeRecord(device, { id: 'kept' });

    await deleteRecord(services, 'deleted');

    expect(await services.outputRepository.listIds()).toEqual(['kept']);
    expect(device.files.listAllFiles()).toEqual(['documents/outputs/kept/kept.jpg']);
  });

  it.each(['', '.', '..'])('deletes no file for a row with the id "%s"', async (id) => {
    const { device, services } = await createServiceHarness();
    await storeRecord(device, { id: 'kept' });
    await services.outputRepository.upsertRecord(buildRecord({ id }));

    await deleteRecord(services, id);

    expect(device.files.listAllFiles()).toEqual(['documents/outputs/kept/kept.jpg']);
  });
});

describe('deleteAllRecords', () => {
  it('deletes every row and its files', async () => {
    const { device, services } = await createServiceHarness();
    for (let index = 0; index < 45; index++) await storeRecord(device, { id: `record-${index}` });

    await deleteAllRecords(services);

    expect(await services.outputRepository.listIds()).toEqual([]);
    expect(device.files.listAllFiles()).toEqual([]);
  });

  it('keeps the copy of an export in progress', async () => {
    const { device, services } = await createServiceHarness();
    await device.files.writeBytes(
      joinUri(getRecordDirectory(device.files, 'pending'), 'photo.jpg'),
      new Uint8Array(1),
    );

    await deleteAllRecords(services);

    expect(device.files.listAllFiles()).toEqual(['documents/outputs/pending/photo.jpg']);
  });
});
