/** Packages that ship untranspiled or as ES modules only. */
const TRANSPILED_PACKAGES = [
  '(@[^/]+/)?react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@shopify',
  '@exodus',
  '@reduxjs',
  'gifted-charts-core',
  'immer',
  'react-error-boundary',
  'react-redux',
  'standard-navigation',
  'uuid',
];

module.exports = {
  preset: '@react-native/jest-preset',
  // The default leaves a core free, which runs the suite serially on two.
  maxWorkers: '100%',
  testMatch: ['<rootDir>/__tests__/**/*.test.ts?(x)'],
  setupFilesAfterEnv: ['<rootDir>/__tests__/support/setUpClock.ts'],
  // A file's first test also transforms the modules that it loads.
  testTimeout: 120_000,
  transformIgnorePatterns: [
    `node_modules/(?!(${TRANSPILED_PACKAGES.join('|')})/)`,
  ],
};
