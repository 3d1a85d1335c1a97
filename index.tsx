import { registerRootComponent } from 'expo';
import type { ReactElement } from 'react';
import { AppRoot } from '@/AppRoot';
import { createNativeDevice } from '@/device/createNativeDevice';

const device = createNativeDevice();

function App(): ReactElement {
  return <AppRoot device={device} />;
}

registerRootComponent(App);
