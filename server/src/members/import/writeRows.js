import { lockUser, updateUser } from '../../accounts/repository.js';
import { requireRecord } from '../../lib/errors.js';
import { rescheduleMembership } from '../../memberships/periods.js';
import {
  assignMemberNumbers,
  insertMembers,
  insertPeriods,
} from '../insertMembers.js';
import { buildImportKey, listNumbers } from './identity.js';

/** The account keeps every value that it has. A second number becomes its legacy number. */
async function attachMember(transaction, context, { member, user: { id } }) {
  const user = await lockUser(transaction, id);
  const [rowNumber] = await assignMemberNumbers(transaction, context, [
    { memberNumber: member.memberNumber ?? user.memberNumber },
  ]);
  const memberNumber = user.memberNumber ?? rowNumber;
  await updateUser(transaction, id, {
    memberNumber,
    legacyMemberNumber:
      user.legacyMemberNumber ??
      listNumbers(member).find(number => number !== memberNumber) ??
      null,
    phone: user.phone ?? member.phone,
    country: user.country ?? member.country,
    city: user.city ?? member.city,
  });
  if (member.endDate > (user.membershipEndDate ?? '')) {
    await insertPeriods(transaction, [{ ...member, id }]);
    await rescheduleMembership(transaction, id);
  }
}

async function insertImportKeys(transaction, rows, userIds) {
  await transaction.raw(
    `INSERT INTO member_import_keys
     SELECT * FROM unnest(?::text[], ?::uuid[]) AS keys (key_hash, user_id)
     WHERE key_hash IS NOT NULL ON CONFLICT DO NOTHING`,
    [rows.map(row => buildImportKey(row.member)), userIds],
  );
}

/** Writes the new rows of a matched batch, and the rows to attach that `attachLines` holds. */
export async function writeRows(transaction, context, { rows, attachLines }) {
  const newRows = rows.filter(row => row.action === 'create');
  const attachedRows = rows.filter(
    row => row.action === 'attach' && attachLines.has(row.line),
  );
  // Settlement locks a user before the number counter, so the same order avoids a deadlock.
  for (const { user } of attachedRows) {
    requireRecord(await lockUser(transaction, user.id), 'User');
  }
  for (const row of attachedRows) {
    await attachMember(transaction, context, row);
  }
  const newMembers = await insertMembers(
    transaction,
    context,
    newRows.map(row => row.member),
  );
  await insertImportKeys(
    transaction,
    [...newRows, ...attachedRows],
    [
      ...newMembers.map(member => member.id),
      ...attachedRows.map(row => row.user.id),
    ],
  );
}
