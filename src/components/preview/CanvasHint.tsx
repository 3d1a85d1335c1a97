import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';

/** Tells the user what to do on a canvas. It lets touches through, and stays clear of the zoom button. */
export function CanvasHint({ message }: { message: string }): ReactElement {
  return (
    <View pointerEvents="none" className="absolute inset-x-12 bottom-2 items-center">
      <View className="rounded-2xl border border-track bg-surface px-3 py-1.5">
        <AppText variant="chip" className="text-center" maxFontSizeMultiplier={1.3}>
          {message}
        </AppText>
      </View>
    </View>
  );
}
