import { setTimeout as delay } from 'node:timers/promises';
import express from 'express';
import { formatMoney } from '../../src/lib/money.js';
import { compileTemplate } from '../../src/lib/templates.js';

const renderCheckout = compileTemplate(
  new URL('checkout.hbs', import.meta.url),
);

// As at a real provider, a webhook that cannot be delivered does not undo the payment.
const logWebhookFailure = error =>
  console.warn(`Fake provider: webhook delivery failed: ${error.message}`);

function registerApiRoutes(app, { sessions, apiKey, apiState }) {
  app.use(
    '/checkout-sessions',
    express.json(),
    async (request, response, next) => {
      apiState.requestCount += 1;
      await delay(apiState.delayMs);
      if (!apiState.isAvailable) {
        return response.sendStatus(503);
      }
      if (request.get('Authorization') !== `Bearer ${apiKey}`) {
        return response.sendStatus(401);
      }
      next();
    },
  );

  app.post('/checkout-sessions', (request, response) => {
    const { providerRef } = sessions.createSession(request.body);
    const checkoutUrl = `http://${request.host}/checkout/${providerRef}`;
    response.json({ providerRef, checkoutUrl });
  });

  app.get('/checkout-sessions/:providerRef', (request, response) => {
    const { paymentId, status, amountMinor, currency, refundedMinor, paidAt } =
      response.locals.session;
    response.json({
      paymentId,
      status,
      amountMinor,
      currency,
      refundedMinor,
      paidAt,
    });
  });

  app.post(
    '/checkout-sessions/:providerRef/refunds',
    async (request, response) => {
      const { session } = response.locals;
      const { refundId, amountMinor } = request.body;
      if (!session.refundIds.has(refundId)) {
        const refundableMinor = session.amountMinor - session.refundedMinor;
        if (session.status !== 'succeeded' || amountMinor > refundableMinor) {
          return response.sendStatus(422);
        }
        session.refundIds.add(refundId);
        await sessions
          .refund(session.paymentId, amountMinor)
          .catch(logWebhookFailure);
      }
      response.json({ refundId });
    },
  );
}

function registerCheckoutPage(app, { sessions }) {
  app.get('/checkout/:providerRef', (request, response) => {
    const { session } = response.locals;
    response.send(
      renderCheckout({
        ...session,
        amount: formatMoney(
          session.amountMinor,
          session.currency,
          session.locale,
        ),
        isPaid: Boolean(session.paidAt),
      }),
    );
  });

  app.post(
    '/checkout/:providerRef',
    express.urlencoded(),
    async (request, response) => {
      const { paymentId, returnUrl, paidAt } = response.locals.session;
      const { decision } = request.body;
      if (!paidAt && ['approve', 'decline'].includes(decision)) {
        await sessions[decision](paymentId).catch(logWebhookFailure);
      }
      response.redirect(303, returnUrl);
    },
  );
}

/** Serves the provider's API and its hosted checkout page. */
export function createProviderApp(provider) {
  const app = express();
  app.param('providerRef', (request, response, next, providerRef) => {
    response.locals.session = provider.sessions.findSession(providerRef);
    return response.locals.session ? next() : response.sendStatus(404);
  });
  registerApiRoutes(app, provider);
  registerCheckoutPage(app, provider);
  return app;
}
