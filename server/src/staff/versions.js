import { requireRecord } from '../lib/errors.js';
import { createStaffError } from './staffErrorCodes.js';

/** Locks and returns a row, or throws when it changed since the caller read `version`. */
export async function lockVersion(transaction, tableName, { id, version }) {
  const row = requireRecord(
    await transaction(tableName).where({ id }).forNoKeyUpdate().first(),
    tableName,
  );
  if (row.version !== version) {
    throw createStaffError(
      'version_conflict',
      `version must be ${row.version}, received ${version}`,
    );
  }
  return row;
}
