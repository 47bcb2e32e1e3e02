import { useMutation } from '@tanstack/react-query';
import { buildFormData } from '../api/requestApi.js';
import { useRequestApi } from './useApi.js';

export const UPLOAD_MUTATION_KEY = ['upload'];

/** Returns a mutation that uploads a file, with the translation key of its failure. */
export function useUpload(path, onSuccess) {
  const request = useRequestApi();
  const mutation = useMutation({
    mutationKey: UPLOAD_MUTATION_KEY,
    mutationFn: file =>
      request(path, { method: 'POST', body: buildFormData({ file }) }),
    onSuccess,
  });
  const { error } = mutation;
  return {
    ...mutation,
    errorMessage: error?.body?.errors.file ?? error?.message,
  };
}
