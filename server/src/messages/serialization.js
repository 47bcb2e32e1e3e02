function serializeMessage(row, routesUrl) {
  return {
    id: row.id,
    conversationId: row.conversationId,
    sequence: row.sequence,
    clientMessageId: row.clientMessageId,
    senderRole: row.senderRole,
    body: row.body,
    attachmentUrl:
      row.attachmentId && `${routesUrl}/messages/${row.id}/attachment`,
    sentAt: row.sentAt.toISOString(),
    readAt: row.readAt?.toISOString() ?? null,
  };
}

export function serializeMessageForUser(config, row) {
  return serializeMessage(row, config.publicUrl);
}

export function serializeMessageForStaff(config, row) {
  return serializeMessage(row, `${config.publicUrl}/staff`);
}
