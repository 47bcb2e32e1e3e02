import { requestMailedCode } from '../accounts/mailedCodes.js';
import { readAddressRequest } from '../accounts/requests.js';
import { confirmErasure } from './service.js';

export function registerErasureRoutes(router, context) {
  router.post('/erasure-requests', async (request, response) => {
    await requestMailedCode(context, {
      ...readAddressRequest(request),
      purpose: 'erasure',
    });
    response.status(204).end();
  });

  router.post('/erasure-requests/confirm', async (request, response) => {
    await confirmErasure(context, readAddressRequest(request));
    response.status(204).end();
  });
}
