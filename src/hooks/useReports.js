import { useMemo } from 'react';

import { PERSISTED } from '../api/queryPersistence';
import { fetchReportPage } from '../services/reportService';
import { reportDownloadsStore } from '../stores/reportDownloadsStore';
import { useApiClient } from './useApiClient';
import { useCursorQuery } from './useCursorQuery';
import { useIsOffline } from './useIsOffline';
import { usePersistedStore } from './usePersistedStore';

const reportKeys = { list: ['reports', 'list'] };

const appendSavedReports = (reports, savedCopies) => {
  const unlistedReports = Object.values(savedCopies)
    .map(({ report }) => ({ ...report, isUnlisted: true }))
    .filter(({ id }) => !reports?.some(report => report.id === id));
  return unlistedReports.length > 0
    ? [...(reports ?? []), ...unlistedReports]
    : reports;
};

/**
 * The downloaded reports that the list lacks follow it with `isUnlisted`, once no
 * further page can load. A withdrawn report thus stays readable and removable.
 */
export const useReportList = () => {
  const apiClient = useApiClient();
  const isOffline = useIsOffline();
  const savedCopies = usePersistedStore(
    reportDownloadsStore,
    state => state.savedCopies,
  );
  const query = useCursorQuery({
    queryKey: reportKeys.list,
    fetchPage: page => fetchReportPage(apiClient, page),
    meta: PERSISTED,
  });
  const isListEnded = isOffline || (Boolean(query.data) && !query.hasNextPage);
  const data = useMemo(
    () =>
      isListEnded ? appendSavedReports(query.data, savedCopies) : query.data,
    [isListEnded, query.data, savedCopies],
  );
  return { ...query, data };
};
