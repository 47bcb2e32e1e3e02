/** @returns {Promise<import('../api/schema').components['schemas']['Home']>} */
export const fetchHome = async (apiClient, { signal }) => {
  const response = await apiClient.get('/home', { signal });
  return response.data;
};
