import { beforeEach, describe, expect, it } from 'vitest';
import { createPage, createProject } from '../fixtures/content.js';
import { createUserMessage } from '../fixtures/messaging.js';
import {
  applySettlement,
  createDonation,
  createMembershipPayment,
} from '../fixtures/payments.js';
import { createStaffUser, createUser } from '../fixtures/users.js';
import { useTestServer } from '../support/useTestServer.js';
import { useStaffApi } from './useStaffApi.js';

const server = useTestServer({
  settings: { FOUNDATION_TIME_ZONE: 'Africa/Nairobi' },
});
beforeEach(() => server.clock.set('2027-03-15T12:00:00Z'));
const admin = useStaffApi(server);

const readDashboard = async () =>
  (await admin.api.get('/staff/dashboard').expect(200)).body;
const updateSettings = fields =>
  admin.api.patch('/staff/settings/foundation').send({ version: 1, ...fields });

describe('dashboard', () => {
  it('lists what a new installation lacks', async () => {
    expect((await readDashboard()).missingSetupSteps).toEqual([
      'foundationDetails',
      'privacyPage',
      'firstProject',
    ]);
  });

  it('lists nothing once the setup is complete', async () => {
    await updateSettings({
      legalName: 'Yiriwa',
      address: 'Dakar',
      contactEmail: 'a@example.org',
    });
    await createPage(server, { slug: 'privacy' });
    await createProject(server);
    expect((await readDashboard()).missingSetupSteps).toEqual([]);
  });

  it('counts unanswered conversations and flagged entries', async () => {
    await createUserMessage(server, (await createUser(server)).id);
    await server.api.post(
      `/donations/${(await createDonation(server)).donationId}/flags`,
    );
    expect(await readDashboard()).toMatchObject({
      unansweredCount: 1,
      flaggedCount: 1,
    });
  });

  it('counts members with 31, 30, 0 and -1 days left', async () => {
    for (const membershipEndDate of [
      '2027-04-15',
      '2027-04-14',
      '2027-03-15',
      '2027-03-14',
      null,
    ]) {
      await createUser(server, { membershipEndDate });
    }
    expect((await readDashboard()).memberCounts).toEqual({
      active: 1,
      expiring: 2,
      expired: 1,
      none: 1,
    });
  });

  it("sums donations by month in the foundation's time zone", async () => {
    await createDonation(server, {
      amountMinor: 1000,
      paidAt: '2027-02-28T20:59:59Z',
    });
    await createDonation(server, {
      amountMinor: 5000,
      currency: 'XOF',
      paidAt: '2027-02-28T21:00:00Z',
    });
    const { donationsByMonth } = await readDashboard();
    expect(donationsByMonth).toHaveLength(12);
    expect(donationsByMonth.slice(-2)).toEqual([
      {
        startDate: '2027-02-01',
        eurMinor: 1000,
        xofMinor: 0,
        donationCount: 1,
      },
      {
        startDate: '2027-03-01',
        eurMinor: 0,
        xofMinor: 5000,
        donationCount: 1,
      },
    ]);
  });

  it('subtracts refunds, and leaves out unpaid donations and memberships', async () => {
    const { id: paymentId } = await createDonation(server, {
      amountMinor: 10_000,
    });
    await applySettlement(server, {
      paymentId,
      status: 'succeeded',
      refundedMinor: 9000,
    });
    await createDonation(server, { status: 'pending' });
    await createMembershipPayment(server, {
      userId: (await createUser(server)).id,
    });
    expect((await readDashboard()).donationsByMonth.at(-1)).toMatchObject({
      eurMinor: 1000,
      donationCount: 1,
    });
  });

  it('subtracts a refund from the month in which it was made', async () => {
    const { id: paymentId } = await createDonation(server, {
      amountMinor: 1000,
      paidAt: '2027-02-10',
    });
    await applySettlement(server, { paymentId, status: 'refunded' });
    expect((await readDashboard()).donationsByMonth.slice(-2)).toMatchObject([
      { eurMinor: 1000 },
      { eurMinor: -1000 },
    ]);
  });

  it('shows an editor no money figures', async () => {
    const { headers } = await createStaffUser(server, { role: 'editor' });
    const { body } = await server.api
      .get('/staff/dashboard')
      .set(headers)
      .expect(200);
    expect(body).not.toHaveProperty('donationsByMonth');
  });
});

describe('settings', () => {
  it('stores trimmed text, and blank text as null', async () => {
    const { body } = await updateSettings({
      legalName: ' Fondation Yiriwa ',
      address: ' ',
    });
    expect(body).toMatchObject({
      legalName: 'Fondation Yiriwa',
      address: null,
      version: 2,
    });
  });

  it.each([
    [{ appStoreUrl: 'ftp://example.org' }, { appStoreUrl: 'invalid_url' }],
    [{ contactEmail: 'contact' }, { contactEmail: 'invalid_email' }],
  ])('refuses %o', async (fields, fieldErrors) => {
    expect((await updateSettings(fields)).body.fieldErrors).toEqual(
      fieldErrors,
    );
  });

  it('refuses an outdated version', async () => {
    await updateSettings({ legalName: 'First' }).expect(200);
    await updateSettings({ legalName: 'Second' }).expect(409);
  });
});
