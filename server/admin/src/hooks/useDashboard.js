import { useApiQuery } from './useApi.js';

const REFRESH_INTERVAL_MS = 60_000;

export const useDashboard = () =>
  useApiQuery('dashboard', { refetchInterval: REFRESH_INTERVAL_MS });
