module.exports = {
  presets: ['module:@react-native/babel-preset'],
  // zod re-exports namespaces, which the preset does not transform.
  plugins: ['@babel/plugin-transform-export-namespace-from'],
};
