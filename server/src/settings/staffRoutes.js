import { z } from 'zod';
import { createFieldError } from '../lib/errors.js';
import { parseFields } from '../lib/parseFields.js';
import { normalizeText, parseEmail } from '../lib/text.js';
import { listChangedFields, recordAuditEvent } from '../staff/auditLog.js';
import { lockVersion } from '../staff/versions.js';
import { getFoundationSettings } from './repository.js';

const httpsUrlSchema = z.url({ protocol: /^https$/ });

function parseStoreUrl(text, field) {
  const url = normalizeText(text);
  if (url && !httpsUrlSchema.safeParse(url).success) {
    throw createFieldError(
      field,
      'invalid_url',
      `${field} must be an https URL`,
    );
  }
  return url;
}

const SETTING_PARSERS = {
  legalName: normalizeText,
  address: normalizeText,
  registrationNumber: normalizeText,
  contactEmail: (text, field) => normalizeText(text) && parseEmail(text, field),
  contactPhone: normalizeText,
  appStoreUrl: parseStoreUrl,
  playStoreUrl: parseStoreUrl,
};

async function readSettings(database) {
  const row = await getFoundationSettings(database);
  const entries = Object.keys(SETTING_PARSERS).map(name => [name, row[name]]);
  return {
    id: 'foundation',
    version: row.version,
    ...Object.fromEntries(entries),
  };
}

async function updateSettings(transaction, staffUser, body) {
  const fields = parseFields(body, SETTING_PARSERS);
  const row = await lockVersion(transaction, 'foundation_settings', {
    id: true,
    version: body.version,
  });
  const changedFields = listChangedFields(row, fields);
  if (changedFields.length > 0) {
    await transaction('foundation_settings').update({
      ...fields,
      version: row.version + 1,
    });
    await recordAuditEvent(transaction, staffUser, {
      action: 'update',
      resourceType: 'settings',
      changedFields,
    });
  }
  return readSettings(transaction);
}

export function registerStaffSettingsRoutes(router, { database }) {
  router.get('/staff/settings/foundation', async (request, response) => {
    response.json(await readSettings(database));
  });

  router.patch(
    '/staff/settings/foundation',
    async ({ staffUser, body }, response) => {
      response.json(
        await database.transaction(transaction =>
          updateSettings(transaction, staffUser, body),
        ),
      );
    },
  );
}
