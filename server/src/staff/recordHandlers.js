import { requireRecord } from '../lib/errors.js';
import { listChangedFields, recordAuditEvent } from './auditLog.js';
import { lockVersion } from './versions.js';

/**
 * Returns the audited route handlers of a table that has a `version`, a
 * `client_request_id` and no side effects. `parseBody(transaction, body)`
 * returns the columns to write, and `buildInitialFields(transaction)` those
 * that only an insert sets.
 */
export function createRecordHandlers(
  { database },
  { tableName, resourceType, parseBody, buildInitialFields },
) {
  const audit = (transaction, staffUser, event) =>
    recordAuditEvent(transaction, staffUser, { resourceType, ...event });

  /** A retry after a lost response overwrites the first attempt's row. */
  async function createRecord(transaction, { staffUser, body }) {
    const fields = await parseBody(transaction, body);
    const [row] = await transaction(tableName)
      .insert({
        ...fields,
        ...buildInitialFields?.(transaction),
        clientRequestId: body.clientRequestId,
      })
      .onConflict('clientRequestId')
      .merge(fields)
      .returning('*');
    await audit(transaction, staffUser, {
      action: 'create',
      resourceId: row.id,
    });
    return row;
  }

  async function updateRecord(
    transaction,
    { staffUser, params: { id }, body },
  ) {
    const fields = await parseBody(transaction, body);
    const row = await lockVersion(transaction, tableName, {
      id,
      version: body.version,
    });
    const changedFields = listChangedFields(row, fields);
    if (changedFields.length === 0) {
      return row;
    }
    const [updatedRow] = await transaction(tableName)
      .where({ id })
      .update({ ...fields, version: row.version + 1 })
      .returning('*');
    await audit(transaction, staffUser, {
      action: 'update',
      resourceId: id,
      changedFields,
    });
    return updatedRow;
  }

  async function deleteRecord(transaction, { staffUser, params: { id } }) {
    requireRecord(
      await transaction(tableName).where({ id }).delete(),
      resourceType,
    );
    await audit(transaction, staffUser, { action: 'delete', resourceId: id });
  }

  const runWrite = (write, request) =>
    database.transaction(transaction => write(transaction, request));

  return {
    async handleCreate(request, response) {
      response.status(201).json(await runWrite(createRecord, request));
    },
    async handleRead({ params: { id } }, response) {
      const row = await database(tableName).where({ id }).first();
      response.json(requireRecord(row, resourceType));
    },
    async handleUpdate(request, response) {
      response.json(await runWrite(updateRecord, request));
    },
    async handleDelete(request, response) {
      await runWrite(deleteRecord, request);
      response.sendStatus(204);
    },
  };
}
