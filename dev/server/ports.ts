import { randomInt } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:net';

// Below the range that the system hands out by itself, where another program could get the port before it is used.
const PORTS = [15_000, 32_000] as const;

/** Any free port or, given one, that port. Rejects when it is taken. */
export async function freePort(wanted?: number): Promise<string> {
  if (wanted === undefined) {
    return freePort(randomInt(...PORTS)).catch((error: NodeJS.ErrnoException) =>
      error.code === 'EADDRINUSE' ? freePort() : Promise.reject(error),
    );
  }
  const probe = createServer().listen(wanted, '127.0.0.1');
  await once(probe, 'listening');
  await once(probe.close(), 'close');
  return String(wanted);
}
