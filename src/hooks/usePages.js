import { useQuery } from '@tanstack/react-query';

import { PERSISTED } from '../api/queryPersistence';
import { fetchPageBySlug, fetchPageList } from '../services/pageService';
import { useApiClient } from './useApiClient';
import { useCursorQuery } from './useCursorQuery';
import { useLanguage } from './useLanguage';

const pageKeys = {
  buildList: language => ['pages', language, 'list'],
  buildDetail: (language, slug) => ['pages', language, 'detail', slug],
};

export const usePageList = () => {
  const apiClient = useApiClient();
  const { language } = useLanguage();
  return useCursorQuery({
    queryKey: pageKeys.buildList(language),
    fetchPage: page => fetchPageList(apiClient, page),
    meta: PERSISTED,
  });
};

export const usePage = slug => {
  const apiClient = useApiClient();
  const { language } = useLanguage();
  return useQuery({
    queryKey: pageKeys.buildDetail(language, slug),
    queryFn: ({ signal }) => fetchPageBySlug(apiClient, { slug, signal }),
    meta: PERSISTED,
  });
};
