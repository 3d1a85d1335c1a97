import type { ProgressListener } from '@/domain/device/video';

import { STALL_TIMEOUT_MS, withStallTimeout } from './withStallTimeout';

/** Starts a call that never settles by itself. */
function startCall() {
  const controller = new AbortController();
  const callCodec = jest.fn(
    (_onProgress: ProgressListener, _signal: AbortSignal) => new Promise<void>(() => undefined),
  );
  const onProgress = jest.fn();
  const outcome = withStallTimeout(callCodec, onProgress, controller.signal).catch((error: unknown) => error);
  const [emitProgress, callSignal] = callCodec.mock.lastCall!;
  return { controller, onProgress, outcome, emitProgress, callSignal };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('aborts a call whose progress repeats one value', async () => {
  const { outcome, emitProgress, callSignal } = startCall();
  emitProgress(0.4);
  jest.advanceTimersByTime(STALL_TIMEOUT_MS - 1);
  emitProgress(0.4);
  jest.advanceTimersByTime(1);

  expect(await outcome).toMatchObject({ code: 'encoder-stalled' });
  expect(callSignal.aborted).toBe(true);
});

it('lets a slow call run while its progress rises', () => {
  const { emitProgress, callSignal } = startCall();
  for (const fraction of [0.1, 0.2, 0.3]) {
    jest.advanceTimersByTime(STALL_TIMEOUT_MS - 1);
    emitProgress(fraction);
  }
  expect(callSignal.aborted).toBe(false);
});

it('forwards only rising progress', () => {
  const { emitProgress, onProgress } = startCall();
  [0.2, 0.1, NaN, 0.5, 1.2].forEach(emitProgress);
  expect(onProgress.mock.calls.flat()).toEqual([0.2, 0.5, 1]);
});

it('reports a cancelled call that never settles as cancelled', async () => {
  const { controller, outcome, callSignal } = startCall();
  controller.abort();
  expect(callSignal.aborted).toBe(true);
  jest.advanceTimersByTime(STALL_TIMEOUT_MS);
  expect(await outcome).toMatchObject({ code: 'cancelled' });
});
