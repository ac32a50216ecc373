import { once } from 'node:events';
import { connect, createServer } from 'node:net';

import pg from 'pg';

/** Forwards a free loopback port to `target`, so that a test can break the link between them. */
export async function startTcpProxy(target) {
  const sockets = new Set();
  let isAccepting = true;

  function forwardSocket(source, destination) {
    sockets.add(source);
    source.on('error', () => destination.destroy());
    source.on('close', () => sockets.delete(source));
    source.pipe(destination);
  }

  const listener = createServer({ noDelay: true }, (client) => {
    if (!isAccepting) {
      client.destroy();
      return;
    }
    const upstream = connect({ ...target, noDelay: true });
    forwardSocket(client, upstream);
    forwardSocket(upstream, client);
  });
  await once(listener.listen(0, '127.0.0.1'), 'listening');

  /** Closes the open connections and refuses new ones until `restore` is called. */
  function disconnect() {
    isAccepting = false;
    sockets.forEach((socket) => socket.destroy());
  }

  return {
    port: listener.address().port,
    disconnect,
    /** Makes the open connections drop all data without closing, as a firewall does. */
    dropTraffic: () => sockets.forEach((socket) => socket.unpipe()),
    restore() {
      isAccepting = true;
    },
    async stop() {
      disconnect();
      await once(listener.close(), 'close');
    },
  };
}

/** A proxy in front of a test database. `url` replaces `databaseUrl`. */
export async function startDatabaseProxy(databaseUrl) {
  const { host, port } = new pg.Client(databaseUrl);
  const isUnixSocket = host.startsWith('/');
  const target = isUnixSocket ? { path: `${host}/.s.PGSQL.${port}` } : { host, port };
  const proxy = await startTcpProxy(target);

  const url = new URL(databaseUrl);
  url.host = `127.0.0.1:${proxy.port}`;
  url.searchParams.delete('host');
  return { ...proxy, url: url.href };
}
