export { RecoveryScreen as ErrorBoundary } from '@/screens/root/RecoveryScreen';
export { RootNavigator as default } from '@/screens/root/RootNavigator';

/** Puts Home beneath a screen that a link or a share opens. */
export const unstable_settings = { anchor: '(tabs)' };
