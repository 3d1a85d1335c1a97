import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';

import { useDevice } from '@/providers/ServicesProvider';

import { getDayStart } from './groupByDay';

/** Returns the start of the local day. A tab stays mounted for days, so each return to it reads the clock again. */
export function useToday(): number {
  const { system } = useDevice();
  const [todayStartMs, setTodayStartMs] = useState(() => getDayStart(Date.now()));
  useFocusEffect(
    useCallback(() => {
      const refreshToday = (): void => setTodayStartMs(getDayStart(Date.now()));
      refreshToday();
      return system.addForegroundListener(refreshToday);
    }, [system]),
  );
  return todayStartMs;
}
