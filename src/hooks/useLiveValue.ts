import { useEffect } from 'react';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';

/**
 * A UI-thread copy of the memoized `value`. A gesture edits the copy and commits it to React at its end,
 * so the canvas never shows the old state in between.
 */
export function useLiveValue<Value>(value: Value): SharedValue<Value> {
  const liveValue = useSharedValue(value);
  useEffect(() => liveValue.set(value), [liveValue, value]);
  return liveValue;
}
