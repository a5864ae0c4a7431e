import { once } from 'node:events';
import { connect, createServer } from 'node:net';

import pg from 'pg';
import { onTestFinished } from 'vitest';

/** Starts a loopback TCP proxy to PostgreSQL until the end of the test. `url` is `databaseUrl` through it. */
export async function startDatabaseProxy(databaseUrl) {
  const { host, port } = new pg.Client(databaseUrl);
  const target = host.startsWith('/') ? { path: `${host}/.s.PGSQL.${port}` } : { host, port };
  const connections = [];
  let isAccepting = true;
  const server = createServer({ noDelay: true }, (client) => {
    if (!isAccepting) return client.resetAndDestroy();
    const upstream = connect({ ...target, noDelay: true });
    client.on('error', () => upstream.destroy());
    upstream.on('error', () => client.destroy());
    client.pipe(upstream).pipe(client);
    connections.push({ client, upstream });
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const url = new URL(databaseUrl);
  url.searchParams.set('host', '127.0.0.1');
  url.searchParams.set('port', server.address().port);

  const proxy = {
    url: url.href,
    /** Closes every connection, and resets new ones until `endOutage`. */
    startOutage() {
      isAccepting = false;
      for (const { client, upstream } of connections.splice(0)) {
        client.destroy();
        upstream.destroy();
      }
    },
    endOutage: () => (isAccepting = true),
    /** Makes the current connections half-open: their clients receive neither data nor an end. */
    discardTraffic() {
      for (const { client, upstream } of connections) {
        client.unpipe().resume();
        upstream.unpipe().destroy();
      }
    },
  };
  onTestFinished(() => {
    proxy.startOutage();
    server.close();
  });
  return proxy;
}
