import { parseCountry } from '../accounts/contactDetails.js';
import { createFieldError } from '../lib/errors.js';
import { getRequestLanguage } from '../lib/i18n.js';
import { parseEmail } from '../lib/text.js';
import { MEGABYTE, readUpload } from '../lib/uploads.js';
import { checkCard, issuePrintableCard } from './cards.js';
import { getMember, listMembers } from './directory.js';
import { createMember, updateMember } from './editing.js';
import { eraseDonor, eraseMember } from './erasure.js';
import { exportMembers } from './exportMembers.js';
import { importMembers } from './import/importMembers.js';
import {
  countUninvitedMembers,
  inviteAllMembers,
  inviteMember,
} from './invitations.js';

const MAX_IMPORT_BYTES = 30 * MEGABYTE;

function parseAttachLines(text = '') {
  if (typeof text !== 'string' || !/^[\d,]*$/.test(text)) {
    throw createFieldError(
      'attachLines',
      'invalid',
      'attachLines must be line numbers separated by commas',
    );
  }
  return new Set(text.split(',').map(Number));
}

function registerListRoutes(router, context) {
  router.get('/staff/members', async (request, response) => {
    response.json(await listMembers(context, request.query));
  });

  router.get('/staff/members/export', async (request, response) => {
    const { q, status, language = getRequestLanguage(request) } = request.query;
    await exportMembers(context, response, {
      staffUser: request.staffUser,
      filter: { q, status },
      language,
    });
  });

  router.post('/staff/members/import', async (request, response) => {
    const bytes = await readUpload(request, {
      field: 'file',
      maxBytes: MAX_IMPORT_BYTES,
    });
    const report = await importMembers(context, request.staffUser, {
      bytes,
      dryRun: request.query.dryRun,
      attachLines: parseAttachLines(request.body.attachLines),
      defaultCountry: parseCountry(request.query.country),
      defaultLanguage: request.query.language,
    });
    response.json(report);
  });

  router.get('/staff/members/invitations', async (request, response) => {
    response.json({ count: await countUninvitedMembers(context) });
  });

  router.post('/staff/members/invitations', async (request, response) => {
    response.json({
      count: await inviteAllMembers(context, request.staffUser),
    });
  });
}

function registerRecordRoutes(router, context) {
  router.post('/staff/members', async (request, response) => {
    const userId = await createMember(context, request.staffUser, request.body);
    response.status(201).json(await getMember(context, userId));
  });

  router.get('/staff/members/:id', async (request, response) => {
    response.json(await getMember(context, request.params.id));
  });

  router.patch('/staff/members/:id', async (request, response) => {
    const userId = request.params.id;
    await updateMember(context, request.staffUser, {
      userId,
      fields: request.body,
    });
    response.json(await getMember(context, userId));
  });

  router.delete('/staff/members/:id', async (request, response) => {
    await eraseMember(context, request.staffUser, request.params.id);
    response.status(204).end();
  });

  router.post('/staff/members/:id/invitations', async (request, response) => {
    await inviteMember(context, request.staffUser, request.params.id);
    response.status(204).end();
  });

  router.get('/staff/members/:id/card', async (request, response) => {
    response.json(
      await issuePrintableCard(context, request.staffUser, request.params.id),
    );
  });
}

export function registerStaffMemberRoutes(router, context) {
  // The literal paths of the list come before /staff/members/:id.
  registerListRoutes(router, context);
  registerRecordRoutes(router, context);

  router.post('/staff/erasures', async (request, response) => {
    await eraseDonor(
      context,
      request.staffUser,
      parseEmail(request.body.email),
    );
    response.status(204).end();
  });

  router.post('/staff/card-checks', async (request, response) => {
    response.json(await checkCard(context, request.body.qrPayload));
  });
}
