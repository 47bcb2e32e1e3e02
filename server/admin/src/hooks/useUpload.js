import { useMutation } from '@tanstack/react-query';
import {
  MAX_IMAGE_BYTES,
  MAX_REPORT_BYTES,
} from '../../../src/content/limits.js';
import { buildFormData } from '../api/requestApi.js';
import { useRequestApi } from './useApi.js';

export const UPLOAD_MUTATION_KEY = ['upload'];

const MAX_BYTES_BY_PATH = {
  images: MAX_IMAGE_BYTES,
  'report-files': MAX_REPORT_BYTES,
};

/** Returns a mutation that uploads a file, with the translation key of its failure. */
export function useUpload(path, onSuccess) {
  const request = useRequestApi();

  // On a weak network, the server's refusal would take minutes to arrive.
  async function uploadFile(file) {
    if (file.size > MAX_BYTES_BY_PATH[path]) {
      throw new Error('fieldErrors.file_too_large');
    }
    return request(path, { method: 'POST', body: buildFormData({ file }) });
  }

  const mutation = useMutation({
    mutationKey: UPLOAD_MUTATION_KEY,
    mutationFn: uploadFile,
    onSuccess,
  });
  const { error } = mutation;
  return {
    ...mutation,
    errorMessage: error?.body?.errors.file ?? error?.message,
  };
}
