import type { FileExporter, IncomingShareReader, MediaPicker } from './exchange';
import type { FontReader, ImageCodec, RenderExecutor } from './imageCodec';
import type { SubjectSegmenter, TextRecognizer } from './recognition';
import type { Database, FileStore, KeyValueStore } from './storage';
import type { VideoCodec, VideoFrameExtractor } from './video';

export type HapticEffect = 'selection' | 'success' | 'failure';

export interface SystemServices {
  appVersion: string;
  createUuid(): string;
  /** The user's BCP 47 language tags, most preferred first. */
  getLanguageTags(): string[];
  copyText(text: string): Promise<void>;
  playHaptic(effect: HapticEffect): void;
  openSettings(): Promise<void>;
  /** Keeps the screen on until the returned function is called. */
  keepScreenAwake(): () => void;
  /** Reports moves between foreground and background until the returned function is called. */
  addForegroundListener(listener: (isForeground: boolean) => void): () => void;
  /** Runs at launch: excludes the stored data from backups and deletes what pickers and codecs left in the cache. */
  prepareStorage(): Promise<void>;
}

/** Everything that the app needs from the phone. `index.tsx`, `dev/` and `test/` each build one. */
export interface Device {
  files: FileStore;
  database: Database;
  keyValueStore: KeyValueStore;
  imageCodec: ImageCodec;
  renderExecutor: RenderExecutor;
  fontReader: FontReader;
  videoCodec: VideoCodec;
  videoFrames: VideoFrameExtractor;
  subjectSegmenter: SubjectSegmenter;
  textRecognizer: TextRecognizer;
  picker: MediaPicker;
  incomingShare: IncomingShareReader;
  exporter: FileExporter;
  system: SystemServices;
}
