import { getDocumentAsync } from 'expo-document-picker';
import {
  getMediaLibraryPermissionsAsync,
  launchImageLibraryAsync,
  requestMediaLibraryPermissionsAsync,
  UIImagePickerPreferredAssetRepresentationMode,
  VideoExportPreset,
  type MediaLibraryPermissionResponse,
} from 'expo-image-picker';
import { Platform } from 'react-native';
import type { ExternalFile, MediaPicker, PhotoAccess, PickRequest } from '@/domain/device/exchange';
import { fileStore } from './fileStore';
import { callNative } from './nativeErrors';

const PICKER_MEDIA_TYPES = { image: 'images', video: 'videos' } as const;

/** Android's picker needs no permission. On iOS, limited access has the status `granted`. */
async function resolvePhotoAccess(
  getPermission: () => Promise<MediaLibraryPermissionResponse>,
): Promise<PhotoAccess> {
  return Platform.OS === 'android' ? 'granted' : (await getPermission()).status;
}

async function pickFromPhotos({ mediaKinds, maxCount }: PickRequest): Promise<ExternalFile[]> {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: mediaKinds.map((kind) => PICKER_MEDIA_TYPES[kind]),
    allowsMultipleSelection: maxCount > 1,
    selectionLimit: maxCount,
    orderedSelection: true,
    // With these four values the picker copies the original bytes instead of re-encoding them.
    quality: 1,
    allowsEditing: false,
    preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Current,
    videoExportPreset: VideoExportPreset.Passthrough,
    // Lets Photos retrieve an original that the user keeps only in iCloud.
    shouldDownloadFromNetwork: true,
  });
  return (assets ?? []).map(({ uri, fileName }) => ({ uri, name: fileName ?? null }));
}

async function pickFromFiles({ mediaKinds, maxCount }: PickRequest): Promise<ExternalFile[]> {
  const { assets } = await getDocumentAsync({
    type: mediaKinds.map((kind) => `${kind}/*`),
    multiple: maxCount > 1,
    // iOS returns a copy anyway, and Android would copy on the main thread.
    copyToCacheDirectory: false,
  });
  return (assets ?? []).map(({ uri, name }) => ({ uri, name }));
}

export function createMediaPicker(): MediaPicker {
  const copyUris = new Set<string>();

  /** A picked `file:` URI is a copy in the sandbox. A `content:` URI is the user's original. */
  async function pickAndTrackCopies(pickFiles: () => Promise<ExternalFile[]>): Promise<ExternalFile[]> {
    const files = await callNative('file-unreadable', pickFiles);
    for (const { uri } of files) {
      if (uri.startsWith('file:')) copyUris.add(uri);
    }
    return files;
  }

  return {
    redactsLocation: Platform.OS === 'android',
    getPhotoAccess: () => resolvePhotoAccess(getMediaLibraryPermissionsAsync),
    requestPhotoAccess: () => resolvePhotoAccess(requestMediaLibraryPermissionsAsync),
    pickFromPhotos: (request) => pickAndTrackCopies(() => pickFromPhotos(request)),
    pickFromFiles: (request) => pickAndTrackCopies(() => pickFromFiles(request)),
    async discardCopies(files) {
      for (const { uri } of files) {
        if (copyUris.delete(uri)) await fileStore.deletePath(uri);
      }
    },
  };
}
