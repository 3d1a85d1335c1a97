import { useWindowDimensions } from 'react-native';

import { NARROW_WINDOW_WIDTH } from '@/theme/tokens';

export function useNarrowWindow(): boolean {
  return useWindowDimensions().width < NARROW_WINDOW_WIDTH;
}
