import { Skia } from '@shopify/react-native-skia';
import { createTestDevice } from '@test/device/createTestDevice';
import { screen, waitFor } from '@testing-library/react-native';

/** Returns a test device, and a check that leaving the app's screens leaves nothing behind on it. */
export async function createWatchedDevice() {
  const device = await createTestDevice();
  const makeImage = jest.spyOn(Skia.Image, 'MakeImage');
  makeImage.mockClear();

  async function expectNoLeak() {
    await screen.unmountAsync();
    await waitFor(
      () =>
        expect({
          temporaryFiles: device.files.listAllFiles().filter((path) => path.startsWith('cache/')),
          pickerCopies: device.picker.listRemainingCopies(),
          skiaImageCount: makeImage.mock.results.filter(({ value }) => !value.ref.isDeleted()).length,
          nativeImageCount: device.imageCodec.openImageCount,
          wakeLockCount: device.system.wakeLockCount,
        }).toEqual({
          temporaryFiles: [],
          pickerCopies: [],
          skiaImageCount: 0,
          nativeImageCount: 0,
          wakeLockCount: 0,
        }),
      { timeout: 10_000 },
    );
  }

  return { device, expectNoLeak };
}

/** Holds every job at the moment when it has written its output, until `release` is called. */
export function holdJobs(device) {
  const { moveFile } = device.files;
  const hold = { isReached: false, release: undefined };
  const released = new Promise((resolve) => (hold.release = resolve));
  device.files.moveFile = async (sourceUri, destinationUri) => {
    if (destinationUri.includes('/jobs/')) {
      hold.isReached = true;
      await released;
    }
    return moveFile(sourceUri, destinationUri);
  };
  return hold;
}
