import { AppError } from './errors';
import { IDLE_JOB_STATE, reduceJob } from './jobReducer';

const item = { inputs: [], outputs: [], error: null };
const reduceAll = (...events) => events.reduce(reduceJob, IDLE_JOB_STATE);
const loaded = [{ type: 'pickStarted' }, { type: 'inputLoaded', inputs: [] }];
const started = [...loaded, { type: 'runStarted', runId: 'a' }];
const finished = [
  ...started,
  { type: 'itemFinished', runId: 'a', item },
  { type: 'runFinished', runId: 'a' },
];

it.each([
  ['picking', [{ type: 'pickStarted' }]],
  ['idle', [{ type: 'pickStarted' }, { type: 'inputCleared', error: null }]],
  ['ready', loaded],
  ['processing', started],
  ['done', finished],
  ['failed', [...started, { type: 'runFailed', runId: 'a', error: new AppError('encode-failed', '') }]],
  ['cancelled', [...started, { type: 'runCancelled', runId: 'a', error: null }]],
])('reaches the state %s', (expectedStatus, events) => {
  expect(reduceAll(...events).status).toBe(expectedStatus);
});

it('returns from done to ready when a control is edited, and keeps the result as the previous one', () => {
  expect(reduceAll(...finished, { type: 'optionsChanged' })).toMatchObject({
    status: 'ready',
    items: [],
    previousItems: [item],
  });
});

it('ignores the events of a superseded run', () => {
  const state = reduceAll(
    ...started,
    { type: 'runStarted', runId: 'b' },
    { type: 'runFinished', runId: 'a' },
  );
  expect(state.status).toBe('processing');
});

it('ignores a result that arrives after the run was cancelled', () => {
  const state = reduceAll(
    ...started,
    { type: 'runCancelled', runId: 'a', error: null },
    { type: 'runFinished', runId: 'a' },
  );
  expect(state.status).toBe('cancelled');
});

it('never moves the progress backward', () => {
  const events = [0.6, 0.2].map((progress) => ({ type: 'progressed', runId: 'a', progress }));
  expect(reduceAll(...started, ...events).progress).toBe(0.6);
});

it('ends the progress at 1', () => {
  expect(reduceAll(...finished).progress).toBe(1);
});
