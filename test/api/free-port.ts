import { once } from 'node:events';
import { type AddressInfo, createServer } from 'node:net';

/** The API needs its public URL before it listens, so it cannot listen on port 0 itself. */
export async function findFreePort(): Promise<number> {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}
