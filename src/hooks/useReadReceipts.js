import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';

import { useIsForeground } from './useIsForeground';
import { useIsSocketConnected, useSocket } from './useSocket';
import { markRepliesRead } from '../services/messageService';

/** Marks the team's replies as read while the thread is on screen. */
export const useReadReceipts = messages => {
  const socket = useSocket();
  const isConnected = useIsSocketConnected();
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  const unreadSequence = messages.find(
    ({ senderRole, readAt }) => senderRole === 'staff' && !readAt,
  )?.sequence;

  useEffect(() => {
    if (unreadSequence && isConnected && isFocused && isForeground) {
      markRepliesRead(socket, unreadSequence);
    }
  }, [socket, unreadSequence, isConnected, isFocused, isForeground]);
};
