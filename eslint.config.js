import { defineConfig, globalIgnores } from 'eslint/config';
import expoConfig from 'eslint-config-expo/flat.js';
import globals from 'globals';

const APP_FILES = ['index.js', 'App.js', 'src/**'];
const REACT_FILES = [...APP_FILES, 'dev/index.js', 'dev/{browser,preview}/**', 'test/app/**'];
const RELEASE_PATHS = ['index.js', 'App.js', 'src', 'domain', 'server', 'scripts'];

// `target` must not import from `from`.
const IMPORT_ZONES = [
  { target: RELEASE_PATHS, from: ['dev', 'test', 'benchmarks'] },
  { target: 'domain', from: ['src', 'server', 'scripts'] },
  { target: 'src', from: ['server', 'scripts'] },
  { target: 'server', from: ['src', 'scripts'] },
  { target: 'src/components', from: 'src/screens' },
  { target: 'src/hooks', from: ['src/screens', 'src/components'] },
  {
    target: ['src/api', 'src/audio', 'src/store', 'src/data', 'src/services', 'src/utils'],
    from: ['src/screens', 'src/components', 'src/hooks'],
  },
  { target: 'server/services', from: ['server/routes', 'server/middleware', 'server/jobs'] },
  { target: 'server/models', from: ['server/routes', 'server/services'] },
];

const HERMES_MESSAGE = 'Hermes does not implement this.';
const HERMES_MISSING_PROPERTIES = [
  { property: 'toSorted' },
  { property: 'formatToParts' },
  { property: 'formatRange' },
  { property: 'toRelative' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Array', property: 'fromAsync' },
  ...[
    'RelativeTimeFormat',
    'Locale',
    'ListFormat',
    'DisplayNames',
    'Segmenter',
    'supportedValuesOf',
  ].map((property) => ({ object: 'Intl', property })),
];

// What both Node and a phone define. Expo or Hermes adds the first three to React Native's.
const COMMON_GLOBALS = [
  'structuredClone',
  'TextDecoder',
  'TextEncoder',
  ...Object.keys(globals['react-native']).filter((name) => name in globals['shared-node-browser']),
];

const PAGE_GLOBALS = [
  'document',
  'HTMLMediaElement',
  'HTMLVideoElement',
  'localStorage',
  'MutationObserver',
  'NodeFilter',
  'Range',
  'requestAnimationFrame',
  'RTCPeerConnection',
  'window',
];

function createLanguageOptions(globalNames) {
  return { globals: Object.fromEntries(globalNames.map((name) => [name, 'readonly'])) };
}

function narrowExpoConfig(config) {
  // The React rules compile each file that they check.
  if (config.plugins?.react) return { ...config, files: REACT_FILES };
  // A phone lacks most of the browser's globals, and the import rules serialize them at each import.
  if (config.languageOptions?.globals?.document !== undefined) {
    return { ...config, languageOptions: createLanguageOptions(COMMON_GLOBALS) };
  }
  return config;
}

function defineGlobals(files, names) {
  return { files, languageOptions: createLanguageOptions(names) };
}

export default defineConfig([
  globalIgnores(['**/.cache', '**/.expo', '**/generated', 'android', 'ios', '**/dist', 'data']),
  expoConfig.map(narrowExpoConfig),
  {
    // Libraries are not parsed, and each import is resolved once.
    settings: { 'import/ignore': ['node_modules'], 'import/cache': { lifetime: Infinity } },
    rules: {
      'import/no-cycle': 'error',
      'import/no-restricted-paths': ['error', { zones: IMPORT_ZONES }],
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/order': [
        'error',
        { alphabetize: { order: 'asc', caseInsensitive: true }, 'newlines-between': 'never' },
      ],
      'max-lines': ['error', 300],
      'no-nested-ternary': 'error',
      'prefer-const': 'error',
    },
  },
  {
    files: [...APP_FILES, 'domain/**'],
    rules: {
      'no-restricted-properties': [
        'error',
        ...HERMES_MISSING_PROPERTIES.map((entry) => ({ ...entry, message: HERMES_MESSAGE })),
      ],
    },
  },
  {
    files: ['server/**', 'scripts/**', 'dev/**', 'test/**', 'benchmarks/**', '*.cjs'],
    languageOptions: { globals: globals.node },
  },
  {
    files: ['dev/index.js', 'dev/{browser,preview}/**'],
    languageOptions: { globals: globals.browser },
  },
  defineGlobals(REACT_FILES, [
    'process',
    'requestAnimationFrame',
    'cancelAnimationFrame',
    'requestIdleCallback',
    'cancelIdleCallback',
  ]),
  // For the functions that Playwright runs in the page.
  defineGlobals(['test/{e2e,screenshots,support}/**', 'benchmarks/**'], PAGE_GLOBALS),
  { files: ['test/app/**'], languageOptions: { globals: globals.jest } },
]);
