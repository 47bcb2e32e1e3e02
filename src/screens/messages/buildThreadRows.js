const getLocalDay = row => new Date(row.sentAt).toDateString();

// A user's message keeps its key when the acknowledgement replaces its outbox entry.
const getRowKey = ({ id, senderRole = 'member', clientMessageId }) =>
  clientMessageId ? `${senderRole}:${clientMessageId}` : id;

const getStoredStatus = ({ senderRole, readAt }) => {
  if (senderRole === 'staff') {
    return 'received';
  }
  return readAt ? 'read' : 'sent';
};

const buildStoredRow = message => ({
  rowKey: getRowKey(message),
  messageId: message.id,
  body: message.body,
  attachmentUrl: message.attachmentUrl,
  sentAt: message.sentAt,
  status: getStoredStatus(message),
  clientMessageId: message.clientMessageId,
});

const buildOutboxRow = entry => ({
  ...entry,
  rowKey: getRowKey(entry),
  status: entry.errorCode ? 'failed' : 'sending',
});

/**
 * Merges stored `messages` (newest first) and `outboxEntries` (oldest first) into
 * MessageRow props, newest first. Every prop is a primitive, so that React.memo
 * skips the rows that did not change.
 */
export const buildThreadRows = (messages, outboxEntries) => {
  const storedRows = messages.map(buildStoredRow);
  const storedKeys = new Set(storedRows.map(row => row.rowKey));
  const outboxRows = outboxEntries
    .map(buildOutboxRow)
    .filter(row => !storedKeys.has(row.rowKey))
    .reverse();

  return [...outboxRows, ...storedRows].map((row, index, rows) => {
    const olderRow = rows[index + 1];
    const isDayStart = !olderRow || getLocalDay(olderRow) !== getLocalDay(row);
    return {
      ...row,
      isDayStart,
      showsSender:
        row.status === 'received' &&
        (isDayStart || olderRow.status !== 'received'),
    };
  });
};
