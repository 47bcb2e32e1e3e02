import { useEffect } from 'react';

import { restartQuery } from '../api/restartQuery';
import { subscribeToSocket } from '../api/socketClient';
import {
  cacheMessage,
  cacheReadReceipt,
  messageKeys,
} from '../hooks/useMessages';
import { refreshNotifications } from '../hooks/useNotifications';
import { useRuntime } from '../hooks/useRuntime';
import { isThreadVisible } from './isThreadVisible';

/** Applies socket events to the cache. Each connection refetches what was missed before it. */
export const useMessageEvents = socket => {
  const { queryClient, navigationRef } = useRuntime();

  useEffect(
    () =>
      subscribeToSocket(socket, {
        connect: () => {
          restartQuery(queryClient, messageKeys.thread);
          refreshNotifications(queryClient);
        },
        'message:new': message => {
          cacheMessage(queryClient, message);
          // A visible thread marks the reply as read, and its receipt refreshes the counts.
          if (
            message.senderRole === 'staff' &&
            !isThreadVisible(navigationRef)
          ) {
            refreshNotifications(queryClient);
          }
        },
        'message:read': receipt => {
          cacheReadReceipt(queryClient, receipt);
          if (receipt.senderRole === 'staff') {
            refreshNotifications(queryClient);
          }
        },
      }),
    [socket, queryClient, navigationRef],
  );
};
