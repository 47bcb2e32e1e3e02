import { findUserByEmail } from '../accounts/repository.js';
import { eraseAddress, eraseUser } from '../erasure/service.js';
import { createFieldError } from '../lib/errors.js';
import { recordAuditEvent } from '../staff/auditLog.js';
import { requireUser } from './directory.js';

const createAuditHook = (staffUser, resource) => ({
  onErase: transaction =>
    recordAuditEvent(transaction, staffUser, { action: 'erase', ...resource }),
});

export async function eraseMember(context, staffUser, userId) {
  await requireUser(context.database, userId);
  await eraseUser(
    context,
    userId,
    createAuditHook(staffUser, { resourceType: 'member', resourceId: userId }),
  );
}

/** An unknown `email` is refused, so that a typing error does not pass for an erasure. */
export async function eraseDonor(context, staffUser, email) {
  const { database } = context;
  const isKnown =
    (await findUserByEmail(database, email)) ??
    (await database('payments').where({ payerEmail: email }).first('id'));
  if (!isKnown) {
    throw createFieldError(
      'email',
      'unknown_address',
      'email has no account and no payment',
    );
  }
  await eraseAddress(
    context,
    email,
    createAuditHook(staffUser, { resourceType: 'donor' }),
  );
}
