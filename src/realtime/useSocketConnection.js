import { focusManager } from '@tanstack/react-query';
import { useEffect } from 'react';

import {
  keepSocketConnected,
  reconnectSocket,
  subscribeToSocket,
} from '../api/socketClient';
import { useRuntime } from '../hooks/useRuntime';
import { probeReachability } from '../services/healthService';

/** Keeps the socket connected, and ends the session when its handshake is refused. */
export const useSocketConnection = socket => {
  const { apiClient, sessionStore, connectivityStore } = useRuntime();

  useEffect(() => {
    const cleanups = [
      keepSocketConnected(socket, {
        onUnauthorized: sessionStore.getState().endSession,
      }),
      // An open thread makes no request, so only its socket can reveal an outage.
      subscribeToSocket(socket, {
        connect_error: () => {
          if (!connectivityStore.getState().isOffline) {
            probeReachability(apiClient);
          }
        },
      }),
      focusManager.subscribe(isFocused => isFocused && reconnectSocket(socket)),
      connectivityStore.subscribe(({ isOffline }, previousState) => {
        if (previousState.isOffline && !isOffline) {
          reconnectSocket(socket);
        }
      }),
    ];
    return () => cleanups.forEach(cleanUp => cleanUp());
  }, [socket, apiClient, sessionStore, connectivityStore]);
};
