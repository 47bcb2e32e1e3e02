import { requireRecord } from '../lib/errors.js';
import { getImagePath } from '../lib/images.js';
import { selectUserMessages } from './repository.js';

/** Returns the ids of the images in the user's conversation, in the `attachments` collection. */
export function listAttachmentIds(transaction, userId) {
  return selectUserMessages(transaction, userId)
    .whereNotNull('attachment_id')
    .pluck('attachment_id');
}

export function sendAttachment(config, response, message) {
  const attachmentId = requireRecord(message?.attachmentId, 'Attachment');
  // MEDIA_DIRECTORY may lie under a dot directory.
  response.sendFile(getImagePath(config, 'attachments', attachmentId), {
    dotfiles: 'allow',
  });
}
