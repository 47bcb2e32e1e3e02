import { parsePhone } from '../../accounts/contactDetails.js';
import { addToDate } from '../../lib/dates.js';
import { ApiError } from '../../lib/errors.js';
import { isValidEmail, normalizeEmail } from '../../lib/text.js';
import { MEMBER_NUMBER_PATTERN } from '../../memberships/memberNumbers.js';
import { parseDate } from './parseDate.js';
import { ImportFileError } from './problems.js';

const MAX_TEXT_LENGTH = 120;
const DEFAULT_DURATION_MONTHS = 12;
const SCIENTIFIC_NOTATION_PATTERN = /^\d([.,]\d+)?E\+?\d+$/i;
// What a letter becomes when a program reads or saves UTF-8 in another encoding.
const GARBLED_TEXT_PATTERN = /\uFFFD|Ã[©¨ª«¯®´§¢‰]|\?\p{L}/u;

// Each reader returns its value, or calls `addProblem(code, value)`, which returns null.

export function readText(text, addProblem) {
  if (text?.length > MAX_TEXT_LENGTH) {
    return addProblem('text_too_long', text);
  }
  return GARBLED_TEXT_PATTERN.test(text)
    ? addProblem('garbled_text', text)
    : text;
}

export function readName({ fullName, firstName, lastName }, addProblem) {
  const name = fullName ?? [firstName, lastName].filter(Boolean).join(' ');
  return name ? readText(name, addProblem) : addProblem('missing_name');
}

export function readEmail(text, addProblem) {
  const email = normalizeEmail(text.replace(/^mailto:/i, ''));
  return isValidEmail(email) ? email : addProblem('invalid_email', text);
}

export function readPhone(text, country, addProblem) {
  if (SCIENTIFIC_NOTATION_PATTERN.test(text)) {
    return addProblem('rounded_number', text);
  }
  try {
    return parsePhone(text, country);
  } catch (error) {
    if (!(error instanceof ApiError)) {
      throw error;
    }
    const isLocal = /^(?!00)\d[\d .-]+$/.test(text);
    return addProblem(
      isLocal && !country ? 'phone_without_country' : 'invalid_phone',
      text,
    );
  }
}

export function readNumbers({ memberNumber, legacyMemberNumber }, addProblem) {
  const canonicalNumber = memberNumber
    ?.toUpperCase()
    .replace(/ ?\p{Pd} ?/gu, '-');
  const isOwnFormat = MEMBER_NUMBER_PATTERN.test(canonicalNumber);
  const legacyNumber = isOwnFormat
    ? legacyMemberNumber
    : (memberNumber ?? legacyMemberNumber);
  return {
    memberNumber: isOwnFormat ? canonicalNumber : null,
    legacyMemberNumber: SCIENTIFIC_NOTATION_PATTERN.test(legacyNumber)
      ? addProblem('rounded_number', legacyNumber)
      : readText(legacyNumber, addProblem),
  };
}

/** One month-first date refuses the file, since its other dates would be misread silently. */
export function readDate(text, line, addProblem) {
  const { date, isMonthFirst } = parseDate(text);
  if (isMonthFirst) {
    throw new ImportFileError(
      'month_first_date',
      `Dates must be day first (31/12/2027), but line ${line} has ${text}`,
      { line, value: text },
    );
  }
  return date ?? addProblem('invalid_date', text);
}

/** A missing date lies one plan duration from the other. */
export function readPeriod(cells, { line, plan }, addProblem) {
  const months = plan?.durationMonths ?? DEFAULT_DURATION_MONTHS;
  const startDate =
    cells.startDate && readDate(cells.startDate, line, addProblem);
  const endDate = cells.endDate && readDate(cells.endDate, line, addProblem);
  if (startDate && endDate && endDate < startDate) {
    addProblem('end_before_start', cells.endDate);
  }
  return {
    startDate:
      startDate ?? (endDate && addToDate(endDate, { months: -months })),
    endDate: endDate ?? (startDate && addToDate(startDate, { months })),
  };
}
