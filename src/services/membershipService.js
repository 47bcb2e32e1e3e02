/** @typedef {import('../api/schema').components['schemas']} Schemas */

/**
 * @typedef {object} Membership `paymentDetails` holds `currency` and the other fields of POST /payments.
 * @property {(options?: { signal?: AbortSignal }) => Promise<Schemas['Membership']>} get
 * @property {(planId: string, paymentDetails: object) => Promise<Schemas['PaymentIntent']>} join
 * @property {(paymentDetails: object) => Promise<Schemas['PaymentIntent']>} renew
 *   Keeps the current plan unless `paymentDetails.planId` names another.
 */

/** @returns {Membership} */
export const createMembership = ({ apiClient, paymentGateway }) => {
  const get = async ({ signal } = {}) => {
    const response = await apiClient.get('/membership', { signal });
    return response.data;
  };

  // The server charges the plan's price, so no amount is sent.
  const join = (planId, { currency, ...paymentDetails }) =>
    paymentGateway.createIntent('membership', undefined, currency, undefined, {
      ...paymentDetails,
      planId,
    });

  const renew = async ({ planId, ...paymentDetails }) =>
    join(planId ?? (await get()).planId, paymentDetails);

  return { get, join, renew };
};

/** @returns {Promise<Schemas['MembershipPlan'][]>} */
export const fetchPlans = async (apiClient, { currency, signal }) => {
  const response = await apiClient.get('/membership/plans', {
    params: { currency },
    signal,
  });
  return response.data.items;
};

/** @returns {Promise<Schemas['MemberCard'] | null>} Null for a user who has not joined. */
export const fetchMemberCard = async (apiClient, { signal }) => {
  try {
    const response = await apiClient.get('/membership/card', { signal });
    return response.data;
  } catch (error) {
    if (error.code === 'not_found') {
      return null;
    }
    throw error;
  }
};
