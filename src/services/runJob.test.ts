import { createPhotoBytes } from '@test/support/imageFixtures';
import { createServiceHarness } from '@test/support/serviceHarness';

import { AppError } from '@/domain/errors';

import { encodeImage } from './encodeImage';
import { createBatchTask } from './jobTask';
import { BACKGROUND_TIMEOUT_MS, runJob } from './runJob';

const SIZE = { width: 64, height: 48 };
const createJpeg = () => createPhotoBytes({ ...SIZE, format: 'jpeg' });
const listJobFiles = (device) => device.files.listAllFiles().filter((path) => path.includes('/jobs/'));
const waitForAbort = (signal) =>
  new Promise((_resolve, reject) =>
    signal.addEventListener('abort', () => reject(new AppError('cancelled', ''))),
  );

function createWriter(bytes, overrides = {}) {
  return async (context) => {
    const uri = context.createFileUri('jpeg');
    await context.device.files.writeBytes(uri, bytes);
    return { uri, format: 'jpeg', baseName: 'a', size: SIZE, ...overrides };
  };
}

describe.each([
  ['is empty', async () => createWriter(new Uint8Array())],
  ['is truncated', async () => createWriter((await createJpeg()).subarray(0, -100))],
  ['has another format', async () => createWriter(await createPhotoBytes({ ...SIZE, format: 'png' }))],
  ['has other dimensions', async () => createWriter(await createJpeg(), { size: { width: 48, height: 64 } })],
  ['exceeds its size limit', async () => createWriter(await createJpeg(), { maxByteCount: 100 })],
])('an output that %s', (_description, createRun) => {
  it('fails the job and leaves no file', async () => {
    const { runStep, device } = await createServiceHarness();
    await expect(runStep(await createRun())).rejects.toMatchObject({ code: 'encode-failed' });
    expect(listJobFiles(device)).toEqual([]);
  });
});

it('blames the disk for a truncated output when no space is left', async () => {
  const { runStep, device } = await createServiceHarness();
  device.files.getFreeByteCount = async () => 0;
  await expect(runStep(createWriter((await createJpeg()).subarray(0, -100)))).rejects.toMatchObject({
    code: 'not-enough-space',
  });
});

it('continues a batch after a failed item', async () => {
  const { runTask } = await createServiceHarness();
  const runs = [createWriter(new Uint8Array()), createWriter(await createJpeg())];
  const state = await runTask({ start: 'manual', steps: runs.map((run) => ({ inputs: [], run })) });
  expect(state).toMatchObject({
    status: 'done',
    items: [{ error: { code: 'encode-failed' } }, { error: null }],
  });
});

it('holds one decoded image at a time in a batch', async () => {
  const { runTask, importFiles, device } = await createServiceHarness();
  const inputs = await importFiles(Array(3).fill({ name: 'a', bytes: await createJpeg() }));
  const openCounts = [];
  await runTask(
    createBatchTask(inputs, async (context, input) => {
      const file = await encodeImage(context, input, { format: 'jpeg', quality: 80 });
      openCounts.push(device.imageCodec.openImageCount);
      return { ...file, baseName: 'a' };
    }),
  );
  expect(openCounts).toEqual([1, 1, 1]);
});

it('deletes the partial file when the run is discarded', async () => {
  const { services, device } = await createServiceHarness();
  const bytes = await createJpeg();
  const run = async (context) => {
    await createWriter(bytes)(context);
    setTimeout(() => jobRun.discard());
    return waitForAbort(context.signal);
  };
  const jobRun = runJob(services, { start: 'auto', steps: [{ inputs: [], run }] }, () => undefined);
  await jobRun.finished;
  expect(listJobFiles(device)).toEqual([]);
});

it('keeps the screen awake for exactly the duration of a manual task', async () => {
  const { runTask, device } = await createServiceHarness();
  const bytes = await createJpeg();
  let countWhileRunning;
  const run = (context) => {
    countWhileRunning = device.system.wakeLockCount;
    return createWriter(bytes)(context);
  };
  await runTask({ start: 'manual', steps: [{ inputs: [], run }] });
  expect([countWhileRunning, device.system.wakeLockCount]).toEqual([1, 0]);
});

describe('a task that needs the foreground', () => {
  afterEach(() => jest.useRealTimers());

  async function runInBackground(backgroundMs) {
    const { runTask, device } = await createServiceHarness();
    const bytes = await createJpeg();
    const run = (context) => {
      jest.useFakeTimers();
      device.system.setForeground(false);
      jest.advanceTimersByTime(backgroundMs);
      device.system.setForeground(true);
      jest.runAllTimers();
      jest.useRealTimers();
      return createWriter(bytes)(context);
    };
    return runTask({ start: 'manual', needsForeground: true, steps: [{ inputs: [], run }] });
  }

  it('survives a brief time in the background', async () => {
    expect((await runInBackground(BACKGROUND_TIMEOUT_MS - 1)).status).toBe('done');
  });

  it('is cancelled with a notice after a longer time there', async () => {
    expect(await runInBackground(BACKGROUND_TIMEOUT_MS)).toMatchObject({
      status: 'cancelled',
      error: { code: 'interrupted' },
    });
  });
});
