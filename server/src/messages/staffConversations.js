import { getToday } from '../lib/dates.js';
import { requireRecord } from '../lib/errors.js';
import { getImageUrl } from '../lib/images.js';
import { fetchPage } from '../lib/pagination.js';
import { getMembershipStatus } from '../memberships/dates.js';

function selectConversations(database) {
  const unreadCount = database('messages')
    .where({
      conversationId: database.ref('conversations.id'),
      senderRole: 'member',
      readAt: null,
    })
    .count()
    .as('unread_count');
  return database('conversations')
    .join('users', 'users.id', 'conversations.user_id')
    .join('messages as last_message', {
      'last_message.conversation_id': 'conversations.id',
      'last_message.sequence': 'conversations.last_sequence',
    })
    .select('conversations.*', unreadCount)
    .select('sender_role', 'body', 'attachment_id')
    .select('full_name', 'email', 'photo_id', 'language')
    .select('member_number', 'membership_end_date');
}

function serializeConversation(context, row) {
  return {
    id: row.id,
    unanswered: row.unanswered,
    unreadCount: row.unreadCount,
    lastMessageAt: row.lastMessageAt,
    lastMessage: {
      senderRole: row.senderRole,
      body: row.body,
      hasAttachment: row.attachmentId !== null,
    },
    user: {
      id: row.userId,
      fullName: row.fullName,
      email: row.email,
      photoUrl: getImageUrl(context.config, 'photos', row.photoId),
      language: row.language,
      memberNumber: row.memberNumber,
      membershipStatus: getMembershipStatus(
        row.membershipEndDate,
        getToday(context),
      ),
      membershipEndDate: row.membershipEndDate,
    },
  };
}

export function listConversations(context, { cursor, limit }) {
  return fetchPage(selectConversations(context.database), {
    cursor,
    limit,
    orderBy: {
      unanswered: 'unanswered',
      lastMessageAt: 'last_message_at',
      id: 'conversations.id',
    },
    mapRow: row => serializeConversation(context, row),
  });
}

export async function getConversation(context, conversationId) {
  const row = await selectConversations(context.database)
    .where('conversations.id', conversationId)
    .first();
  return serializeConversation(context, requireRecord(row, 'Conversation'));
}
