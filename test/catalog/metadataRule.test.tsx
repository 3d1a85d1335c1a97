import { createTestDevice } from '@test/device/createTestDevice';
import { findText } from '@test/support/containerFixtures';
import { createPhotoBytes } from '@test/support/imageFixtures';
import { saveOutputs } from '@test/support/renderApp';

import { copyExif } from '@/formats/copyExif';
import { detectFormat } from '@/formats/detectFormat';

import { exportingTools, openCatalogTool, runUntil } from './toolCases';

/** The camera name that shares an EXIF block with the position, the XMP packet, and a video's coordinates. */
const METADATA_MARKERS = ['Camera One', 'xmpmeta', '+48.8584'];

/** Returns a device on which every encoder copies a location into its output. */
async function createLeakingDevice() {
  const device = await createTestDevice();
  const { files, imageCodec, renderExecutor } = device;
  const taggedPhoto = await createPhotoBytes({ width: 8, height: 8, format: 'jpeg', hasGps: true });
  const addLocation = (bytes) =>
    ['jpeg', 'png', 'webp'].includes(detectFormat(bytes)) ? copyExif(taggedPhoto, bytes) : bytes;

  const { run } = renderExecutor;
  renderExecutor.run = async (...runArguments) => {
    const result = await run(...runArguments);
    return ArrayBuffer.isView(result) ? addLocation(result) : result;
  };

  const { openImage } = imageCodec;
  imageCodec.openImage = async (...openArguments) => {
    const image = await openImage(...openArguments);
    async function encode(request, signal) {
      await image.encode(request, signal);
      await files.writeBytes(request.outputUri, addLocation(await files.readBytes(request.outputUri)));
    }
    return { ...image, encode };
  };

  device.videoCodecOptions.copiesLocation = true;
  return { device, addLocation };
}

it('the leaking encoder writes a marker that the check finds', async () => {
  const { addLocation } = await createLeakingDevice();
  const bytes = addLocation(await createPhotoBytes({ width: 8, height: 8, format: 'png' }));
  expect(findText(bytes, 'Camera One')).toBeGreaterThan(0);
});

it.each(exportingTools)('$id exports no location, even when its encoder copies one', async (tool) => {
  const { device } = await createLeakingDevice();
  await openCatalogTool(tool, device);
  await runUntil(['save-to-files']);
  for (const { bytes } of await saveOutputs(device)) {
    expect(METADATA_MARKERS.filter((marker) => findText(bytes, marker) >= 0)).toEqual([]);
  }
});
