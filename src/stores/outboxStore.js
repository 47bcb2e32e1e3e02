export const isQueued = entry => entry.errorCode === null;

/**
 * The messages that the server has not acknowledged, oldest first. Each is
 * `{ clientMessageId, body, sentAt, errorCode }`, and waits to be sent while `errorCode` is null.
 */
export const outboxStore = {
  name: 'outbox',
  scope: 'account',
  version: 1,
  createState: (set, get) => {
    const setErrorCode = (isMatch, errorCode) =>
      set({
        entries: get().entries.map(entry =>
          isMatch(entry) ? { ...entry, errorCode } : entry,
        ),
      });

    return {
      entries: [],

      /** Retries the earlier entries first, so that the new one does not overtake them. */
      addEntry: entry => {
        get().retryEntries();
        return set({
          entries: [...get().entries, { ...entry, errorCode: null }],
        });
      },

      removeEntry: clientMessageId =>
        set({
          entries: get().entries.filter(
            entry => entry.clientMessageId !== clientMessageId,
          ),
        }),

      failQueuedEntries: errorCode => setErrorCode(isQueued, errorCode),

      /** Queues every entry that failed without a connection, and that of `clientMessageId` if given. */
      retryEntries: clientMessageId =>
        setErrorCode(
          entry =>
            entry.errorCode === 'unreachable' ||
            entry.clientMessageId === clientMessageId,
          null,
        ),
    };
  },
};
