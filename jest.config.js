const TRANSFORMED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  'standard-navigation',
  '@shopify',
  'nativewind',
];

const sharedConfig = {
  preset: 'jest-expo',
  resolver: 'react-native-worklets/jest/resolver',
  testEnvironment: '<rootDir>/test/setup/SkiaEnvironment.js',
  setupFiles: ['@shopify/react-native-skia/jestSetup.js', 'react-native-gesture-handler/jestSetup.js'],
  setupFilesAfterEnv: ['<rootDir>/test/setup/setupExpoVideo.ts', '<rootDir>/test/setup/setupTests.ts'],
  moduleNameMapper: {
    // Metro takes this source file. In the CommonJS build, Babel cannot recognize the gesture callbacks as worklets.
    '^react-native-gesture-handler/ReanimatedSwipeable$':
      'react-native-gesture-handler/src/components/ReanimatedSwipeable',
    '\\.css$': '<rootDir>/test/setup/emptyStylesheet.js',
  },
  modulePathIgnorePatterns: ['<rootDir>/dev/dist'],
  transformIgnorePatterns: [
    `/node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')}))`,
    '/node_modules/react-native-reanimated/plugin/',
    '/node_modules/@react-native/babel-preset/',
  ],
};

module.exports = {
  testTimeout: 300_000,
  workerIdleMemoryLimit: '1500MB',
  projects: [
    {
      ...sharedConfig,
      displayName: 'app',
      testMatch: ['<rootDir>/**/*.test.ts?(x)'],
      testPathIgnorePatterns: ['/node_modules/', '<rootDir>/test/corpus/', '<rootDir>/test/e2e/'],
    },
    { ...sharedConfig, displayName: 'corpus', testMatch: ['<rootDir>/test/corpus/**/*.test.ts?(x)'] },
    { ...sharedConfig, displayName: 'timing', testMatch: ['<rootDir>/bench/**/*.timing.tsx'] },
  ],
};
