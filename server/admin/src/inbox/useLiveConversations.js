import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { io } from 'socket.io-client';
import { useIsSessionExpired } from '../auth/sessionExpiry.js';

/** Refreshes the inbox and its badge when a conversation changes, and after a reconnection. */
export function useLiveConversations() {
  const queryClient = useQueryClient();
  const isSessionExpired = useIsSessionExpired();
  useEffect(() => {
    if (isSessionExpired) {
      return undefined;
    }
    const invalidateConversations = () =>
      queryClient.invalidateQueries({
        predicate: ({ queryKey: [path] }) =>
          /^(conversations|dashboard)/.test(path),
      });
    const socket = io('/staff', { transports: ['websocket'] });
    socket
      .on('connect', invalidateConversations)
      .on('conversation:updated', invalidateConversations);
    return () => {
      socket.disconnect();
    };
  }, [queryClient, isSessionExpired]);
}
