import { useQuery } from '@tanstack/react-query';

import { PERSISTED } from '../api/queryPersistence';
import { fetchConfig } from '../services/configService';
import { MINUTE_MS } from '../utils/durations';
import { useApiClient } from './useApiClient';

const CONFIG_STALE_TIME_MS = 10 * MINUTE_MS;

export const configKeys = { all: ['config'] };

/** The query for the foundation's limits, presets, payment methods and time zone. */
export const useConfig = () => {
  const apiClient = useApiClient();
  return useQuery({
    queryKey: configKeys.all,
    queryFn: ({ signal }) => fetchConfig(apiClient, { signal }),
    staleTime: CONFIG_STALE_TIME_MS,
    meta: PERSISTED,
  });
};
