/** @returns {Promise<import('../api/schema').components['schemas']['Config']>} */
export const fetchConfig = async (apiClient, { signal } = {}) => {
  const response = await apiClient.get('/config', { signal });
  return response.data;
};
