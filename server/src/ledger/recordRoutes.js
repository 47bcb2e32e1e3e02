import { lockVersion } from '../content/versions.js';
import { requireRecord } from '../lib/errors.js';
import { listChangedFields, recordAuditEvent } from '../staff/auditLog.js';

/**
 * Registers the audited create, read, update and delete routes of a table that
 * has a `version` and no side effects. `parseBody(transaction, body)` returns
 * the columns to write.
 */
export function registerRecordRoutes(
  router,
  { database },
  { path, tableName, resourceType, parseBody },
) {
  const audit = (transaction, staffUser, event) =>
    recordAuditEvent(transaction, staffUser, { resourceType, ...event });

  async function createRecord(transaction, { staffUser, body }) {
    const fields = await parseBody(transaction, body);
    const [row] = await transaction(tableName).insert(fields).returning('*');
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

  router.post(path, async (request, response) => {
    response.status(201).json(await runWrite(createRecord, request));
  });

  router.get(`${path}/:id`, async ({ params: { id } }, response) => {
    response.json(
      requireRecord(
        await database(tableName).where({ id }).first(),
        resourceType,
      ),
    );
  });

  router.patch(`${path}/:id`, async (request, response) => {
    response.json(await runWrite(updateRecord, request));
  });

  router.delete(`${path}/:id`, async (request, response) => {
    await runWrite(deleteRecord, request);
    response.sendStatus(204);
  });
}
