import { describe, expect, it } from 'vitest';
import { anonymizePayments } from '../../src/payments/anonymization.js';
import { TRANSFER_RATE_LIMIT } from '../../src/payments/createPayment.js';
import { createProject } from '../fixtures/content.js';
import { createDonation } from '../fixtures/payments.js';
import {
  BANK_ACCOUNT,
  createTransfer,
  createTransferAccount,
} from '../fixtures/treasury.js';
import {
  buildDonationRequest,
  fetchWallEntries,
  postConfirmation,
  postPayment,
} from '../payments/paymentClient.js';
import { TODAY, useTreasury } from './useTreasury.js';

const { server, staff, postAction, fetchStaffBody } = useTreasury();

const postTransfer = headers =>
  postPayment(server, buildDonationRequest({ method: 'transfer' }), headers);
const requestAsPayer = (method, { id, clientSecret }, path) =>
  server.api[method](`/payments/${id}/transfer${path}`).set(
    'X-Client-Secret',
    clientSecret,
  );

describe('transfer accounts', () => {
  const postAccount = overrides =>
    staff.api
      .post('/staff/transfer-accounts')
      .send({ ...BANK_ACCOUNT, ...overrides });

  it('offer the method in their currency only', async () => {
    await postAccount().expect(201);
    const { currencies } = (await server.api.get('/config')).body;
    expect(currencies.EUR.methods).toEqual(['card', 'wallet', 'transfer']);
    expect(currencies.XOF.methods).toEqual(['card', 'wallet']);
  });

  it.each([
    ['fr7630006000011234567890189', BANK_ACCOUNT.accountNumber],
    ['SN012 01201 036151234567 89', 'SN012 01201 036151234567 89'],
    [' +221 77 123 45 67 ', '+221 77 123 45 67'],
  ])('store %s as %s', async (accountNumber, expected) => {
    expect((await postAccount({ accountNumber })).body.accountNumber).toBe(
      expected,
    );
  });

  it('refuse a mistyped IBAN', async () => {
    const { body } = await postAccount({
      accountNumber: 'FR76 3000 6000 0112 3456 7890 198',
    }).expect(422);
    expect(body.fieldErrors).toEqual({ accountNumber: 'invalid_iban' });
  });
});

describe('the payer', () => {
  it('gets one mail with the reference and the account, however often the request is sent', async () => {
    await createTransferAccount(server);
    const { body: intent } = await postTransfer({
      'Idempotency-Key': 'key',
    }).expect(201);
    await postTransfer({ 'Idempotency-Key': 'key' }).expect(201);
    await server.runJobs();

    const { body } = await requestAsPayer(
      'get',
      { ...intent, id: intent.paymentId },
      '',
    ).expect(200);
    expect(body.transferReference).toMatch(/^YW-\d{4}-\d{4}$/);
    expect(server.sentMail).toHaveLength(1);
    expect(server.sentMail[0].text).toContain(body.transferReference);
    expect(server.sentMail[0].text).toContain(BANK_ACCOUNT.accountNumber);
  });

  it('cannot settle a transfer by confirming it', async () => {
    await createTransferAccount(server);
    const { body: intent } = await postTransfer();
    await postConfirmation(server, intent).expect(200, { status: 'pending' });
  });

  it('cannot flood an address with instructions', async () => {
    await createTransferAccount(server);
    for (let index = 0; index < TRANSFER_RATE_LIMIT.points; index += 1) {
      await postTransfer().expect(201);
    }
    await postTransfer().expect(429);
  });

  it('adds a phone number and a transaction id', async () => {
    const { body } = await requestAsPayer(
      'put',
      await createTransfer(server),
      '/sender',
    )
      .send({ phone: '+221 77 123 45 67', transactionId: ' PP270520.1042 ' })
      .expect(200);
    expect(body).toMatchObject({
      senderPhone: '+221771234567',
      transactionId: 'PP270520.1042',
      status: 'pending',
    });
  });

  it('loses those details on erasure, and cannot add them again', async () => {
    const transfer = await createTransfer(server, {
      senderPhone: '+221771234567',
      transactionId: 'PP1042',
    });
    await server.database.transaction(transaction =>
      anonymizePayments(transaction, { email: transfer.payerEmail }),
    );

    await requestAsPayer('put', transfer, '/sender')
      .send({ transactionId: 'PP1042' })
      .expect(409);
    expect(JSON.stringify(await server.database('payments'))).not.toMatch(
      /771234567|PP1042|moussa/i,
    );
  });

  it('cancels a waiting transfer', async () => {
    const { body } = await requestAsPayer(
      'post',
      await createTransfer(server),
      '/cancel',
    ).expect(200);
    expect(body.status).toBe('failed');
  });

  it.each([
    [
      'a received transfer',
      'transfer_closed',
      () => createTransfer(server, { status: 'succeeded' }),
    ],
    [
      'a card payment',
      'not_a_transfer',
      () => createDonation(server, { status: 'pending' }),
    ],
  ])('cannot cancel %s', async (_, code, createPayment) => {
    const { body } = await requestAsPayer(
      'post',
      await createPayment(),
      '/cancel',
    ).expect(409);
    expect(body.code).toBe(code);
  });
});

describe('receiving', () => {
  it('counts a donation for the amount that arrived, on its real date', async () => {
    const { id } = await createTransfer(server, { amountMinor: 5000 });
    const { body } = await postAction(id, 'receive', {
      date: '2026-12-30',
      amountMinor: 4850,
    }).expect(200);

    expect(body).toMatchObject({
      status: 'succeeded',
      requestedMinor: 5000,
      receiptNumber: 'R-2026-000001',
      underReview: false,
    });
    expect(body.events).toMatchObject([
      { type: 'paid', staffUserName: 'Mariama Diallo' },
    ]);
    expect(await fetchWallEntries(server)).toMatchObject([
      { amountMinor: 4850, paidAt: '2026-12-30T12:00:00.000Z' },
    ]);
  });

  it('applies one of two concurrent requests', async () => {
    const { id } = await createTransfer(server);
    const responses = await Promise.all(
      [2500, 2400].map(amountMinor =>
        postAction(id, 'receive', { date: TODAY, amountMinor }),
      ),
    );
    expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
  });

  it('takes money that arrives after a cancellation', async () => {
    const { id } = await createTransfer(server);
    await postAction(id, 'cancel').expect(200);
    const { body } = await postAction(id, 'receive', {
      date: TODAY,
      amountMinor: 2500,
    });
    expect(body.status).toBe('succeeded');
  });

  it.each([
    ['2027-05-21', 'date_in_future'],
    ['2007-05-20', 'date_too_early'],
  ])('refuses the date %s', async (date, code) => {
    const { id } = await createTransfer(server);
    const { body } = await postAction(id, 'receive', {
      date,
      amountMinor: 2500,
    }).expect(422);
    expect(body.fieldErrors).toEqual({ date: code });
  });

  it('refuses a card payment', async () => {
    const { id } = await createDonation(server, { status: 'pending' });
    await postAction(id, 'receive', { date: TODAY, amountMinor: 2500 }).expect(
      409,
    );
  });
});

describe('the staff search', () => {
  const createSearchedTransfer = async () => {
    await createTransfer(server);
    return createTransfer(server, {
      transferReference: 'YW-4829-1736',
      senderPhone: '+33612345678',
      transactionId: 'PP270520.1042.A1',
      payerName: 'Aïssatou Ba',
      payerEmail: 'a.ba@example.org',
    });
  };

  it.each([
    'yw48291736',
    'VIR SEPA MME BA YW 4829 1736 DON',
    '4829 1736',
    '06 12 34 56 78',
    '+33612345678',
    'pp270520.1042.a1',
    'ba aissatou',
    'A.BA@example.org',
  ])('finds %s', async q => {
    const { id } = await createSearchedTransfer();
    expect((await fetchStaffBody('payments', { q })).items).toMatchObject([
      { id },
    ]);
  });

  it('treats wildcards as text', async () => {
    await createSearchedTransfer();
    expect((await fetchStaffBody('payments', { q: 'ais%ou' })).items).toEqual(
      [],
    );
  });

  it('filters by project', async () => {
    const { id: projectId } = await createProject(server);
    const { id } = await createTransfer(server, { projectId });
    await createTransfer(server);
    expect(
      (await fetchStaffBody('payments', { projectId })).items,
    ).toMatchObject([{ id }]);
  });

  it('filters by status, method and date', async () => {
    const { id } = await createTransfer(server, {
      paidAt: '2027-03-31T23:59:00Z',
    });
    await createTransfer(server, { paidAt: '2027-04-01T00:00:00Z' });
    await createTransfer(server, { paidAt: '2027-03-10', status: 'succeeded' });
    await createDonation(server, { paidAt: '2027-03-10', status: 'pending' });
    const filter = {
      status: 'pending',
      method: 'transfer',
      from: '2027-03-01',
      to: '2027-03-31',
    };
    expect((await fetchStaffBody('payments', filter)).items).toMatchObject([
      { id },
    ]);
  });
});
