import { once } from 'node:events';
import net from 'node:net';

const DEFAULT_PORTS = { 'postgres:': 5432, 'postgresql:': 5432, 'http:': 80 };

/** Relays connections to `targetUrl` and injects network faults. `url` replaces `targetUrl`. */
export async function startTcpProxy(targetUrl) {
  const url = new URL(targetUrl);
  const target = {
    host: url.hostname,
    port: url.port || DEFAULT_PORTS[url.protocol],
    noDelay: true,
  };
  const clients = new Set();
  let isRefusing = false;
  let remainingBytes = Infinity;

  const server = net.createServer({ noDelay: true }, (client) => {
    if (isRefusing) return client.resetAndDestroy();
    const upstream = net.connect(target);
    const closeConnection = () => {
      clients.delete(client);
      client.destroy();
      upstream.destroy();
    };
    clients.add(client);
    client.on('error', closeConnection).on('close', closeConnection);
    upstream.on('error', closeConnection).pipe(client);

    let isStalled = false;
    client.on('data', (chunk) => {
      remainingBytes -= chunk.length;
      isStalled ||= remainingBytes < 0;
      if (!isStalled) upstream.write(chunk);
    });
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  url.host = `127.0.0.1:${server.address().port}`;

  /** Resets the open connections and refuses new ones. */
  function cutConnections() {
    isRefusing = true;
    for (const client of clients) client.destroy();
  }

  return {
    url: url.href.replace(/\/$/, ''),
    cutConnections,
    /** After `byteCount` more bytes from clients, each connection that sends stops relaying. */
    stallAfterBytes(byteCount) {
      remainingBytes = byteCount;
    },
    hasStalled: () => remainingBytes < 0,
    /** Accepts and relays new connections again. A stalled connection stays stalled. */
    restoreService() {
      isRefusing = false;
      remainingBytes = Infinity;
    },
    async close() {
      cutConnections();
      await once(server.close(), 'close');
    },
  };
}
