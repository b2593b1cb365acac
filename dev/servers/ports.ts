import { once } from 'node:events';
import { createServer } from 'node:net';

/** Throws unless port is free on loopback. variableName is the environment variable that selects it. */
export async function requireFreePort(
  port: number,
  variableName: string,
): Promise<void> {
  const server = createServer();
  try {
    await once(server.listen(port, '127.0.0.1'), 'listening');
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code === 'EADDRINUSE') {
      throw new Error(
        `Port ${port} is taken: stop the program that uses it, or set ${variableName} in the environment or in .env.`,
      );
    }
    throw error;
  }
  await once(server.close(), 'close');
}
