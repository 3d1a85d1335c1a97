import type { Device } from '@/domain/device/Device';
import type { FileFormat } from '@/domain/fileFormats';
import type { MediaInput } from '@/domain/media';
import type { OutputFile } from '@/domain/outputs';

import type { ImageCache } from './imageCache';

export interface JobContext {
  device: Device;
  signal: AbortSignal;
  imageCache: ImageCache;
  /** Returns a new URI in the step's temporary directory, which the job deletes. */
  createFileUri(format: FileFormat): string;
  /** Takes the fraction of this step that is done, from 0 to 1. */
  reportProgress(fraction: number): void;
}

export interface JobStep<Details = unknown> {
  /** What the step reads. Their total size is the "before" of the output summary. */
  inputs: MediaInput[];
  /** Writes its files under URIs from `createFileUri`; an output is never the input file itself. */
  run(context: JobContext): Promise<OutputFile<Details> | OutputFile<Details>[]>;
}

export interface JobTask<Details = unknown> {
  steps: JobStep<Details>[];
  /** `auto` runs 300 ms after the last change. `manual` waits for the start button and keeps the screen on. */
  start: 'auto' | 'manual';
  /** The task uses a video encoder, which the system takes away in the background. */
  needsForeground?: boolean;
  /** The task reads every frame of an animated input. Otherwise the screen says that only the first is used. */
  usesAllFrames?: boolean;
  /** The output is a new picture, so comparing its size with the inputs' would mean nothing. */
  hidesSizeChange?: boolean;
}

/** One step for each input. A single input runs by itself; a batch waits for the start button. */
export function createBatchTask<Input extends MediaInput, Details>(
  inputs: Input[],
  processInput: (context: JobContext, input: Input, index: number) => ReturnType<JobStep<Details>['run']>,
): JobTask<Details> {
  return {
    start: inputs.length > 1 ? 'manual' : 'auto',
    steps: inputs.map((input, index) => ({
      inputs: [input],
      run: (context) => processInput(context, input, index),
    })),
  };
}
