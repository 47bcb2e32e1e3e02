import { experimental_createQueryPersister as createQueryPersister } from '@tanstack/query-persist-client-core';
import { DAY_MS } from '../utils/durations';

/** Query `meta`: keep the data in storage for 90 days after its last fetch. */
export const PERSISTED = { persistence: 'expiring' };

/** Query `meta` for an account key: keep the data in storage until the session ends. */
export const PERSISTED_UNTIL_SIGN_OUT = { persistence: 'permanent' };

/** Changing this discards every stored query, the offline membership card included. */
const CACHE_VERSION = '1';
const MAX_AGE_MS = 90 * DAY_MS;
const MAX_PERSISTED_PAGE_COUNT = 3;

// Android cannot read large values. A UTF-16 code unit takes at most 3 bytes in UTF-8.
const MAX_VALUE_LENGTH = Math.floor(1_000_000 / 3);

const truncatePages = data =>
  data?.pageParams
    ? {
        pages: data.pages.slice(0, MAX_PERSISTED_PAGE_COUNT),
        pageParams: data.pageParams.slice(0, MAX_PERSISTED_PAGE_COUNT),
      }
    : data;

const serializeQuery = ({ state, ...query }) =>
  JSON.stringify({
    ...query,
    state: {
      data: truncatePages(state.data),
      dataUpdatedAt: state.dataUpdatedAt,
      errorUpdatedAt: 0,
    },
  });

/** Creates one TanStack persister for each value of `meta.persistence`. */
export const createQueryPersisters = storage => {
  const options = {
    storage: {
      ...storage,
      setItem: (key, value) =>
        value.length <= MAX_VALUE_LENGTH
          ? storage.setItem(key, value)
          : storage.removeItem(key),
    },
    buster: CACHE_VERSION,
    serialize: serializeQuery,
    refetchOnRestore: 'always',
  };

  return {
    expiring: createQueryPersister({
      ...options,
      prefix: 'query',
      maxAge: MAX_AGE_MS,
    }),
    permanent: createQueryPersister({
      ...options,
      prefix: 'permanent-query',
      maxAge: Infinity,
    }),
  };
};
