import { createFieldError } from '../lib/errors.js';
import { keepValue } from '../lib/parseFields.js';
import { normalizeText, parseRequiredText } from '../lib/text.js';

const IBAN_PATTERN = /^[A-Z]{2}\d{2}[A-Z\d]{11,30}$/;
// A West African RIB also starts with a country code, but has 24 characters to the IBAN's 28.
const RIB_PATTERN = /^(BF|BJ|CI|GW|ML|NE|SN|TG)[A-Z\d]{22}$/;

/** Lists the accounts that take `currency`, with the fields that payers see. */
export function listTransferAccounts(database, currency) {
  return database('transfer_accounts')
    .where({ currency })
    .orderBy(['createdAt', 'id'])
    .select(
      'id',
      'kind',
      'institutionName',
      'holderName',
      'accountNumber',
      'bic',
    );
}

/** The ISO 13616 check: the rearranged IBAN, with A as 10 and so on, is 1 modulo 97. */
function hasValidCheckDigits(iban) {
  const digits = [...iban.slice(4), ...iban.slice(0, 4)]
    .map(character => parseInt(character, 36))
    .join('');
  return BigInt(digits) % 97n === 1n;
}

/** An IBAN is checked and grouped. A RIB, a phone number or a merchant code stays as typed. */
function parseAccountNumber(text) {
  const accountNumber = parseRequiredText(text, 'accountNumber');
  const compactNumber = accountNumber.replace(/[\s-]/g, '').toUpperCase();
  if (!IBAN_PATTERN.test(compactNumber) || RIB_PATTERN.test(compactNumber)) {
    return accountNumber;
  }
  if (!hasValidCheckDigits(compactNumber)) {
    throw createFieldError(
      'accountNumber',
      'invalid_iban',
      'accountNumber is an IBAN with wrong check digits',
    );
  }
  return compactNumber.match(/.{1,4}/g).join(' ');
}

export const TRANSFER_ACCOUNT_PARSERS = {
  currency: keepValue,
  kind: keepValue,
  institutionName: parseRequiredText,
  holderName: parseRequiredText,
  accountNumber: parseAccountNumber,
  bic: text => normalizeText(text?.toUpperCase()),
};
