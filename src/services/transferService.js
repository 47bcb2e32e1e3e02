import { buildClientSecretHeader } from './paymentGateway';

/** @typedef {import('../api/schema').components['schemas']['Transfer']} Transfer */

/** @returns {Promise<Transfer>} */
const requestTransfer = async (
  apiClient,
  { paymentId, clientSecret },
  { path = '', ...options },
) => {
  const response = await apiClient.request({
    url: `/payments/${encodeURIComponent(paymentId)}/transfer${path}`,
    headers: buildClientSecretHeader(clientSecret),
    ...options,
  });
  return response.data;
};

export const fetchTransfer = (apiClient, access, { signal }) =>
  requestTransfer(apiClient, access, { method: 'get', signal });

export const saveTransferSender = (apiClient, access, data) =>
  requestTransfer(apiClient, access, { method: 'put', path: '/sender', data });

export const cancelTransfer = (apiClient, access) =>
  requestTransfer(apiClient, access, { method: 'post', path: '/cancel' });

/** @returns {Promise<import('../api/schema').components['schemas']['Payment'][]>} */
export const fetchWaitingMembershipTransfers = async (
  apiClient,
  { signal },
) => {
  const params = { kind: 'membership', method: 'transfer', status: 'pending' };
  const response = await apiClient.get('/me/payments', { params, signal });
  return response.data.items;
};
