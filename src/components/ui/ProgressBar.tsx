import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useAccent } from '@/hooks/useSetting';

export function ProgressBar({ fraction, label }: { fraction: number; label: string }): ReactElement {
  const percent = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className="h-2 overflow-hidden rounded-full bg-highlight"
    >
      <View className="h-full rounded-full" style={{ width: `${percent}%`, backgroundColor: useAccent() }} />
    </View>
  );
}
