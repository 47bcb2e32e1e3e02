import { sendAttachment } from './attachments.js';
import { fetchMessagePage, selectUserMessages } from './repository.js';
import { serializeMessageForUser } from './serialization.js';

export function registerMessageRoutes(router, { database, config }) {
  router.get('/messages', async (request, response) => {
    const page = await fetchMessagePage(
      selectUserMessages(database, request.user.id),
      request.query,
      row => serializeMessageForUser(config, row),
    );
    response.json(page);
  });

  router.get('/messages/:id/attachment', async (request, response) => {
    const message = await selectUserMessages(database, request.user.id)
      .where({ id: request.params.id })
      .first();
    sendAttachment(config, response, message);
  });
}
