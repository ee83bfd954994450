import { once } from 'node:events';
import { type AddressInfo, createServer } from 'node:net';

/** Any free port or, given one, that port. Rejects when it is taken. */
export async function freePort(wanted = 0): Promise<string> {
  const probe = createServer().listen(wanted, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address() as AddressInfo;
  await once(probe.close(), 'close');
  return String(port);
}
