import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { ChooseToolScreen } from '@/screens/choose-tool/ChooseToolScreen';

export { StackRecoveryScreen as ErrorBoundary } from '@/screens/root/RecoveryScreen';

export default function ChooseToolRoute(): ReactElement {
  const { handoff, sharedAt } = useLocalSearchParams<{ handoff?: string; sharedAt?: string }>();
  return <ChooseToolScreen key={sharedAt ?? handoff} handoffId={handoff} isShare={sharedAt !== undefined} />;
}
