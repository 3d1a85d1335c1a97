import type {
  ExternalFile,
  FileExporter,
  IncomingShareReader,
  MediaPicker,
  PhotoAccess,
  PickRequest,
} from '@/domain/device/exchange';
import { AppError } from '@/domain/errors';

import { getSampleUri } from '../samples';
import { isScenarioActive } from '../scenarios';
import { createElement } from '../ui/createElement';
import { recordExport } from '../ui/devPanel';
import { showSampleGallery } from '../ui/sampleGallery';
import { getFile, readBlob, throwIfDiskFull } from './sandbox';

const DOWNLOAD_URL_LIFETIME_MS = 60_000;
/** Chromium drops downloads that start in too quick a succession. */
const DOWNLOAD_INTERVAL_MS = 150;

function toSampleFile(name: string): ExternalFile {
  return { uri: getSampleUri(name), name };
}

async function getPhotoAccess(): Promise<PhotoAccess> {
  return isScenarioActive('photos-denied') ? 'denied' : 'granted';
}

function showFileChooser({ maxCount }: PickRequest): Promise<ExternalFile[]> {
  const input = createElement('input', { type: 'file', hidden: '' });
  input.multiple = maxCount > 1;
  document.body.append(input);
  return new Promise((resolve) => {
    input.onchange = input.oncancel = () => {
      input.remove();
      resolve(Array.from(input.files ?? [], (file) => ({ uri: URL.createObjectURL(file), name: file.name })));
    };
    input.click();
  });
}

export const picker: MediaPicker = {
  get redactsLocation() {
    return isScenarioActive('android');
  },
  getPhotoAccess,
  requestPhotoAccess: getPhotoAccess,
  pickFromPhotos: async (request) => (await showSampleGallery(request)).map(toSampleFile),
  pickFromFiles: showFileChooser,
  discardCopies: async (files) => files.forEach(({ uri }) => URL.revokeObjectURL(uri)),
};

export function createIncomingShareReader(sampleNames: string[]): IncomingShareReader {
  let sharedFiles = sampleNames.map(toSampleFile);
  return {
    getSharedFiles: () => sharedFiles,
    clearSharedFiles() {
      sharedFiles = [];
    },
  };
}

export const exporter: FileExporter = {
  async saveToPhotos({ uri, name }) {
    if (isScenarioActive('saving-denied')) throw new AppError('save-denied', `No access to save ${name}`);
    throwIfDiskFull(name);
    await getFile(uri);
    recordExport(`Saved to Photos: ${name}`);
  },
  async saveToFiles(files) {
    for (const [index, { uri, name, mimeType }] of files.entries()) {
      if (index > 0) await new Promise((resolve) => setTimeout(resolve, DOWNLOAD_INTERVAL_MS));
      throwIfDiskFull(name);
      const downloadUrl = URL.createObjectURL(new Blob([await readBlob(uri)], { type: mimeType }));
      createElement('a', { href: downloadUrl, download: name }).click();
      setTimeout(() => URL.revokeObjectURL(downloadUrl), DOWNLOAD_URL_LIFETIME_MS);
    }
    return true;
  },
  async shareFiles(files) {
    await Promise.all(files.map(({ uri }) => getFile(uri)));
    recordExport(`Shared: ${files.map(({ name }) => name).join(', ')}`);
  },
  shareText: async (text) => recordExport(`Shared text: ${text}`),
};
