import { serializeMessageForUser } from './serialization.js';

export const STAFF_NAMESPACE = '/staff';

export const getUserRoom = userId => `user:${userId}`;

/**
 * Staff sockets receive only an id and fetch the rest over HTTP, so a socket
 * that outlives its session learns nothing private.
 */
export function emitConversationUpdate({ io }, conversationId) {
  io.of(STAFF_NAMESPACE).emit('conversation:updated', { conversationId });
}

export function emitNewMessage(context, conversation, message) {
  context.io
    .to(getUserRoom(conversation.userId))
    .emit('message:new', serializeMessageForUser(context.config, message));
  emitConversationUpdate(context, conversation.id);
}

export function emitReadReceipt(context, conversation, receipt) {
  context.io.to(getUserRoom(conversation.userId)).emit('message:read', {
    ...receipt,
    readAt: receipt.readAt.toISOString(),
  });
  emitConversationUpdate(context, conversation.id);
}
