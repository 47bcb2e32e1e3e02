import { useQuery } from '@tanstack/react-query';

import { PERSISTED } from '../api/queryPersistence';
import { fetchPageBySlug, fetchPageList } from '../services/pagesService';
import { useApiClient } from './useApiClient';
import { useCursorQuery } from './useCursorQuery';
import { useLanguage } from './useLanguage';

export const pageKeys = {
  list: language => ['pages', language, 'list'],
  detail: (language, slug) => ['pages', language, 'detail', slug],
};

export const usePageList = () => {
  const apiClient = useApiClient();
  const { language } = useLanguage();
  return useCursorQuery({
    queryKey: pageKeys.list(language),
    fetchPage: page => fetchPageList(apiClient, page),
    meta: PERSISTED,
  });
};

export const usePage = slug => {
  const apiClient = useApiClient();
  const { language } = useLanguage();
  return useQuery({
    queryKey: pageKeys.detail(language, slug),
    queryFn: ({ signal }) => fetchPageBySlug(apiClient, { slug, signal }),
    meta: PERSISTED,
  });
};
