import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { createProject } from '../fixtures/content.js';
import { getStandardPlan } from '../fixtures/memberships.js';
import { createUser } from '../fixtures/users.js';
import { useTestServer } from '../support/useTestServer.js';
import {
  buildDonationRequest,
  fetchPayment,
  postPayment,
} from './paymentClient.js';

const server = useTestServer();

const postDonation = (overrides, headers) =>
  postPayment(server, buildDonationRequest(overrides), headers);

async function createAndFetchPayment(overrides, headers) {
  const response = await postDonation(overrides, headers).expect(201);
  return fetchPayment(server, response.body);
}

describe('donation amounts', () => {
  it.each([
    ['EUR', 100],
    ['EUR', 1_000_000],
    ['XOF', 500],
    ['XOF', 5_000_000],
  ])('accepts the limit %s %i', async (currency, amountMinor) => {
    const payment = await createAndFetchPayment({ currency, amountMinor });
    expect(payment).toMatchObject({ status: 'pending', currency, amountMinor });
  });

  it.each([
    ['EUR', 50, 'too_small'],
    ['EUR', 1_000_001, 'too_large'],
    ['XOF', 499, 'too_small'],
    ['XOF', 5_000_001, 'too_large'],
    ['XOF', 750.5, 'invalid'],
    ['EUR', '1000', 'invalid'],
    ['EUR', -1000, 'too_small'],
    ['EUR', undefined, 'required'],
  ])('refuses %s %j as %s', async (currency, amountMinor, fieldCode) => {
    const response = await postDonation({ currency, amountMinor }).expect(422);
    expect(response.body.fieldErrors).toEqual({ amountMinor: fieldCode });
  });
});

describe('the public message', () => {
  it.each([
    ['astral code points', '🌍'.repeat(140)],
    ['decomposed accents', 'e\u0301'.repeat(140)],
  ])('keeps 140 %s whole', async (_, publicMessage) => {
    const payment = await createAndFetchPayment({ publicMessage });
    expect(payment.publicMessage).toBe(publicMessage.normalize('NFC'));
  });

  it('is refused at 141 code points', async () => {
    const response = await postDonation({
      publicMessage: 'a'.repeat(141),
    }).expect(422);
    expect(response.body.fieldErrors).toEqual({ publicMessage: 'too_long' });
  });

  it('is refused with a NUL character, and leaves no payment', async () => {
    await postDonation({ publicMessage: 'a\0b' }).expect(422);
    expect(await server.database('payments')).toEqual([]);
  });
});

describe('the payer', () => {
  it.each([
    [{ guestName: undefined }, { guestName: 'required' }],
    [{ guestName: '  ' }, { guestName: 'required' }],
    [{ guestName: 'a'.repeat(121) }, { guestName: 'too_long' }],
    [{ guestEmail: undefined }, { guestEmail: 'required' }],
    [{ guestEmail: 'fatou@' }, { guestEmail: 'invalid_email' }],
  ])('refuses the guest fields of case %#', async (overrides, fieldErrors) => {
    const response = await postDonation(overrides).expect(422);
    expect(response.body.fieldErrors).toEqual(fieldErrors);
  });

  it('stores a guest address trimmed and in lower case', async () => {
    const payment = await createAndFetchPayment({
      guestEmail: ' Fatou.Ba@Example.org ',
    });
    expect(payment.payerEmail).toBe('fatou.ba@example.org');
  });

  it('is the signed-in user, who needs no guest fields', async () => {
    const user = await createUser(server);
    const payment = await createAndFetchPayment(
      { guestName: undefined, guestEmail: undefined },
      user.headers,
    );
    expect(payment).toMatchObject({
      displayName: user.fullName,
      payerEmail: user.email,
    });
  });

  it('stays a guest when the address matches an account', async () => {
    const user = await createUser(server);
    await postDonation({ guestEmail: user.email }).expect(201);
    const response = await server.api.get('/me/payments').set(user.headers);
    expect(response.body.items).toEqual([]);
  });
});

describe('the project', () => {
  it.each(['planned', 'ongoing'])('may be %s', async status => {
    const project = await createProject(server, { status });
    const payment = await createAndFetchPayment({ projectId: project.id });
    expect(payment.projectTitle).toBe(project.title);
  });

  it.each([{ status: 'completed' }, { published: false }])(
    'may not have %j',
    async overrides => {
      const project = await createProject(server, overrides);
      const response = await postDonation({ projectId: project.id }).expect(
        422,
      );
      expect(response.body.fieldErrors).toEqual({
        projectId: 'project_closed',
      });
    },
  );
});

describe('the method', () => {
  it.each(['cash', 'transfer'])(
    'may not be %s, which is not offered',
    async method => {
      const response = await postDonation({ method }).expect(422);
      expect(response.body.fieldErrors).toEqual({
        method: 'method_unavailable',
      });
    },
  );
});

describe('a membership payment', () => {
  it.each([
    ['EUR', 3000],
    ['XOF', 20_000],
  ])(
    'costs the plan price in %s, whatever the request says',
    async (currency, amountMinor) => {
      const user = await createUser(server);
      const plan = await getStandardPlan(server);
      const payment = await createAndFetchPayment(
        { kind: 'membership', planId: plan.id, currency, amountMinor: 1 },
        user.headers,
      );
      expect(payment).toMatchObject({
        amountMinor,
        planName: 'Standard annual',
      });
    },
  );

  it('needs a session', async () => {
    const plan = await getStandardPlan(server);
    const response = await postDonation({
      kind: 'membership',
      planId: plan.id,
    });
    expect(response.status).toBe(401);
  });

  it('needs an existing plan', async () => {
    const user = await createUser(server);
    const response = await postDonation(
      { kind: 'membership', planId: randomUUID() },
      user.headers,
    ).expect(422);
    expect(response.body.fieldErrors).toEqual({ planId: 'invalid' });
  });
});
