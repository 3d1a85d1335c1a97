import type { Device } from '@/domain/device/Device';
import { createDatabase } from './database';
import { fileExporter } from './fileExporter';
import { fileStore } from './fileStore';
import { fontReader } from './fontReader';
import { imageCodec } from './imageCodec';
import { incomingShareReader } from './incomingShareReader';
import { createKeyValueStore } from './keyValueStore';
import { createMediaPicker } from './mediaPicker';
import { createRenderExecutor } from './renderExecutor';
import { subjectSegmenter } from './subjectSegmenter';
import { systemServices } from './systemServices';
import { textRecognizer } from './textRecognizer';
import { videoCodec } from './videoCodec';
import { videoFrames } from './videoFrames';

export function createNativeDevice(): Device {
  return {
    files: fileStore,
    database: createDatabase(),
    keyValueStore: createKeyValueStore(),
    imageCodec,
    renderExecutor: createRenderExecutor(),
    fontReader,
    videoCodec,
    videoFrames,
    subjectSegmenter,
    textRecognizer,
    picker: createMediaPicker(),
    incomingShare: incomingShareReader,
    exporter: fileExporter,
    system: systemServices,
  };
}
