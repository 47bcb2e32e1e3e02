import { noop, QueryClient } from '@tanstack/react-query';

import { buildAccountKey, isAccountKey } from './queryKeys';

const STALE_TIME_MS = 30_000;

// An unreachable server is not retried here: the connectivity monitor refetches on recovery.
const shouldRetry = (failureCount, error) =>
  failureCount === 0 && error.code === 'session_changed';

export const createQueryClient = ({ getScope, isSignedIn }) => {
  const getPersister = ({ queryKey, meta }) => {
    const scope = getScope(isAccountKey(queryKey) ? 'account' : 'device');
    return meta?.persistence && scope.queryPersisters[meta.persistence];
  };

  const queryClient = new QueryClient({
    defaultOptions: {
      queries: {
        // Requests are what detects connectivity, so they are never paused.
        networkMode: 'always',
        staleTime: STALE_TIME_MS,
        retry: shouldRetry,
        enabled: ({ queryKey }) => !isAccountKey(queryKey) || isSignedIn(),
        persister: (queryFn, context, query) => {
          const persister = getPersister(query);
          return persister
            ? persister.persisterFn(queryFn, context, query)
            : queryFn(context);
        },
      },
      mutations: { networkMode: 'always' },
    },
  });

  // A persister saves fetched data only; this also saves what setQueryData writes.
  // If the write fails, the previous copy stays until the next fetch.
  queryClient.getQueryCache().subscribe(({ query, action }) => {
    if (action?.type === 'success' && action.manual) {
      getPersister(query)?.persistQuery(query).catch(noop);
    }
  });

  // A record that the server has withdrawn must not come back from storage.
  queryClient.getQueryCache().subscribe(({ query, action }) => {
    if (action?.type === 'error' && action.error.status === 404) {
      getPersister(query)
        ?.removeQueries({ queryKey: query.queryKey, exact: true })
        .catch(noop);
    }
  });

  return queryClient;
};

/** Cancels the account's queries and erases their data, also from mounted screens. */
export const clearAccountQueries = queryClient => {
  const queryCache = queryClient.getQueryCache();
  queryCache.findAll({ queryKey: buildAccountKey() }).forEach(query => {
    // remove() alone does not notify the query's observers.
    query.reset();
    if (query.getObserversCount() === 0) {
      queryCache.remove(query);
    }
  });
  queryClient.getMutationCache().clear();
};
