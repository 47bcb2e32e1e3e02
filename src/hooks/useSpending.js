import { useQuery } from '@tanstack/react-query';

import { PERSISTED } from '../api/queryPersistence';
import { fetchExpensePage, fetchSpending } from '../services/spendingService';
import { useApiClient } from './useApiClient';
import { useCursorQuery } from './useCursorQuery';
import { usePaymentDefaults } from './usePaymentDefaults';

const spendingKeys = {
  buildSummary: params => ['spending', 'summary', params],
  buildExpenses: projectId => ['spending', 'expenses', { projectId }],
};

/** A project's totals in its own currency, or the general fund's in the user's. */
export const useSpending = projectId => {
  const apiClient = useApiClient();
  const { currency } = usePaymentDefaults();
  const params = projectId ? { projectId } : { currency };
  return useQuery({
    queryKey: spendingKeys.buildSummary(params),
    queryFn: ({ signal }) => fetchSpending(apiClient, { ...params, signal }),
    meta: PERSISTED,
  });
};

export const useExpenses = projectId => {
  const apiClient = useApiClient();
  return useCursorQuery({
    queryKey: spendingKeys.buildExpenses(projectId),
    fetchPage: page => fetchExpensePage(apiClient, { projectId, ...page }),
    meta: PERSISTED,
  });
};
