const setEntry = (entries, key, value) => {
  const nextEntries = { ...entries, [key]: value };
  if (value === null) {
    delete nextEntries[key];
  }
  return nextEntries;
};

/**
 * Both maps are keyed by report id, and null removes an entry. A saved copy is
 * `{ fileName, report }`. A transfer is `{ controller, percent }` or
 * `{ hasFailed }`; it outlives its screen but not the launch.
 */
export const reportDownloadsStore = {
  name: 'reportDownloads',
  scope: 'device',
  version: 1,
  partialize: ({ savedCopies }) => ({ savedCopies }),
  createState: set => ({
    savedCopies: {},
    transfers: {},
    setSavedCopy: (reportId, savedCopy) =>
      set(state => ({
        savedCopies: setEntry(state.savedCopies, reportId, savedCopy),
      })),
    setTransfer: (reportId, transfer) =>
      set(state => ({
        transfers: setEntry(state.transfers, reportId, transfer),
      })),
  }),
};
