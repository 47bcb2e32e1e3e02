/** @returns {Promise<import('../api/schema').components['schemas']['Spending']>} */
export const fetchSpending = async (apiClient, { signal, ...params }) => {
  const response = await apiClient.get('/expenses/summary', { params, signal });
  return response.data;
};

export const fetchExpensePage = async (apiClient, { signal, ...params }) => {
  const response = await apiClient.get('/expenses', { params, signal });
  return response.data;
};
