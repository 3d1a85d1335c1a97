import { registerRootComponent } from 'expo';

import { AppRoot } from '@/AppRoot';

import { createPreviewDevice } from './device/createPreviewDevice';
import type { LaunchOptions } from './launchOptions';
import { mountDevPanel } from './ui/devPanel';

export async function startPreview(options: LaunchOptions): Promise<void> {
  const device = await createPreviewDevice(options);
  mountDevPanel();
  registerRootComponent(() => <AppRoot device={device} />);
}
