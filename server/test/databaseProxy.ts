import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import { pipeline } from 'node:stream';
import pg from 'pg';

/** Stands between the server and PostgreSQL, so that a test can cut it off without stopping it. */
export async function databaseProxy(databaseUrl: string) {
  const { host, port } = new pg.Client(databaseUrl);
  const sockets = new Set<Socket>();
  let cutOff = false;
  let cutAtText: string | undefined;

  const proxy = createServer((client) => {
    if (cutOff) return void client.destroy();
    const upstream = host.startsWith('/') ? connect(`${host}/.s.PGSQL.${port}`) : connect(port, host);
    sockets.add(client);
    client.on('data', (chunk) => cutAtText && chunk.includes(cutAtText) && client.destroy());
    pipeline(client, upstream, client, () => sockets.delete(client));
  }).listen(0, '127.0.0.1');
  await once(proxy, 'listening');

  const url = new URL(databaseUrl);
  url.searchParams.delete('host');
  url.host = `127.0.0.1:${(proxy.address() as AddressInfo).port}`;
  function cut() {
    cutOff = true;
    sockets.forEach((socket) => socket.destroy());
  }
  return {
    url: url.href,
    cut,
    /** Drops each connection at the moment that it sends this text. */
    cutAt: (text: string) => void (cutAtText = text),
    /** Leaves the open connections open, and passes nothing more through them. */
    silence: () => sockets.forEach((socket) => socket.unpipe()),
    restore() {
      cutOff = false;
      cutAtText = undefined;
    },
    close() {
      cut();
      proxy.close();
    },
  };
}
