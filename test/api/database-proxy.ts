import { once } from 'node:events';
import { type AddressInfo, connect, createServer, type Socket } from 'node:net';
import { pipeline } from 'node:stream';

/** A host that starts with a slash is the directory of a Unix socket. */
function connectToDatabase(databaseUrl: string) {
  const url = new URL(databaseUrl);
  const host = decodeURIComponent(url.hostname);
  const port = Number(url.port || 5432);
  return host.startsWith('/') ? connect(`${host}/.s.PGSQL.${port}`) : connect(port, host);
}

/** Starts a TCP proxy to the test's database, so an outage affects no other test. */
export async function startDatabaseProxy(databaseUrl: string) {
  const sockets: Socket[] = [];
  let acceptsConnections = true;

  const server = createServer((socket) => {
    if (!acceptsConnections) return void socket.destroy();
    sockets.push(socket);
    const upstream = connectToDatabase(databaseUrl);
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
