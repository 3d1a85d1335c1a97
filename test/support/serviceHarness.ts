import { readFileSync } from 'node:fs';

import { createTestDevice, type TestDevice } from '@test/device/createTestDevice';
import { writeExternalFiles, type NamedBytes } from '@test/device/fakeExchange';
import { toPath } from '@test/device/nodeFileStore';

import type { InputKind } from '@/domain/inputRules';
import { IDLE_JOB_STATE, reduceJob, type JobState } from '@/domain/jobReducer';
import type { ImageInput, MediaInput } from '@/domain/media';
import type { Output } from '@/domain/outputs';
import { createAppServices, startAppServices, type AppServices } from '@/services/appServices';
import { importMedia } from '@/services/importMedia';
import type { JobStep, JobTask } from '@/services/jobTask';
import { runJob } from '@/services/runJob';
import { getTemporaryDirectory } from '@/services/sandboxLayout';

export interface ServiceHarness {
  device: TestDevice;
  services: AppServices;
  importFiles(files: NamedBytes[], kind?: InputKind): Promise<MediaInput[]>;
  importImage(bytes: Uint8Array, name?: string): Promise<ImageInput>;
  /** Returns the state in which the run ended. */
  runTask(task: JobTask): Promise<JobState>;
  /** Runs one step through the whole job path, and returns its first output. Throws the step's error. */
  runStep<Details>(run: JobStep<Details>['run']): Promise<Output<Details> & { bytes: Uint8Array }>;
}

/** The app's services without its screens. */
export async function createServiceHarness(existingDevice?: TestDevice): Promise<ServiceHarness> {
  const device = existingDevice ?? (await createTestDevice());
  const services = createAppServices(device);
  await startAppServices(services);
  await services.jobQueue.enqueue(async () => undefined);

  async function importFiles(files: NamedBytes[], kind: InputKind = 'any'): Promise<MediaInput[]> {
    const directory = getTemporaryDirectory(device.files, 'inputs');
    const request = { kind, directory, signal: new AbortController().signal };
    return (await importMedia(device, writeExternalFiles(files), request)).inputs;
  }

  async function runTask(task: JobTask): Promise<JobState> {
    const runId = 'run';
    let state = reduceJob(reduceJob(IDLE_JOB_STATE, { type: 'inputLoaded', inputs: [] }), {
      type: 'runStarted',
      runId,
    });
    await runJob(services, task, (event) => (state = reduceJob(state, { ...event, runId }))).finished;
    return state;
  }

  return {
    device,
    services,
    importFiles,
    runTask,
    importImage: async (bytes, name = 'photo') =>
      (await importFiles([{ name, bytes }], 'image'))[0] as ImageInput,
    async runStep<Details>(run: JobStep<Details>['run']) {
      const { items, error } = await runTask({ start: 'auto', steps: [{ inputs: [], run }] });
      const output = items[0]?.outputs[0] as Output<Details> | undefined;
      if (!output) throw error;
      return { ...output, bytes: new Uint8Array(readFileSync(toPath(output.uri))) };
    },
  };
}
