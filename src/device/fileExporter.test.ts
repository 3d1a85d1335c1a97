import { Asset } from 'expo-media-library';
import { joinUri } from '@/domain/uris';
import { fileExporter } from './fileExporter';

jest.mock('expo', () => ({ requireNativeModule: () => ({}) }));
jest.mock('expo-media-library', () => ({
  Asset: { create: jest.fn() },
  requestPermissionsAsync: async () => ({ granted: true }),
}));

it.each([
  ["Mom's party!.jpg", 'Mom%27s%20party%21.jpg'],
  ['IMG_1~2 (1).jpg', 'IMG_1%7E2%20(1).jpg'],
  ['写真.jpg', '%E5%86%99%E7%9C%9F.jpg'],
])("saves %s to Photos under a URI that Android's MimeTypeMap accepts", async (name, expectedSegment) => {
  await fileExporter.saveToPhotos({ uri: joinUri('file:///cache', name), name, mimeType: 'image/jpeg' });
  expect(Asset.create).toHaveBeenLastCalledWith(`file:///cache/${expectedSegment}`);
});
