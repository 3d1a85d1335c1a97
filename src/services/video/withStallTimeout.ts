import type { ProgressListener } from '@/domain/device/video';
import { AppError, throwIfAborted } from '@/domain/errors';

/** Long enough for the encoder to start, and to finish a large file after its last frame. */
export const STALL_TIMEOUT_MS = 30_000;

/**
 * Runs a `VideoCodec` call, and aborts it with `encoder-stalled` when its progress has not risen
 * for STALL_TIMEOUT_MS, even if the call ignores the abort. `onProgress` receives only rising values.
 */
export async function withStallTimeout<Result>(
  callCodec: (onProgress: ProgressListener, signal: AbortSignal) => Promise<Result>,
  onProgress: ProgressListener,
  signal: AbortSignal,
): Promise<Result> {
  throwIfAborted(signal);
  const controller = new AbortController();
  const abortCall = (): void => controller.abort();
  let timer: ReturnType<typeof setTimeout> | undefined;
  let highestFraction = 0;
  let hasSettled = false;

  signal.addEventListener('abort', abortCall);
  try {
    return await new Promise<Result>((resolve, reject) => {
      function restartTimer(): void {
        clearTimeout(timer);
        timer = setTimeout(() => {
          const code = signal.aborted ? 'cancelled' : 'encoder-stalled';
          reject(new AppError(code, `No progress for ${STALL_TIMEOUT_MS} ms`));
          abortCall();
        }, STALL_TIMEOUT_MS);
      }

      function handleProgress(fraction: number): void {
        if (hasSettled || !(fraction > highestFraction)) return;
        highestFraction = fraction;
        restartTimer();
        onProgress(Math.min(1, fraction));
      }

      restartTimer();
      callCodec(handleProgress, controller.signal).then(resolve, reject);
    });
  } finally {
    hasSettled = true;
    clearTimeout(timer);
    signal.removeEventListener('abort', abortCall);
  }
}
