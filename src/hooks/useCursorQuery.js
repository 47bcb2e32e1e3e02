import { useInfiniteQuery } from '@tanstack/react-query';

const selectItems = ({ pages }) => pages.flatMap(page => page.items);

/**
 * useInfiniteQuery for a `{ items, nextCursor }` list. `data` is the flat array of items.
 * `fetchPage({ cursor, signal })` gets an undefined cursor for the first page.
 */
export const useCursorQuery = ({ fetchPage, ...queryOptions }) => {
  const query = useInfiniteQuery({
    queryFn: ({ pageParam, signal }) =>
      fetchPage({ cursor: pageParam ?? undefined, signal }),
    initialPageParam: null,
    getNextPageParam: lastPage => lastPage.nextCursor,
    select: selectItems,
    ...queryOptions,
  });

  // By default fetchNextPage cancels a refetch in flight, which leaves the first page stale.
  const fetchNextPage = async () => {
    if (query.isRefetching) {
      await query.refetch({ cancelRefetch: false });
    }
    return query.fetchNextPage({ cancelRefetch: false });
  };

  return { ...query, fetchNextPage };
};
