import { subscribeToSocket } from '../api/socketClient';
import { sendMessage } from '../services/messageService';
import { isQueued } from '../stores/outboxStore';

/**
 * Sends the outbox's entries one at a time until the returned function is called.
 * Entries that failed without a connection are queued again by the next one.
 */
export const startOutboxDelivery = ({ socket, outbox, onDelivered }) => {
  const { removeEntry, failQueuedEntries, retryEntries } = outbox.getState();
  let isSending = false;
  let isStopped = false;

  const sendEntry = async entry => {
    try {
      const message = await sendMessage(socket, entry);
      if (!isStopped) {
        onDelivered(message);
        removeEntry(entry.clientMessageId);
      }
    } catch (error) {
      // Later entries fail with it, so that none overtakes an earlier one.
      if (!isStopped) {
        failQueuedEntries(error.code);
      }
    }
  };

  const sendNextEntry = async () => {
    const entry = outbox.getState().entries.find(isQueued);
    if (entry && !isSending && !isStopped) {
      isSending = true;
      await sendEntry(entry);
      isSending = false;
      sendNextEntry();
    }
  };

  const unsubscribeFromOutbox = outbox.subscribe(sendNextEntry);
  const unsubscribeFromSocket = subscribeToSocket(socket, {
    connect: () => retryEntries(),
  });
  sendNextEntry();

  return () => {
    isStopped = true;
    unsubscribeFromOutbox();
    unsubscribeFromSocket();
  };
};
