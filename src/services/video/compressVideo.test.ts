import { createFakeVideoCodec, type FakeVideoCodecOptions } from '@test/device/fakeVideoCodec';
import { createNodeFileStore } from '@test/device/nodeFileStore';
import { createVideoBytes, type VideoFixtureOptions } from '@test/support/videoFixtures';

import type { VideoInput } from '@/domain/media';
import { joinUri } from '@/domain/uris';
import type { CompressionOptions } from '@/domain/video/planCompression';

import { compressVideo } from './compressVideo';
import { STALL_TIMEOUT_MS } from './withStallTimeout';

const LIMIT = 8_000_000;
const OPTIONS: CompressionOptions = { target: { maxShortSide: 720, maxByteCount: LIMIT }, keepsAudio: true };

async function createJob(codecOptions: FakeVideoCodecOptions = {}, fixture: VideoFixtureOptions = {}) {
  const files = createNodeFileStore();
  const videoCodec = createFakeVideoCodec(files, codecOptions);
  const uri = joinUri(files.documentDirectory, 'input.mp4');
  const bytes = createVideoBytes({ durationMs: 30_000, byteCount: 12_000_000, ...fixture });
  await files.writeBytes(uri, bytes);
  const input: VideoInput = {
    ...(await videoCodec.readInfo(uri)),
    ...{ kind: 'video', format: 'mp4', id: 'input', uri, name: 'input.mp4', thumbnailUri: '', isH264: true },
    byteCount: bytes.length,
  };
  const controller = new AbortController();
  const reportProgress = jest.fn<void, [number]>();
  let fileCount = 0;

  async function compress(options = OPTIONS) {
    const context = { files, videoCodec, signal: controller.signal, reportProgress };
    const output = await compressVideo(context, input, options, () =>
      joinUri(files.cacheDirectory, `${++fileCount}.mp4`),
    );
    return {
      ...output,
      byteCount: (await files.getSize(output.uri)) ?? NaN,
      info: await videoCodec.readInfo(output.uri),
    };
  }
  const listOutputs = (): string[] => files.listAllFiles().filter((path) => path.startsWith('cache/'));
  return { files, controller, reportProgress, compress, listOutputs };
}

afterEach(() => jest.useRealTimers());

it.each([
  [[0], 1],
  [[0.17], 2],
  [[-0.12], 2],
  [[0.17, 0.3], 3],
])('fits the limit with the deviations %j in %i passes', async (sizeDeviations, passCount) => {
  const output = await (await createJob({ sizeDeviations })).compress();
  expect(output.byteCount).toBeLessThanOrEqual(LIMIT);
  expect(output.byteCount).toBeGreaterThan(LIMIT * 0.75);
  expect(output.details).toEqual({ isAlreadySmall: false, passCount });
});

it('keeps only the first pass when the later ones exceed the limit', async () => {
  const job = await createJob({ sizeDeviations: [-0.12, 0.2, 0.6] });
  await job.compress();
  expect(job.listOutputs()).toEqual(['cache/1.mp4']);
});

it('keeps a pass that fits when the pass after it fails', async () => {
  const codecOptions: FakeVideoCodecOptions = { sizeDeviations: [-0.12] };
  const job = await createJob(codecOptions);
  job.reportProgress.mockImplementation((fraction) => {
    if (fraction > 0.86) codecOptions.failureCode = 'encode-failed';
  });
  await job.compress();
  expect(job.listOutputs()).toEqual(['cache/1.mp4']);
});

it('reports progress that never falls and ends at 1', async () => {
  const job = await createJob({ sizeDeviations: [0.17, 0.3] });
  await job.compress();
  const fractions = job.reportProgress.mock.calls.flat();
  expect(fractions).toEqual([...fractions].sort((first, second) => first - second));
  expect(fractions.at(-1)).toBe(1);
});

it.each([0.3, 0.9])('leaves no file when cancelled at %d', async (cancelFraction) => {
  const job = await createJob({ sizeDeviations: [-0.12] });
  job.reportProgress.mockImplementation(
    (fraction) => void (fraction >= cancelFraction && job.controller.abort()),
  );
  await expect(job.compress()).rejects.toMatchObject({ code: 'cancelled' });
  expect(job.listOutputs()).toEqual([]);
});

it.each<[FakeVideoCodecOptions, string]>([
  [{ sizeDeviations: [0.2, 0.6, 1.5] }, 'video-over-limit'],
  [{ dropsVideoTrack: true }, 'encode-failed'],
  [{ failureCode: 'unsupported-codec' }, 'unsupported-codec'],
])('leaves no file when a codec with %j ends in %s', async (codecOptions, code) => {
  const job = await createJob(codecOptions);
  await expect(job.compress()).rejects.toMatchObject({ code });
  expect(job.listOutputs()).toEqual([]);
});

it('ends a stalled encoder and leaves no file', async () => {
  const job = await createJob({ stallAtFraction: 0.5 });
  jest.useFakeTimers();
  const outcome = job.compress().catch((error: unknown) => error);
  await jest.advanceTimersByTimeAsync(2 * STALL_TIMEOUT_MS);
  expect(await outcome).toMatchObject({ code: 'encoder-stalled' });
  expect(job.listOutputs()).toEqual([]);
});

it('refuses before encoding when the output would not fit on the disk', async () => {
  const job = await createJob();
  job.files.getFreeByteCount = async () => LIMIT / 2;
  await expect(job.compress()).rejects.toMatchObject({ code: 'not-enough-space' });
  expect(job.reportProgress).not.toHaveBeenCalled();
});

it('copies a video that is already small enough', async () => {
  const output = await (await createJob({}, { width: 640, height: 360, byteCount: 900_000 })).compress();
  expect(output).toMatchObject({ byteCount: 900_000, details: { isAlreadySmall: true, passCount: 0 } });
});

it('copies a video within the limit that re-encoding would enlarge', async () => {
  const output = await (await createJob({ sizeDeviations: [1] }, { byteCount: 900_000 })).compress();
  expect(output).toMatchObject({ byteCount: 900_000, details: { isAlreadySmall: true } });
});

it.each([
  ['re-encoded', {}],
  ['already small', { width: 640, height: 360, byteCount: 900_000 }],
])('leaves the sound out of a video that is %s', async (_, fixture) => {
  const output = await (await createJob({}, fixture)).compress({ ...OPTIONS, keepsAudio: false });
  expect(output.info.hasAudio).toBe(false);
});

it('encodes a custom bitrate in one pass', async () => {
  const job = await createJob({ sizeDeviations: [0.1] });
  const output = await job.compress({
    target: { maxShortSide: 480, videoBitrate: 1_000_000 },
    keepsAudio: true,
  });
  expect(output).toMatchObject({ info: { height: 480, videoBitrate: 1_100_000 }, details: { passCount: 1 } });
});
