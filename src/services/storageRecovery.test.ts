import type { TestDevice } from '@test/device/createTestDevice';
import { createPhotoBytes } from '@test/support/imageFixtures';
import { createMigratedDevice, storeRecord } from '@test/support/libraryFixtures';
import { createServiceHarness } from '@test/support/serviceHarness';

import type { Output } from '@/domain/outputs';
import { joinUri, resolveRelativePath } from '@/domain/uris';
import { createAppServices, type AppServices } from '@/services/appServices';
import { deleteAllRecords, deleteRecord } from '@/services/deleteRecords';
import { exportOutputs } from '@/services/exportOutputs';

type Operation = (services: AppServices, output: Output) => Promise<unknown>;

async function writeOutput({ files }: TestDevice): Promise<Output> {
  const size = { width: 32, height: 24 };
  const bytes = await createPhotoBytes({ ...size, format: 'jpeg' });
  const uri = joinUri(files.cacheDirectory, 'new.jpg');
  await files.writeBytes(uri, bytes);
  return {
    id: 'new',
    uri,
    name: 'new.jpg',
    inputName: '',
    format: 'jpeg',
    byteCount: bytes.length,
    size,
    durationMs: null,
    preview: { uri, ...size },
  };
}

/** Stops `run` for good before its storage call number `killIndex`. Resolves to false if it finished first. */
function runUntilKilled(
  device: TestDevice,
  killIndex: number,
  run: (services: AppServices) => Promise<unknown>,
): Promise<boolean> {
  return new Promise((resolve, reject) => {
    let callIndex = 0;
    const interceptCalls = <Part extends object>(part: Part): Part =>
      new Proxy(part, {
        get(target, key) {
          const member = Reflect.get(target, key);
          if (typeof member !== 'function') return member;
          return (...callArguments: unknown[]) =>
            callIndex++ === killIndex ? new Promise(() => resolve(true)) : member(...callArguments);
        },
      });
    const { files, database, exporter } = device;
    const killableDevice = {
      ...device,
      files: interceptCalls(files),
      database: interceptCalls(database),
      exporter: interceptCalls(exporter),
    };
    run(createAppServices(killableDevice)).then(() => resolve(false), reject);
  });
}

async function expectRowsToMatchFiles({ device: { files }, outputRepository }: AppServices): Promise<void> {
  const records = (await outputRepository.listRecords(10, 0)).map((row) => row.value!);
  const directories = await files.listDirectory(joinUri(files.documentDirectory, 'outputs'));
  expect(directories.map(({ name }) => name).sort()).toEqual(records.map(({ id }) => id).sort());
  for (const { outputPath, bytes } of records) {
    expect(await files.getSize(resolveRelativePath(files.documentDirectory, outputPath))).toBe(bytes);
  }
}

describe('the launch after a kill', () => {
  it.each<[string, Operation]>([
    ['a save', (services, output) => exportOutputs(services, 'convert', [output], 'photos')],
    ['a deletion', (services) => deleteRecord(services, 'first')],
    ['Clear all', deleteAllRecords],
  ])(
    'finds a file for each record and a record for each file, at every step of %s',
    async (_name, operation) => {
      let killIndex = 0;
      for (let wasKilled = true; wasKilled; killIndex++) {
        const device = await createMigratedDevice();
        await storeRecord(device, { id: 'first' });
        await storeRecord(device, { id: 'second' });
        const output = await writeOutput(device);

        wasKilled = await runUntilKilled(device, killIndex, (services) => operation(services, output));

        await expectRowsToMatchFiles((await createServiceHarness(device)).services);
      }
      expect(killIndex).toBeGreaterThan(2);
    },
  );
});

describe('the launch sweep', () => {
  it('keeps the file of an invalid row', async () => {
    const device = await createMigratedDevice();
    await storeRecord(device);
    await device.database.execAsync("UPDATE outputs SET toolId = 'retired'");

    await createServiceHarness(device);

    expect(device.files.listAllFiles()).toEqual(['documents/outputs/record/record.jpg']);
  });

  it('deletes unreferenced documents in the outputs directory only', async () => {
    const device = await createMigratedDevice();
    for (const filePath of ['outputs/orphan/photo.jpg', 'other/photo.jpg']) {
      await device.files.writeBytes(
        resolveRelativePath(device.files.documentDirectory, filePath),
        new Uint8Array(1),
      );
    }

    await createServiceHarness(device);

    expect(device.files.listAllFiles()).toEqual(['documents/other/photo.jpg']);
  });
});
