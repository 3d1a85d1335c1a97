import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { LicenseTextScreen } from '@/screens/settings/LicensesScreen';

export { StackRecoveryScreen as ErrorBoundary } from '@/screens/root/RecoveryScreen';

export default function LicenseTextRoute(): ReactElement {
  const { name = '' } = useLocalSearchParams<{ name?: string }>();
  return <LicenseTextScreen name={name} />;
}
