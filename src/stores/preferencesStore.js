export const preferencesStore = {
  name: 'preferences',
  scope: 'device',
  version: 1,
  createState: set => ({
    /** 'en' or 'fr'; null follows the phone's language. */
    chosenLanguage: null,
    chooseLanguage: chosenLanguage => set({ chosenLanguage }),
  }),
};
