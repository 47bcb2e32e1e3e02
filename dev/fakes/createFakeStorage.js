/** Key-value storage in memory. `items` exposes its contents. */
export const createFakeStorage = (initialItems = {}) => {
  const items = new Map(Object.entries(initialItems));

  return {
    items,
    getItem: async key => items.get(key) ?? null,
    setItem: async (key, value) => {
      if (typeof value !== 'string') {
        throw new TypeError(
          `value of ${key} must be a string, received ${typeof value}`,
        );
      }
      items.set(key, value);
    },
    removeItem: async key => {
      items.delete(key);
    },
    getAllKeys: async () => [...items.keys()],
  };
};
