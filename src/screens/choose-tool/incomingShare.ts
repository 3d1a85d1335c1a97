import { router } from 'expo-router';
import { useEffect } from 'react';

import { useDevice } from '@/providers/ServicesProvider';

/** The link that expo-sharing opens after the user shares files into the app. */
const SHARE_LINK_PATTERN = /^[\w.+-]+:\/\/expo-sharing(?:[/?]|$)/;

/** The changing parameter restarts a chooser that is already open. */
function createSharePath(): string {
  return `/choose-tool?sharedAt=${Date.now()}`;
}

/** Routes a share into the running app. A cold start goes to Home, where `useLaunchShare` takes over. */
export function redirectSystemPath({ path, initial }: { path: string; initial: boolean }): string {
  if (!SHARE_LINK_PATTERN.test(path)) return path;
  return initial ? '/' : createSharePath();
}

/** Opens files that were shared before the launch. It needs no link, which iOS's share extension may fail to open. */
export function useLaunchShare(isNavigatorReady: boolean): void {
  const { incomingShare } = useDevice();
  useEffect(() => {
    if (isNavigatorReady && incomingShare.getSharedFiles().length > 0) router.push(createSharePath());
  }, [incomingShare, isNavigatorReady]);
}
