import { randomUUID } from 'node:crypto';
import { getToday, getYear } from '../lib/dates.js';
import { createFieldError } from '../lib/errors.js';
import {
  issueMemberNumbers,
  reserveMemberNumbers,
} from '../memberships/memberNumbers.js';

/** Rethrows a database error, as a field error when another user has the address. */
export function throwEmailConflict(error) {
  throw error.constraint === 'users_email_key'
    ? createFieldError('email', 'email_taken', 'email has an account')
    : error;
}

/** Returns each member's own number, which it reserves, or else a new one. */
export async function assignMemberNumbers(transaction, context, members) {
  const ownNumbers = members.map(member => member.memberNumber).filter(Boolean);
  await reserveMemberNumbers(transaction, ownNumbers);
  const missingCount = members.length - ownNumbers.length;
  const year = getYear(getToday(context));
  const newNumbers =
    missingCount > 0
      ? await issueMemberNumbers(transaction, year, missingCount)
      : [];
  return members.map(member => member.memberNumber ?? newNumbers.shift());
}

/** Inserts a period that no payment bought, for each member that has dates. */
export async function insertPeriods(transaction, members) {
  const periods = members
    .filter(member => member.endDate)
    .map(({ id, planId, startDate, endDate }) => ({
      userId: id,
      planId,
      startDate,
      endDate,
    }));
  await transaction
    .batchInsert('membership_periods', periods)
    .transacting(transaction);
}

/** Inserts unclaimed accounts with their membership, and returns `members` with their ids. */
export async function insertMembers(transaction, context, members) {
  const memberNumbers = await assignMemberNumbers(
    transaction,
    context,
    members,
  );
  const insertedMembers = members.map((member, index) => ({
    ...member,
    id: randomUUID(),
    memberNumber: memberNumbers[index],
  }));
  const users = insertedMembers.map(
    ({ planId, startDate, endDate, ...user }) => ({
      ...user,
      membershipStartDate: startDate,
      membershipEndDate: endDate,
      createdAt: context.clock.now(),
    }),
  );
  await transaction
    .batchInsert('users', users)
    .transacting(transaction)
    .catch(throwEmailConflict);
  await insertPeriods(transaction, insertedMembers);
  return insertedMembers;
}
