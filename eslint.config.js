import js from '@eslint/js';
import react from 'eslint-plugin-react';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';

const TEST_FILES = ['**/*.test.{js,jsx}', '**/test/**'];

const DEV_CODE = {
  regex: '^@fiveline/dev|^(\\.|@fiveline)(.*/)(dev|e2e|bench|test)/',
  message: 'Shipped code never imports dev/, e2e/, bench/ or a test directory.',
};
const BACKEND_CLIENT = {
  regex: '^@fiveline/client/backend/',
  message: 'The UI makes no requests. Use a service or a thunk.',
};
const FIREBASE_SDK = {
  regex: '^@?firebase/',
  message: 'Only client/backend/ imports the Firebase client SDK.',
};
const DEVICE_MODULES = {
  regex:
    '^(expo(?!-(font|status-bar)$)(-|$)|@react-native-|react-native-(webrtc|incall-manager|libsodium|notify-kit))|/native/',
  message: 'Only app/src/native/ imports device modules. Use an adapter from `services`.',
};
const ICON_INDEX = {
  regex: '^lucide-react-native$',
  message: 'Import one icon (lucide-react-native/icons/<name>): the index adds 2.5 MB.',
};

function createLayerPattern(directories) {
  return {
    regex: `^\\.\\.?/(.*/)?(${directories.join('|')})(/|$)`,
    message:
      'Imports run one way: screens, components and hooks, store, services, client, contract.',
  };
}

function createWorkspacePattern(workspaces) {
  return {
    regex: `^(@fiveline/|(\\.\\./)+)(${workspaces.join('|')})(/|$)`,
    message: 'Imports run one way: app and web, client, contract. Functions import only contract.',
  };
}

function restrictImports(files, patterns) {
  return {
    files,
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns: [DEV_CODE, ...patterns] }] },
  };
}

const APP_PATTERNS = [FIREBASE_SDK, ICON_INDEX, createWorkspacePattern(['web', 'functions'])];
const UI_PATTERNS = [...APP_PATTERNS, DEVICE_MODULES, BACKEND_CLIENT];
const CLIENT_PATTERNS = [
  createWorkspacePattern(['app', 'web', 'functions']),
  { regex: '^(react|expo)', message: 'client/ holds no UI and no device module.' },
];
const HERMES_MESSAGE = 'Hermes lacks it: tests would pass and phones would crash.';
const HERMES_MISSING_GLOBALS = ['crypto', 'FinalizationRegistry', 'Iterator', 'WebAssembly'];
const HERMES_MISSING_PROPERTIES = [
  ...['fromAsync', 'groupBy', 'throwIfAborted', 'toSorted'].map((property) => ({ property })),
  ...['ListFormat', 'PluralRules', 'RelativeTimeFormat', 'Segmenter'].map((property) => ({
    object: 'Intl',
    property,
  })),
];

const UI_DIRECTORIES = ['screens', 'navigation', 'components', 'hooks', 'context'];

export default [
  { ignores: ['**/dist/', '**/.expo/', 'app/android/', 'app/ios/'] },
  js.configs.recommended,
  {
    files: ['**/*.{js,jsx,mjs,cjs}'],
    rules: {
      eqeqeq: 'error',
      'no-shadow': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'prefer-const': 'error',
    },
  },
  {
    files: ['{app,web,dev}/**/*.{js,jsx}'],
    plugins: { react, 'react-hooks': reactHooks },
    languageOptions: { parserOptions: { ecmaFeatures: { jsx: true } } },
    settings: { react: { version: 'detect' } },
    rules: {
      'react/jsx-key': 'error',
      'react/jsx-no-undef': 'error',
      'react/jsx-uses-vars': 'error',
      'react-hooks/exhaustive-deps': 'error',
      'react-hooks/rules-of-hooks': 'error',
    },
  },

  {
    files: ['{app,client}/**'],
    languageOptions: { globals: globals['shared-node-browser'] },
  },
  { files: ['app/**'], languageOptions: { globals: { process: 'readonly', require: 'readonly' } } },
  {
    files: ['{web,dev,e2e,bench}/**', 'client/browser/**'],
    languageOptions: { globals: globals.browser },
  },
  {
    files: [
      '{functions,dev,e2e,bench}/**',
      '**/*.config.{js,mjs}',
      'app/plugins/**',
      ...TEST_FILES,
    ],
    languageOptions: { globals: globals.node },
  },
  {
    files: ['app/**/*.test.{js,jsx}', 'app/**/test/**'],
    languageOptions: { globals: globals.jest },
  },

  {
    files: ['{app,client,functions/contract}/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-globals': [
        'error',
        ...HERMES_MISSING_GLOBALS.map((name) => ({ name, message: HERMES_MESSAGE })),
      ],
      'no-restricted-properties': [
        'error',
        ...HERMES_MISSING_PROPERTIES.map((member) => ({ ...member, message: HERMES_MESSAGE })),
      ],
    },
  },

  restrictImports(['app/**'], APP_PATTERNS),
  restrictImports(['app/src/**'], [...APP_PATTERNS, DEVICE_MODULES]),
  restrictImports([`app/src/{${UI_DIRECTORIES}}/**`], UI_PATTERNS),
  restrictImports(
    ['app/src/{components,context,hooks}/**'],
    [...UI_PATTERNS, createLayerPattern(['screens', 'navigation'])],
  ),
  restrictImports(
    ['app/src/store/**'],
    [...APP_PATTERNS, DEVICE_MODULES, createLayerPattern(UI_DIRECTORIES)],
  ),
  restrictImports(
    ['app/src/services/**'],
    [...APP_PATTERNS, DEVICE_MODULES, createLayerPattern([...UI_DIRECTORIES, 'store'])],
  ),
  restrictImports(
    ['app/src/native/**'],
    [...APP_PATTERNS, createLayerPattern([...UI_DIRECTORIES, 'store'])],
  ),
  restrictImports(['web/**'], [FIREBASE_SDK, createWorkspacePattern(['app', 'functions'])]),
  restrictImports(['client/**'], [...CLIENT_PATTERNS, FIREBASE_SDK]),
  restrictImports(['client/backend/**'], CLIENT_PATTERNS),
  restrictImports(
    ['functions/**'],
    [FIREBASE_SDK, createWorkspacePattern(['app', 'web', 'client'])],
  ),
  restrictImports(
    ['functions/contract/**'],
    [{ regex: '^(?!\\./|valibot$)', message: 'The contract imports only valibot.' }],
  ),
];
