export const paymentPreferencesStore = {
  name: 'paymentPreferences',
  scope: 'device',
  version: 1,
  createState: set => ({
    lastCurrency: null,
    lastMethod: null,
    saveChoice: ({ currency, method }) =>
      set({ lastCurrency: currency, lastMethod: method }),
  }),
};
