/** The wall entries that were flagged on this phone, and that it hides. */
export const flaggedDonationsStore = {
  name: 'flaggedDonations',
  scope: 'device',
  version: 1,
  createState: set => ({
    donationIds: [],
    addDonationId: donationId =>
      set(state => ({ donationIds: [...state.donationIds, donationId] })),
  }),
};
