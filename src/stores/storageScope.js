import { createStore } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { createQueryPersisters } from '../api/queryPersistence';

const STORE_KEY_PREFIX = 'store/';

export const listStorageKeys = async (storage, keyPrefix) =>
  (await storage.getAllKeys()).filter(key => key.startsWith(keyPrefix));

/**
 * The stores and persisted queries of one owner (the device or an account), all under
 * `keyPrefix`. Only an open scope writes to storage, so a late write cannot recreate
 * the data of an account that has signed out.
 */
export const createStorageScope = (storage, keyPrefix) => {
  const stores = new Map();
  let storedValues = new Map();
  let isOpen = false;

  const readEntries = async (subPrefix = '') => {
    const keys = await listStorageKeys(storage, keyPrefix + subPrefix);
    return Promise.all(
      keys.map(async key => [
        key.slice(keyPrefix.length),
        await storage.getItem(key),
      ]),
    );
  };

  const scopedStorage = {
    getItem: key => storage.getItem(keyPrefix + key),
    setItem: async (key, value) =>
      isOpen && storage.setItem(keyPrefix + key, value),
    removeItem: key => storage.removeItem(keyPrefix + key),
    entries: readEntries,
  };

  // Stores hydrate synchronously, from the values that open() has read.
  const storeStorage = createJSONStorage(() => ({
    ...scopedStorage,
    getItem: key => storedValues.get(key),
  }));

  return {
    queryPersisters: createQueryPersisters(scopedStorage),

    async open() {
      storedValues = new Map(await readEntries(STORE_KEY_PREFIX));
      isOpen = true;
    },

    close() {
      isOpen = false;
    },

    /** Returns this scope's zustand store for a definition such as preferencesStore. */
    getStore({ name, scope, createState, ...persistOptions }) {
      if (!stores.has(name)) {
        const initializer = persist(createState, {
          ...persistOptions,
          name: STORE_KEY_PREFIX + name,
          storage: storeStorage,
        });
        stores.set(name, createStore(initializer));
      }
      return stores.get(name);
    },
  };
};
