import { Asset, requestPermissionsAsync } from 'expo-media-library';
import { Platform, Share } from 'react-native';
import { sandboxFilesModule } from '@modules/sandbox-files/SandboxFilesModule';
import type { FileExporter, OutgoingFile } from '@/domain/device/exchange';
import { AppError } from '@/domain/errors';
import { callNative } from './nativeErrors';

/** From this API level, Android lets an app add to the photo library without a permission. */
const SCOPED_STORAGE_API_LEVEL = 30;

async function requestAddAccess(): Promise<boolean> {
  if (Platform.OS === 'android' && Platform.Version >= SCOPED_STORAGE_API_LEVEL) return true;
  const isWriteOnly = true;
  return (await requestPermissionsAsync(isWriteOnly)).granted;
}

/** Android derives no MIME type from a URI with one of these characters, which `encodeURIComponent` keeps. */
function encodePunctuation(uri: string): string {
  return uri.replace(/[!'*~]/g, (character) => `%${character.charCodeAt(0).toString(16).toUpperCase()}`);
}

async function saveToPhotos({ uri }: OutgoingFile): Promise<void> {
  if (!(await requestAddAccess())) throw new AppError('save-denied', 'Add-only photo access is denied');
  await Asset.create(encodePunctuation(uri));
}

export const fileExporter: FileExporter = {
  saveToPhotos: (file) => callNative('save-failed', () => saveToPhotos(file)),
  saveToFiles: (files) => callNative('save-failed', () => sandboxFilesModule.saveFiles(files)),
  shareFiles: (files) => callNative('save-failed', () => sandboxFilesModule.shareFiles(files)),
  async shareText(text) {
    await callNative('save-failed', () => Share.share({ message: text }));
  },
};
