import { focusManager } from '@tanstack/react-query';
import { useEffect } from 'react';

import { keepSocketConnected, reconnectSocket } from '../api/socketClient';
import { useRuntime } from '../hooks/useRuntime';

/** Keeps the socket connected, and ends the session when its handshake is refused. */
export const useSocketConnection = socket => {
  const { sessionStore, connectivityStore } = useRuntime();

  useEffect(() => {
    const cleanups = [
      keepSocketConnected(socket, {
        onUnauthorized: sessionStore.getState().endSession,
      }),
      focusManager.subscribe(isFocused => isFocused && reconnectSocket(socket)),
      connectivityStore.subscribe(({ isOffline }, previousState) => {
        if (previousState.isOffline && !isOffline) {
          reconnectSocket(socket);
        }
      }),
    ];
    return () => cleanups.forEach(cleanUp => cleanUp());
  }, [socket, sessionStore, connectivityStore]);
};
