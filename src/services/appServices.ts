import type { Device } from '@/domain/device/Device';
import type { ExternalFile } from '@/domain/device/exchange';
import type { MediaInput } from '@/domain/media';
import { createDraftRepository, type DraftRepository } from '@/stores/draftRepository';
import { migrateDatabase } from '@/stores/migrations';
import { createOutputRepository, type OutputRepository } from '@/stores/outputRepository';
import { createPaletteRepository, type PaletteRepository } from '@/stores/paletteRepository';
import { createPresetRepository, type PresetRepository } from '@/stores/presetRepository';
import { createSettingsStore, type SettingsStore } from '@/stores/settingsStore';

import { createImageCache, type ImageCache } from './imageCache';
import { createSerialQueue, type SerialQueue } from './serialQueue';
import { sweepStorage } from './sweepStorage';

export interface AppServices {
  device: Device;
  settings: SettingsStore;
  outputRepository: OutputRepository;
  draftRepository: DraftRepository;
  presetRepository: PresetRepository;
  paletteRepository: PaletteRepository;
  /** All full-size work and every deletion of temporary files runs here, one task at a time. */
  jobQueue: SerialQueue;
  imageCache: ImageCache;
  /**
   * Media passed between screens, by the id in the route's `handoff` parameter. Routes never carry a
   * URI, so a deep link cannot make the app open a file.
   */
  fileHandoffs: Map<string, ExternalFile[]>;
  inputHandoffs: Map<string, MediaInput[]>;
}

export function createAppServices(device: Device): AppServices {
  return {
    device,
    settings: createSettingsStore(device.keyValueStore),
    outputRepository: createOutputRepository(device.database),
    draftRepository: createDraftRepository(device.database),
    presetRepository: createPresetRepository(device.database),
    paletteRepository: createPaletteRepository(device.database),
    jobQueue: createSerialQueue(),
    imageCache: createImageCache(device),
    fileHandoffs: new Map(),
    inputHandoffs: new Map(),
  };
}

/** Resolves when the database is ready. The sweep continues in the job queue, ahead of any import. */
export async function startAppServices({
  device,
  jobQueue,
  outputRepository,
  draftRepository,
}: AppServices): Promise<void> {
  await migrateDatabase(device.database);
  // A failed sweep costs only disk space, and the next launch repeats it.
  jobQueue.enqueue(() => sweepStorage(device, outputRepository, draftRepository)).catch(() => undefined);
}
