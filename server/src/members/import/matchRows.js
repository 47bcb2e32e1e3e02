import { foldText } from './foldText.js';
import {
  buildImportKey,
  buildNameAndPhoneKey,
  hasUniqueIdentifier,
  listNumbers,
} from './identity.js';
import { buildProblem } from './problems.js';

/** Loads what the database already knows about a batch of members. */
async function loadKnownRecords(database, members) {
  const selectWhereAny = (table, column, values) =>
    database(table).whereRaw('?? = ANY(?)', [column, values.filter(Boolean)]);
  const numbers = members.flatMap(listNumbers);
  const importKeys = await selectWhereAny(
    'member_import_keys',
    'key_hash',
    members.map(buildImportKey),
  );
  const issuedNumbers = await selectWhereAny(
    'member_numbers',
    'member_number',
    numbers,
  ).pluck('member_number');
  const valuesByColumn = {
    id: importKeys.map(key => key.userId),
    member_number: numbers,
    legacy_member_number: numbers,
    email: members.map(member => member.email),
    phone: members.map(member => !hasUniqueIdentifier(member) && member.phone),
  };
  const users = await database.union(
    Object.entries(valuesByColumn).map(([column, values]) =>
      selectWhereAny('users', column, values),
    ),
  );
  const indexUsers = listKeys =>
    new Map(
      users.flatMap(user =>
        listKeys(user)
          .filter(Boolean)
          .map(key => [key, user]),
      ),
    );
  return {
    issuedNumbers: new Set(issuedNumbers),
    userIdByImportKey: new Map(
      importKeys.map(key => [key.keyHash, key.userId]),
    ),
    userById: indexUsers(user => [user.id]),
    userByNumber: indexUsers(listNumbers),
    userByContact: indexUsers(user => [user.email, buildNameAndPhoneKey(user)]),
  };
}

const isSamePerson = (member, user) =>
  foldText(member.fullName) === foldText(user.fullName) ||
  (member.email !== null && member.email === user.email);

/** Says whether the row holds a later end date, or a number that the user could take. */
function addsToUser(member, user) {
  const userNumbers = listNumbers(user);
  const hasNewNumber = listNumbers(member).some(
    number => !userNumbers.includes(number),
  );
  return (
    (member.endDate ?? '') > (user.membershipEndDate ?? '') ||
    (hasNewNumber && !user.legacyMemberNumber)
  );
}

function matchMember(member, known) {
  const heldNumbers = listNumbers(member).filter(number =>
    known.userByNumber.has(number),
  );
  const takenNumber = heldNumbers.find(
    number => !isSamePerson(member, known.userByNumber.get(number)),
  );
  if (takenNumber) {
    return {
      action: 'problem',
      problems: [buildProblem('number_taken', takenNumber)],
    };
  }
  const importedUserId = known.userIdByImportKey.get(buildImportKey(member));
  const previousUser =
    known.userByNumber.get(heldNumbers[0]) ??
    known.userById.get(importedUserId);
  if (
    !previousUser &&
    (importedUserId === null || known.issuedNumbers.has(member.memberNumber))
  ) {
    return { action: 'erased' };
  }
  const contactKey = hasUniqueIdentifier(member)
    ? member.email
    : buildNameAndPhoneKey(member);
  const user = previousUser ?? known.userByContact.get(contactKey);
  if (!user) {
    return { action: 'create' };
  }
  return { action: addsToUser(member, user) ? 'attach' : 'unchanged', user };
}

/**
 * Gives each row its `action`: create, attach (to `user`, if staff confirm it),
 * unchanged, erased or problem.
 */
export async function matchRows(database, rows) {
  const isValid = row => row.problems.length === 0;
  const known = await loadKnownRecords(
    database,
    rows.filter(isValid).map(row => row.member),
  );
  return rows.map(row => ({
    ...row,
    ...(isValid(row) ? matchMember(row.member, known) : { action: 'problem' }),
  }));
}
