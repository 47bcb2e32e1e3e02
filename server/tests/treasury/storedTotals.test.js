import fc from 'fast-check';
import { expect, it } from 'vitest';
import { eraseUser } from '../../src/erasure/service.js';
import { addToDate } from '../../src/lib/dates.js';
import { createProject } from '../fixtures/content.js';
import { getStandardPlan } from '../fixtures/memberships.js';
import { createTransferAccount } from '../fixtures/treasury.js';
import { createUser } from '../fixtures/users.js';
import { startCheckout } from '../payments/paymentClient.js';
import { TODAY, useTreasury } from './useTreasury.js';

const TEST_TIMEOUT_MS = 180_000;
const { server, postAction, postCash } = useTreasury();

const COUNTED = `FROM payments JOIN donations ON payment_id = payments.id WHERE status = 'succeeded'`;
const NET = 'amount_minor - refunded_minor';
const LEDGER_GROUP = 'project_id, kind, method, currency';

// Each stored total, with the same figures computed from the payments alone.
const QUERIES_BY_TOTAL = {
  donation_totals: [
    'SELECT project_id, eur_minor, xof_minor, donation_count FROM donation_totals WHERE eur_minor <> 0 OR xof_minor <> 0 OR donation_count <> 0',
    `SELECT project_id, coalesce(sum(${NET}) FILTER (WHERE currency = 'EUR'), 0),
      coalesce(sum(${NET}) FILTER (WHERE currency = 'XOF'), 0), count(*) ${COUNTED} GROUP BY 1`,
  ],
  ledger_totals: [
    `SELECT unit, ${LEDGER_GROUP}, sum(received_minor), sum(refunded_minor), sum(payment_count)
      FROM ledger_totals GROUP BY unit, ${LEDGER_GROUP}`,
    `SELECT unit, ${LEDGER_GROUP}, sum(amount_minor), sum(refunded_minor), count(*)
      FROM payments LEFT JOIN donations ON payment_id = payments.id, unnest(ARRAY['day', 'month']) unit
      WHERE paid_at IS NOT NULL GROUP BY unit, ${LEDGER_GROUP}`,
  ],
};

async function expectExactTotals() {
  for (const [name, [stored, computed]] of Object.entries(QUERIES_BY_TOTAL)) {
    const { rows } = await server.database.raw(
      `((${stored}) EXCEPT (${computed})) UNION ALL ((${computed}) EXCEPT (${stored}))`,
    );
    expect(rows, name).toEqual([]);
  }
}

const paymentArbitrary = fc.record({
  method: fc.constantFrom('card', 'transfer', 'cash'),
  kind: fc.constantFrom('donation', 'donation', 'membership'),
  currency: fc.constantFrom('EUR', 'XOF'),
  amountMinor: fc.integer({ min: 500, max: 1_000_000 }),
  projectIndex: fc.nat(2),
});
const stepArbitrary = fc.record({
  type: fc.constantFrom(
    'succeed',
    'succeed',
    'fail',
    'repeatWebhook',
    'refundPart',
    'refund',
    'eraseUser',
  ),
  paymentIndex: fc.nat(3),
  amountMinor: fc.integer({ min: 1, max: 30_000 }),
  date: fc.nat(70).map(days => addToDate(TODAY, { days: -days })),
});

async function startPayment({ projectIndex, ...fields }, projectIds) {
  const user = await createUser(server);
  const request = {
    ...fields,
    projectId: projectIds[projectIndex],
    planId: (await getStandardPlan(server)).id,
  };
  const id =
    fields.method === 'cash'
      ? (await postCash({ ...request, userId: user.id }).expect(201)).body.id
      : (await startCheckout(server, request, user.headers)).paymentId;
  return { id, userId: user.id, method: fields.method };
}

function applyProviderStep({ id }, { type, amountMinor }) {
  const provider = server.fakeProvider;
  const session = provider.getSession(id);
  if (type === 'refundPart' && session.status === 'succeeded') {
    return provider.refund(
      id,
      Math.min(amountMinor, session.amountMinor - session.refundedMinor),
    );
  }
  if (['succeed', 'fail'].includes(type) && !session.paidAt) {
    return type === 'succeed' ? provider.approve(id) : provider.decline(id);
  }
  return provider.sendWebhook(id);
}

/** Resolves to the HTTP status of the step. */
async function applyStep(payment, step) {
  if (step.type === 'eraseUser') {
    await eraseUser(server.context, payment.userId);
    return 204;
  }
  if (payment.method === 'card' && step.type !== 'refund') {
    return applyProviderStep(payment, step);
  }
  const action =
    { fail: 'cancel', refund: 'refund', refundPart: 'refund' }[step.type] ??
    'receive';
  return (await postAction(payment.id, action, step)).status;
}

it(
  'keeps every stored total equal to the sum of its payments',
  async () => {
    await createTransferAccount(server, { currency: 'EUR' });
    await createTransferAccount(server, { currency: 'XOF' });
    const projectIds = [
      null,
      (await createProject(server)).id,
      (await createProject(server)).id,
    ];
    const paymentsArbitrary = fc.array(paymentArbitrary, {
      minLength: 4,
      maxLength: 4,
    });
    // The steps of one batch run concurrently.
    const batchesArbitrary = fc.array(
      fc.array(stepArbitrary, { minLength: 1, maxLength: 4 }),
      { minLength: 5, maxLength: 10 },
    );

    await fc.assert(
      fc.asyncProperty(
        paymentsArbitrary,
        batchesArbitrary,
        async (requests, batches) => {
          const payments = await Promise.all(
            requests.map(request => startPayment(request, projectIds)),
          );
          for (const steps of batches) {
            const statuses = await Promise.all(
              steps.map(step => applyStep(payments[step.paymentIndex], step)),
            );
            expect(statuses.filter(status => status >= 500)).toEqual([]);
            await expectExactTotals();
          }
        },
      ),
      { seed: 20270520, numRuns: 15, endOnFailure: true },
    );

    expect(
      await server
        .database('payments')
        .distinct()
        .orderBy('status')
        .pluck('status'),
    ).toEqual(['failed', 'pending', 'refunded', 'succeeded']);
  },
  TEST_TIMEOUT_MS,
);
