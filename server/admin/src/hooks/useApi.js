import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';
import { useEvent, useLogoutIfAccessDenied, useNotify } from 'react-admin';
import { requestApi } from '../api/requestApi.js';

/** Returns `requestApi`, reporting an ended session to the auth provider. */
export function useRequestApi() {
  const logoutIfAccessDenied = useLogoutIfAccessDenied();
  return useCallback(
    (path, options) =>
      requestApi(path, options).catch(async error => {
        await logoutIfAccessDenied(error);
        throw error;
      }),
    [logoutIfAccessDenied],
  );
}

/** Reads a path under /staff/ that is not a react-admin resource. */
export function useApiQuery(path, { query, ...options } = {}) {
  const request = useRequestApi();
  return useQuery({
    queryKey: [path, query],
    queryFn: () => request(path, { query }),
    ...options,
  });
}

/**
 * Returns a mutation whose variable is the request body. It notifies success
 * and failure, and refreshes what the page shows. `submit` suits a form's
 * `onSubmit`: it resolves to the errors, which the form then reports.
 */
export function useApiMutation(
  path,
  { method = 'POST', query, successMessage, onSuccess } = {},
) {
  const request = useRequestApi();
  const notify = useNotify();
  const queryClient = useQueryClient();
  const mutation = useMutation({
    mutationFn: ({ body }) => request(path, { method, query, body }),
    onSuccess(result) {
      if (successMessage) {
        notify(successMessage, { type: 'success' });
      }
      onSuccess?.(result);
      queryClient.invalidateQueries({
        predicate: ({ queryKey }) => queryKey[0] !== 'auth',
      });
    },
    onError(error, { isFormSubmission }) {
      if (!isFormSubmission) {
        notify(error.message, { type: 'error' });
      }
    },
  });
  const mutate = useEvent(body => mutation.mutate({ body }));
  const submit = body =>
    mutation.mutateAsync({ body, isFormSubmission: true }).then(
      () => undefined,
      error => error.body?.errors,
    );
  return { ...mutation, mutate, submit };
}
