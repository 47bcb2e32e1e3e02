import { useRuntime } from './useRuntime';

/** The axios instance to pass to the functions in src/services. */
export const useApiClient = () => useRuntime().apiClient;
