const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const globals = require('globals');

// Each layer may import only the layers after it.
const LAYERS = [
  'app',
  'components',
  'hooks',
  'providers',
  'services',
  'storage',
  'domain',
  'constants',
];
const TEST_FILES = ['**/*.test.ts', 'test/**'];

const toSourcePath = (directory) => `./src/${directory}`;

const importZones = [
  ...LAYERS.map((layer, index) => ({
    target: toSourcePath(layer),
    from: [...LAYERS.slice(0, index), 'native'].map(toSourcePath),
  })),
  {
    target: ['services', 'storage', 'domain', 'native'].map(toSourcePath),
    from: './src/design-system',
  },
  { target: './src/design-system', from: [...LAYERS, 'native'].map(toSourcePath) },
  {
    target: './src/native',
    from: LAYERS.filter((layer) => !['services', 'domain'].includes(layer)).map(toSourcePath),
  },
  { target: './src/native', from: './src/services', except: ['./ports'] },
  { target: ['./src', './index.ts'], from: ['./dev', './test', './e2e'] },
  { target: './dev', from: './src/native' },
];

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'android', 'ios', 'test-results', 'playwright-report']),
  expoConfig,
  { settings: { 'import/resolver': { typescript: { project: './tsconfig.json' } } } },
  {
    files: ['index.ts', '{src,dev,modules}/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': ['error', { zones: importZones }],
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    files: ['src/{services,storage,domain}/**/*.ts'],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: ['react', 'react-native*', 'expo', 'expo-*'] },
      ],
    },
  },
  {
    files: ['**/*.{js,mjs}', 'e2e/**'],
    languageOptions: { globals: globals.node },
  },
  {
    files: TEST_FILES,
    languageOptions: { globals: { ...globals.node, ...globals.jest, setTimeZone: 'readonly' } },
  },
]);
