import { registerRootComponent } from 'expo';

import { AppRoot } from '@/AppRoot';

import { createPreviewDevice } from './device/createPreviewDevice';
import { consumeLaunchOptions } from './launchOptions';
import { mountDevPanel } from './ui/devPanel';

export async function startPreview(): Promise<void> {
  const device = await createPreviewDevice(consumeLaunchOptions());
  mountDevPanel();
  registerRootComponent(() => <AppRoot device={device} />);
}
