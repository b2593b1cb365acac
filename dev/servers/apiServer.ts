import { execFileSync } from 'node:child_process';
import path from 'node:path';
import { spawnServer, type RunningServer } from './spawnServer';

export const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
const SERVER_DIRECTORY = path.join(ROOT_DIRECTORY, 'server');

interface ApiServerOptions {
  /** host:port. Port 0 takes a free one. */
  address: string;
  /** Uses a database of its own, and drops it on stop. */
  isTemporary: boolean;
  /** A file for `go build -overlay`. The binary is written beside it. */
  overlayPath?: string;
}

/** Builds and starts the server's dev entry. */
export async function startApiServer({
  address,
  isTemporary,
  overlayPath,
}: ApiServerOptions): Promise<RunningServer> {
  // `go run` does not pass signals on, so the binary is run directly.
  const outputDirectory = overlayPath
    ? path.dirname(overlayPath)
    : path.join(ROOT_DIRECTORY, '.dev/bin/');
  const overlayFlags = overlayPath ? ['-overlay', overlayPath] : [];
  execFileSync(
    'go',
    [
      'build',
      '-buildvcs=false',
      ...overlayFlags,
      '-o',
      outputDirectory,
      './dev',
    ],
    { cwd: SERVER_DIRECTORY, stdio: 'inherit' },
  );
  return spawnServer({
    command: path.join(outputDirectory, 'dev'),
    args: isTemporary ? ['-temporary'] : [],
    cwd: SERVER_DIRECTORY,
    env: { ...process.env, HTTP_ADDR: address },
    urlPattern: /^API: (\S+)/,
  });
}
