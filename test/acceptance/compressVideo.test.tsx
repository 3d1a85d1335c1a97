import { createTestDevice, type TestDevice } from '@test/device/createTestDevice';
import type { FakeVideoCodecOptions } from '@test/device/fakeVideoCodec';
import { createMemoryFileHandle } from '@test/support/memoryFileHandle';
import { countRecords, openTool, pressControl, saveOutput, waitForOutput } from '@test/support/renderApp';
import { createVideoBytes } from '@test/support/videoFixtures';
import { screen, waitFor } from '@testing-library/react-native';

import { readVideoStructure } from '@/formats/video/readVideoStructure';

const clip = { name: 'IMG_3310.mp4', bytes: createVideoBytes({ durationMs: 48_000, byteCount: 60_000_000 }) };

async function startMessagingJob(codecOptions: FakeVideoCodecOptions): Promise<TestDevice> {
  const device = await createTestDevice();
  Object.assign(device.videoCodecOptions, codecOptions);
  await openTool('compress-video', [clip], device);
  await pressControl('mode-messaging');
  await pressControl('start-job');
  return device;
}

function readShownPercent(): number {
  return parseInt(screen.queryByTestId('job-progress')?.props.children ?? '');
}

it('acceptance check 5: Messaging brings a 60 MB clip under 16 MB at 720p, also after an oversized pass', async () => {
  const device = await startMessagingJob({ sizeDeviations: [0.17] });
  const { name, bytes } = await saveOutput(device);
  expect(name).toBe('IMG_3310-compressed.mp4');
  expect(bytes.length).toBeLessThanOrEqual(16_000_000);
  expect(readVideoStructure(createMemoryFileHandle(bytes))).toMatchObject({ height: 720, hasAudio: true });
});

it('acceptance check 5: the progress only rises, and reaches 100%', async () => {
  const device = await startMessagingJob({ tickIntervalMs: 50 });
  const shownPercents: number[] = [];
  // The job moves its output after the last pass. Holding the move keeps the final percentage on screen.
  const { moveFile } = device.files;
  const fullProgress = waitFor(
    () => {
      shownPercents.push(readShownPercent() || 0);
      expect(shownPercents.at(-1)).toBe(100);
    },
    { interval: 10 },
  );
  device.files.moveFile = (...uris) => fullProgress.then(() => moveFile(...uris));
  await fullProgress;
  await waitForOutput();
  expect(new Set(shownPercents).size).toBeGreaterThan(2);
  expect(shownPercents).toEqual([...shownPercents].sort((first, second) => first - second));
});

it('acceptance check 5: Cancel at about 30% leaves no output and no record', async () => {
  const device = await startMessagingJob({ stallAtFraction: 0.4 });
  await waitFor(() => expect(readShownPercent()).toBeGreaterThanOrEqual(30));
  const listJobFiles = (): string[] =>
    device.files.listAllFiles().filter((path) => !path.includes('/inputs/'));
  expect(listJobFiles()).toHaveLength(1);

  await pressControl('cancel-job');
  await pressControl('confirm-cancel');

  await screen.findByTestId('job-cancelled');
  await waitFor(() => expect(listJobFiles()).toEqual([]));
  expect(await countRecords(device)).toBe(0);
});
