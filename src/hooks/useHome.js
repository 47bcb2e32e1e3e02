import { useQuery } from '@tanstack/react-query';

import { PERSISTED } from '../api/queryPersistence';
import { fetchHome } from '../services/homeService';
import { useApiClient } from './useApiClient';

export const homeKeys = { all: ['home'] };

export const useHome = () => {
  const apiClient = useApiClient();
  return useQuery({
    queryKey: homeKeys.all,
    queryFn: ({ signal }) => fetchHome(apiClient, { signal }),
    meta: PERSISTED,
  });
};
