import { buildRecord, createMigratedDevice, insertRecords } from '@test/support/libraryFixtures';

import { createOutputRepository } from './outputRepository';

async function createFixture() {
  const device = await createMigratedDevice();
  return { device, repository: createOutputRepository(device.database) };
}

describe('outputRepository', () => {
  it('stores SQL-looking text as text', async () => {
    const { repository } = await createFixture();
    const record = buildRecord({ inputName: "x'); DROP TABLE outputs; -- 写真 ?.jpg" });

    await repository.upsertRecord(record);

    expect(await repository.getRecord(record.id)).toEqual(record);
  });

  it('pages through 5,000 records newest first, each once', async () => {
    const { device, repository } = await createFixture();
    await insertRecords(device, 5000);

    const rows = [];
    for (let offset = 0; offset < 5000; offset += 333)
      rows.push(...(await repository.listRecords(333, offset)));

    const times = rows.map((row) => row.value!.createdAt);
    expect(new Set(rows.map((row) => row.id)).size).toBe(5000);
    expect(times).toEqual([...times].sort((first, second) => second - first));
  });

  it('reads a page through the createdAt index, without sorting', async () => {
    const { device, repository } = await createFixture();
    const querySpy = jest.spyOn(device.database, 'getAllAsync');
    await repository.listRecords(50, 100);
    const [sql, parameters] = querySpy.mock.calls[0]!;

    const plan = await device.database.getAllAsync(`EXPLAIN QUERY PLAN ${sql}`, parameters);

    expect(plan).toEqual([
      expect.objectContaining({ detail: 'SCAN outputs USING INDEX outputsByCreatedAt' }),
    ]);
  });

  it('totals the count and the size of all records', async () => {
    const { device, repository } = await createFixture();
    await insertRecords(device, 5000);

    expect(await repository.getTotals()).toEqual({ recordCount: 5000, byteCount: 5_000_000 });
  });

  it('keeps savedToPhotos and the date when the result is exported again', async () => {
    const { repository } = await createFixture();
    await repository.upsertRecord(buildRecord({ savedToPhotos: true, createdAt: 1 }));

    await repository.upsertRecord(buildRecord({ savedToPhotos: false, createdAt: 2 }));

    expect(await repository.getRecord('record')).toMatchObject({ savedToPhotos: true, createdAt: 1 });
  });

  it.each(["toolId = 'retired'", "bytes = 'large'", 'createdAt = 1e300'])(
    'lists a row with %s as invalid',
    async (assignment) => {
      const { device, repository } = await createFixture();
      await repository.upsertRecord(buildRecord());
      await device.database.execAsync(`UPDATE outputs SET ${assignment}`);

      expect(await repository.listRecords(10, 0)).toEqual([{ id: 'record', value: null }]);
    },
  );
});
