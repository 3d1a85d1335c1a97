import { useCallback, useEffect, useMemo, useRef, useState } from 'react';

import type { AppError } from '@/domain/errors';
import { reduceJob, type JobStatus } from '@/domain/jobReducer';
import type { JobItem, Output } from '@/domain/outputs';
import { useServices } from '@/providers/ServicesProvider';
import { useToolSession } from '@/providers/ToolSession';
import type { JobTask } from '@/services/jobTask';
import { runJob, type JobRun } from '@/services/runJob';

const JOB_DEBOUNCE_MS = 300;

export interface Job<Details = unknown> {
  task: JobTask<Details> | null;
  status: JobStatus;
  progress: number;
  /** The finished steps of the current run. */
  items: JobItem<Details>[];
  /** The last complete result, to show dimmed. Its files may be gone. */
  previousItems: JobItem<Details>[];
  /** What can be exported: empty unless `status` is `done`. */
  outputs: Output<Details>[];
  error: AppError | null;
  start(): void;
  cancel(): void;
}

/**
 * Runs the memoized `task`; pass null while the options are invalid. A new task identity cancels the
 * current run and deletes its files, and so does leaving the screen.
 */
export function useJob<Details>(task: JobTask<Details> | null): Job<Details> {
  const services = useServices();
  const { jobState, dispatch } = useToolSession();
  const runRef = useRef<JobRun | null>(null);
  const [startedTask, setStartedTask] = useState<JobTask<Details> | null>(null);

  const start = useCallback(() => {
    if (!task) return;
    runRef.current?.discard();
    const runId = services.device.system.createUuid();
    setStartedTask(task);
    dispatch({ type: 'runStarted', runId });
    runRef.current = runJob(services, task, (event) => dispatch({ ...event, runId }));
  }, [services, dispatch, task]);

  useEffect(() => {
    const delayMs = runRef.current ? JOB_DEBOUNCE_MS : 0;
    const timer = task?.start === 'auto' ? setTimeout(start, delayMs) : undefined;
    return () => {
      clearTimeout(timer);
      runRef.current?.discard();
      dispatch({ type: 'optionsChanged' });
    };
  }, [dispatch, task, start]);

  // The effect above runs after the render; until then the stored result must not count as current.
  const state = startedTask === task ? jobState : reduceJob(jobState, { type: 'optionsChanged' });
  const { status, progress, error, runId } = state;
  const items = state.items as JobItem<Details>[];
  const outputs = useMemo(
    () => (status === 'done' ? items.flatMap((item) => item.outputs) : []),
    [status, items],
  );

  function cancel(): void {
    if (status !== 'processing' || !runId) return;
    runRef.current?.discard();
    dispatch({ type: 'runCancelled', runId, error: null });
  }

  return {
    task,
    status,
    progress,
    items,
    previousItems: state.previousItems as JobItem<Details>[],
    outputs,
    error,
    start,
    cancel,
  };
}
