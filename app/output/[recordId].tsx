import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { OutputScreen } from '@/screens/library/OutputScreen';

export { StackRecoveryScreen as ErrorBoundary } from '@/screens/root/RecoveryScreen';

export default function OutputRoute(): ReactElement {
  const { recordId } = useLocalSearchParams<{ recordId: string }>();
  return <OutputScreen key={recordId} recordId={recordId} />;
}
