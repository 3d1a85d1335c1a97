import { ImageManipulator } from 'expo-image-manipulator';
import sharp from 'sharp';
import { imageCodecModule } from '@modules/image-codec/ImageCodecModule';
import { joinUri } from '@/domain/uris';
import { fileStore } from './fileStore';
import { imageCodec } from './imageCodec';

jest.mock('expo', () => ({ requireNativeModule: () => ({ decode: jest.fn() }) }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
}));

const SIZE = { width: 2000, height: 2500 };
const ROW_BYTE_COUNT = SIZE.width * 4;
const inputUri = joinUri(fileStore.cacheDirectory, 'input.jpg');
const savedUri = joinUri(fileStore.cacheDirectory, 'ImageManipulator', 'saved.jpg');
const outputUri = joinUri(fileStore.cacheDirectory, 'job', 'output.jpg');
const request = { format: 'jpeg', quality: 80, size: SIZE, outputUri } as const;

/** Every byte of a row holds the row's index, modulo 256. */
function stubDecodedImage() {
  const image = {
    release: jest.fn(),
    async readRows(firstRow: number, rowCount: number) {
      const bytes = new Uint8Array(rowCount * ROW_BYTE_COUNT);
      for (let row = 0; row < rowCount; row++)
        bytes.fill(firstRow + row, row * ROW_BYTE_COUNT, (row + 1) * ROW_BYTE_COUNT);
      return bytes;
    },
  };
  jest.mocked(imageCodecModule.decode).mockResolvedValue(image as never);
  return image;
}

/** Returns the contexts and images that have been created and not released. */
function stubManipulator(onSave = () => {}): Set<object> {
  const liveRefs = new Set<object>();
  function createRef(members: object): object {
    const ref = { ...members, release: () => liveRefs.delete(ref) };
    liveRefs.add(ref);
    return ref;
  }
  async function saveAsync() {
    await fileStore.writeBytes(savedUri, Uint8Array.of(1, 2, 3));
    onSave();
    return { uri: savedUri };
  }
  const renderAsync = async () => createRef({ ...SIZE, saveAsync });
  jest.mocked(ImageManipulator.manipulate).mockImplementation(() => createRef({ renderAsync }) as never);
  return liveRefs;
}

beforeAll(async () => {
  const image = sharp({
    create: { width: SIZE.height, height: SIZE.width, channels: 3, background: 'gray' },
  });
  await fileStore.writeBytes(inputUri, await image.withMetadata({ orientation: 6 }).jpeg().toBuffer());
});

afterEach(() => fileStore.deletePath(outputUri));

it('passes the orientation from the header to the native decoder', async () => {
  stubDecodedImage();
  await imageCodec.decodePixels(inputUri, SIZE, new AbortController().signal);
  expect(imageCodecModule.decode).toHaveBeenCalledWith(inputUri, {
    ...SIZE,
    isMirrored: false,
    rotationDegrees: 90,
  });
});

it('joins the row ranges in order', async () => {
  stubDecodedImage();
  const { data } = await imageCodec.decodePixels(inputUri, SIZE, new AbortController().signal);
  const rows = Array.from({ length: SIZE.height }, (_, row) => row);
  expect(rows.map((row) => data[row * ROW_BYTE_COUNT])).toEqual(rows.map((row) => row % 256));
});

it('releases the decoded image when reading its rows fails', async () => {
  const image = stubDecodedImage();
  image.readRows = () => Promise.reject(new Error('Cannot allocate a bitmap'));
  await expect(imageCodec.decodePixels(inputUri, SIZE, new AbortController().signal)).rejects.toMatchObject({
    code: 'file-damaged',
  });
  expect(image.release).toHaveBeenCalled();
});

it('moves the saved file to outputUri', async () => {
  stubManipulator();
  const { signal } = new AbortController();
  await (await imageCodec.openImage(inputUri, signal)).encode(request, signal);
  expect([await fileStore.getSize(savedUri), await fileStore.getSize(outputUri)]).toEqual([null, 3]);
});

it('leaves no file when the signal aborts during the encode', async () => {
  const controller = new AbortController();
  stubManipulator(() => controller.abort());
  const image = await imageCodec.openImage(inputUri, controller.signal);
  await expect(image.encode(request, controller.signal)).rejects.toMatchObject({ code: 'cancelled' });
  expect([await fileStore.getSize(savedUri), await fileStore.getSize(outputUri)]).toEqual([null, null]);
});

it('releases every native reference, after the running encode has ended', async () => {
  const liveRefs = stubManipulator();
  const { signal } = new AbortController();
  const image = await imageCodec.openImage(inputUri, signal);
  const [sourceRef] = liveRefs;

  const encoding = image.encode(request, signal);
  image.release();
  expect(liveRefs).toContain(sourceRef);
  await encoding;
  await new Promise((resolve) => setTimeout(resolve, 0));

  expect(liveRefs.size).toBe(0);
});
