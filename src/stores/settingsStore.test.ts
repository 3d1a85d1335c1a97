import { createTestDevice } from '@test/device/createTestDevice';

import { createSettingsStore } from './settingsStore';

const DEFAULTS = {
  language: 'system',
  accent: 'sky',
  saveDestination: 'photos',
  defaultJpgQuality: 85,
  keepHistory: true,
};

describe('settingsStore', () => {
  it('starts with the defaults', async () => {
    const { keyValueStore } = await createTestDevice();

    expect(createSettingsStore(keyValueStore).getState()).toMatchObject(DEFAULTS);
  });

  it('restores the settings after a restart', async () => {
    const { keyValueStore } = await createTestDevice();
    const changes = {
      language: 'ja',
      accent: 'pink',
      saveDestination: 'ask',
      defaultJpgQuality: 1,
      keepHistory: false,
    } as const;
    createSettingsStore(keyValueStore).setState(changes);

    expect(createSettingsStore(keyValueStore).getState()).toMatchObject(changes);
  });

  it('resets an invalid field and keeps the others', async () => {
    const { keyValueStore } = await createTestDevice();
    keyValueStore.setItem(
      'settings',
      JSON.stringify({ version: 1, state: { defaultJpgQuality: 101, keepHistory: false } }),
    );

    expect(createSettingsStore(keyValueStore).getState()).toMatchObject({ ...DEFAULTS, keepHistory: false });
  });

  it.each(['{"state":', 'null', '{"version":1,"state":7}'])(
    'starts with the defaults when %s is stored',
    async (text) => {
      const { keyValueStore } = await createTestDevice();
      keyValueStore.setItem('settings', text);

      expect(createSettingsStore(keyValueStore).getState()).toMatchObject(DEFAULTS);
    },
  );
});
