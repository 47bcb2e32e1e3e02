const setEntry = (entries, key, value) => {
  const nextEntries = { ...entries, [key]: value };
  if (value === null) {
    delete nextEntries[key];
  }
  return nextEntries;
};

/**
 * Both maps are keyed by report id, and null removes an entry. A saved copy is
 * `{ fileName, report }`. An attempt is `{ controller, percent }` or
 * `{ hasFailed }`; it outlives its screen but not the launch.
 */
export const reportDownloadsStore = {
  name: 'reportDownloads',
  scope: 'device',
  version: 1,
  partialize: ({ savedCopies }) => ({ savedCopies }),
  createState: set => ({
    savedCopies: {},
    attempts: {},
    setSavedCopy: (reportId, savedCopy) =>
      set(state => ({
        savedCopies: setEntry(state.savedCopies, reportId, savedCopy),
      })),
    setAttempt: (reportId, attempt) =>
      set(state => ({
        attempts: setEntry(state.attempts, reportId, attempt),
      })),
  }),
};
