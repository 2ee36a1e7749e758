const UNTRANSPILED_PACKAGES = [
  '(jest-)?react-native.*',
  '@react-native.*',
  '@react-navigation',
  '@shopify',
  '@open-draft',
  '@reduxjs',
  'immer',
  'react-redux',
  'rettime',
  'until-async',
  'uuid',
];

// The test data is in Sydney, so a result that depends on the device's time zone fails.
process.env.TZ = 'Europe/London';

module.exports = {
  preset: '@react-native/jest-preset',
  roots: ['src', 'dev'],
  resolver: 'react-native-reanimated/jest/resolver',
  moduleNameMapper: { '^@dev/(.*)$': '<rootDir>/dev/$1' },
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [`node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')})/)`],
  setupFiles: ['react-native-gesture-handler/jestSetup', '@shopify/flash-list/jestSetup'],
  setupFilesAfterEnv: ['./dev/testing/jestSetup.ts'],
  // The first test of a file waits for Babel to transform React Native.
  testTimeout: 60_000,
};
