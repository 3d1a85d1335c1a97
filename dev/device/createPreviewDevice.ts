import type { Device } from '@/domain/device/Device';
import type { RenderExecutor } from '@/domain/device/imageCodec';

import type { LaunchOptions } from '../launchOptions';
import { openDatabase } from './database';
import { createIncomingShareReader, exporter, picker } from './exchange';
import { fileStore } from './fileStore';
import { fontReader } from './fontReader';
import { imageCodec } from './imageCodec';
import { subjectSegmenter, textRecognizer } from './recognition';
import { startSandboxWorker } from './sandbox';
import { createSystemServices } from './system';
import { videoCodec } from './videoCodec';
import { videoFrames } from './videoFrames';

/** Runs each task on the main thread, after yielding so that progress can render and Cancel can be handled. */
const renderExecutor: RenderExecutor = {
  async run(task, ...taskArguments) {
    await new Promise((resolve) => setTimeout(resolve));
    return task(...taskArguments);
  },
};

export async function createPreviewDevice(options: LaunchOptions): Promise<Device> {
  const [database] = await Promise.all([openDatabase(), startSandboxWorker()]);
  return {
    files: fileStore,
    database,
    keyValueStore: localStorage,
    imageCodec,
    renderExecutor,
    fontReader,
    videoCodec,
    videoFrames,
    subjectSegmenter,
    textRecognizer,
    picker,
    incomingShare: createIncomingShareReader(options.sharedSampleNames),
    exporter,
    system: createSystemServices(options.languageTags),
  };
}
