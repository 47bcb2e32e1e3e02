import { MAX_IMAGE_BYTES } from '../content/limits.js';
import { readUpload } from '../lib/uploads.js';
import { sendAttachment } from './attachments.js';
import { parseMessage } from './payloads.js';
import { fetchMessagePage } from './repository.js';
import { serializeMessageForStaff } from './serialization.js';
import { getConversation, listConversations } from './staffConversations.js';
import {
  markConversationRead,
  sendStaffReply,
  setConversationUnanswered,
} from './staffService.js';

const IMAGE_UPLOAD = { field: 'image', maxBytes: MAX_IMAGE_BYTES };

const getTarget = ({ staffUser, params }) => ({
  staffUser,
  conversationId: params.id,
});

async function readReply(request) {
  const imageBytes = request.is('multipart')
    ? await readUpload(request, IMAGE_UPLOAD)
    : undefined;
  const hasAttachment = imageBytes !== undefined;
  return { ...parseMessage(request.body, { hasAttachment }), imageBytes };
}

export function registerStaffMessageRoutes(router, context) {
  const { database, config } = context;

  router.get('/staff/conversations', async (request, response) => {
    response.json(await listConversations(context, request.query));
  });

  router.get('/staff/conversations/:id', async (request, response) => {
    response.json(await getConversation(context, request.params.id));
  });

  router.patch('/staff/conversations/:id', async (request, response) => {
    const { unanswered } = request.body;
    await setConversationUnanswered(context, getTarget(request), unanswered);
    response.json(await getConversation(context, request.params.id));
  });

  router.get('/staff/conversations/:id/messages', async (request, response) => {
    const { id } = await getConversation(context, request.params.id);
    const page = await fetchMessagePage(
      database('messages').where({ conversationId: id }),
      request.query,
      row => serializeMessageForStaff(config, row),
    );
    response.json(page);
  });

  router.post(
    '/staff/conversations/:id/messages',
    async (request, response) => {
      const reply = await readReply(request);
      const row = await sendStaffReply(context, getTarget(request), reply);
      response.status(201).json(serializeMessageForStaff(config, row));
    },
  );

  router.post('/staff/conversations/:id/read', async (request, response) => {
    await markConversationRead(context, getTarget(request));
    response.status(204).end();
  });

  router.get('/staff/messages/:id/attachment', async (request, response) => {
    const { id } = request.params;
    const message = await database('messages').where({ id }).first();
    sendAttachment(config, response, message);
  });
}
