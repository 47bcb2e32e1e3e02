import { addToInstant } from '../../src/lib/dates.js';
import { hashPassword } from '../../src/lib/secrets.js';
import { getPlanPriceMinor } from '../../src/memberships/plans.js';
import { insertPayment } from '../../src/payments/repository.js';
import { settlePayment } from '../../src/payments/settlePayment.js';

const PASSWORD = 'yiriwa-member';

// `paidAgo` holds one duration per membership payment, oldest first.
const SAMPLE_USERS = [
  {
    description: 'Active member',
    currency: 'EUR',
    paidAgo: [{ months: -15 }, { months: -3, days: -10 }],
    profile: {
      email: 'active@example.org',
      fullName: 'Awa Ndoye',
      phone: '+33639980001',
      country: 'FR',
      city: 'Lyon',
      language: 'en',
    },
  },
  {
    description: 'Member with about 20 days left',
    currency: 'XOF',
    paidAgo: [{ months: -12, days: 20 }],
    profile: {
      email: 'expiring@example.org',
      fullName: 'Ibrahima Konaté',
      phone: '+22370000010',
      country: 'ML',
      city: 'Ségou',
      language: 'fr',
    },
  },
  {
    description: 'Expired member',
    currency: 'XOF',
    paidAgo: [{ months: -14 }],
    profile: {
      email: 'expired@example.org',
      fullName: 'Aminata Ouédraogo',
      country: 'BF',
      city: 'Bobo-Dioulasso',
      language: 'fr',
    },
  },
  {
    description: 'User with no membership',
    paidAgo: [],
    profile: {
      email: 'newcomer@example.org',
      fullName: 'Kwame Boateng',
      language: 'en',
    },
  },
];

export const USER_LOGINS = SAMPLE_USERS.map(({ description, profile }) => ({
  email: profile.email,
  password: PASSWORD,
  description,
}));

function payMembership(context, user, { currency, paidAt }) {
  const pastContext = { ...context, clock: { now: () => paidAt } };
  return context.database.transaction(async transaction => {
    const plan = await transaction('membership_plans')
      .orderBy('sort_order')
      .first();
    const payment = await insertPayment(transaction, {
      kind: 'membership',
      userId: user.id,
      planId: plan.id,
      method: currency === 'EUR' ? 'card' : 'wallet',
      amountMinor: getPlanPriceMinor(plan, currency),
      currency,
      language: user.language,
      payerName: user.fullName,
      createdAt: paidAt,
    });
    await settlePayment(transaction, pastContext, {
      paymentId: payment.id,
      status: 'succeeded',
      source: 'webhook',
    });
  });
}

export async function seedUsers(context) {
  const passwordHash = await hashPassword(PASSWORD);
  const now = context.clock.now();
  for (const { profile, currency, paidAgo } of SAMPLE_USERS) {
    const paymentInstants = paidAgo.map(offset => addToInstant(now, offset));
    const [user] = await context
      .database('users')
      .insert({
        ...profile,
        passwordHash,
        createdAt: paymentInstants[0] ?? now,
      })
      .returning('*');
    for (const paidAt of paymentInstants) {
      await payMembership(context, user, { currency, paidAt });
    }
  }
}
