const expoConfig = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');
const globals = require('globals');

/** A layer may import only the layers after it. */
const LAYERS = [
  'dev',
  'app',
  'src/components',
  'src/hooks',
  'src/store',
  'src/lib',
  'src/constants',
];
const TEST_FILES = ['**/*.test.{ts,tsx}', '**/*.bench.tsx', 'tests/**'];

const DEVICE_PACKAGES = [
  '@react-native-async-storage/async-storage',
  'expo-clipboard',
  'expo-document-picker',
  'expo-file-system',
  'expo-haptics',
  'expo-localization',
  'expo-print',
  'expo-sharing',
].map((name) => ({ name, message: 'Use Services. Only src/lib/device imports this package.' }));

const UI_PACKAGES = ['react', 'react-native'].map((name) => ({
  name,
  message: 'src/lib, src/store and src/constants contain no React.',
}));

const METHODS_MISSING_IN_HERMES = ['toSorted', 'toReversed', 'toSpliced', 'with', 'groupBy'];

module.exports = defineConfig([
  { ignores: ['dist', 'screenshots', '**/.expo'] },
  expoConfig,
  { files: ['**/*.js'], languageOptions: { globals: globals.node } },
  { files: TEST_FILES, languageOptions: { globals: globals.jest } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['index.ts', 'app/**', 'src/**'],
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': [
        'error',
        {
          zones: LAYERS.slice(1).map((layer, index) => ({
            target: layer,
            from: LAYERS.slice(0, index + 1),
          })),
        },
      ],
      'no-restricted-imports': ['error', { paths: DEVICE_PACKAGES }],
      'no-restricted-globals': ['error', '__DEV__', 'fetch', 'XMLHttpRequest', 'WebSocket'],
      'no-restricted-properties': [
        'error',
        ...METHODS_MISSING_IN_HERMES.map((property) => ({
          property,
          message: 'Hermes does not implement this method.',
        })),
      ],
    },
  },
  {
    files: ['src/{lib,store,constants}/**'],
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { paths: [...DEVICE_PACKAGES, ...UI_PACKAGES] }] },
  },
  { files: ['src/lib/device/**'], rules: { 'no-restricted-imports': 'off' } },
]);
