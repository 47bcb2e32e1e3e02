import {
  buildImportKey,
  buildNameAndPhoneKey,
  hasUniqueIdentifier,
  listNumbers,
} from './identity.js';
import { createPlanFinder } from './lookups.js';
import { parseRow, scanRecord } from './parseRow.js';
import { buildProblem } from './problems.js';
import { readTable } from './readTable.js';

const BATCH_SIZE = 500;

/** Returns a function that adds a problem to a row that repeats an earlier one. */
function createDuplicateCheck() {
  const lineByKey = new Map();
  return ({ line, member, problems }) => {
    const phoneKey = buildNameAndPhoneKey(member);
    const keysByProblemCode = {
      duplicate_number: listNumbers(member),
      duplicate_email: [member.email],
      duplicate_person: hasUniqueIdentifier(member)
        ? []
        : [phoneKey ?? buildImportKey(member)],
    };
    for (const [code, keys] of Object.entries(keysByProblemCode)) {
      const repeatedKey = keys.find(key => lineByKey.has(key));
      if (repeatedKey) {
        problems.push(buildProblem(code, lineByKey.get(repeatedKey)));
        return;
      }
    }
    const keys = [...Object.values(keysByProblemCode).flat(), phoneKey];
    keys.filter(Boolean).forEach(key => lineByKey.set(key, line));
  };
}

async function* generateBatches(records, options) {
  const checkDuplicate = createDuplicateCheck();
  const rows = [];
  for await (const record of records) {
    const row = parseRow(record, options);
    if (row.problems.length === 0) {
      checkDuplicate(row);
    }
    rows.push(row);
    if (rows.length === BATCH_SIZE) {
      yield rows.splice(0);
    }
  }
  yield rows;
}

/**
 * Reads a member list as `{ ignoredColumns, memberNumbers, batches }`. A first
 * pass finds whatever refuses the file, so that `batches` can then yield the
 * rows of `parseRow` for writing without holding them all in memory.
 */
export async function parseList(bytes, { plans, ...defaults }) {
  const { columns, iterateRecords } = await readTable(bytes);
  const memberNumbers = [];
  for await (const record of iterateRecords()) {
    memberNumbers.push(scanRecord(record, columns));
  }
  return {
    ignoredColumns: columns.ignoredColumns,
    memberNumbers: memberNumbers.filter(Boolean),
    batches: generateBatches(iterateRecords(), {
      columns,
      findPlan: createPlanFinder(plans),
      ...defaults,
    }),
  };
}
