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
 * aborted. A value that is never rendered goes to `releaseValue`, whose identity must not change.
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
  const [uncommittedValues] = useState(() => new Set<Value>());

  // React drops a state update when the same batch unmounts the component, so the caller never sees its value.
  useEffect(() => {
    if (settled?.value) uncommittedValues.delete(settled.value);
  }, [settled, uncommittedValues]);
  useEffect(
    () => () => uncommittedValues.forEach((value) => releaseValue?.(value)),
    [uncommittedValues, releaseValue],
  );

  useEffect(() => {
    if (!task) return undefined;
    const controller = new AbortController();
    task(controller.signal).then(
      (value) => {
        if (controller.signal.aborted) return releaseValue?.(value);
        if (releaseValue) uncommittedValues.add(value);
        setSettled({ task, value, error: null });
      },
      (error: unknown) =>
        controller.signal.aborted || setSettled({ task, value: null, error: toAppError(error) }),
    );
    return () => controller.abort();
  }, [task, releaseValue, uncommittedValues]);

  const isSettled = settled?.task === task;
  return {
    value: settled?.value ?? null,
    error: isSettled ? settled.error : null,
    isLoading: task !== null && !isSettled,
  };
}
