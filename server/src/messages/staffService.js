import { deleteImage, storeImage } from '../lib/images.js';
import { notifyOfReply } from '../notifications/replies.js';
import { recordAuditEvent } from '../staff/auditLog.js';
import {
  emitConversationUpdate,
  emitNewMessage,
  emitReadReceipt,
} from './events.js';
import {
  appendMessage,
  applyReadReceipt,
  lockConversation,
} from './repository.js';

/**
 * Runs `applyChange(transaction, conversation)` under the conversation's row lock,
 * and audits it as `action` when its result has `hasChanged`.
 */
function changeConversation(
  context,
  { staffUser, conversationId, action },
  applyChange,
) {
  return context.database.transaction(async transaction => {
    const conversation = await lockConversation(transaction, {
      id: conversationId,
    });
    const result = await applyChange(transaction, conversation);
    if (result.hasChanged) {
      await recordAuditEvent(transaction, staffUser, {
        action,
        resourceType: 'conversation',
        resourceId: conversationId,
      });
    }
    return { conversation, ...result };
  });
}

async function markUserMessagesRead(transaction, conversation, readAt) {
  const receipt = {
    senderRole: 'member',
    sequence: conversation.lastSequence,
    readAt,
  };
  const messageIds = await applyReadReceipt(
    transaction,
    conversation.id,
    receipt,
  );
  return messageIds.length > 0 ? receipt : null;
}

function storeReply(context, target, fields) {
  const applyChange = async (transaction, conversation) => {
    const sentAt = context.clock.now();
    const { message, hasChanged } = await appendMessage(
      transaction,
      conversation,
      {
        ...fields,
        senderRole: 'staff',
        sentAt,
      },
    );
    if (!hasChanged) {
      return { message, hasChanged };
    }
    await notifyOfReply(transaction, conversation.userId, message);
    const receipt = await markUserMessagesRead(
      transaction,
      conversation,
      sentAt,
    );
    return { message, hasChanged, receipt };
  };
  return changeConversation(
    context,
    { ...target, action: 'reply' },
    applyChange,
  );
}

/** Stores a reply once, and returns its row. `target` is `{ staffUser, conversationId }`. */
export async function sendStaffReply(
  context,
  target,
  { imageBytes, ...fields },
) {
  const { config } = context;
  const attachmentId =
    imageBytes &&
    (await storeImage(config, 'attachments', {
      bytes: imageBytes,
      field: 'image',
    }));
  let result;
  try {
    result = await storeReply(context, target, { ...fields, attachmentId });
  } finally {
    if (attachmentId && !result?.hasChanged) {
      await deleteImage(config, 'attachments', attachmentId);
    }
  }
  if (result.receipt) {
    emitReadReceipt(context, result.conversation, result.receipt);
  }
  if (result.hasChanged) {
    emitNewMessage(context, result.conversation, result.message);
  }
  return result.message;
}

export async function markConversationRead(context, target) {
  const applyChange = async (transaction, conversation) => {
    const receipt = await markUserMessagesRead(
      transaction,
      conversation,
      context.clock.now(),
    );
    return { receipt, hasChanged: receipt !== null };
  };
  const result = await changeConversation(
    context,
    { ...target, action: 'read' },
    applyChange,
  );
  if (result.receipt) {
    emitReadReceipt(context, result.conversation, result.receipt);
  }
}

export async function setConversationUnanswered(context, target, unanswered) {
  const applyChange = async (transaction, { id }) => {
    await transaction('conversations').where({ id }).update({ unanswered });
    return { hasChanged: true };
  };
  await changeConversation(
    context,
    { ...target, action: 'update' },
    applyChange,
  );
  emitConversationUpdate(context, target.conversationId);
}
