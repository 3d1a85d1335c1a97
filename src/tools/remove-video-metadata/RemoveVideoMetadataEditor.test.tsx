import { createTestDevice } from '@test/device/createTestDevice';
import { createMemoryFileHandle } from '@test/support/memoryFileHandle';
import { buildSmallMp4, createVideoTrack } from '@test/support/mp4Builder';
import { openTool, pressControl, saveOutput } from '@test/support/renderApp';
import { createVideoBytes } from '@test/support/videoFixtures';
import { screen } from '@testing-library/react-native';

import { stripVideoMetadata } from '@/formats/video/stripVideoMetadata';

const locatedClip = { name: 'clip.mp4', bytes: createVideoBytes({ hasGps: true }) };

it('lists the coordinates that it found', async () => {
  await openTool('remove-video-metadata', [locatedClip]);
  expect(await screen.findByTestId('tag-group-location')).toHaveTextContent(/48\.8584° N, 2\.2945° E/);
});

it('saves a copy of the same length without the coordinates', async () => {
  const device = await openTool('remove-video-metadata', [locatedClip]);
  const { bytes } = await saveOutput(device);
  expect(Buffer.from(locatedClip.bytes).includes('48.8584')).toBe(true);
  expect(Buffer.from(bytes).includes('48.8584')).toBe(false);
  expect(bytes).toHaveLength(locatedClip.bytes.length);
});

it('does not call the original free of a location when the picker may have hidden it', async () => {
  const device = await createTestDevice();
  device.picker.redactsLocation = true;
  await openTool('remove-video-metadata', [{ name: 'clip.mp4', bytes: createVideoBytes() }], device);
  expect(await screen.findByTestId('location-redacted')).toBeOnTheScreen();
});

it('never claims on Android that a video without tags has no location', async () => {
  const handle = createMemoryFileHandle(buildSmallMp4());
  stripVideoMetadata(handle);
  const device = await createTestDevice();
  device.picker.redactsLocation = true;
  await openTool(
    'remove-video-metadata',
    [{ name: 'a.mp4', bytes: handle.read(0, handle.getSize()) }],
    device,
  );
  await screen.findByTestId('nothing-found');
  expect(screen.queryByText(/no location/i)).toBeNull();
});

it('transcodes a video with a GPS telemetry track', async () => {
  const telemetryTrack = { handlerType: 'meta', format: 'gpmd', byteCount: 500, fillByte: 0xe3 };
  const bytes = buildSmallMp4({ tracks: [createVideoTrack(60_000), telemetryTrack] });
  const device = await openTool('remove-video-metadata', [{ name: 'ride.mp4', bytes }]);
  const transcode = jest.spyOn(device.videoCodec, 'transcode');
  await pressControl('start-job');
  expect(Buffer.from((await saveOutput(device)).bytes).includes('gpmd')).toBe(false);
  expect(transcode).toHaveBeenCalledTimes(1);
});
