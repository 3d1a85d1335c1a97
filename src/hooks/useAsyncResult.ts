import { useEffect, useState } from 'react';

import { toAppError, type AppError } from '@/domain/errors';

type AsyncTask<Value> = (signal: AbortSignal) => Promise<Value>;

export interface AsyncResult<Value> {
  /** The latest value. While `isLoading`, it is that of the previous task. */
  value: Value | null;
  error: AppError | null;
  isLoading: boolean;
}

/**
 * Runs `task` whenever its identity changes, so memoize it; null runs nothing. A superseded task is
 * aborted, and a value that it still returns goes to `releaseValue`.
 */
export function useAsyncResult<Value>(
  task: AsyncTask<Value> | null,
  releaseValue?: (value: Value) => void,
): AsyncResult<Value> {
  const [settled, setSettled] = useState<{
    task: AsyncTask<Value>;
    value: Value | null;
    error: AppError | null;
  }>();

  useEffect(() => {
    if (!task) return undefined;
    const controller = new AbortController();
    task(controller.signal).then(
      (value) =>
        controller.signal.aborted ? releaseValue?.(value) : setSettled({ task, value, error: null }),
      (error: unknown) =>
        controller.signal.aborted || setSettled({ task, value: null, error: toAppError(error) }),
    );
    return () => controller.abort();
  }, [task, releaseValue]);

  const isSettled = settled?.task === task;
  return {
    value: settled?.value ?? null,
    error: isSettled ? settled.error : null,
    isLoading: task !== null && !isSettled,
  };
}
