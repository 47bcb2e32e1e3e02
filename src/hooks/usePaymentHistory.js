import { buildAccountKey } from '../api/queryKeys';
import { PERSISTED } from '../api/queryPersistence';
import {
  fetchMyDonationsPage,
  fetchMyPaymentsPage,
} from '../services/accountService';
import { useApiClient } from './useApiClient';
import { useCursorQuery } from './useCursorQuery';

const paymentHistoryKeys = {
  buildPayments: kind => buildAccountKey('payment-history', kind ?? 'all'),
  donations: buildAccountKey('donation-history'),
};

/** Lists the payments of `kind`, or of every kind when it is undefined. */
export const useMyPayments = kind => {
  const apiClient = useApiClient();
  return useCursorQuery({
    queryKey: paymentHistoryKeys.buildPayments(kind),
    fetchPage: page => fetchMyPaymentsPage(apiClient, { ...page, kind }),
    meta: PERSISTED,
  });
};

export const useMyDonations = () => {
  const apiClient = useApiClient();
  return useCursorQuery({
    queryKey: paymentHistoryKeys.donations,
    fetchPage: page => fetchMyDonationsPage(apiClient, page),
    meta: PERSISTED,
  });
};
