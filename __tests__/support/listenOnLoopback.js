import { once } from 'node:events';

import { addTeardown } from './teardown';

/** Starts a net or http server on a free port, and closes it after the current test. */
export const listenOnLoopback = async server => {
  const sockets = new Set();
  server.on('connection', socket => {
    sockets.add(socket);
    socket.on('close', () => sockets.delete(socket));
  });
  const destroyConnections = () => sockets.forEach(socket => socket.destroy());

  await once(server.listen(0, '127.0.0.1'), 'listening');
  addTeardown(() => {
    destroyConnections();
    server.close();
  });

  return {
    url: `http://127.0.0.1:${server.address().port}`,
    destroyConnections,
  };
};
