import type { RunEvent } from '@/domain/jobReducer';
import { AppError, throwIfAborted, toAppError } from '@/domain/errors';
import { FORMAT_TRAITS } from '@/domain/fileFormats';
import { createUniqueFileName } from '@/domain/fileNames';
import type { JobItem, Output } from '@/domain/outputs';
import { joinUri } from '@/domain/uris';

import type { AppServices } from './appServices';
import { finalizeOutput } from './finalizeOutput';
import type { JobStep, JobTask } from './jobTask';
import { getTemporaryDirectory } from './sandboxLayout';

/** How long a task that needs the foreground may continue in the background. */
export const BACKGROUND_TIMEOUT_MS = 10_000;

export interface JobRun {
  /** Resolves when the run has ended, in any way. Never rejects. */
  finished: Promise<void>;
  /** Aborts the run if it is still going, and deletes its files. */
  discard(): void;
}

interface StepEnvironment {
  services: AppServices;
  signal: AbortSignal;
  directory: string;
  /** The names of the run's earlier outputs. */
  usedNames: string[];
  reportProgress(fraction: number): void;
}

async function runStep(step: JobStep, environment: StepEnvironment): Promise<Output[]> {
  const { services, signal, directory, usedNames, reportProgress } = environment;
  const { device, imageCache } = services;
  const workDirectory = joinUri(directory, 'work');
  await device.files.createDirectory(workDirectory);

  let fileCount = 0;
  const outputFiles = await step.run({
    device,
    signal,
    imageCache,
    reportProgress,
    createFileUri: (format) => joinUri(workDirectory, `${++fileCount}.${FORMAT_TRAITS[format].extension}`),
  });

  const outputs: Output[] = [];
  for (const file of [outputFiles].flat()) {
    throwIfAborted(signal);
    const { format, details } = file;
    const name = createUniqueFileName(file.baseName, FORMAT_TRAITS[format].extension, usedNames);
    usedNames.push(name);
    const uri = joinUri(directory, name);
    await device.files.moveFile(file.uri, uri);
    const measurements = await finalizeOutput(device.files, { ...file, uri });
    const inputName = step.inputs[0]?.name ?? '';
    outputs.push({ id: device.system.createUuid(), uri, name, inputName, format, details, ...measurements });
  }
  return outputs;
}

/** Runs the steps in order. A failed step does not stop the rest; the run fails when every step has. */
async function runSteps(
  services: AppServices,
  { steps }: JobTask,
  runDirectory: string,
  signal: AbortSignal,
  onEvent: (event: RunEvent) => void,
): Promise<void> {
  const items: JobItem[] = [];
  const usedNames: string[] = [];
  for (const [index, step] of steps.entries()) {
    throwIfAborted(signal);
    const directory = joinUri(runDirectory, String(index));
    const reportProgress = (fraction: number): void =>
      onEvent({ type: 'progressed', progress: (index + fraction) / steps.length });
    const item: JobItem = { inputs: step.inputs, outputs: [], error: null };
    try {
      item.outputs = await runStep(step, { services, signal, directory, usedNames, reportProgress });
    } catch (error) {
      item.error = toAppError(error);
      if (item.error.code === 'interrupted') throw item.error;
      await services.device.files.deletePath(directory);
    }
    throwIfAborted(signal);
    items.push(item);
    onEvent({ type: 'itemFinished', item });
    reportProgress(1);
  }
  if (items.every((item) => item.error)) throw items[0]?.error;
}

/** Calls `onTimeout` once the app has stayed in the background too long. Returns a function that stops watching. */
function watchBackgroundTime({ device }: AppServices, onTimeout: () => void): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const removeListener = device.system.addForegroundListener((isForeground) => {
    clearTimeout(timer);
    if (!isForeground) timer = setTimeout(onTimeout, BACKGROUND_TIMEOUT_MS);
  });
  return () => {
    clearTimeout(timer);
    removeListener();
  };
}

/** Queues `task` behind any other full-size work. The outputs stay on disk until `discard` is called. */
export function runJob(services: AppServices, task: JobTask, onEvent: (event: RunEvent) => void): JobRun {
  const { device, jobQueue } = services;
  const controller = new AbortController();
  const directory = getTemporaryDirectory(device.files, 'jobs', device.system.createUuid());

  function interruptRun(): void {
    onEvent({ type: 'runCancelled', error: new AppError('interrupted', 'The app stayed in the background') });
    controller.abort();
  }

  const finished = jobQueue.enqueue(async () => {
    const allowScreenSleep = task.start === 'manual' ? device.system.keepScreenAwake() : null;
    const stopWatching = task.needsForeground ? watchBackgroundTime(services, interruptRun) : null;
    try {
      await runSteps(services, task, directory, controller.signal, onEvent);
      onEvent({ type: 'runFinished' });
    } catch (caughtError) {
      const error = toAppError(caughtError);
      await deleteTemporaryPath(services, directory);
      if (error.code === 'cancelled') onEvent({ type: 'runCancelled', error: null });
      else onEvent({ type: error.code === 'interrupted' ? 'runCancelled' : 'runFailed', error });
    } finally {
      allowScreenSleep?.();
      stopWatching?.();
    }
  });

  return {
    finished,
    discard() {
      controller.abort();
      void jobQueue.enqueue(() => deleteTemporaryPath(services, directory));
    },
  };
}

/** Never rejects: whatever cannot be deleted now is deleted at the next launch. */
export async function deleteTemporaryPath({ device }: AppServices, uri: string): Promise<void> {
  await device.files.deletePath(uri).catch(() => undefined);
}
