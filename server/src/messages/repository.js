import { requireRecord } from '../lib/errors.js';
import { fetchPage } from '../lib/pagination.js';

export function selectUserMessages(database, userId) {
  return database('messages').where(
    'conversation_id',
    database('conversations').where({ userId }).select('id'),
  );
}

export function selectUnreadReplies(database, userId) {
  return selectUserMessages(database, userId).where({
    senderRole: 'staff',
    readAt: null,
  });
}

export function fetchMessagePage(query, { cursor, limit }, mapRow) {
  return fetchPage(query, {
    cursor,
    limit,
    orderBy: { sequence: 'sequence' },
    mapRow,
  });
}

/** Locks the user's row first, as an account deletion does, so that the two cannot deadlock. */
export async function lockConversation(transaction, filter) {
  await transaction('users')
    .whereIn('id', transaction('conversations').where(filter).select('user_id'))
    .forKeyShare()
    .select('id');
  return requireRecord(
    await transaction('conversations').where(filter).forUpdate().first(),
    'Conversation',
  );
}

export async function lockOrCreateConversation(transaction, userId, now) {
  await transaction('conversations')
    .insert({ userId, lastMessageAt: now })
    .onConflict('user_id')
    .ignore();
  return lockConversation(transaction, { userId });
}

/**
 * Appends to a locked conversation and returns `{ message, hasChanged }`. A repeated
 * `clientMessageId` returns the stored message instead.
 */
export async function appendMessage(transaction, conversation, fields) {
  const { senderRole, clientMessageId, sentAt } = fields;
  const conversationId = conversation.id;
  const storedMessage =
    clientMessageId &&
    (await transaction('messages')
      .where({ conversationId, senderRole, clientMessageId })
      .first());
  if (storedMessage) {
    return { message: storedMessage, hasChanged: false };
  }
  const sequence = conversation.lastSequence + 1;
  const [message] = await transaction('messages')
    .insert({ conversationId, sequence, ...fields })
    .returning('*');
  await transaction('conversations')
    .where({ id: conversationId })
    .update({
      lastSequence: sequence,
      lastMessageAt: sentAt,
      unanswered: senderRole === 'member',
    });
  return { message, hasChanged: true };
}

/** Marks the messages of `senderRole` up to `sequence` as read, and returns the changed ids. */
export async function applyReadReceipt(
  transaction,
  conversationId,
  { senderRole, sequence, readAt },
) {
  const rows = await transaction('messages')
    .where({ conversationId, senderRole, readAt: null })
    .where('sequence', '<=', sequence)
    .update({ readAt })
    .returning('id');
  return rows.map(row => row.id);
}
