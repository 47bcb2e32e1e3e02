import { once } from 'node:events';
import { connect, createServer } from 'node:net';
import { onTestFinished } from 'vitest';

const POSTGRES_PORT = process.env.PGPORT ?? 5432;

/**
 * Starts a loopback proxy to the host of `targetUrl`, until the test ends.
 * `url` is `targetUrl` with the proxy's address.
 */
export async function startTcpProxy(targetUrl) {
  const url = new URL(targetUrl);
  const target = { host: url.hostname, port: url.port || POSTGRES_PORT };
  const sockets = new Set();
  let mode = 'forward';

  function trackSocket(socket) {
    sockets.add(socket);
    socket.on('error', () => socket.destroy());
    socket.on('close', () => sockets.delete(socket));
    return socket.setNoDelay();
  }

  const listener = createServer(client => {
    trackSocket(client);
    if (mode === 'reset') {
      client.resetAndDestroy();
    } else if (mode === 'forward') {
      const upstream = trackSocket(connect(target));
      client.pipe(upstream).pipe(client);
      client.on('close', () => upstream.destroy());
      upstream.on('close', () => client.end());
    }
  });
  await once(listener.listen(0, '127.0.0.1'), 'listening');
  url.host = `127.0.0.1:${listener.address().port}`;

  function cutConnections() {
    mode = 'reset';
    sockets.forEach(socket => socket.destroy());
  }
  onTestFinished(() => {
    cutConnections();
    listener.close();
  });

  return {
    url: url.href,
    /** Closes the open connections and resets new ones. */
    cutConnections,
    /** Leaves open and new connections without any response. */
    dropTraffic() {
      mode = 'drop';
      sockets.forEach(socket => socket.unpipe().resume());
    },
    /** Forwards new connections only, as after a failover. */
    restoreTraffic() {
      mode = 'forward';
    },
  };
}
