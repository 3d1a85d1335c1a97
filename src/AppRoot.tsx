import '../global.css';

import { ExpoRoot } from 'expo-router';
import type { ReactElement } from 'react';

import type { Device } from '@/domain/device/Device';
import { ServicesProvider } from '@/providers/ServicesProvider';

const routeContext = require.context('../app', true, /\.tsx?$/);

export function AppRoot({ device }: { device: Device }): ReactElement {
  return (
    <ServicesProvider device={device}>
      <ExpoRoot context={routeContext} />
    </ServicesProvider>
  );
}
