import {
  readDate,
  readEmail,
  readName,
  readNumbers,
  readPeriod,
  readPhone,
  readText,
} from './cellReaders.js';
import { FIELDS } from './columns.js';
import { findCountry, findLanguage } from './lookups.js';
import { buildProblem } from './problems.js';

// The zero-width joiner and non-joiner are part of a spelling.
const INVISIBLE_MARK_PATTERN = /(?!\p{Join_Control})\p{Cf}/gu;
const PLACEHOLDER_PATTERN = /^([-–—?/]+|#?n\/a|null|none|n[ée]ant|aucune?)$/i;
// Quotes that a trailing space keeps from the parser, and Excel's ="0042" for text.
const QUOTED_TEXT_PATTERN = /^=?"([^"]*)"$/;
const SLASHED_DATE_PATTERN = /^\s*\d\d?\/\d\d?\/\d{2,4}\b/;
// The apostrophe with which an export keeps a cell from running as a formula.
const FORMULA_ESCAPE_PATTERN = /^'(?=[=+\-@＝＋－＠])/;

function cleanCell(cell = '') {
  const text = cell
    .normalize('NFC')
    .replace(INVISIBLE_MARK_PATTERN, '')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim()
    .replace(QUOTED_TEXT_PATTERN, '$1')
    .replace(FORMULA_ESCAPE_PATTERN, '');
  return text && !PLACEHOLDER_PATTERN.test(text) ? text : null;
}

function readCells(record, indexByField, fields = FIELDS) {
  const readCell = field => cleanCell(record.cells[indexByField[field]]);
  return Object.fromEntries(fields.map(field => [field, readCell(field)]));
}

/** Throws if the record refuses the whole file, and else returns its number in our format, if any. */
export function scanRecord(record, { indexByField }) {
  const ignoreProblem = () => null;
  const cells = readCells(record, indexByField, [
    'memberNumber',
    'startDate',
    'endDate',
  ]);
  readPeriod(cells, record, ignoreProblem);
  // A spreadsheet writes every date in one order, so an ignored column reveals it too.
  record.cells
    .filter(cell => SLASHED_DATE_PATTERN.test(cell))
    .forEach(cell => readDate(cell, record.line, ignoreProblem));
  return readNumbers(cells, ignoreProblem).memberNumber;
}

/** Reads one record of `readTable` as `{ line, member, problems }`. */
export function parseRow(
  record,
  { columns, findPlan, defaultCountry, defaultLanguage },
) {
  const { line } = record;
  const problems = [];
  function addProblem(code, value) {
    problems.push(buildProblem(code, value));
    return null;
  }
  const lookUp = (text, find, problemCode) =>
    text && (find(text) ?? addProblem(problemCode, text));

  const cells = readCells(record, columns.indexByField);
  const extraCell = record.cells.slice(columns.columnCount).find(cleanCell);
  if (extraCell) {
    // Its cells are shifted, so their problems would only hide the cause.
    return {
      line,
      member: { fullName: null },
      problems: [buildProblem('extra_cells', extraCell)],
    };
  }
  const country = lookUp(cells.country, findCountry, 'unknown_country');
  const plan = lookUp(cells.plan, findPlan, 'unknown_plan');
  const member = {
    fullName: readName(cells, addProblem),
    email: cells.email && readEmail(cells.email, addProblem),
    phone:
      cells.phone &&
      readPhone(cells.phone, country ?? defaultCountry, addProblem),
    country,
    city: readText(cells.city, addProblem),
    language:
      lookUp(cells.language, findLanguage, 'unknown_language') ??
      defaultLanguage,
    planId: plan?.id ?? null,
    ...readNumbers(cells, addProblem),
    ...readPeriod(cells, { line, plan }, addProblem),
  };
  // A member whose only payment was refunded keeps a number and has no dates.
  if (!cells.startDate && !cells.endDate && !member.memberNumber) {
    addProblem('missing_dates');
  }
  return { line, member, problems };
}
