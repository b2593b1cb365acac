const { transformSync } = require('esbuild');

/** A Jest transformer that turns an ES module into CommonJS, in a fraction of Babel's time. */
module.exports = {
  process: (source, sourcefile) =>
    transformSync(source, {
      sourcefile,
      loader: 'jsx',
      jsx: 'automatic',
      format: 'cjs',
    }),
};
