/** @typedef {import('../api/schema').components['schemas']['User']} User */

/** @returns {Promise<User>} */
export const fetchProfile = async (apiClient, { signal } = {}) => {
  const response = await apiClient.get('/me', { signal });
  return response.data;
};

/** @returns {Promise<User>} */
export const updateProfile = async (apiClient, changes) => {
  const response = await apiClient.patch('/me', changes);
  return response.data;
};

/** Resolves with the URL of the stored photo. */
export const uploadPhoto = async (apiClient, formDataPart) => {
  const formData = new FormData();
  formData.append('photo', formDataPart);
  const response = await apiClient.postForm('/me/photo', formData);
  return response.data.photoUrl;
};

export const deletePhoto = apiClient => apiClient.delete('/me/photo');

export const changePassword = (apiClient, { currentPassword, newPassword }) =>
  apiClient.post('/me/password', { currentPassword, newPassword });

export const deleteAccount = (apiClient, password) =>
  apiClient.delete('/me', { data: { password }, endsSession: true });

export const requestErasure = (apiClient, email) =>
  apiClient.post('/erasure-requests', { email });

export const confirmErasure = (apiClient, { email, code }) =>
  apiClient.post(
    '/erasure-requests/confirm',
    { email, code },
    { endsSession: true },
  );

export const fetchMyPaymentsPage = async (
  apiClient,
  { kind, cursor, signal },
) => {
  const response = await apiClient.get('/me/payments', {
    params: { kind, cursor },
    signal,
  });
  return response.data;
};

export const fetchMyDonationsPage = async (apiClient, { cursor, signal }) => {
  const response = await apiClient.get('/me/donations', {
    params: { cursor },
    signal,
  });
  return response.data;
};
