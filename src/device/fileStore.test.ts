import { joinUri } from '@/domain/uris';
import { fileStore } from './fileStore';

jest.mock('expo', () => ({ requireNativeModule: () => ({}) }));

const directoryUri = joinUri(fileStore.cacheDirectory, 'job');
const fileUri = joinUri(directoryUri, 'nested', 'photo.jpg');
const otherUri = joinUri(directoryUri, 'other', 'photo.jpg');

afterEach(() => fileStore.deletePath(directoryUri));

it('reads back a file of several chunks', async () => {
  const bytes = Buffer.alloc(17_000_001, 'seven b');
  await fileStore.writeBytes(fileUri, bytes);
  expect(bytes.equals(await fileStore.readBytes(fileUri))).toBe(true);
});

it('keeps the other bytes when it updates a file', async () => {
  await fileStore.writeBytes(fileUri, Uint8Array.of(1, 2, 3));
  const handle = await fileStore.openFile(fileUri, 'update');
  handle.write(1, Uint8Array.of(9));
  await handle.close();
  expect([...(await fileStore.readBytes(fileUri))]).toEqual([1, 9, 3]);
});

it.each(['copyFile', 'moveFile'] as const)('replaces the destination in %s', async (methodName) => {
  await fileStore.writeBytes(fileUri, Uint8Array.of(1));
  await fileStore.writeBytes(otherUri, Uint8Array.of(2, 2));
  await fileStore[methodName](fileUri, otherUri);
  expect([...(await fileStore.readBytes(otherUri))]).toEqual([1]);
});

it('deletes a directory with its content', async () => {
  await fileStore.writeBytes(fileUri, Uint8Array.of(1));
  await fileStore.deletePath(directoryUri);
  expect(await fileStore.getSize(fileUri)).toBeNull();
});

it('lists a directory without a trailing slash', async () => {
  await fileStore.writeBytes(fileUri, Uint8Array.of(1));
  expect(await fileStore.listDirectory(directoryUri)).toEqual([
    { name: 'nested', uri: joinUri(directoryUri, 'nested'), isDirectory: true },
  ]);
});

it('lists a missing directory as empty', async () => {
  expect(await fileStore.listDirectory(directoryUri)).toEqual([]);
});
