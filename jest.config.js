// Packages that ship only untranspiled or ES module code, beside those that jest-expo already knows.
const TRANSFORMED = [
  '(@?react-native|@?expo|@react-navigation)[^/]*',
  '@fontsource',
  '@noble',
  '@shopify',
  'exifreader',
  'is-network-error',
  'moti',
  'p-limit',
  'p-retry',
  'sonner-native',
  'standard-navigation',
  'yocto-queue',
];

// The parts of those that are plain CommonJS already. Babel takes most of a first run's time.
const COMPILED = ['/lib/commonjs/.*\\.js$', '/expo-router/build/', '/@shopify/flash-list/dist/'];

const SCRIPTS = '\\.[jt]sx?$';

function project({ watchPlugins: _onlyAtTopLevel, ...preset }) {
  const [babelJest, babelOptions] = preset.transform[SCRIPTS];
  return {
    ...preset,
    roots: ['<rootDir>/src', '<rootDir>/test'],
    testMatch: ['**/*.phone.test.{ts,tsx}'],
    resolver: 'react-native-worklets/jest/resolver',
    setupFiles: [...preset.setupFiles, '<rootDir>/test/phone/setup.ts'],
    transform: {
      ...preset.transform,
      [SCRIPTS]: [
        babelJest,
        {
          caller: { ...babelOptions.caller, engine: 'hermes' },
          configFile: false,
          // Reanimated's mock runs no worklets.
          presets: [['babel-preset-expo', { worklets: false, reanimated: false }]],
          plugins: [require.resolve('./test/phone/requireContextPlugin')],
        },
      ],
      '\\.woff2$': 'jest-expo/src/preset/assetFileTransformer.js',
    },
    transformIgnorePatterns: [
      `/node_modules/(?!(${TRANSFORMED.join('|')})/)`,
      ...COMPILED,
      ...preset.transformIgnorePatterns.slice(1),
    ],
  };
}

module.exports = {
  // Left to itself, Jest would use one of two cores.
  maxWorkers: 2,
  testTimeout: 300_000,
  projects: [require('jest-expo/ios/jest-preset'), require('jest-expo/android/jest-preset')].map(project),
};
