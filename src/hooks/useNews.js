import { useQuery } from '@tanstack/react-query';

import { PERSISTED } from '../api/queryPersistence';
import { fetchNewsItem, fetchNewsPage } from '../services/newsService';
import { useApiClient } from './useApiClient';
import { useCursorQuery } from './useCursorQuery';

const newsKeys = {
  list: ['news', 'list'],
  buildDetail: newsId => ['news', 'detail', newsId],
};

export const buildNewsItemQuery = (apiClient, newsId) => ({
  queryKey: newsKeys.buildDetail(newsId),
  queryFn: ({ signal }) => fetchNewsItem(apiClient, { newsId, signal }),
  meta: PERSISTED,
});

export const useNewsList = () => {
  const apiClient = useApiClient();
  return useCursorQuery({
    queryKey: newsKeys.list,
    fetchPage: page => fetchNewsPage(apiClient, page),
    meta: PERSISTED,
  });
};

export const useNewsItem = newsId =>
  useQuery(buildNewsItemQuery(useApiClient(), newsId));
