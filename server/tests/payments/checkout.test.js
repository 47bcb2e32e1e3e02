import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { createDonation } from '../fixtures/payments.js';
import { createUser } from '../fixtures/users.js';
import { useTestServer } from '../support/useTestServer.js';
import {
  buildDonationRequest,
  fetchPayment,
  postConfirmation,
  postPayment,
  startCheckout,
} from './paymentClient.js';

const server = useTestServer();

function submitDecision({ checkoutUrl }, decision) {
  return fetch(checkoutUrl, {
    method: 'POST',
    body: new URLSearchParams({ decision }),
  });
}

describe('POST /payments/:id/confirm', () => {
  it('leaves the payment pending', async () => {
    const checkout = await startCheckout(server);
    expect(await fetchPayment(server, checkout)).toMatchObject({
      status: 'pending',
      receiptNumber: null,
      checkoutUrl: checkout.checkoutUrl,
    });
  });

  it('calls the provider once when repeated', async () => {
    const checkout = await startCheckout(server);
    const response = await postConfirmation(server, checkout);
    expect(response.body.checkoutUrl).toBe(checkout.checkoutUrl);
    expect(server.fakeProvider.apiState.requestCount).toBe(1);
  });

  it('sends the provider no personal data', async () => {
    await startCheckout(server);
    expect(JSON.stringify(server.fakeProvider.listSessions())).not.toMatch(
      /fatou/i,
    );
  });

  it('offers no checkout for a paid payment', async () => {
    const checkout = await startCheckout(server);
    await server.fakeProvider.approve(checkout.paymentId);
    const response = await postConfirmation(server, checkout);
    expect(response.body).toEqual({ status: 'succeeded' });
  });

  it('answers 503 while the provider is down, and succeeds afterwards', async () => {
    const { body: intent } = await postPayment(server, buildDonationRequest());
    server.fakeProvider.apiState.isAvailable = false;
    const refusal = await postConfirmation(server, intent).expect(503);
    expect(refusal.body.code).toBe('provider_unavailable');
    server.fakeProvider.apiState.isAvailable = true;
    await postConfirmation(server, intent).expect(200);
  });
});

describe('the checkout page', () => {
  it.each([
    ['approve', 'succeeded'],
    ['decline', 'failed'],
    ['leave', 'pending'],
  ])(
    'turns the decision %s into status %s and leads back to the app',
    async (decision, status) => {
      const checkout = await startCheckout(server);
      const returnPage = await submitDecision(checkout, decision);
      expect(await returnPage.text()).toContain(
        `href="yiriwa://payments/${checkout.paymentId}"`,
      );
      expect(await fetchPayment(server, checkout)).toMatchObject({ status });
    },
  );

  it('returns to a page in the language of the payment', async () => {
    const checkout = await startCheckout(
      server,
      {},
      { 'Accept-Language': 'fr' },
    );
    const returnPage = await submitDecision(checkout, 'leave');
    expect(await returnPage.text()).toContain('Ouvrir Yiriwa');
  });

  it('has no return page for a malformed payment id', async () => {
    const response = await server.api.get('/web/payments/unknown/return');
    expect(response.status).toBe(404);
  });
});

describe.each([
  ['get', ''],
  ['post', '/confirm'],
  ['get', '/receipt'],
])('access to %s /payments/:id%s', (method, suffix) => {
  async function requestPayment(buildHeaders) {
    const owner = await createUser(server);
    const payment = await createDonation(server, { userId: owner.id });
    const headers = await buildHeaders({ owner, payment });
    return server.api[method](`/payments/${payment.id}${suffix}`).set(headers);
  }

  it.each([
    ['the owner', 200, ({ owner }) => owner.headers],
    [
      'the client secret',
      200,
      ({ payment }) => ({ 'X-Client-Secret': payment.clientSecret }),
    ],
    ['no credentials', 401, () => ({})],
    ['a wrong client secret', 404, () => ({ 'X-Client-Secret': randomUUID() })],
    ['another user', 404, async () => (await createUser(server)).headers],
  ])('answers %s with %i, uncached', async (_, status, buildHeaders) => {
    const response = await requestPayment(buildHeaders);
    expect(response.status).toBe(status);
    expect(response.headers['cache-control']).toContain('no-store');
  });
});
