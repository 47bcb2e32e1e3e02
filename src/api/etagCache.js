const MAX_ENTRY_COUNT = 100;

/** Remembers recent GET responses, so that an unchanged resource costs a 304. */
export const createEtagCache = () => {
  const entries = new Map();

  return {
    getEntry: url => entries.get(url),

    saveEntry(url, entry) {
      // A Map iterates in insertion order, so its first key is the least recently saved.
      entries.delete(url);
      entries.set(url, entry);
      if (entries.size > MAX_ENTRY_COUNT) {
        entries.delete(entries.keys().next().value);
      }
    },

    clear: () => entries.clear(),
  };
};
