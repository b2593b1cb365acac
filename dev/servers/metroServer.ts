import { ROOT_DIRECTORY } from './apiServer';
import { spawnServer, type RunningServer } from './spawnServer';

/** Starts Metro, which serves the bundle to debug builds. Those show its errors on the phone. */
export function startMetroServer(port: number): Promise<RunningServer> {
  return spawnServer({
    command: process.execPath,
    args: [
      'node_modules/react-native/cli.js',
      'start',
      '--no-interactive',
      `--port=${port}`,
    ],
    cwd: ROOT_DIRECTORY,
    urlPattern: /^Starting dev server on (\S+)/,
  });
}
