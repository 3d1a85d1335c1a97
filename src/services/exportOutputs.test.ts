import { createPhotoBytes } from '@test/support/imageFixtures';
import { createServiceHarness } from '@test/support/serviceHarness';

import { AppError } from '@/domain/errors';

import { encodeImage } from './encodeImage';
import { exportOutputs } from './exportOutputs';
import { createBatchTask } from './jobTask';

async function prepareExport(outputCount = 1) {
  const { device, services, importFiles, runTask } = await createServiceHarness();
  const bytes = await createPhotoBytes({ width: 64, height: 48, format: 'png' });
  const inputs = await importFiles(Array(outputCount).fill({ name: 'a.png', bytes }));
  const { items } = await runTask(
    createBatchTask(inputs, async (context, input) => ({
      ...(await encodeImage(context, input, { format: 'jpeg', quality: 80 })),
      baseName: 'a',
    })),
  );
  const outputs = items.flatMap((item) => item.outputs);
  const earlierFiles = device.files.listAllFiles();
  return {
    device,
    services,
    outputs,
    exportTo: (destination) => exportOutputs(services, 'convert', outputs, destination),
    listRecords: async () => (await services.outputRepository.listRecords(100, 0)).map((row) => row.value),
    listNewFiles: () => device.files.listAllFiles().filter((path) => !earlierFiles.includes(path)),
  };
}

it('delivers exactly the bytes that were measured', async () => {
  const { device, outputs, exportTo } = await prepareExport();
  await exportTo('photos');
  expect(device.exporter.photos[0].bytes).toHaveLength(outputs[0].byteCount);
});

it('keeps one record for a result that is exported twice', async () => {
  const { exportTo, listRecords } = await prepareExport();
  await exportTo('photos');
  await exportTo('share');
  expect(await listRecords()).toMatchObject([{ savedToPhotos: true, widthPx: 64, outputMime: 'image/jpeg' }]);
});

it('stores the path relative to the sandbox', async () => {
  const { outputs, exportTo, listRecords } = await prepareExport();
  await exportTo('files');
  expect((await listRecords())[0].outputPath).toBe(`outputs/${outputs[0].id}/a.jpg`);
});

it.each([
  ['the disk is full', 'photos', (device) => (device.files.isDiskFull = true)],
  ['saving is denied', 'photos', (device) => (device.exporter.isSavingDenied = true)],
  ['the file dialog is cancelled', 'files', (device) => (device.exporter.cancelsFileDialog = true)],
  [
    'the database is full',
    'files',
    (device) => (device.database.runAsync = () => Promise.reject(new AppError('not-enough-space', ''))),
  ],
])('leaves no copy and no record when %s', async (_description, destination, arrange) => {
  const { device, exportTo, listRecords, listNewFiles } = await prepareExport();
  arrange(device);
  await exportTo(destination).catch(() => undefined);
  expect([await listRecords(), listNewFiles()]).toEqual([[], []]);
});

it('keeps the file of an earlier export when a later one fails', async () => {
  const { device, exportTo, listNewFiles } = await prepareExport();
  await exportTo('share');
  device.exporter.isSavingDenied = true;
  await expect(exportTo('photos')).rejects.toMatchObject({ code: 'save-denied' });
  expect(listNewFiles()).toContainEqual(expect.stringMatching(/a\.jpg$/));
});

it('records the photos that arrived before a batch failed', async () => {
  const { device, exportTo, listRecords } = await prepareExport(2);
  jest
    .spyOn(device.exporter, 'saveToPhotos')
    .mockResolvedValueOnce()
    .mockRejectedValueOnce(new AppError('not-enough-space', ''));
  await exportTo('photos').catch(() => undefined);
  expect(await listRecords()).toHaveLength(1);
});

it('shares a batch in one share sheet', async () => {
  const { device, exportTo } = await prepareExport(3);
  const shareFiles = jest.spyOn(device.exporter, 'shareFiles');
  await exportTo('share');
  expect(shareFiles.mock.calls.map(([files]) => files.length)).toEqual([3]);
});

it('keeps no record and no copy with history off', async () => {
  const { device, services, exportTo, listRecords, listNewFiles } = await prepareExport();
  services.settings.setState({ keepHistory: false });
  await exportTo('photos');
  expect([device.exporter.photos.length, await listRecords(), listNewFiles()]).toEqual([1, [], []]);
});
