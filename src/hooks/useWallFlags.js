import { useMutation } from '@tanstack/react-query';
import { useMemo } from 'react';

import { flagDonation } from '../services/wallService';
import { flaggedDonationsStore } from '../stores/flaggedDonationsStore';
import { useApiClient } from './useApiClient';
import { usePersistedStore } from './usePersistedStore';

/** Returns `entries` without those flagged on this phone. Undefined stays undefined. */
export const useVisibleWallEntries = entries => {
  const flaggedIds = usePersistedStore(
    flaggedDonationsStore,
    state => state.donationIds,
  );
  return useMemo(
    () => entries?.filter(entry => !flaggedIds.includes(entry.id)),
    [entries, flaggedIds],
  );
};

/** Flags a wall entry for staff, then hides it. `onFlagged` runs even though its row unmounts. */
export const useFlagDonation = (donationId, { onFlagged }) => {
  const apiClient = useApiClient();
  const addDonationId = usePersistedStore(
    flaggedDonationsStore,
    state => state.addDonationId,
  );
  return useMutation({
    mutationFn: () => flagDonation(apiClient, donationId),
    onSuccess: () => {
      onFlagged();
      return addDonationId(donationId);
    },
  });
};
