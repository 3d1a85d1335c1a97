import { useCallback, useRef, useState } from 'react';

import { useStoredValue } from '@/hooks/useStoredValue';
import type { AsyncResult } from '@/hooks/useAsyncResult';
import { useServices } from '@/providers/ServicesProvider';
import type { OutputRecord } from '@/stores/outputRepository';
import type { StoredRow } from '@/stores/table';

const PAGE_SIZE = 50;

type OutputRows = StoredRow<OutputRecord>[];

/** Loads the newest records a page at a time. A write reloads those already listed, so the scroll position holds. */
export function useOutputRows(): AsyncResult<OutputRows> & { loadNextPage(): void } {
  const { outputRepository } = useServices();
  const [rowLimit, setRowLimit] = useState(PAGE_SIZE);
  const cacheRef = useRef<{ revision: number; rows: OutputRows } | null>(null);

  const loadRows = useCallback(async () => {
    const revision = outputRepository.revision.getState();
    const cachedRows = cacheRef.current?.revision === revision ? cacheRef.current.rows : [];
    const newRows = await outputRepository.listRecords(rowLimit - cachedRows.length, cachedRows.length);
    const rows = [...cachedRows, ...newRows];
    cacheRef.current = { revision, rows };
    return rows;
  }, [outputRepository, rowLimit]);

  const result = useStoredValue(outputRepository, loadRows);

  function loadNextPage(): void {
    if (result.value?.length === rowLimit) setRowLimit(rowLimit + PAGE_SIZE);
  }

  return { ...result, loadNextPage };
}
