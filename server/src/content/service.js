import { requireRecord } from '../lib/errors.js';
import { fetchPage } from '../lib/pagination.js';
import { keepValue, parseFields } from '../lib/parseFields.js';
import { buildContainsPattern, parseRequiredText } from '../lib/text.js';
import { listChangedFields, recordAuditEvent } from '../staff/auditLog.js';
import { lockVersion } from '../staff/versions.js';

const FIRST_VERSION = 1;

/**
 * What distinguishes one kind of content from the others.
 *
 * @typedef {object} ContentType
 * @property {string} tableName
 * @property {string} resourceType Its name in the audit log.
 * @property {Function} parseColumns `(context, body)` → its own columns, undefined when absent.
 * @property {Function} serializeFields `(config, row)` → its own response fields.
 * @property {Function} [getDefaults] `(context, request)` → body fields for a creation.
 * @property {Function} [extendQuery] `(query, filters)` adds joins and filters.
 * @property {Function} [enqueueNotifications] `(transaction, id)`, at the first publication.
 */

function selectRecords(database, { tableName, extendQuery }, filters = {}) {
  const query = database(tableName).select(`${tableName}.*`);
  extendQuery?.(query, filters);
  return query;
}

function serializeRecord({ config }, contentType, row) {
  const { id, title, published, publishedAt, version, createdAt, updatedAt } =
    row;
  return {
    id,
    title,
    published,
    publishedAt,
    version,
    createdAt,
    updatedAt,
    ...contentType.serializeFields(config, row),
  };
}

async function parseColumns(context, contentType, body) {
  return {
    ...parseFields(body, { title: parseRequiredText, published: keepValue }),
    ...(await contentType.parseColumns(context, body)),
  };
}

/** Returns `published_at` when `body` publishes the row for the first time, else undefined. */
function getFirstPublicationTime(now, body, row) {
  if (!body.published || row?.publishedAt) {
    return undefined;
  }
  const requestedTime = new Date(body.publishedAt ?? now);
  return requestedTime < now ? requestedTime : now;
}

export function listContent(
  context,
  contentType,
  { q, published, cursor, limit, ...filters },
) {
  const { tableName } = contentType;
  const query = selectRecords(context.database, contentType, filters);
  if (q) {
    query.whereRaw('unaccent(??) ILIKE unaccent(?)', [
      `${tableName}.title`,
      buildContainsPattern(q.trim()),
    ]);
  }
  if (published !== undefined) {
    query.where(`${tableName}.published`, published);
  }
  return fetchPage(query, {
    cursor,
    limit,
    orderBy: { createdAt: `${tableName}.created_at`, id: `${tableName}.id` },
    mapRow: row => serializeRecord(context, contentType, row),
  });
}

export async function getContent(context, contentType, id) {
  const row = await selectRecords(context.database, contentType)
    .where(`${contentType.tableName}.id`, id)
    .first();
  return serializeRecord(
    context,
    contentType,
    requireRecord(row, contentType.resourceType),
  );
}

/** Returns the new row's id, or undefined when `body.clientRequestId` already created one. */
async function insertContent(context, contentType, { staffUser, body }) {
  const { tableName, resourceType, enqueueNotifications } = contentType;
  const { clientRequestId } = body;
  const columns = await parseColumns(context, contentType, body);
  const now = context.clock.now();
  const publishedAt = getFirstPublicationTime(now, body);
  return context.database.transaction(async transaction => {
    const [row] = await transaction(tableName)
      .insert({
        ...columns,
        clientRequestId,
        publishedAt,
        createdAt: now,
        updatedAt: now,
      })
      .onConflict('clientRequestId')
      .ignore()
      .returning('id');
    if (!row) {
      return undefined;
    }
    if (publishedAt) {
      await enqueueNotifications?.(transaction, row.id);
    }
    await recordAuditEvent(transaction, staffUser, {
      action: publishedAt ? 'publish' : 'create',
      resourceType,
      resourceId: row.id,
    });
    return row.id;
  });
}

/** Returns the row's id. A retry after a lost response updates the first attempt's row. */
export async function createContent(context, contentType, { staffUser, body }) {
  const insertedId = await insertContent(context, contentType, {
    staffUser,
    body,
  });
  if (insertedId) {
    return insertedId;
  }
  const { id } = requireRecord(
    await context
      .database(contentType.tableName)
      .where({ clientRequestId: body.clientRequestId })
      .first('id'),
    contentType.resourceType,
  );
  await updateContent(context, contentType, {
    staffUser,
    id,
    body: { ...body, version: FIRST_VERSION },
  });
  return id;
}

export async function updateContent(
  context,
  contentType,
  { staffUser, id, body },
) {
  const { tableName, resourceType, enqueueNotifications } = contentType;
  const columns = await parseColumns(context, contentType, body);
  const now = context.clock.now();
  await context.database.transaction(async transaction => {
    const row = await lockVersion(transaction, tableName, {
      id,
      version: body.version,
    });
    const changedFields = listChangedFields(row, columns);
    if (changedFields.length === 0) {
      return;
    }
    const publishedAt = getFirstPublicationTime(now, body, row);
    await transaction(tableName)
      .where({ id })
      .update({
        ...columns,
        publishedAt,
        version: row.version + 1,
        updatedAt: now,
      });
    if (publishedAt) {
      await enqueueNotifications?.(transaction, id);
    }
    const publicationAction = body.published ? 'publish' : 'unpublish';
    await recordAuditEvent(transaction, staffUser, {
      action: changedFields.includes('published')
        ? publicationAction
        : 'update',
      resourceType,
      resourceId: id,
      changedFields,
    });
  });
}

export async function deleteContent(
  { database },
  { tableName, resourceType },
  { staffUser, id },
) {
  await database.transaction(async transaction => {
    requireRecord(
      await transaction(tableName).where({ id }).delete(),
      resourceType,
    );
    await recordAuditEvent(transaction, staffUser, {
      action: 'delete',
      resourceType,
      resourceId: id,
    });
  });
}
