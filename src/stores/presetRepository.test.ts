import { createMigratedDevice } from '@test/support/libraryFixtures';

import { createPresetRepository, type UserPreset } from './presetRepository';

const PRESET: UserPreset = {
  id: 'preset',
  toolId: 'compress',
  name: 'Shop',
  params: { quality: 55 },
  createdAt: 1,
};

async function createFixture() {
  const { database } = await createMigratedDevice();
  const repository = createPresetRepository(database);
  await repository.addPreset(PRESET);
  return { database, repository };
}

describe('presetRepository', () => {
  it('lists only the presets of the given tool', async () => {
    const { repository } = await createFixture();
    await repository.addPreset({ ...PRESET, id: 'other', toolId: 'convert' });

    expect(await repository.listPresets('compress')).toEqual([{ id: 'preset', value: PRESET }]);
  });

  it.each([
    ['1 character', 'a', 'a'],
    ['40 emoji', '🌄'.repeat(40), '🌄'.repeat(40)],
    ['surrounding spaces', '  Mail ', 'Mail'],
    ['SQL-looking text', "'; DELETE FROM presets; --", "'; DELETE FROM presets; --"],
  ])('renames to a name with %s', async (_description, name, expectedName) => {
    const { repository } = await createFixture();

    await repository.renamePreset('preset', name);

    expect((await repository.listPresets())[0]?.value?.name).toBe(expectedName);
  });

  it.each(['', '   ', 'a'.repeat(41)])('refuses the name "%s" and keeps the old one', async (name) => {
    const { repository } = await createFixture();

    await expect(repository.renamePreset('preset', name)).rejects.toThrow();

    expect((await repository.listPresets())[0]?.value?.name).toBe('Shop');
  });

  it.each(['{"quality":', '[]', 'null'])('lists a row whose params are %s as invalid', async (params) => {
    const { database, repository } = await createFixture();
    await database.runAsync('UPDATE presets SET params = ?', [params]);

    expect(await repository.listPresets()).toEqual([{ id: 'preset', value: null }]);
  });
});
