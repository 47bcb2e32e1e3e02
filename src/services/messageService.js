import { emitRequest } from '../api/socketClient';

/** @typedef {import('../api/schema').components['schemas']} Schemas */

/** @returns {Promise<Schemas['MessagePage']>} */
export const fetchMessagePage = async (apiClient, { cursor, signal }) =>
  (await apiClient.get('/messages', { params: { cursor }, signal })).data;

/**
 * Safe to repeat: the server stores one message per `clientMessageId`.
 * @returns {Promise<Schemas['Message']>}
 */
export const sendMessage = async (socket, { body, clientMessageId }) =>
  (await emitRequest(socket, 'message:send', { body, clientMessageId }))
    .message;

export const markRepliesRead = (socket, sequence) => {
  socket.emit('message:read', { sequence });
};

/** Returns the URI of the attachment's local copy, which sign-out erases. */
export const loadAttachment = async (
  files,
  { messageId, url, token, signal },
) => {
  const fileName = `account/attachments/${messageId}.webp`;
  if (!(await files.hasFile(fileName))) {
    await files.downloadFile({
      url,
      headers: { Authorization: `Bearer ${token}` },
      fileName,
      contentType: 'image/webp',
      signal,
    });
  }
  return files.getFileUri(fileName);
};
