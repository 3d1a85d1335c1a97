import { useCallback } from 'react';
import { useStore, type StoreApi } from 'zustand';

import { useAsyncResult, type AsyncResult } from './useAsyncResult';

/** Runs the memoized `query`, and runs it again after each write to the repository. */
export function useStoredValue<Value>(
  repository: { revision: StoreApi<number> },
  query: () => Promise<Value>,
): AsyncResult<Value> {
  const revision = useStore(repository.revision);
  // eslint-disable-next-line react-hooks/exhaustive-deps -- a new revision must produce a new task
  return useAsyncResult(useCallback(() => query(), [query, revision]));
}
