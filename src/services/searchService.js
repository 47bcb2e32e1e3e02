/** @returns {Promise<import('../api/schema').components['schemas']['SearchResults']>} */
export const fetchSearchResults = async (apiClient, { searchText, signal }) => {
  const response = await apiClient.get('/search', {
    params: { q: searchText },
    signal,
  });
  return response.data;
};
