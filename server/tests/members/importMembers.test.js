import { describe, expect, test } from 'vitest';
import { issueMemberNumbers } from '../../src/memberships/memberNumbers.js';
import { readMailedCode } from '../fixtures/mail.js';
import { createMember } from '../fixtures/memberships.js';
import { createUser, TEST_PASSWORD } from '../fixtures/users.js';
import { buildList, CLEAN_LIST, useMemberApi } from './useMemberApi.js';

const { server, request, importList, listMembers } = useMemberApi();

const listActions = report => report.rows.map(row => row.action);

test('a dry run changes nothing', async () => {
  const report = await importList(CLEAN_LIST, { dryRun: true });
  expect(report.counts.create).toBe(3);
  for (const table of [
    'users',
    'member_numbers',
    'yearly_counters',
    'audit_events',
  ]) {
    expect(await server.database(table), table).toEqual([]);
  }
});

test('keeps numbers in our format, and others as legacy numbers', async () => {
  await importList(CLEAN_LIST);
  expect(await listMembers()).toMatchObject([
    {
      fullName: 'Ɓaaba Sɔrɔ',
      email: null,
      memberNumber: 'M-2027-00001',
      legacyMemberNumber: 'A-117',
      status: 'active',
    },
    {
      fullName: 'Ñeneh Sow',
      memberNumber: 'M-2025-00042',
      legacyMemberNumber: null,
      endDate: '2027-04-03',
    },
    {
      fullName: 'Ouédraogo, Inès',
      memberNumber: 'M-2027-00002',
      status: 'expired',
    },
  ]);
});

test('never issues a number of the file, even from a row that is left out', async () => {
  await importList(buildList('Awa Ba,invalid,,,,M-2027-00007,,,2027-12-31'));
  expect(await issueMemberNumbers(server.database, 2027, 1)).toEqual([
    'M-2027-00008',
  ]);
});

test('imports a corrected row on the second run', async () => {
  await importList(`${CLEAN_LIST}Awa Ba,invalid,,,,M-2027-00007,,,2027-12-31`);
  const report = await importList(
    `${CLEAN_LIST}Awa Ba,,,,,M-2027-00007,,,2027-12-31`,
  );
  expect(report.counts).toMatchObject({ create: 1, unchanged: 3 });
});

describe('importing twice', () => {
  const list = `${CLEAN_LIST}Issa Ka,,,,,,,,2027-12-31`;

  test('changes nothing', async () => {
    await importList(list);
    const members = await listMembers();
    expect((await importList(list)).counts.unchanged).toBe(4);
    expect(await listMembers()).toEqual(members);
  });

  test('at the same time adds each member once', async () => {
    await Promise.all([importList(list), importList(list)]);
    expect(await listMembers()).toHaveLength(4);
  });

  test('recognises a member whose address was corrected', async () => {
    await importList(list);
    const [{ id }] = await listMembers({ q: 'ines' });
    await request('patch', `members/${id}`)
      .send({ email: 'ines.o@example.org' })
      .expect(200);
    expect((await importList(list)).counts.unchanged).toBe(4);
  });

  test('brings back no erased member', async () => {
    await importList(list);
    for (const { id } of await listMembers()) {
      await request('delete', `members/${id}`).expect(204);
    }
    expect((await importList(list)).counts.erased).toBe(4);
    expect(await listMembers()).toEqual([]);
  });
});

test.each([
  [
    'duplicate_email',
    'Awa Ba,ba@example.org,,,,',
    'Issa Ba,BA@example.org,,,,',
  ],
  ['duplicate_number', 'Awa Ba,,,,,17', 'Issa Ba,,,,,17'],
  ['duplicate_person', 'Awa Ba,,,,Dakar,', 'AWA BA,,,,Dakar,'],
])('reports %s with the earlier line', async (code, ...rows) => {
  const report = await importList(
    buildList(...rows.map(row => `${row},,,2027-12-31`)),
  );
  expect(report.rows[1]).toMatchObject({
    line: 3,
    problems: [{ code, value: '2' }],
  });
});

test('imports relatives who share a phone', async () => {
  const report = await importList(
    buildList(
      'Awa Ba,,+221770000011,,,,,,2027-12-31',
      'Issa Ba,,+221770000011,,,,,,2027-12-31',
    ),
  );
  expect(listActions(report)).toEqual(['create', 'create']);
});

test("refuses another member's number", async () => {
  await createMember(server, { memberNumber: 'M-2025-00042' });
  const { rows } = await importList(CLEAN_LIST);
  expect(rows[0].problems).toEqual([
    { code: 'number_taken', value: 'M-2025-00042' },
  ]);
});

describe('a row whose address has an account', () => {
  const email = 'neneh.sow@example.org';

  test('is left out until staff confirm it', async () => {
    await createUser(server, { email });
    expect(listActions(await importList(CLEAN_LIST))).toEqual([
      'unconfirmed',
      'create',
      'create',
    ]);
    expect(await listMembers({ q: email })).toMatchObject([
      { status: 'none', memberNumber: null },
    ]);
  });

  test('gives the account its membership once confirmed', async () => {
    const user = await createUser(server, { email });
    await importList(CLEAN_LIST);
    await importList(CLEAN_LIST, { attachLines: '2' });
    const { body } = await server.api.get('/membership').set(user.headers);
    expect(body).toMatchObject({
      memberNumber: 'M-2025-00042',
      endDate: '2027-04-03',
    });
  });

  test("keeps the account's own number and later end date", async () => {
    const { memberNumber } = await createMember(server, {
      email,
      endDate: '2028-01-05',
    });
    await importList(CLEAN_LIST, { attachLines: '2' });
    expect(await listMembers({ q: email })).toMatchObject([
      {
        memberNumber,
        legacyMemberNumber: 'M-2025-00042',
        endDate: '2028-01-05',
      },
    ]);
  });
});

test('a later end date extends a member once confirmed', async () => {
  await importList(CLEAN_LIST);
  await importList(
    CLEAN_LIST.replace('2026-04-03,2027-04-03', '2027-04-03,2028-04-03'),
    { attachLines: '2' },
  );
  expect(await listMembers({ q: 'sow' })).toMatchObject([
    { startDate: '2026-04-03', endDate: '2028-04-03' },
  ]);
});

describe('invitations', () => {
  test('go once to each unclaimed account that has an address', async () => {
    await createUser(server);
    await importList(CLEAN_LIST);
    await request('get', 'members/invitations').expect({ count: 2 });
    await request('post', 'members/invitations').expect({ count: 2 });
    await request('post', 'members/invitations').expect({ count: 0 });
    await server.runJobs();
    expect(server.sentMail.map(mail => mail.to).sort()).toEqual([
      'ines@example.org',
      'neneh.sow@example.org',
    ]);
  });

  test("name the member's number, in the member's language", async () => {
    await importList(CLEAN_LIST, { language: 'en' });
    const [{ id }] = await listMembers({ q: 'sow' });
    await request('post', `members/${id}/invitations`).expect(204);
    await server.runJobs();
    expect(server.sentMail[0].text).toContain(
      'Your member number: M-2025-00042',
    );
  });

  test('are refused for a claimed account', async () => {
    const { id } = await createUser(server);
    await request('post', `members/${id}/invitations`).expect(409);
  });
});

test.each([
  ['/auth/register', { password: TEST_PASSWORD, fullName: 'Neneh' }],
  ['/auth/reset', {}],
])('an imported member claims the account from %s', async (path, fields) => {
  const email = 'neneh.sow@example.org';
  await importList(CLEAN_LIST);
  await server.api.post(path).send({ email, ...fields });
  const code = await readMailedCode(server, email);
  await server.api
    .post('/auth/reset/confirm')
    .send({ email, code, password: TEST_PASSWORD });
  const { body } = await server.api
    .post('/auth/login')
    .send({ email, password: TEST_PASSWORD });
  expect(body.user.memberNumber).toBe('M-2025-00042');
});
