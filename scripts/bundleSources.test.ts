import { assertProductionSources } from './bundleSources';

const PROJECT_DIRECTORY = '/home/pixtuck';
const NATIVE_DEVICE = '/src/device/createNativeDevice.ts';

it('accepts a dependency that has a directory named dev', () => {
  const sources = [NATIVE_DEVICE, '/node_modules/library/dev/index.js'];
  expect(() => assertProductionSources(sources, PROJECT_DIRECTORY)).not.toThrow();
});

it.each([
  '/dev/index.ts',
  '/test/device/nodeFileStore.ts',
  '/home/pixtuck/dev/index.ts',
  '/app/home.test.tsx',
])('rejects a bundle that holds %s', (source) => {
  expect(() => assertProductionSources([NATIVE_DEVICE, source], PROJECT_DIRECTORY)).toThrow(
    'development modules',
  );
});

it('rejects a bundle without the native adapters', () => {
  expect(() => assertProductionSources(['/index.tsx'], PROJECT_DIRECTORY)).toThrow('lacks');
});
