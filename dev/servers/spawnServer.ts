import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';

export interface RunningServer {
  url: string;
  stop(): Promise<void>;
}

interface SpawnOptions {
  command: string;
  args: string[];
  cwd: string;
  env?: NodeJS.ProcessEnv;
  /** Matches the stdout line that announces the server, and captures its URL. */
  urlPattern: RegExp;
}

/** The process has printed the cause on stderr. */
export class ServerExitError extends Error {}

/** Starts a server in a child process, which ends with this process at the latest. */
export async function spawnServer({
  command,
  args,
  urlPattern,
  ...options
}: SpawnOptions): Promise<RunningServer> {
  const child = spawn(command, args, {
    ...options,
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  process.once('exit', () => child.kill());
  const exit = once(child, 'exit');
  for await (const line of createInterface({ input: child.stdout })) {
    const url = urlPattern.exec(line)?.[1];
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
  throw new ServerExitError(`${command} exited before it started listening`);
}
