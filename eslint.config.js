const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const typescript = require('typescript-eslint');
const { networkRules } = require('./scripts/networkLintRules');

/** Each layer may import only the layers after it. */
const LAYERS = [
  'screens',
  'tools',
  'components',
  'hooks',
  'providers',
  'services',
  'stores',
  'formats',
  'domain',
];

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: `./src/${layer}`,
  from: ['./app', ...LAYERS.slice(0, index + 1).map((upperLayer) => `./src/${upperLayer}`)],
  message: `Imports run one way: ${LAYERS.join(' → ')}.`,
}));

const toolZones = require('node:fs')
  .readdirSync(`${__dirname}/src/tools`, { withFileTypes: true })
  .filter((entry) => entry.isDirectory())
  .map(({ name }) => ({
    target: `./src/tools/${name}`,
    from: './src/tools',
    except: [`./${name}`],
    message: 'No tool imports another. Move shared code down a layer.',
  }));

const boundaryZones = [
  {
    target: ['./app', './src', './index.tsx'],
    from: ['./dev', './test'],
    message: 'Product code imports no stand-in.',
  },
  {
    target: ['./app', ...LAYERS.map((layer) => `./src/${layer}`)],
    from: ['./src/device', './modules'],
    message: 'Only index.tsx imports the native adapters.',
  },
];

module.exports = defineConfig([
  { ignores: ['ios', 'android', 'dist', 'dev/dist', '**/.expo', 'expo-env.d.ts'] },
  expoConfig,
  {
    files: ['**/*.ts', '**/*.tsx'],
    extends: [typescript.configs.recommended],
    rules: { '@typescript-eslint/consistent-type-imports': 'error' },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    // The type checker covers these, and they parse every dependency.
    rules: {
      'import/namespace': 'off',
      'import/named': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
    settings: { 'import/resolver': { typescript: true } },
  },
  {
    files: ['index.tsx', 'app/**', 'src/**', 'modules/**/*.ts'],
    ignores: ['**/*.test.*'],
    rules: {
      ...networkRules,
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': [
        'error',
        { basePath: __dirname, zones: [...layerZones, ...toolZones, ...boundaryZones] },
      ],
    },
  },
]);
