import { useQuery } from '@tanstack/react-query';

import { PERSISTED } from '../api/queryPersistence';
import { fetchNewsItem, fetchNewsPage } from '../services/newsService';
import { useApiClient } from './useApiClient';
import { useCursorQuery } from './useCursorQuery';

export const newsKeys = {
  list: ['news', 'list'],
  detail: newsId => ['news', 'detail', newsId],
};

export const buildNewsItemQuery = (apiClient, newsId) => ({
  queryKey: newsKeys.detail(newsId),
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
