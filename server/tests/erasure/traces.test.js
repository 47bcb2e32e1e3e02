import { beforeEach, describe, expect, test } from 'vitest';
import { deleteAccount, eraseByMailedCode } from '../accounts/support.js';
import { createDonation } from '../fixtures/payments.js';
import { createUserWithAllRecords } from '../fixtures/personalData.js';
import { runDelayedJobs } from '../support/jobs.js';
import { useTestServer } from '../support/useTestServer.js';
import {
  dumpDatabase,
  findTraces,
  listCascadingTables,
  listMediaFiles,
  listPersonalTables,
} from './inspection.js';

const server = useTestServer();

let user;

beforeEach(async () => {
  user = await createUserWithAllRecords(server);
});

const deleteUser = () => deleteAccount(server, user).expect(204);

async function eraseUserAddress() {
  const response = await eraseByMailedCode(server, user.email);
  expect(response.status).toBe(204);
}

test('createUserWithAllRecords fills every table that can hold personal data', async () => {
  const rowsByTable = await dumpDatabase(server.database);

  const tableNames = await listPersonalTables(server.database);

  expect(tableNames).toEqual(
    expect.arrayContaining(['messages', 'mailed_codes']),
  );
  expect(tableNames.filter(name => rowsByTable[name].length === 0)).toEqual([]);
});

test('the search finds every value and file before the erasure', async () => {
  const traces = await findTraces(server.database, user.personalValues);

  expect(new Set(traces.map(trace => trace.value))).toEqual(
    new Set(user.personalValues),
  );
  expect(await listMediaFiles(server.config)).not.toEqual([]);
});

test('the search covers the job queue', async () => {
  const value = user.paymentId;

  expect(await findTraces(server.database, [value])).toContainEqual({
    tableName: 'graphile_worker._private_jobs',
    value,
  });
});

test('a confirmed erasure request also covers the guest payments of the address', async () => {
  const publicMessage = 'Given as a guest';
  await createDonation(server, {
    payerName: user.fullName,
    payerEmail: user.email,
    publicMessage,
  });

  await eraseUserAddress();

  const values = [...user.personalValues, publicMessage];
  expect(await findTraces(server.database, values)).toEqual([]);
});

describe.each([
  ['deleting the account', deleteUser],
  ['a confirmed erasure request', eraseUserAddress],
])('%s', (_, erasePerson) => {
  test('leaves no personal value in any table, job or file', async () => {
    await erasePerson();

    expect(await findTraces(server.database, user.personalValues)).toEqual([]);
    expect(await listMediaFiles(server.config)).toEqual([]);
  });

  test('empties every table that belongs to the user', async () => {
    await erasePerson();

    const rowsByTable = await dumpDatabase(server.database);
    const tableNames = await listCascadingTables(server.database);
    expect(tableNames.filter(name => rowsByTable[name].length > 0)).toEqual([]);
  });

  test('lets the waiting jobs finish without mail, and leaves no id', async () => {
    await erasePerson();
    const mailCount = server.sentMail.length;

    await runDelayedJobs(server);

    const failedJobs = await server
      .database('graphile_worker.jobs')
      .whereNotNull('last_error');
    expect(failedJobs).toEqual([]);
    expect(server.sentMail).toHaveLength(mailCount);
    expect(await findTraces(server.database, [user.id, user.photoId])).toEqual(
      [],
    );
  });

  test('keeps amounts, dates and receipt numbers', async () => {
    const listPayments = () =>
      server
        .database('payments')
        .orderBy('id')
        .select('amount_minor', 'currency', 'paid_at', 'receipt_number');
    const expectedPayments = await listPayments();

    await erasePerson();

    expect(await listPayments()).toEqual(expectedPayments);
  });
});
