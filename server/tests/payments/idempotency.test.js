import { describe, expect, it } from 'vitest';
import { PAYMENT_RATE_LIMIT } from '../../src/payments/createPayment.js';
import { createProject } from '../fixtures/content.js';
import { createUser } from '../fixtures/users.js';
import { useTestServer } from '../support/useTestServer.js';
import {
  buildDonationRequest,
  postConfirmation,
  postPayment,
  startCheckout,
} from './paymentClient.js';

const server = useTestServer();
const KEY_HEADER = { 'Idempotency-Key': 'first-key' };

const postWithKey = (overrides, headers) =>
  postPayment(server, buildDonationRequest(overrides), {
    ...KEY_HEADER,
    ...headers,
  });

describe('Idempotency-Key', () => {
  it('is required', async () => {
    const response = await server.api
      .post('/payments')
      .send(buildDonationRequest());
    expect(response.status).toBe(422);
  });

  it('returns the same payment and secret to a retry', async () => {
    const first = await postWithKey().expect(201);
    const retry = await postWithKey().expect(201);
    expect(retry.body).toEqual(first.body);
  });

  it('creates one payment for concurrent requests', async () => {
    const responses = await Promise.all(
      Array.from({ length: 10 }, () => postWithKey().expect(201)),
    );
    const paymentIds = new Set(responses.map(({ body }) => body.paymentId));
    expect(await server.database('payments').pluck('id')).toEqual([
      ...paymentIds,
    ]);
  });

  it('ignores the order of the fields', async () => {
    const first = await postWithKey();
    const reversedBody = Object.fromEntries(
      Object.entries(buildDonationRequest()).reverse(),
    );
    const retry = await postPayment(server, reversedBody, KEY_HEADER);
    expect(retry.body.paymentId).toBe(first.body.paymentId);
  });

  it('answers a retry after the project was completed', async () => {
    const { id: projectId } = await createProject(server);
    const first = await postWithKey({ projectId });
    await server.database('projects').update({ status: 'completed' });
    const retry = await postWithKey({ projectId }).expect(201);
    expect(retry.body).toEqual(first.body);
  });

  it('is refused with another body', async () => {
    await postWithKey();
    const response = await postWithKey({ amountMinor: 500 }).expect(422);
    expect(response.body.code).toBe('idempotency_key_reused');
  });

  it('never returns the payment of another caller', async () => {
    const user = await createUser(server);
    const guestResponse = await postWithKey();
    const userResponse = await postWithKey({}, user.headers).expect(201);
    expect(userResponse.body.paymentId).not.toBe(guestResponse.body.paymentId);
  });

  it('lets a donor pay a changed amount under a new key', async () => {
    await postWithKey({ amountMinor: 1000 });
    await startCheckout(server, { amountMinor: 2500 });
    expect(server.fakeProvider.listSessions()).toMatchObject([
      { amountMinor: 2500 },
    ]);
  });
});

describe('the payment rate limit', () => {
  async function attemptGuestPayments(attemptCount) {
    const responses = [];
    for (let index = 0; index < attemptCount; index += 1) {
      const response = await postPayment(server, buildDonationRequest());
      if (response.ok) {
        await postConfirmation(server, response.body);
      }
      responses.push(response);
    }
    return responses;
  }

  it('refuses guest payments past the limit, with no further provider call', async () => {
    const responses = await attemptGuestPayments(50);
    const refusals = responses.filter(({ status }) => status === 429);
    expect(refusals).toHaveLength(50 - PAYMENT_RATE_LIMIT.points);
    expect(refusals[0].headers).toHaveProperty('retry-after');
    expect(server.fakeProvider.apiState.requestCount).toBe(
      PAYMENT_RATE_LIMIT.points,
    );
  });

  it('spares a signed-in user at the same IP address', async () => {
    const user = await createUser(server);
    await attemptGuestPayments(PAYMENT_RATE_LIMIT.points);
    const response = await postPayment(
      server,
      buildDonationRequest(),
      user.headers,
    );
    expect(response.status).toBe(201);
  });
});
