/** @returns {Promise<import('../api/schema').components['schemas']['NewsList']>} */
export const fetchNewsPage = async (apiClient, { cursor, signal }) => {
  const response = await apiClient.get('/news', { params: { cursor }, signal });
  return response.data;
};

/** @returns {Promise<import('../api/schema').components['schemas']['NewsItem']>} */
export const fetchNewsItem = async (apiClient, { newsId, signal }) => {
  const response = await apiClient.get(`/news/${encodeURIComponent(newsId)}`, {
    signal,
  });
  return response.data;
};
