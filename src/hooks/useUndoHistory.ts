import { useCallback, useState } from 'react';

const MAX_UNDO_COUNT = 100;

/** Changes with the same `mergeKey` that follow each other within this time are one undo step. */
const MERGE_WINDOW_MS = 800;

interface History<Value> {
  past: Value[];
  value: Value;
  future: Value[];
  lastChange: { mergeKey?: string; timeMs: number } | null;
}

export interface UndoHistory<Value> {
  value: Value;
  /** Pass a `mergeKey` for continuous changes, such as a slider drag or typing. */
  update(getNextValue: (value: Value) => Value, mergeKey?: string): void;
  undo(): void;
  redo(): void;
  canUndo: boolean;
  canRedo: boolean;
}

export function useUndoHistory<Value>(initialValue: Value | (() => Value)): UndoHistory<Value> {
  const [firstValue] = useState(initialValue);
  const [history, setHistory] = useState<History<Value>>({
    past: [],
    value: firstValue,
    future: [],
    lastChange: null,
  });

  const update = useCallback((getNextValue: (value: Value) => Value, mergeKey?: string) => {
    const timeMs = Date.now();
    setHistory(({ past, value, lastChange }) => {
      const isMerged =
        mergeKey !== undefined &&
        lastChange?.mergeKey === mergeKey &&
        timeMs - lastChange.timeMs < MERGE_WINDOW_MS;
      const nextPast = isMerged ? past : [...past, value].slice(-MAX_UNDO_COUNT);
      return { past: nextPast, value: getNextValue(value), future: [], lastChange: { mergeKey, timeMs } };
    });
  }, []);

  function undo(): void {
    setHistory((current) => {
      const value = current.past.at(-1);
      if (value === undefined) return current;
      return {
        past: current.past.slice(0, -1),
        value,
        future: [current.value, ...current.future],
        lastChange: null,
      };
    });
  }

  function redo(): void {
    setHistory((current) => {
      const [value, ...future] = current.future;
      if (value === undefined) return current;
      return { past: [...current.past, current.value], value, future, lastChange: null };
    });
  }

  return {
    value: history.value,
    update,
    undo,
    redo,
    canUndo: history.past.length > 0,
    canRedo: history.future.length > 0,
  };
}
