/** @typedef {import('../api/schema').components['schemas']['Session']} Session */

/** @returns {Promise<Session>} */
export const registerAccount = async (apiClient, account) => {
  const response = await apiClient.post('/auth/register', account);
  return response.data;
};

/** @returns {Promise<Session>} */
export const createSession = async (apiClient, credentials) => {
  const response = await apiClient.post('/auth/login', credentials);
  return response.data;
};

export const revokeSession = apiClient => apiClient.post('/auth/logout');

export const requestPasswordReset = (apiClient, email) =>
  apiClient.post('/auth/reset', { email });

/** @returns {Promise<Session>} */
export const confirmPasswordReset = async (
  apiClient,
  { email, code, password },
) => {
  const response = await apiClient.post(
    '/auth/reset/confirm',
    { email, code, password },
    { endsSession: true },
  );
  return response.data;
};
