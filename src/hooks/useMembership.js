import { useQuery } from '@tanstack/react-query';

import { buildAccountKey } from '../api/queryKeys';
import { PERSISTED, PERSISTED_UNTIL_SIGN_OUT } from '../api/queryPersistence';
import {
  createMembership,
  fetchMemberCard,
  fetchPlans,
} from '../services/membershipService';
import { useApiClient } from './useApiClient';
import { usePaymentGateway } from './usePaymentGateway';
import { useServiceOverrides } from './useServiceOverrides';
import { useSession } from './useSession';

export const membershipKeys = {
  current: buildAccountKey('membership'),
  card: buildAccountKey('member-card'),
  // A plan's `endDateIfPaidToday` depends on the caller.
  buildPlans: (currency, isSignedIn) =>
    isSignedIn ? buildAccountKey('plans', currency) : ['plans', currency],
};

/** @returns {import('../services/membershipService').Membership} */
export const useMembershipService = () => {
  const apiClient = useApiClient();
  const paymentGateway = usePaymentGateway();
  return (
    useServiceOverrides().membership ??
    createMembership({ apiClient, paymentGateway })
  );
};

export const useMembership = () => {
  const membership = useMembershipService();
  return useQuery({
    queryKey: membershipKeys.current,
    queryFn: ({ signal }) => membership.get({ signal }),
    meta: PERSISTED_UNTIL_SIGN_OUT,
  });
};

export const useMembershipPlans = currency => {
  const apiClient = useApiClient();
  const { isSignedIn } = useSession();
  return useQuery({
    queryKey: membershipKeys.buildPlans(currency, isSignedIn),
    queryFn: ({ signal }) => fetchPlans(apiClient, { currency, signal }),
    meta: PERSISTED,
  });
};

/** `data` is null for a user who has not joined. */
export const useMemberCard = () => {
  const apiClient = useApiClient();
  return useQuery({
    queryKey: membershipKeys.card,
    queryFn: ({ signal }) => fetchMemberCard(apiClient, { signal }),
    meta: PERSISTED_UNTIL_SIGN_OUT,
  });
};
