import { readFileSync } from 'node:fs';

import initializeSqlJs from 'sql.js';

import type { Device } from '@/domain/device/Device';
import type { DrawingFont } from '@/domain/device/imageCodec';
import type { KeyValueStore } from '@/domain/device/storage';

import {
  createFakeExporter,
  createFakeIncomingShare,
  createFakePicker,
  type FakeExporter,
  type FakeIncomingShare,
  type FakePicker,
} from './fakeExchange';
import {
  createFakeRecognizer,
  createFakeSegmenter,
  type FakeRecognizer,
  type FakeSegmenter,
} from './fakeRecognition';
import { createFakeSystem, type FakeSystem } from './fakeSystem';
import { createFakeVideoCodec, type FakeVideoCodecOptions } from './fakeVideoCodec';
import { createFakeVideoFrames } from './fakeVideoFrames';
import { createNodeFileStore, type TestFileStore } from './nodeFileStore';
import { createSharpImageCodec, type TestImageCodec } from './sharpImageCodec';
import { createSqlJsDatabase } from './sqlJsDatabase';

const FONT_PATHS: Record<DrawingFont, string> = {
  sans: '@expo-google-fonts/inter/700Bold/Inter_700Bold.ttf',
  display: '@expo-google-fonts/anton/400Regular/Anton_400Regular.ttf',
  mono: '@expo-google-fonts/jetbrains-mono/400Regular/JetBrainsMono_400Regular.ttf',
};

/** A test may replace any part, or change a fake's fields, at any time. */
export interface TestDevice extends Device {
  files: TestFileStore;
  imageCodec: TestImageCodec;
  subjectSegmenter: FakeSegmenter;
  textRecognizer: FakeRecognizer;
  picker: FakePicker;
  incomingShare: FakeIncomingShare;
  exporter: FakeExporter;
  system: FakeSystem;
  videoCodecOptions: FakeVideoCodecOptions;
}

function createMemoryKeyValueStore(): KeyValueStore {
  const values = new Map<string, string>();
  return {
    getItem: (key) => values.get(key) ?? null,
    setItem: (key, value) => void values.set(key, value),
    removeItem: (key) => void values.delete(key),
  };
}

/** Real files, SQLite, Skia and image codecs; fakes for video, machine learning and the system. */
export async function createTestDevice(): Promise<TestDevice> {
  const { Database } = await initializeSqlJs();
  const files = createNodeFileStore();
  const videoCodecOptions: FakeVideoCodecOptions = {};
  const videoCodec = createFakeVideoCodec(files, videoCodecOptions);
  return {
    files,
    database: createSqlJsDatabase(new Database()),
    keyValueStore: createMemoryKeyValueStore(),
    imageCodec: createSharpImageCodec(files),
    renderExecutor: { run: async (task, ...taskArguments) => task(...taskArguments) },
    fontReader: { readFont: async (font) => new Uint8Array(readFileSync(require.resolve(FONT_PATHS[font]))) },
    videoCodec,
    videoCodecOptions,
    videoFrames: createFakeVideoFrames(files, videoCodec),
    subjectSegmenter: createFakeSegmenter(),
    textRecognizer: createFakeRecognizer(),
    picker: createFakePicker(),
    incomingShare: createFakeIncomingShare(),
    exporter: createFakeExporter(),
    system: createFakeSystem(),
  };
}
