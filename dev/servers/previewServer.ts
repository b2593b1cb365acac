import type { AddressInfo } from 'node:net';
import path from 'node:path';
import webpack, { type Configuration } from 'webpack';
import WebpackDevServer from 'webpack-dev-server';
import { ROOT_DIRECTORY } from './apiServer';
import type { RunningServer } from './spawnServer';

const resolvePath = (relativePath: string) =>
  path.join(ROOT_DIRECTORY, relativePath);

/** Packages that ship JSX or Flow. */
const UNTRANSPILED_PACKAGES =
  /node_modules[\\/]react-native-(toast-message|linear-gradient)/;

type BuildMode = 'development' | 'production';

const buildWebpackConfig = (mode: BuildMode): Configuration => ({
  mode,
  optimization: { minimize: false },
  context: ROOT_DIRECTORY,
  entry: './dev/preview/index.tsx',
  devtool: false,
  cache: { type: 'filesystem' },
  stats: 'errors-only',
  infrastructureLogging: { level: 'none' },
  resolve: {
    alias: { 'react-native$': 'react-native-web' },
    // .web.js selects libraries' own browser files; the app has none.
    extensions: ['.web.js', '.js', '.ts', '.tsx'],
  },
  module: {
    rules: [
      { test: /\.m?js$/, resolve: { fullySpecified: false } },
      {
        test: /\.tsx?$/,
        loader: 'esbuild-loader',
        options: {
          target: 'es2022',
          jsx: 'automatic',
          ...(mode === 'development' && {
            jsxDev: true,
            jsxImportSource: resolvePath('dev/preview/jsx'),
          }),
          tsconfigRaw: { compilerOptions: { useDefineForClassFields: false } },
        },
      },
      {
        test: /\.js$/,
        include: UNTRANSPILED_PACKAGES,
        loader: 'babel-loader',
        options: {
          configFile: false,
          presets: [
            [
              'module:@react-native/babel-preset',
              { disableImportExportTransform: true, enableBabelRuntime: false },
            ],
          ],
        },
      },
      { test: /\.png$/, type: 'asset/inline' },
    ],
  },
  // In either mode, the app must accept the preview's http address.
  plugins: [new webpack.DefinePlugin({ __DEV__: true })],
});

/** Serves the browser preview on port, or on a free one if port is 0, and proxies all else to apiUrl. */
export async function startPreviewServer(
  apiUrl: string,
  port: number,
  mode: BuildMode = 'development',
): Promise<RunningServer> {
  const server = new WebpackDevServer(
    {
      host: '127.0.0.1',
      port,
      hot: false,
      compress: false,
      // The libraries' build warnings would cover the app.
      client: {
        overlay: { warnings: false },
      },
      setupExitSignals: false,
      // Tests take a free port and need no live reload.
      ...(port === 0 && { client: false, webSocketServer: false }),
      static: [
        { directory: resolvePath('dev/preview'), watch: false },
        {
          directory: resolvePath('node_modules/@fontsource/roboto/files'),
          publicPath: '/fonts',
          watch: false,
        },
        {
          directory: resolvePath(
            'node_modules/@react-native-vector-icons/ionicons/fonts',
          ),
          publicPath: '/fonts',
          watch: false,
        },
      ],
      proxy: [
        {
          context: (pathname: string) =>
            !/^\/(|main\.js|ws|fonts\/.*)$/.test(pathname),
          target: apiUrl,
          ws: true,
        },
      ],
    },
    webpack(buildWebpackConfig(mode)),
  );
  await server.start();
  await new Promise(resolve => server.middleware?.waitUntilValid(resolve));
  const address = server.server?.address() as AddressInfo;
  return {
    url: `http://127.0.0.1:${address.port}`,
    async stop() {
      await server.stop();
      await new Promise(resolve => server.compiler.close(resolve)); // Closing writes the build cache.
    },
  };
}
