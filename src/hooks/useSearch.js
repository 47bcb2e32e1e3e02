import { useQuery } from '@tanstack/react-query';

import { fetchSearchResults } from '../services/searchService';
import { useApiClient } from './useApiClient';
import { useDebouncedValue } from './useDebouncedValue';
import { useLanguage } from './useLanguage';

export const MAX_SEARCH_LENGTH = 200;
const MIN_SEARCH_LENGTH = 2;
const DEBOUNCE_DELAY_MS = 250;

const searchKeys = {
  buildResults: (language, searchText) => ['search', language, searchText],
};

/**
 * Searches as the user types. `isSearchable` is false while `inputText` is too short.
 * Each text has its own query, so a slow response cannot replace a newer one.
 */
export const useSearch = inputText => {
  const apiClient = useApiClient();
  const { language } = useLanguage();
  const trimmedText = inputText.trim();
  const searchText = useDebouncedValue(trimmedText, DEBOUNCE_DELAY_MS);
  const isSearchable =
    Math.min(trimmedText.length, searchText.length) >= MIN_SEARCH_LENGTH;

  const query = useQuery({
    queryKey: searchKeys.buildResults(language, searchText),
    queryFn: async ({ signal }) => ({
      searchText,
      groups: await fetchSearchResults(apiClient, { searchText, signal }),
    }),
    enabled: isSearchable,
    placeholderData: previousData => (isSearchable ? previousData : undefined),
  });
  return { query, isSearchable };
};
