/**
 * Refetches a query after a server event. A request in flight may predate the
 * event, and invalidateQueries alone would keep a query's first request.
 */
export const restartQuery = async (queryClient, queryKey) => {
  await queryClient.cancelQueries({ queryKey });
  await queryClient.invalidateQueries({ queryKey });
};
