import { createMigratedDevice } from '@test/support/libraryFixtures';

import { createPaletteRepository } from './paletteRepository';

describe('paletteRepository', () => {
  it('moves a color that is saved again, in either case, to the front', async () => {
    const repository = createPaletteRepository((await createMigratedDevice()).database);
    await repository.addColor({ id: 'first', hex: '#AABBCC', createdAt: 1 });
    await repository.addColor({ id: 'second', hex: '#112233', createdAt: 2 });

    await repository.addColor({ id: 'third', hex: '#aabbcc', createdAt: 3 });

    expect((await repository.listColors()).map((row) => row.value?.hex)).toEqual(['#AABBCC', '#112233']);
  });

  it('lists a row without a hex color as invalid', async () => {
    const { database } = await createMigratedDevice();
    await database.execAsync("INSERT INTO paletteColors VALUES ('color', 'blue', 1)");

    expect(await createPaletteRepository(database).listColors()).toEqual([{ id: 'color', value: null }]);
  });
});
