const js = require('@eslint/js');
const importX = require('eslint-plugin-import-x');
const reactHooks = require('eslint-plugin-react-hooks');
const globals = require('globals');
const typescript = require('typescript-eslint');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**'];

const NATIVE_LIBRARIES = {
  group: [
    '@dr.pogodin/react-native-fs',
    '@notifee/react-native',
    '@react-native-async-storage/*',
    '@react-native-clipboard/*',
    '@react-native-community/datetimepicker',
    '@react-native-community/geolocation',
    '@react-native-community/netinfo',
    '@react-native-documents/*',
    '@rnmapbox/*',
    '@sayem314/react-native-keep-awake',
    'axios',
    'react-native-bootsplash',
    'react-native-config',
    'react-native-device-info',
    'react-native-fast-tflite',
    'react-native-image-picker',
    'react-native-keychain',
    'react-native-localize',
    'react-native-modal-datetime-picker',
    'react-native-nitro-*',
    'react-native-permissions',
    'react-native-sensors',
    'react-native-share',
    'react-native-vision-camera',
  ],
  message: 'Only src/platform/ imports a library that reaches the OS.',
};
const REACT_NATIVE_OS_APIS = {
  regex: '^react-native$',
  importNames: [
    'Alert',
    'AppState',
    'Linking',
    'NativeModules',
    'PermissionsAndroid',
    'Share',
    'TurboModuleRegistry',
    'Vibration',
  ],
  message: 'Use a service, or a shared component for dialogs.',
};
const PLATFORM_DIRECTORY = {
  regex: '^\\.{1,2}/(.*/)?platform/',
  message: 'Only entry points import src/platform/.',
};
const DEVELOPMENT_DIRECTORIES = {
  regex: '^(\\.\\./)+(dev|test|bench|scripts)/',
  message: 'src/ must build with the development directories deleted.',
};
const DOMAIN_DEPENDENCIES = {
  regex:
    '^(react|@react|mobx)|/(services|stores|storage|screens|components|hooks|navigation)/',
  message: 'src/domain/ contains pure calculations only.',
};

function restrictImports(files, patterns) {
  return {
    files,
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
}

const HERMES_MESSAGE = 'Hermes does not implement this API.';
const GLOBALS_ABSENT_FROM_HERMES = [
  'Buffer',
  'DOMParser',
  'Temporal',
  'TextDecoder',
  'crypto',
  'document',
  'localStorage',
  'structuredClone',
  'window',
];
const PROPERTIES_ABSENT_FROM_HERMES = [
  { property: 'toSorted' },
  { property: 'throwIfAborted' },
  { object: 'AbortSignal', property: 'timeout' },
  { object: 'Intl', property: 'PluralRules' },
  { object: 'Intl', property: 'RelativeTimeFormat' },
  { object: 'Intl', property: 'ListFormat' },
  { object: 'Intl', property: 'Segmenter' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Object', property: 'groupBy' },
];

module.exports = typescript.config(
  { ignores: ['build/', 'coverage/', 'android/', 'ios/', 'vendor/'] },
  js.configs.recommended,
  typescript.configs.strict,
  {
    plugins: { 'import-x': importX, 'react-hooks': reactHooks },
    rules: {
      curly: 'error',
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
      'import-x/order': [
        'error',
        {
          'newlines-between': 'never',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
    },
  },
  {
    files: ['**/*.{js,mjs,cjs}'],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['src/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-globals': [
        'error',
        ...GLOBALS_ABSENT_FROM_HERMES.map((name) => ({
          name,
          message: HERMES_MESSAGE,
        })),
      ],
      'no-restricted-properties': [
        'error',
        ...PROPERTIES_ABSENT_FROM_HERMES.map((restriction) => ({
          ...restriction,
          message: HERMES_MESSAGE,
        })),
      ],
    },
  },
  restrictImports(
    ['src/**'],
    [
      NATIVE_LIBRARIES,
      REACT_NATIVE_OS_APIS,
      PLATFORM_DIRECTORY,
      DEVELOPMENT_DIRECTORIES,
    ],
  ),
  restrictImports(
    ['src/domain/**'],
    [
      DOMAIN_DEPENDENCIES,
      NATIVE_LIBRARIES,
      PLATFORM_DIRECTORY,
      DEVELOPMENT_DIRECTORIES,
    ],
  ),
  restrictImports(['src/platform/**'], [DEVELOPMENT_DIRECTORIES]),
);
