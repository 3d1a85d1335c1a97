import { getDocumentAsync } from 'expo-document-picker';
import { Image } from 'expo-image';
import { getSharedPayloads } from 'expo-sharing';
import { sandboxFilesModule } from '@modules/sandbox-files/SandboxFilesModule';
import { fileStore } from '@/device/fileStore';
import { incomingShareReader } from '@/device/incomingShareReader';
import { createMediaPicker } from '@/device/mediaPicker';
import { prepareStorage } from '@/device/prepareStorage';
import { joinUri } from '@/domain/uris';

// expo-file-system runs on its own in-memory mock, and Jest reports the platform as iOS.
jest.mock('expo', () => ({
  requireNativeModule: () => ({
    clearTemporaryDirectory: jest.fn(),
    excludeFromBackup: jest.fn(),
    getDisplayName: () => null,
  }),
}));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-image', () => ({ Image: { clearDiskCache: jest.fn() } }));
jest.mock('expo-image-picker', () => ({}));
jest.mock('expo-sharing', () => ({ getSharedPayloads: jest.fn() }));

async function createCacheFile(...segments: string[]): Promise<string> {
  const uri = joinUri(fileStore.cacheDirectory, ...segments);
  await fileStore.writeBytes(uri, Uint8Array.of(1));
  return uri;
}

beforeEach(() => jest.clearAllMocks());

describe('at launch', () => {
  it.each(['ImagePicker', 'DocumentPicker', 'ImageManipulator', 'VideoThumbnails'])(
    'deletes the copies in %s',
    async (directoryName) => {
      const uri = await createCacheFile(directoryName, 'photo.jpg');
      await prepareStorage();
      expect(await fileStore.getSize(uri)).toBeNull();
    },
  );

  it('clears the image cache', async () => {
    await prepareStorage();
    expect(Image.clearDiskCache).toHaveBeenCalled();
  });

  it('clears the temporary directory of iOS', async () => {
    await prepareStorage();
    expect(sandboxFilesModule.clearTemporaryDirectory).toHaveBeenCalled();
  });

  it('excludes the files, the database and the settings from iCloud Backup', async () => {
    await prepareStorage();
    expect(jest.mocked(sandboxFilesModule.excludeFromBackup).mock.calls.flat()).toEqual([
      fileStore.documentDirectory,
      expect.stringMatching(/document\/SQLite\/?$/),
      expect.stringMatching(/document\/mmkv\/?$/),
    ]);
  });
});

describe('after an import', () => {
  it('deletes the copy that the picker made', async () => {
    const uri = await createCacheFile('Inbox', 'photo.jpg');
    jest.mocked(getDocumentAsync).mockResolvedValue({
      canceled: false,
      assets: [{ uri, name: 'photo.jpg', lastModified: 0 }],
    });
    const picker = createMediaPicker();
    await picker.discardCopies(await picker.pickFromFiles({ mediaKinds: ['image'], maxCount: 1 }));
    expect(await fileStore.getSize(uri)).toBeNull();
  });

  it('keeps a file that no picker copied', async () => {
    const uri = await createCacheFile('original.jpg');
    await createMediaPicker().discardCopies([{ uri, name: null }]);
    expect(await fileStore.getSize(uri)).toBe(1);
  });
});

it('accepts only local images and videos from the share sheet', () => {
  jest.mocked(getSharedPayloads).mockReturnValue([
    { shareType: 'url', value: 'https://example.com/' },
    { shareType: 'image', value: 'https://example.com/photo.jpg' },
    { shareType: 'file', value: 'file:///shared/notes.pdf' },
    { shareType: 'image', value: 'content://media/1' },
    { shareType: 'video', value: 'file:///shared/clip.mov' },
  ]);
  expect(incomingShareReader.getSharedFiles().map(({ uri }) => uri)).toEqual([
    'content://media/1',
    'file:///shared/clip.mov',
  ]);
});
