import { expect, test } from 'vitest';
import { createUser } from '../fixtures/users.js';
import { runDelayedJobs } from '../support/jobs.js';
import { useTestServer } from '../support/useTestServer.js';
import { getInbox, patchPrefs } from './support.js';

const server = useTestServer({
  settings: { FOUNDATION_TIME_ZONE: 'Africa/Nairobi' },
});

const createMember = overrides =>
  createUser(server, { membershipEndDate: '2027-07-31', ...overrides });

const renewMembership = ({ id }) =>
  server
    .database('users')
    .where({ id })
    .update({ membershipEndDate: '2028-07-31' });

async function enqueueRemindersAt(instant) {
  server.clock.set(instant);
  await server.runScheduledJob('sendMembershipReminders');
}

async function runRemindersOn(...dates) {
  for (const date of dates) {
    await enqueueRemindersAt(`${date}T09:00:00Z`);
    await runDelayedJobs(server);
  }
}

test.each([
  ['31 days remain', ['2027-06-30'], 0],
  ['the job runs twice on day 30', ['2027-07-01', '2027-07-01'], 1],
  ['the job misses day 30 and runs on day 29', ['2027-07-02'], 1],
  [
    'the job runs on days 30, 29 and 8',
    ['2027-07-01', '2027-07-02', '2027-07-23'],
    1,
  ],
  [
    'the job runs on days 30, 7 and 6',
    ['2027-07-01', '2027-07-24', '2027-07-25'],
    2,
  ],
  ['the job first runs on day 5', ['2027-07-26'], 1],
  ['the membership has expired', ['2027-08-01'], 0],
])('when %s (%j), there are %i reminders', async (_, dates, expectedCount) => {
  const member = await createMember();
  await runRemindersOn(...dates);
  expect(await getInbox(server, member)).toHaveLength(expectedCount);
  expect(server.sentMail).toHaveLength(expectedCount);
});

test('days are counted in the time zone of the foundation', async () => {
  const member = await createMember();
  await enqueueRemindersAt('2027-06-30T21:00:00Z');
  expect(await getInbox(server, member)).toHaveLength(1);
});

test('a member who renews between the two reminders gets no 7-day reminder', async () => {
  const member = await createMember();
  await runRemindersOn('2027-07-01');
  await renewMembership(member);
  await runRemindersOn('2027-07-24');
  expect(await getInbox(server, member)).toHaveLength(1);
});

test('a member who renews while the mail waits does not receive it', async () => {
  const member = await createMember();
  await enqueueRemindersAt('2027-07-01T09:00:00Z');
  await renewMembership(member);
  await runDelayedJobs(server);
  expect(server.sentMail).toEqual([]);
});

test('nothing is sent when the toggle is off', async () => {
  const member = await createMember();
  await patchPrefs(server, member, { membershipReminders: false });
  await runRemindersOn('2027-07-01');
  expect(await getInbox(server, member)).toEqual([]);
  expect(server.sentMail).toEqual([]);
});

test('members whom staff added are mailed when they have an address', async () => {
  const { email } = await createMember({ passwordHash: null, language: 'fr' });
  await createMember({ passwordHash: null, email: null });
  await runRemindersOn('2027-07-01');
  expect(server.sentMail).toMatchObject([
    { to: email, text: expect.stringContaining('31 juillet 2027') },
  ]);
  expect(await server.database('graphile_worker.jobs')).toEqual([]);
});
