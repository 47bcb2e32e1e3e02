import {
  createContext,
  useCallback,
  useContext,
  useSyncExternalStore,
} from 'react';

import { subscribeToSocket } from '../api/socketClient';

export const SocketContext = createContext(null);

/** The session's socket, or null for a visitor. */
export const useSocket = () => useContext(SocketContext);

export const useIsSocketConnected = () => {
  const socket = useSocket();
  const subscribe = useCallback(
    listener =>
      subscribeToSocket(socket, { connect: listener, disconnect: listener }),
    [socket],
  );
  return useSyncExternalStore(subscribe, () => socket.connected);
};
