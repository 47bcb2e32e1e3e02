import { expect, it } from 'vitest';
import { addToInstant } from '../../src/lib/dates.js';
import { JOBS } from '../../src/jobs.js';
import { requestMailedCode } from '../../src/accounts/mailedCodes.js';
import { createDonation } from '../fixtures/payments.js';
import { createStaffUser, createUser } from '../fixtures/users.js';
import { retryUntilPassing } from './support/concurrency.js';
import {
  createDeployment,
  expectCleanExit,
  startInstance,
} from './support/deployment.js';

async function createExpiredRecords(deployment) {
  const { clock, context } = deployment;
  clock.advance({ days: -401 });
  const { email } = await createUser(deployment);
  await createStaffUser(deployment);
  await createDonation(deployment, { status: 'pending' });
  await requestMailedCode(context, {
    email,
    purpose: 'password',
    language: 'en',
    ipAddress: '127.0.0.1',
  });
  await deployment.runJobs();
  clock.reset();
}

/** Records that each schedule last ran two days ago. */
function recordDowntime({ database, clock }) {
  const lastExecution = addToInstant(clock.now(), { days: -2 });
  return database('graphile_worker._private_known_crontabs').insert(
    Object.keys(JOBS).map(identifier => ({
      identifier,
      knownSince: lastExecution,
      lastExecution,
    })),
  );
}

it('runs the purges that fell due while no instance was up', async () => {
  const deployment = await createDeployment();
  const { database } = deployment;
  await createExpiredRecords(deployment);
  await recordDowntime(deployment);

  const instance = await startInstance(deployment.settings);

  await retryUntilPassing(async () => {
    for (const tableName of ['sessions', 'staff_sessions', 'mailed_codes']) {
      expect(await database(tableName), tableName).toEqual([]);
    }
    expect(await database('payments')).toMatchObject([
      { payerName: null, payerEmail: null },
    ]);
  });
  await expectCleanExit(instance);
});
