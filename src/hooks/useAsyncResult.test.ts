import { act, renderHook } from '@testing-library/react-native';

import { useAsyncResult } from './useAsyncResult';

function renderPendingTask() {
  const releaseValue = jest.fn();
  let resolveTask = (_value: string): void => undefined;
  const promise = new Promise<string>((resolve) => (resolveTask = resolve));
  const task = () => promise;
  const { unmount } = renderHook(() => useAsyncResult(task, releaseValue));
  return { releaseValue, resolveTask, promise, unmount };
}

it('releases a value that arrives in the batch that unmounts the component', async () => {
  const { releaseValue, resolveTask, promise, unmount } = renderPendingTask();
  await act(async () => {
    resolveTask('image');
    await promise;
    unmount();
  });
  expect(releaseValue.mock.calls).toEqual([['image']]);
});

it('leaves a rendered value to the caller', async () => {
  const { releaseValue, resolveTask, unmount } = renderPendingTask();
  await act(async () => resolveTask('image'));
  unmount();
  expect(releaseValue).not.toHaveBeenCalled();
});
