import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const UI_LAYERS = ['screens', 'navigation', 'components', 'context', 'hooks', 'theme', 'locales'];

const TOOLING_IMPORTS = {
  regex: '^(\\.\\./)+(dev|test|scripts)/|^node:',
  message: 'src/ ships to the phone and imports no tooling or Node.js module.',
};

const DEVICE_IMPORTS = {
  group: [
    '@react-native-async-storage/*',
    '@react-native-community/*',
    '@sayem314/*',
    'react-native-ble-plx',
    'react-native-get-random-values',
    'react-native-haptic-feedback',
    'react-native-localize',
    'react-native-nitro-*',
    'react-native-permissions',
  ],
  message: 'Only src/platform/ imports device libraries.',
};

const REACT_IMPORTS = {
  regex: '^(react|react-native|react-i18next|@react-navigation/.*)$',
  message: 'This layer is independent of React and React Native.',
};

function forbidLayers(...layers) {
  return {
    regex: `^(\\.\\./)+(${layers.join('|')})/`,
    message: 'Imports point one way: screens -> services -> database -> domain.',
  };
}

function restrictImports(directories, ...patterns) {
  return {
    files: directories.map(directory => `src/${directory}/**`),
    rules: { 'no-restricted-imports': ['error', { patterns: [TOOLING_IMPORTS, ...patterns] }] },
  };
}

function restrictLogicImports(directories, ...layers) {
  const layerPattern = forbidLayers(...UI_LAYERS, 'platform', ...layers);
  return restrictImports(directories, DEVICE_IMPORTS, REACT_IMPORTS, layerPattern);
}

const HERMES_MESSAGE = 'Hermes does not provide this on both platforms.';
const HERMES_MISSING_GLOBALS = [
  ...['TextDecoder', 'crypto', 'structuredClone', 'Buffer', 'WebAssembly', 'FinalizationRegistry'],
  ...['document', 'window', 'localStorage', 'URL', 'URLSearchParams'],
];
const HERMES_MISSING_PROPERTIES = [
  ...['toSorted', 'toReversed', 'toSpliced', 'formatToParts', 'throwIfAborted'].map(property => ({
    property,
  })),
  ...['Segmenter', 'RelativeTimeFormat', 'ListFormat', 'DisplayNames', 'PluralRules'].map(
    property => ({ object: 'Intl', property }),
  ),
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Array', property: 'fromAsync' },
  { object: 'AbortSignal', property: 'timeout' },
  { object: 'AbortSignal', property: 'any' },
];
const NETWORK_GLOBALS = ['fetch', 'XMLHttpRequest', 'WebSocket'];

export default defineConfig(
  { ignores: ['android/', 'ios/', 'build/', 'coverage/', 'screenshots/'] },
  js.configs.recommended,
  { files: ['**/*.{js,mjs}'], languageOptions: { globals: globals.node } },
  { files: ['**/*.{ts,mts,tsx}'], extends: [typescript.configs.recommended] },
  { files: ['{src,dev}/**/*.{ts,tsx}'], extends: [reactHooks.configs.flat.recommended] },
  { rules: { eqeqeq: 'error' } },
  {
    files: ['src/**/*.{ts,tsx}'],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
      'no-restricted-globals': [
        'error',
        ...HERMES_MISSING_GLOBALS.map(name => ({ name, message: HERMES_MESSAGE })),
        ...NETWORK_GLOBALS.map(name => ({ name, message: 'The app makes no network call.' })),
        { name: '__DEV__', message: 'Pass fakes from a dev entry point.' },
      ],
      'no-restricted-properties': [
        'error',
        ...HERMES_MISSING_PROPERTIES.map(entry => ({ ...entry, message: HERMES_MESSAGE })),
      ],
    },
  },
  restrictImports(['**'], DEVICE_IMPORTS, forbidLayers('platform', 'database')),
  restrictImports(
    ['components', 'context', 'hooks', 'theme', 'locales'],
    DEVICE_IMPORTS,
    forbidLayers('screens', 'platform', 'database'),
  ),
  restrictImports(['platform'], forbidLayers(...UI_LAYERS)),
  restrictLogicImports(['services']),
  restrictLogicImports(['database', 'stores'], 'services'),
  restrictLogicImports(['domain', 'config', 'utils'], 'services', 'database', 'stores'),
);
