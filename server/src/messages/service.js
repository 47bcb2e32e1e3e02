import { markReplyNotificationsRead } from '../notifications/replies.js';
import { emitNewMessage, emitReadReceipt } from './events.js';
import {
  appendMessage,
  applyReadReceipt,
  lockOrCreateConversation,
} from './repository.js';

/** Stores a user's `{ body, clientMessageId? }` once, and returns its row. */
export async function sendUserMessage(context, userId, fields) {
  const { database, clock } = context;
  const { conversation, message, hasChanged } = await database.transaction(
    async transaction => {
      const lockedConversation = await lockOrCreateConversation(
        transaction,
        userId,
        clock.now(),
      );
      const result = await appendMessage(transaction, lockedConversation, {
        ...fields,
        senderRole: 'member',
        sentAt: clock.now(),
      });
      return { conversation: lockedConversation, ...result };
    },
  );
  if (hasChanged) {
    emitNewMessage(context, conversation, message);
  }
  return message;
}

/** Marks the team's replies as read, up to `sequence` or all of them. */
export async function markRepliesRead(context, userId, { sequence }) {
  const { database, clock } = context;
  const conversation = await database('conversations')
    .where({ userId })
    .first();
  if (!conversation) {
    return;
  }
  const receipt = {
    senderRole: 'staff',
    sequence: Math.min(sequence ?? Infinity, conversation.lastSequence),
    readAt: clock.now(),
  };
  const hasChanged = await database.transaction(async transaction => {
    const messageIds = await applyReadReceipt(
      transaction,
      conversation.id,
      receipt,
    );
    await markReplyNotificationsRead(transaction, {
      userId,
      messageIds,
      readAt: receipt.readAt,
    });
    return messageIds.length > 0;
  });
  if (hasChanged) {
    emitReadReceipt(context, conversation, receipt);
  }
}
