export const flagDonation = async (apiClient, donationId) => {
  await apiClient.post(`/donations/${donationId}/flags`);
};
