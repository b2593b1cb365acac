import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';

export const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
const SERVER_DIRECTORY = path.join(ROOT_DIRECTORY, 'server');

export interface RunningServer {
  url: string;
  stop(): Promise<void>;
}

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
  const child = spawn(
    path.join(outputDirectory, 'dev'),
    isTemporary ? ['-temporary'] : [],
    {
      cwd: SERVER_DIRECTORY,
      env: { ...process.env, HTTP_ADDR: address },
      stdio: ['ignore', 'pipe', 'inherit'],
    },
  );
  const exit = once(child, 'exit');
  for await (const line of createInterface({ input: child.stdout })) {
    const url = /^API: (\S+)/.exec(line)?.[1];
    if (url) {
      child.stdout.resume();
      return {
        url,
        async stop() {
          child.kill();
          await exit;
        },
      };
    }
  }
  throw new Error('The server exited before it started listening.');
}
