const PRESET = 'module:@react-native/babel-preset';

/** Loads a module at its first use, as Metro does, so that a test loads only what it renders. */
const lazyImports = {
  test: ['./src', './node_modules/react-native-paper'],
  presets: [[PRESET, { lazyImportExportTransform: () => true }]],
};

module.exports = api => ({
  presets: [PRESET],
  // zod re-exports namespaces, which the preset does not transform.
  plugins: ['@babel/plugin-transform-export-namespace-from'],
  overrides: api.env('test') ? [lazyImports] : [],
});
