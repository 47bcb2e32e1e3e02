import { useMemo } from 'react';

import { createSocket } from '../api/socketClient';
import { useRuntime } from '../hooks/useRuntime';
import { useSession } from '../hooks/useSession';
import { SocketContext } from '../hooks/useSocket';
import { useMessageEvents } from '../realtime/useMessageEvents';
import { useOutboxDelivery } from '../realtime/useOutboxDelivery';
import { usePushes } from '../realtime/usePushes';
import { useSocketConnection } from '../realtime/useSocketConnection';
import { useNotificationPresses } from './useNotificationPresses';

const RealtimeTasks = ({ socket }) => {
  useSocketConnection(socket);
  useMessageEvents(socket);
  useOutboxDelivery(socket);
  usePushes(socket);
  return null;
};

/** Holds one socket per session, and handles notification presses, whichever screen is open. */
export const RealtimeProvider = ({ children }) => {
  const { adapters, serviceOverrides } = useRuntime();
  const { token } = useSession();
  useNotificationPresses();
  const url = serviceOverrides.socketUrl ?? adapters.serverUrl;
  const socket = useMemo(
    () => (token ? createSocket({ url, token }) : null),
    [url, token],
  );

  return (
    <SocketContext value={socket}>
      {children}
      {socket && <RealtimeTasks socket={socket} />}
    </SocketContext>
  );
};
