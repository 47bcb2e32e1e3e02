/** @returns {Promise<import('../api/schema').components['schemas']['PageList']>} */
export const fetchPageList = async (apiClient, { cursor, signal }) => {
  const response = await apiClient.get('/pages', {
    params: { cursor },
    signal,
  });
  return response.data;
};

/** @returns {Promise<import('../api/schema').components['schemas']['Page']>} */
export const fetchPageBySlug = async (apiClient, { slug, signal }) => {
  const response = await apiClient.get(`/pages/${encodeURIComponent(slug)}`, {
    signal,
  });
  return response.data;
};
