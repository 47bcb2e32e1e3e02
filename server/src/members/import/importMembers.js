import { advanceMemberNumberCounters } from '../../memberships/memberNumbers.js';
import { recordAuditEvent } from '../../staff/auditLog.js';
import { matchRows } from './matchRows.js';
import { parseList } from './parseList.js';
import { createReport } from './report.js';
import { writeRows } from './writeRows.js';

/** No number of the file may be issued to someone else, even if its row is left out for now. */
function startImport({ database }, staffUser, memberNumbers) {
  return database.transaction(async transaction => {
    await advanceMemberNumberCounters(transaction, memberNumbers);
    await recordAuditEvent(transaction, staffUser, {
      action: 'import',
      resourceType: 'member',
    });
  });
}

/**
 * Each batch commits on its own, because it locks the number counter that
 * membership payments need. An interrupted import resumes when it is run again.
 */
function importBatch(context, batch, attachLines) {
  return context.database.transaction(async transaction => {
    // Concurrent imports of one list must see each other's rows.
    await transaction.raw(
      "SELECT pg_advisory_xact_lock(hashtext('member_import'))",
    );
    const rows = await matchRows(transaction, batch);
    await writeRows(transaction, context, { rows, attachLines });
    return rows;
  });
}

/**
 * Imports the valid rows of a CSV file, or only reports on them if `dryRun`.
 * `attachLines` is the Set of lines that staff confirmed for existing accounts.
 */
export async function importMembers(
  context,
  staffUser,
  { bytes, dryRun, attachLines, ...defaults },
) {
  const { database } = context;
  const plans = await database('membership_plans').orderBy('sort_order');
  const { ignoredColumns, memberNumbers, batches } = await parseList(bytes, {
    plans,
    ...defaults,
  });
  if (!dryRun) {
    await startImport(context, staffUser, memberNumbers);
  }
  const report = createReport(attachLines);
  for await (const batch of batches) {
    const matchedRows = dryRun
      ? await matchRows(database, batch)
      : await importBatch(context, batch, attachLines);
    matchedRows.forEach(report.addRow);
  }
  return { dryRun, ignoredColumns, counts: report.counts, rows: report.rows };
}
