/**
 * The messages that the server has not acknowledged, oldest first. Each is
 * `{ clientMessageId, body, sentAt, errorCode }`, and waits to be sent while `errorCode` is null.
 */
export const outboxStore = {
  name: 'outbox',
  scope: 'account',
  version: 1,
  createState: (set, get) => ({
    entries: [],

    addEntry: entry =>
      set({ entries: [...get().entries, { ...entry, errorCode: null }] }),

    removeEntry: clientMessageId =>
      set({
        entries: get().entries.filter(
          entry => entry.clientMessageId !== clientMessageId,
        ),
      }),

    /** Sets `errorCode` on the entries that `isMatch` accepts. Null queues them again. */
    setErrorCode: (isMatch, errorCode) =>
      set({
        entries: get().entries.map(entry =>
          isMatch(entry) ? { ...entry, errorCode } : entry,
        ),
      }),
  }),
};
