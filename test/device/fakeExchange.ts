import { existsSync, mkdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import type {
  ExternalFile,
  FileExporter,
  IncomingShareReader,
  MediaPicker,
  OutgoingFile,
  PhotoAccess,
} from '@/domain/device/exchange';
import { AppError } from '@/domain/errors';

import { toPath, toUri } from './nodeFileStore';
import { createTestDirectory } from './testDirectories';

export interface NamedBytes {
  name: string;
  bytes: Uint8Array;
}

/** Writes the files outside the sandbox, as the system does for a picker or a share. */
export function writeExternalFiles(files: NamedBytes[]): ExternalFile[] {
  const directoryPath = path.join(createTestDirectory(), 'external');
  mkdirSync(directoryPath);
  return files.map(({ name, bytes }, index) => {
    const filePath = path.join(directoryPath, String(index));
    writeFileSync(filePath, bytes);
    return { uri: toUri(filePath), name };
  });
}

export interface FakePicker extends MediaPicker {
  photoAccess: PhotoAccess;
  /** What the next pick returns. */
  nextFiles: NamedBytes[];
  /** The copies that were handed out and not discarded. */
  listRemainingCopies(): ExternalFile[];
}

export function createFakePicker(): FakePicker {
  const copies: ExternalFile[] = [];
  async function pickFiles(): Promise<ExternalFile[]> {
    const files = writeExternalFiles(picker.nextFiles);
    copies.push(...files);
    return files;
  }
  const picker: FakePicker = {
    photoAccess: 'granted',
    nextFiles: [],
    redactsLocation: false,
    getPhotoAccess: async () => picker.photoAccess,
    requestPhotoAccess: async () => picker.photoAccess,
    pickFromPhotos: pickFiles,
    pickFromFiles: pickFiles,
    discardCopies: async (files) => files.forEach(({ uri }) => rmSync(toPath(uri), { force: true })),
    listRemainingCopies: () => copies.filter(({ uri }) => existsSync(toPath(uri))),
  };
  return picker;
}

export interface FakeIncomingShare extends IncomingShareReader {
  sharedFiles: ExternalFile[];
}

export function createFakeIncomingShare(): FakeIncomingShare {
  const reader: FakeIncomingShare = {
    sharedFiles: [],
    getSharedFiles: () => [...reader.sharedFiles],
    clearSharedFiles: () =>
      reader.sharedFiles.splice(0).forEach(({ uri }) => rmSync(toPath(uri), { force: true })),
  };
  return reader;
}

export interface FakeExporter extends FileExporter {
  isSavingDenied: boolean;
  /** The user dismisses the Save to Files dialog. */
  cancelsFileDialog: boolean;
  /** The bytes that arrived at each destination. */
  photos: NamedBytes[];
  files: NamedBytes[];
  shares: NamedBytes[];
  sharedTexts: string[];
}

export function createFakeExporter(): FakeExporter {
  const readFile = ({ uri, name }: OutgoingFile): NamedBytes => ({
    name,
    bytes: new Uint8Array(readFileSync(toPath(uri))),
  });
  const exporter: FakeExporter = {
    isSavingDenied: false,
    cancelsFileDialog: false,
    photos: [],
    files: [],
    shares: [],
    sharedTexts: [],
    async saveToPhotos(file) {
      if (exporter.isSavingDenied) throw new AppError('save-denied', 'Add-only access is denied');
      exporter.photos.push(readFile(file));
    },
    async saveToFiles(files) {
      if (!exporter.cancelsFileDialog) exporter.files.push(...files.map(readFile));
      return !exporter.cancelsFileDialog;
    },
    shareFiles: async (files) => void exporter.shares.push(...files.map(readFile)),
    shareText: async (text) => void exporter.sharedTexts.push(text),
  };
  return exporter;
}
