import { randomUUID } from 'node:crypto';

export const buildDonationRequest = overrides => ({
  kind: 'donation',
  method: 'card',
  amountMinor: 10_000,
  currency: 'EUR',
  anonymous: false,
  guestName: 'Fatou Ba',
  guestEmail: 'fatou.ba@example.org',
  ...overrides,
});

export function postPayment(server, body, headers) {
  return server.api
    .post('/payments')
    .set({ 'Idempotency-Key': randomUUID(), ...headers })
    .send(body);
}

export function postConfirmation(server, { paymentId, clientSecret }) {
  return server.api
    .post(`/payments/${paymentId}/confirm`)
    .set('X-Client-Secret', clientSecret);
}

/** Creates and confirms a payment as the app does, and returns `{ paymentId, clientSecret, checkoutUrl }`. */
export async function startCheckout(server, overrides, headers) {
  const { body: intent } = await postPayment(
    server,
    buildDonationRequest(overrides),
    headers,
  ).expect(201);
  const { body } = await postConfirmation(server, intent).expect(200);
  return { ...intent, checkoutUrl: body.checkoutUrl };
}

export async function fetchPayment(server, { paymentId, clientSecret }) {
  const response = await server.api
    .get(`/payments/${paymentId}`)
    .set('X-Client-Secret', clientSecret)
    .expect(200);
  return response.body;
}

export async function fetchWallEntries(server, query) {
  const response = await server.api
    .get('/donations/wall')
    .query(query ?? {})
    .expect(200);
  return response.body.items;
}

export async function fetchDonationTotals(server) {
  const response = await server.api.get('/home').expect(200);
  const { raisedMinor, donationCount } = response.body.donationTotals;
  return { eurMinor: raisedMinor.EUR, donationCount };
}

export function listPaymentEvents(server, paymentId) {
  return server.database('payment_events').where({ paymentId }).orderBy('id');
}
