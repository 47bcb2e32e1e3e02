import { hashKey, noop } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useIsOffline } from './useIsOffline';
import { buildNewsItemQuery } from './useNews';
import { useRuntime } from './useRuntime';

// Leaves a slow connection to the first screen's images.
const PREFETCH_DELAY_MS = 1500;

const prefetchUnlessStored = async (
  { apiClient, queryClient, getScope },
  newsId,
) => {
  const query = buildNewsItemQuery(apiClient, newsId);
  const persister = getScope('device').queryPersisters[query.meta.persistence];
  if (!(await persister.retrieveQuery(hashKey(query.queryKey)))) {
    await queryClient.prefetchQuery(query);
  }
};

/** Stores the articles of `newsItems` for offline reading. Each is downloaded once. */
export const useLatestNewsPrefetch = newsItems => {
  const runtime = useRuntime();
  const isOffline = useIsOffline();

  useEffect(() => {
    if (isOffline || !newsItems) {
      return undefined;
    }
    const timer = setTimeout(
      () =>
        newsItems.forEach(({ id }) =>
          prefetchUnlessStored(runtime, id).catch(noop),
        ),
      PREFETCH_DELAY_MS,
    );
    return () => clearTimeout(timer);
  }, [runtime, isOffline, newsItems]);
};
