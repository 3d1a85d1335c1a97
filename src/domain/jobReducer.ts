import type { AppError } from './errors';
import type { MediaInput } from './media';
import type { JobItem } from './outputs';

export type JobStatus = 'idle' | 'picking' | 'ready' | 'processing' | 'done' | 'failed' | 'cancelled';

export interface JobState {
  status: JobStatus;
  inputs: MediaInput[];
  runId: string | null;
  /** 0 to 1. It never decreases within a run. */
  progress: number;
  /** The finished steps of the current run. */
  items: JobItem[];
  /** The last complete result, which stays visible while the next one is computed. Its files may be gone. */
  previousItems: JobItem[];
  error: AppError | null;
}

export type RunEvent =
  | { type: 'progressed'; progress: number }
  | { type: 'itemFinished'; item: JobItem }
  | { type: 'runFinished' }
  | { type: 'runFailed'; error: AppError }
  | { type: 'runCancelled'; error: AppError | null };

export type JobEvent =
  | { type: 'pickStarted' }
  | { type: 'inputCleared'; error: AppError | null }
  | { type: 'inputLoaded'; inputs: MediaInput[] }
  | { type: 'optionsChanged' }
  | { type: 'runStarted'; runId: string }
  | (RunEvent & { runId: string });

export const IDLE_JOB_STATE: JobState = {
  status: 'idle',
  inputs: [],
  runId: null,
  progress: 0,
  items: [],
  previousItems: [],
  error: null,
};

function resetRun(state: JobState): JobState {
  const previousItems = state.status === 'done' ? state.items : state.previousItems;
  return { ...IDLE_JOB_STATE, status: 'ready', inputs: state.inputs, previousItems };
}

function reduceRunEvent(state: JobState, event: RunEvent): JobState {
  switch (event.type) {
    case 'progressed':
      return { ...state, progress: Math.max(state.progress, Math.min(1, event.progress)) };
    case 'itemFinished':
      return { ...state, items: [...state.items, event.item] };
    case 'runFinished':
      return { ...state, status: 'done', progress: 1 };
    case 'runFailed':
      return { ...state, status: 'failed', previousItems: [], error: event.error };
    case 'runCancelled':
      return { ...state, status: 'cancelled', items: [], previousItems: [], error: event.error };
  }
}

export function reduceJob(state: JobState, event: JobEvent): JobState {
  const hasInput = state.status !== 'idle' && state.status !== 'picking';
  switch (event.type) {
    case 'pickStarted':
      return { ...IDLE_JOB_STATE, status: 'picking' };
    case 'inputCleared':
      return { ...IDLE_JOB_STATE, error: event.error };
    case 'inputLoaded':
      return { ...IDLE_JOB_STATE, status: 'ready', inputs: event.inputs };
    case 'optionsChanged':
      return hasInput && state.status !== 'ready' ? resetRun(state) : state;
    case 'runStarted':
      return hasInput ? { ...resetRun(state), status: 'processing', runId: event.runId } : state;
    default:
      // A superseded run may still report; its events are ignored.
      return state.status === 'processing' && event.runId === state.runId
        ? reduceRunEvent(state, event)
        : state;
  }
}
