/** @returns {Promise<import('../api/schema').components['schemas']['WallEntryList']>} */
export const fetchWallPage = async (apiClient, { signal, ...params }) => {
  const response = await apiClient.get('/donations/wall', { params, signal });
  return response.data;
};

export const flagDonation = async (apiClient, donationId) => {
  await apiClient.post(`/donations/${donationId}/flags`);
};
