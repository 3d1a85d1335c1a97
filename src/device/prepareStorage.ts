import { Directory, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import { Platform } from 'react-native';
import { sandboxFilesModule } from '@modules/sandbox-files/SandboxFilesModule';
import { joinUri } from '@/domain/uris';
import { fileStore } from './fileStore';

/** Where Expo's modules leave copies of the user's media. None of them deletes its files. */
const LIBRARY_CACHE_DIRECTORY_NAMES = [
  'ImagePicker',
  'DocumentPicker',
  'ImageManipulator',
  'VideoThumbnails',
];

/** The default directories of expo-sqlite and react-native-mmkv on iOS. */
const LIBRARY_DOCUMENT_DIRECTORY_NAMES = ['SQLite', 'mmkv'];

async function excludeFromBackup(directoryUri: string): Promise<void> {
  await fileStore.createDirectory(directoryUri);
  await sandboxFilesModule.excludeFromBackup(directoryUri);
}

/** Android needs neither step: its manifest excludes all data, and its pickers use only the cache. */
function startIosTasks(): Promise<void>[] {
  const libraryUris = LIBRARY_DOCUMENT_DIRECTORY_NAMES.map((name) => new Directory(Paths.document, name).uri);
  return [
    ...[fileStore.documentDirectory, ...libraryUris].map(excludeFromBackup),
    sandboxFilesModule.clearTemporaryDirectory(),
  ];
}

/** The tasks start together, so a failure of one does not prevent another. */
export async function prepareStorage(): Promise<void> {
  await Promise.all([
    ...(Platform.OS === 'ios' ? startIosTasks() : []),
    ...LIBRARY_CACHE_DIRECTORY_NAMES.map((name) =>
      fileStore.deletePath(joinUri(fileStore.cacheDirectory, name)),
    ),
    Image.clearDiskCache(),
  ]);
}
