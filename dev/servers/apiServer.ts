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
}

/** Builds and starts the server's dev entry. */
export async function startApiServer({
  address,
  isTemporary,
}: ApiServerOptions): Promise<RunningServer> {
  // `go run` does not pass signals on, so the binary is run directly.
  const outputDirectory = path.join(ROOT_DIRECTORY, '.dev/bin/');
  execFileSync(
    'go',
    ['build', '-buildvcs=false', '-o', outputDirectory, './dev'],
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
