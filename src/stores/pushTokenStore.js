/** One token per installation, so that the server moves it to the account that signs in next. */
export const pushTokenStore = {
  name: 'pushToken',
  scope: 'device',
  version: 1,
  createState: (set, get) => ({
    pushToken: null,
    getOrCreatePushToken: generateId => {
      if (!get().pushToken) {
        set({ pushToken: generateId() });
      }
      return get().pushToken;
    },
  }),
};
