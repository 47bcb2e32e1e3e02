import { connect, createServer } from 'node:net';
import { pipeline } from 'node:stream';

import { listenOnLoopback } from './listenOnLoopback';

/** A TCP proxy to `serverUrl`. Disconnecting it cuts requests, downloads and sockets alike. */
export const startNetworkProxy = async serverUrl => {
  const { hostname, port } = new URL(serverUrl);
  let isConnected = true;

  const { url, destroyConnections } = await listenOnLoopback(
    createServer(clientSocket => {
      if (!isConnected) {
        clientSocket.resetAndDestroy();
        return;
      }
      const serverSocket = connect(Number(port), hostname);
      pipeline(clientSocket, serverSocket, clientSocket, () =>
        serverSocket.destroy(),
      );
    }),
  );

  return {
    url,
    setConnected(nextIsConnected) {
      isConnected = nextIsConnected;
      if (!isConnected) {
        destroyConnections();
      }
    },
  };
};
