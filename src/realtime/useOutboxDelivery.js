import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { cacheMessage } from '../hooks/useMessages';
import { usePersistedStoreApi } from '../hooks/usePersistedStore';
import { outboxStore } from '../stores/outboxStore';
import { startOutboxDelivery } from './startOutboxDelivery';

export const useOutboxDelivery = socket => {
  const queryClient = useQueryClient();
  const outbox = usePersistedStoreApi(outboxStore);

  useEffect(
    () =>
      startOutboxDelivery({
        socket,
        outbox,
        onDelivered: message => cacheMessage(queryClient, message),
      }),
    [socket, outbox, queryClient],
  );
};
