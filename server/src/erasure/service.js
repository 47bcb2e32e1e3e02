import { redeemMailedCode } from '../accounts/mailedCodes.js';
import { deleteSessions, disconnectSessions } from '../accounts/sessions.js';
import { listAttachmentIds } from '../messages/attachments.js';
import { anonymizePayments } from '../payments/anonymization.js';
import {
  deleteImages,
  enqueueImageDeletion,
  listPhotoImages,
} from './images.js';

/** Deletes the users row, with every row that cascades from it, and returns its images and session ids. */
async function deleteUser(transaction, user) {
  const attachmentIds = await listAttachmentIds(transaction, user.id);
  const images = [
    ...listPhotoImages(user),
    ...attachmentIds.map(imageId => ({ collection: 'attachments', imageId })),
  ];
  await enqueueImageDeletion(transaction, images);
  const sessionIds = await deleteSessions(transaction, user.id);
  await transaction('users').where({ id: user.id }).delete();
  return { images, sessionIds };
}

async function eraseRecords(transaction, userFilter) {
  // FOR UPDATE also blocks new rows that reference the user.
  const user = await transaction('users').where(userFilter).forUpdate().first();
  await anonymizePayments(transaction, {
    userId: user?.id,
    email: userFilter.email,
  });
  await transaction('mailed_codes')
    .where({ email: userFilter.email ?? user?.email ?? null })
    .delete();
  return user ? deleteUser(transaction, user) : { images: [], sessionIds: [] };
}

async function erasePerson(context, userFilter, onErase) {
  const { images, sessionIds } = await context.database.transaction(
    async transaction => {
      const erasure = await eraseRecords(transaction, userFilter);
      await onErase?.(transaction);
      return erasure;
    },
  );
  disconnectSessions(context, sessionIds);
  await deleteImages(context, { images });
}

/**
 * Deletes an account and anonymizes its payments. Guest payments with the same
 * address stay, since registration does not verify who owns the address.
 * `onErase(transaction)` runs last in the same transaction.
 */
export function eraseUser(context, userId, { onErase } = {}) {
  return erasePerson(context, { id: userId }, onErase);
}

/** Erases the account and the guest payments of a normalized `email` whose owner is verified. */
export function eraseAddress(context, email, { onErase } = {}) {
  return erasePerson(context, { email }, onErase);
}

export async function confirmErasure(context, { email, code, ipAddress }) {
  await redeemMailedCode(context, {
    email,
    purpose: 'erasure',
    code,
    ipAddress,
  });
  await eraseAddress(context, email);
}
