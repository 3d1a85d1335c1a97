export { StackRecoveryScreen as ErrorBoundary } from '@/screens/root/RecoveryScreen';
export { LicensesScreen as default } from '@/screens/settings/LicensesScreen';
