import { describe, expect, test } from 'vitest';
import { createMember, getStandardPlan } from '../fixtures/memberships.js';
import { createUser } from '../fixtures/users.js';
import { CLEAN_LIST, useMemberApi } from './useMemberApi.js';

const { server, request, importList, listMembers } = useMemberApi();

const listNames = async query =>
  (await listMembers(query)).map(member => member.fullName);

async function addMember(fields) {
  const plan = await getStandardPlan(server);
  return request('post', 'members').send({
    fullName: 'Issa Ka',
    planId: plan.id,
    startDate: '2027-01-01',
    endDate: '2028-01-01',
    ...fields,
  });
}

describe('the list', () => {
  test.each([
    ['INES ouedra', ['Ouédraogo, Inès']],
    ['baaba soro', ['Ɓaaba Sɔrɔ']],
    ['neneh.sow@', ['Ñeneh Sow']],
    ['77 000 00 11', ['Ñeneh Sow']],
    ['m-2025-00042', ['Ñeneh Sow']],
    ['a-117', ['Ɓaaba Sɔrɔ']],
    ['in', ['Ouédraogo, Inès']],
    ['s%w', []],
  ])('searches for %s', async (q, expectedNames) => {
    await importList(CLEAN_LIST);
    expect(await listNames({ q })).toEqual(expectedNames);
  });

  test.each([
    ['active', ['31']],
    ['expiring', ['0', '30']],
    ['expired', ['-1']],
    ['none', ['Awa Ndoye']],
  ])('filters by the status %s', async (status, expectedNames) => {
    await createUser(server);
    for (const daysRemaining of [31, 30, 0, -1]) {
      await createMember(server, {
        daysRemaining,
        fullName: String(daysRemaining),
      });
    }
    expect(await listNames({ status })).toEqual(expectedNames);
  });

  test('continues from its cursor', async () => {
    await importList(CLEAN_LIST);
    const { body } = await request('get', 'members?limit=2');
    expect(await listNames({ cursor: body.nextCursor })).toEqual([
      'Ouédraogo, Inès',
    ]);
  });
});

describe('adding a member', () => {
  test('issues a number and records the period', async () => {
    const { body } = await addMember({ phone: '77 000 00 11', country: 'SN' });
    expect(body).toMatchObject({
      email: null,
      phone: '+221770000011',
      memberNumber: 'M-2027-00001',
      periods: [{ endDate: '2028-01-01', planNameEn: 'Standard annual' }],
    });
  });

  test('adds one member when the form is sent again', async () => {
    await addMember({ clientRequestId: 'form-1' });
    const { body } = await addMember({ clientRequestId: 'form-1' });
    expect(await listMembers()).toMatchObject([{ id: body.id }]);
  });

  test.each([
    [{ email: 'Taken@example.org' }, { email: 'email_taken' }],
    [{ endDate: '2026-01-01' }, { endDate: 'end_before_start' }],
    [{ fullName: ' ' }, { fullName: 'required' }],
  ])('refuses %j', async (fields, expectedErrors) => {
    await createUser(server, { email: 'taken@example.org' });
    expect((await addMember(fields)).body.fieldErrors).toEqual(expectedErrors);
  });
});

describe('correcting a member', () => {
  const correctMember = (member, fields) =>
    request('patch', `members/${member.id}`).send(fields);

  test('keeps the session when the address stays', async () => {
    const member = await createMember(server);
    await correctMember(member, { city: 'Thiès', email: member.email }).expect(
      200,
    );
    const { body } = await server.api.get('/me').set(member.headers);
    expect(body.city).toBe('Thiès');
  });

  test('locks out whoever claimed the account from the old address', async () => {
    const member = await createMember(server);
    await correctMember(member, { email: 'awa@example.org' }).expect(200);
    await server.api.get('/me').set(member.headers).expect(401);
    await server.api
      .post('/auth/login')
      .send({ email: 'awa@example.org', password: member.password })
      .expect(422);
  });

  test('invites the new address of a claimed account', async () => {
    await correctMember(await createMember(server), {
      email: 'awa@example.org',
    });
    await server.runJobs();
    expect(server.sentMail).toMatchObject([{ to: 'awa@example.org' }]);
  });

  test("refuses another account's address", async () => {
    const { email } = await createUser(server);
    const { body } = await correctMember(await createMember(server), { email });
    expect(body.fieldErrors).toEqual({ email: 'email_taken' });
  });
});

describe('erasure', () => {
  test('removes a member and is audited', async () => {
    const { id } = await createMember(server);
    await request('delete', `members/${id}`).expect(204);
    await request('get', `members/${id}`).expect(404);
    expect(await server.database('audit_events')).toMatchObject([
      { action: 'erase', resourceId: id },
    ]);
  });

  test("anonymizes a guest donor's payments", async () => {
    await server.database('payments').insert({
      kind: 'donation',
      method: 'cash',
      amountMinor: 500,
      currency: 'EUR',
      language: 'en',
      payerName: 'Issa Ka',
      payerEmail: 'issa@example.org',
      createdAt: new Date(),
    });
    await request('post', 'erasures')
      .send({ email: 'Issa@example.org' })
      .expect(204);
    expect(await server.database('payments')).toMatchObject([
      { payerName: null, payerEmail: null, amountMinor: 500 },
    ]);
  });

  test('refuses an unknown address', async () => {
    const { body } = await request('post', 'erasures').send({
      email: 'nobody@example.org',
    });
    expect(body.fieldErrors).toEqual({ email: 'unknown_address' });
  });
});

describe('plans', () => {
  const listPublicPlans = async () =>
    (await server.api.get('/membership/plans?currency=XOF')).body.items;

  test('show a new price in the app', async () => {
    const { id, version } = await getStandardPlan(server);
    await request('patch', `plans/${id}`)
      .send({ priceXofMinor: 25000, version })
      .expect(200);
    expect((await listPublicPlans())[0].priceMinor).toBe(25000);
  });

  test('refuse a change from a stale form', async () => {
    const { id, version } = await getStandardPlan(server);
    await request('patch', `plans/${id}`).send({
      priceXofMinor: 25000,
      version,
    });
    await request('patch', `plans/${id}`)
      .send({ priceXofMinor: 30000, version })
      .expect(409);
  });

  test('list a new plan last', async () => {
    await request('post', 'plans')
      .send({
        nameEn: 'Patron',
        nameFr: 'Bienfaiteur',
        priceEurMinor: 10000,
        priceXofMinor: 65000,
      })
      .expect(201);
    expect((await listPublicPlans()).at(-1).name).toBe('Patron');
  });
});
