import { parse } from 'csv-parse/sync';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  addToDate,
  addToInstant,
  getCalendarDate,
} from '../../src/lib/dates.js';
import { createProject } from '../fixtures/content.js';
import {
  createDonation,
  createMembershipPayment,
} from '../fixtures/payments.js';
import { useTreasury } from './useTreasury.js';

const TIME_ZONE = 'Europe/Paris';
const { server, staff, postCash, postAction, fetchStaffBody } = useTreasury({
  settings: { FOUNDATION_TIME_ZONE: TIME_ZONE },
});

async function createMarchPaymentRefundedInApril() {
  const { id } = (await postCash({ date: '2027-03-31' })).body;
  await postAction(id, 'refund', { date: '2027-04-01' }).expect(200);
}

describe('totals', () => {
  const fetchTotals = (from, to) =>
    fetchStaffBody('payments/totals', { from, to });

  it('count a refund on its own date', async () => {
    await createMarchPaymentRefundedInApril();
    expect(
      (await fetchTotals('2027-03-01', '2027-03-31')).byCurrency,
    ).toMatchObject([{ netMinor: 25_000, refundedMinor: 0 }]);
    expect(
      (await fetchTotals('2027-04-01', '2027-04-30')).byCurrency,
    ).toMatchObject([{ netMinor: -25_000, paymentCount: 0 }]);
  });

  it('are grouped by project, kind and method, with currencies apart', async () => {
    const { id: projectId } = await createProject(server);
    await createDonation(server, { projectId, amountMinor: 5000 });
    await createDonation(server, { status: 'pending' });
    await createMembershipPayment(server);
    await postCash();

    expect(await fetchTotals('2027-01-01', '2027-12-31')).toMatchObject({
      byProject: [
        { projectId, netMinor: 5000 },
        { projectId: null, currency: 'XOF', netMinor: 25_000 },
      ],
      byKind: [
        { kind: 'donation', netMinor: 5000 },
        { kind: 'membership', netMinor: 3000 },
        { kind: 'donation', netMinor: 25_000 },
      ],
      byMethod: [
        { method: 'card', netMinor: 8000, paymentCount: 2 },
        { method: 'cash', netMinor: 25_000 },
      ],
    });
  });

  it('equal the sum of the payments of any range, in the foundation’s time zone', async () => {
    const payments = [];
    // Three instants around each midnight, near the ends of two months.
    for (const date of [
      '2027-01-30',
      '2027-01-31',
      '2027-02-01',
      '2027-02-28',
      '2027-03-01',
      '2027-03-28',
      '2027-03-31',
    ]) {
      for (const hours of [0, 22, 23]) {
        const paidAt = addToInstant(new Date(date), { hours });
        payments.push(
          await createDonation(server, {
            paidAt,
            amountMinor: 2 ** payments.length,
          }),
        );
      }
    }
    const dateArbitrary = fc
      .constantFrom(0, 1, 2, 3, 29, 30, 31, 58, 60, 61)
      .map(days => addToDate('2027-01-30', { days }));

    await fc.assert(
      fc.asyncProperty(dateArbitrary, dateArbitrary, async (...dates) => {
        const [from, to] = dates.sort();
        const expectedMinor = payments
          .map(payment => ({
            ...payment,
            date: getCalendarDate(payment.paidAt, TIME_ZONE),
          }))
          .filter(({ date }) => date >= from && date <= to)
          .reduce((sum, payment) => sum + payment.amountMinor, 0);
        expect((await fetchTotals(from, to)).byCurrency[0]?.netMinor ?? 0).toBe(
          expectedMinor,
        );
      }),
      { seed: 20270520, numRuns: 60 },
    );
  });

  it('refuse a reversed range', async () => {
    await staff.api
      .get('/staff/payments/totals?from=2027-02-01&to=2027-01-31')
      .expect(422);
  });
});

describe('the export', () => {
  const fetchText = async query =>
    (
      await staff.api
        .get('/staff/payments/export')
        .query(query ?? {})
        .expect(200)
    ).text;
  const fetchRows = async query =>
    parse(await fetchText(query), { bom: true, columns: true });

  it('does not make a formula of a name', async () => {
    await postCash({ payerName: '=2+3' });
    expect(await fetchRows()).toMatchObject([{ payer_name: "'=2+3" }]);
  });

  it('starts with a BOM, so that Excel shows accents', async () => {
    await postCash();
    expect(await fetchText()).toMatch(/^\uFEFFdate,[^]*Aïssatou Traoré/);
  });

  it('writes francs whole and euros with cents', async () => {
    await postCash({ date: '2027-05-01' });
    await postCash({ currency: 'EUR', amountMinor: 125_050 });
    expect(await fetchRows()).toMatchObject([
      { currency: 'XOF', received: '25000' },
      { currency: 'EUR', received: '1250.50' },
    ]);
  });

  it('uses semicolons and a decimal comma in French', async () => {
    await postCash({ currency: 'EUR', amountMinor: 125_050 });
    expect(await fetchText({ language: 'fr' })).toContain(';EUR;1250,50;');
  });

  it('lists a refund on its own date', async () => {
    await createMarchPaymentRefundedInApril();
    expect(
      await fetchRows({ from: '2027-04-01', to: '2027-04-30' }),
    ).toMatchObject([
      {
        date: '2027-04-01',
        type: 'refund',
        received: '',
        refunded: '25000',
        receipt_number: 'R-2027-000001',
      },
    ]);
  });

  it('is audited', async () => {
    await fetchText();
    expect(await server.database('audit_events')).toMatchObject([
      { action: 'export', resourceType: 'payment' },
    ]);
  });
});
