import { throwIfAborted } from '@/domain/errors';
import { yieldToEventLoop } from '@/domain/eventLoop';

/** Long enough that the wait for a timer, up to one display frame, does not dominate. */
const SLICE_DURATION_MS = 30;

/** Called between short steps of a long computation. Throws `cancelled` once the signal is aborted. */
export type YieldIfDue = () => Promise<void>;

/** Returns a function that yields to the event loop whenever the current time slice is used up. */
export function createTimeSlicer(signal: AbortSignal): YieldIfDue {
  let sliceStartMs = performance.now();
  return async () => {
    if (performance.now() - sliceStartMs >= SLICE_DURATION_MS) {
      await yieldToEventLoop();
      sliceStartMs = performance.now();
    }
    throwIfAborted(signal);
  };
}
