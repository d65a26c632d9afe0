import { once } from 'node:events';
import { type AddressInfo, connect, createServer, type Socket } from 'node:net';
import { pipeline } from 'node:stream';

/** Starts a TCP proxy to the test's database, so an outage affects no other test. */
export async function startDatabaseProxy(databaseUrl: string) {
  const target = new URL(databaseUrl);
  const sockets: Socket[] = [];
  let acceptsConnections = true;

  const server = createServer((socket) => {
    if (!acceptsConnections) return void socket.destroy();
    sockets.push(socket);
    const upstream = connect(Number(target.port || 5432), target.hostname);
    pipeline(socket, upstream, socket, () => upstream.destroy());
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  const url = new URL(databaseUrl);
  url.host = `127.0.0.1:${(server.address() as AddressInfo).port}`;

  return {
    url: url.href,
    setAvailable(isAvailable: boolean) {
      acceptsConnections = isAvailable;
      if (!isAvailable) sockets.splice(0).forEach((socket) => socket.destroy());
    },
    close: () => once(server.close(), 'close'),
  };
}
