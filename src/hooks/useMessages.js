import { useQuery } from '@tanstack/react-query';

import { buildAccountKey } from '../api/queryKeys';
import { PERSISTED } from '../api/queryPersistence';
import { restartQuery } from '../api/restartQuery';
import { fetchMessagePage, loadAttachment } from '../services/messageService';
import { useAdapters } from './useAdapters';
import { useApiClient } from './useApiClient';
import { useCursorQuery } from './useCursorQuery';
import { useSession } from './useSession';

export const messageKeys = {
  thread: buildAccountKey('messages'),
  buildAttachment: messageId => buildAccountKey('attachment', messageId),
};

/** The conversation, newest first. */
export const useMessages = () => {
  const apiClient = useApiClient();
  return useCursorQuery({
    queryKey: messageKeys.thread,
    fetchPage: page => fetchMessagePage(apiClient, page),
    meta: PERSISTED,
  });
};

export const useAttachmentUri = (messageId, url) => {
  const { files } = useAdapters();
  const { token } = useSession();
  return useQuery({
    queryKey: messageKeys.buildAttachment(messageId),
    queryFn: ({ signal }) =>
      loadAttachment(files, { messageId, url, token, signal }),
    staleTime: Infinity,
  });
};

const updateCachedPages = (queryClient, updateItems) => {
  queryClient.setQueryData(
    messageKeys.thread,
    data =>
      data && {
        ...data,
        pages: data.pages.map((page, pageIndex) => ({
          ...page,
          items: updateItems(page.items, pageIndex),
        })),
      },
  );
  if (queryClient.isFetching({ queryKey: messageKeys.thread })) {
    restartQuery(queryClient, messageKeys.thread);
  }
};

const isMissingFromPage = ({ items, nextCursor }, { sequence }) =>
  !items.some(item => item.sequence === sequence) &&
  (nextCursor === null || sequence > items[items.length - 1].sequence);

/**
 * Adds a message to the cached thread once, in whichever order events and
 * acknowledgements arrive. A gap in `sequence` refetches the missed messages.
 */
export const cacheMessage = (queryClient, message) => {
  const firstPage = queryClient.getQueryData(messageKeys.thread)?.pages[0];
  if (firstPage && isMissingFromPage(firstPage, message)) {
    updateCachedPages(queryClient, (items, pageIndex) =>
      pageIndex === 0
        ? [message, ...items].sort(
            (left, right) => right.sequence - left.sequence,
          )
        : items,
    );
  }
  const latestSequence = firstPage?.items[0]?.sequence ?? 0;
  if (!firstPage || message.sequence > latestSequence + 1) {
    restartQuery(queryClient, messageKeys.thread);
  }
};

export const cacheReadReceipt = (
  queryClient,
  { senderRole, sequence, readAt },
) =>
  updateCachedPages(queryClient, items =>
    items.map(message =>
      message.senderRole === senderRole &&
      message.sequence <= sequence &&
      !message.readAt
        ? { ...message, readAt }
        : message,
    ),
  );
