import { hashToken } from '../../lib/secrets.js';
import { foldText } from './foldText.js';

export const listNumbers = ({ memberNumber, legacyMemberNumber }) =>
  [memberNumber, legacyMemberNumber].filter(Boolean);

/** Relatives share a phone, so a phone identifies a person only with the name. */
export const buildNameAndPhoneKey = ({ fullName, phone }) =>
  phone && `${phone} ${foldText(fullName)}`;

export const hasUniqueIdentifier = member =>
  Boolean(member.email) || listNumbers(member).length > 0;

/** Returns the row's member_import_keys digest, or null when its member number suffices. */
export function buildImportKey(member) {
  if (member.legacyMemberNumber) {
    return hashToken(member.legacyMemberNumber);
  }
  if (member.memberNumber) {
    return null;
  }
  const { fullName, email, phone, city, startDate, endDate } = member;
  return hashToken(
    JSON.stringify([
      foldText(fullName),
      email,
      phone,
      foldText(city ?? ''),
      startDate,
      endDate,
    ]),
  );
}
