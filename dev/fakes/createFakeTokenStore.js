export const createFakeTokenStore = (initialToken = null) => {
  let storedToken = initialToken;

  return {
    getToken: async () => storedToken,
    setToken: async token => {
      storedToken = token;
    },
    deleteToken: async () => {
      storedToken = null;
    },
  };
};
