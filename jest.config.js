/** Packages that ship as ES modules only. */
const ESM_PACKAGES = [
  '@exodus/bytes',
  '@react-navigation/[^/]+',
  '@shopify/flash-list',
  'gifted-charts-core',
  'immer',
  'react-error-boundary',
  'react-native-gifted-charts',
  'react-native-toast-message',
  'react-redux',
  'standard-navigation',
  'uuid',
].join('|');

/** Packages that ship Flow or TypeScript, or that babel.config.js loads lazily. */
const BABEL_PACKAGES = [
  '@react-native[^/]*/[^/]+',
  'react-native',
  'react-native-(linear-gradient|paper|permissions)',
].join('|');

module.exports = {
  preset: '@react-native/jest-preset',
  // The default leaves a core free, which runs the suite serially on two.
  maxWorkers: '100%',
  // V8 retains each test file's compiled modules. A worker with a 1 GB heap takes longer to exit than Jest waits.
  workerIdleMemoryLimit: '400MB',
  testMatch: ['<rootDir>/__tests__/**/*.test.ts?(x)'],
  setupFilesAfterEnv: [
    '<rootDir>/__tests__/support/setUpClock.ts',
    '<rootDir>/__tests__/support/setUpConsole.ts',
  ],
  // Looking up a global of Jest's sandbox is many times slower than reading a variable.
  sandboxInjectedGlobals: ['Array', 'Math', 'Object'],
  // A file's first test also transforms the modules that it loads.
  testTimeout: 120_000,
  // The first pattern that matches applies, and the preset's patterns follow these.
  transform: {
    [`node_modules/(${ESM_PACKAGES})/.*\\.js$`]:
      '<rootDir>/__tests__/support/esmTransformer.js',
  },
  transformIgnorePatterns: [
    `node_modules/(?!(${ESM_PACKAGES}|${BABEL_PACKAGES})/)`,
  ],
};
