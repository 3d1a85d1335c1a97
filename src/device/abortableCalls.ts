import { AppError, throwIfAborted } from '@/domain/errors';

/**
 * Starts `call`, and rejects with `cancelled` once `signal` has been aborted for `timeoutMs`. A
 * native call that is still running then finishes unobserved.
 */
export async function runAbortable<Result>(
  call: () => Promise<Result>,
  signal: AbortSignal,
  timeoutMs = 0,
): Promise<Result> {
  throwIfAborted(signal);
  let timer: ReturnType<typeof setTimeout> | undefined;
  let startTimer = (): void => {};
  const cancellation = new Promise<never>((_resolve, reject) => {
    startTimer = () => {
      timer = setTimeout(() => reject(new AppError('cancelled', 'The signal was aborted')), timeoutMs);
    };
  });
  signal.addEventListener('abort', startTimer);
  try {
    return await Promise.race([call(), cancellation]);
  } finally {
    signal.removeEventListener('abort', startTimer);
    clearTimeout(timer);
  }
}
