import { setImmediate } from 'node:timers/promises';
import {
  buildImportKey,
  buildNameAndPhoneKey,
  hasUniqueIdentifier,
  listNumbers,
} from './identity.js';
import { createPlanFinder } from './lookups.js';
import { parseRow } from './parseRow.js';
import { buildProblem } from './problems.js';
import { readTable } from './readTable.js';

const ROWS_PER_EVENT_LOOP_TURN = 200;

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

/** Reads a member list as `{ rows, ignoredColumns }`, with each row as `parseRow` returns it. */
export async function parseList(bytes, { plans, ...defaults }) {
  const { columns, records } = await readTable(bytes);
  const options = { columns, findPlan: createPlanFinder(plans), ...defaults };
  const checkDuplicate = createDuplicateCheck();
  const rows = [];
  // Each record is released once parsed, so that the file is not held twice.
  records.reverse();
  while (records.length > 0) {
    const row = parseRow(records.pop(), options);
    if (row.problems.length === 0) {
      checkDuplicate(row);
    }
    rows.push(row);
    if (rows.length % ROWS_PER_EVENT_LOOP_TURN === 0) {
      await setImmediate();
    }
  }
  return { rows, ignoredColumns: columns.ignoredColumns };
}
