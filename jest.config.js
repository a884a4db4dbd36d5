// Packages that ship only untranspiled or ES module code, beside those that jest-expo already knows.
const TRANSFORMED = [
  '(@?react-native|@?expo|@react-navigation)[^/]*',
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

module.exports = {
  testTimeout: 180_000,
  projects: ['ios', 'android'].map((platform) => ({
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/src', '<rootDir>/test'],
    testMatch: ['**/*.phone.test.{ts,tsx}'],
    resolver: 'react-native-worklets/jest/resolver',
    setupFiles: ['<rootDir>/test/phone/setup.ts'],
    moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
    transform: { '\\.woff2$': 'jest-expo/src/preset/assetFileTransformer.js' },
    transformIgnorePatterns: [
      `/node_modules/(?!(${TRANSFORMED.join('|')})/)`,
      '/node_modules/@react-native/babel-preset/',
    ],
  })),
};
