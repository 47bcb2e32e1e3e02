import { getRequestLanguage } from '../lib/i18n.js';
import { issueMemberCard } from './cards.js';
import { getMembership, listPlans } from './service.js';
import { listPublicKeys } from './signingKeys.js';

export function registerMembershipRoutes(router, context) {
  router.get('/membership', async (request, response) => {
    response.json(await getMembership(context, request.user));
  });

  router.get('/membership/plans', async (request, response) => {
    const page = await listPlans(context, {
      ...request.query,
      user: request.user,
      language: getRequestLanguage(request),
    });
    response.json(page);
  });

  router.get('/membership/card', async (request, response) => {
    response.json(await issueMemberCard(context, request.user));
  });

  router.get('/.well-known/jwks.json', async (request, response) => {
    response.json({ keys: await listPublicKeys(context) });
  });
}
