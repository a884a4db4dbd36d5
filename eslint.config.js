const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

// A folder may import any that comes after it.
const layers = [
  ['Root.tsx'],
  ['app'],
  ['components'],
  ['hooks'],
  ['contexts'],
  ['services'],
  ['report', 'db'],
  ['constants', 'types', 'utils', 'locales'],
];
const inSrc = (names) => names.map((name) => `./src/${name}`);
const folderZones = [
  ...layers.slice(1).map((layer, index) => ({
    target: inSrc(layer),
    from: inSrc(layers.slice(0, index + 1).flat()),
    message: 'A folder imports only the folders below it: see docs/architecture.md.',
  })),
  { target: './src/report', from: './src/db', message: 'Reports are pure: pass the data in.' },
  { target: './src/db', from: './src/report' },
  { target: './src/device', from: inSrc(layers.slice(0, 5).flat()) },
  { target: inSrc(layers.flat()), from: './src/device', message: 'Only an entry imports device/.' },
  { target: ['./server', './contract'], from: './src', message: 'Share code through contract/.' },
  { target: ['./src', './contract'], from: './server', message: 'Share code through contract/.' },
  {
    target: ['./src', './server', './contract', './index.tsx'],
    from: ['./dev', './test', './bench'],
    message: 'What ships never imports development code.',
  },
];

const axios = { group: ['axios'], message: 'Call the server through the API client in src/device/api.' };
const phoneOnly = {
  regex: '^(react|react-native.*|expo|expo-.*|@expo/.*|@react-native.*)$',
  allowTypeImports: true,
  message: 'This folder also runs in Node: take the platform as an interface.',
};
const nodeOnly = { regex: '^node:', message: 'Phones have no Node modules.' };
const forbidImports = (...patterns) => ({ 'no-restricted-imports': ['error', { patterns }] });
const tests = ['**/*.test.{ts,tsx}', 'test/**', 'server/test/**'];

module.exports = defineConfig([
  { ignores: ['**/*.generated.*', 'out/', '**/dist/', '**/.expo/', 'ios/', 'android/'] },
  expoConfig,
  {
    rules: {
      ...forbidImports(axios),
      'import/order': [
        'error',
        {
          groups: [['builtin', 'external'], 'internal', 'parent', 'sibling', 'index'],
          pathGroups: [{ pattern: '@tsuzuri/**', group: 'external' }],
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
      // These parse every dependency, and TypeScript already checks the same.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: tests,
    rules: {
      'import/no-restricted-paths': ['error', { zones: folderZones }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
    },
  },
  {
    files: ['src/**'],
    ignores: tests,
    rules: { 'no-console': 'error', ...forbidImports(axios, nodeOnly) },
  },
  {
    files: ['src/{services,report,db,constants,types,utils,locales}/**', 'contract/**'],
    ignores: tests,
    rules: forbidImports(axios, nodeOnly, phoneOnly),
  },
  { files: ['src/device/api/client.ts'], rules: forbidImports(nodeOnly) },
  {
    files: ['src/**'],
    ignores: [...tests, 'src/constants/theme.ts'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\()/i]',
          message: 'Colours live in src/constants/theme.ts.',
        },
      ],
    },
  },
]);
