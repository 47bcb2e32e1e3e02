import { noop } from '@tanstack/react-query';

/** Never rejects: the API client records the outcome in the connectivity store. */
export const probeReachability = (apiClient, { signal } = {}) =>
  apiClient.get('/health/live', { signal }).catch(noop);
