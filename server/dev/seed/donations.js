import { addToInstant } from '../../src/lib/dates.js';
import { convertAmount } from '../../src/lib/money.js';
import { insertPayment } from '../../src/payments/repository.js';
import { settlePayment } from '../../src/payments/settlePayment.js';
import { PROJECT_CATALOG } from './projectCatalog.js';

const DAY_MINUTES = 24 * 60;
const COMPLETED_PROJECT_IDLE_DAYS = 60;
const PROJECT_INDEX_STRIDE = 19;

// The three lists have coprime lengths, so that their combinations vary.
const DONOR_NAMES = [
  'Moussa Sow',
  'Aïssatou Traoré',
  'Koffi Mensah',
  'Fatou Ba',
  'Claire Morel',
  'Ibrahima Diallo',
  'Mariam Ouédraogo',
  'Yao Kouassi',
  'Nadia Benali',
  'Ousmane Cissé',
  'Adjoa Lawson',
  'Julien Faye',
  'Ɗemba Kɔnɛ',
];
const MESSAGES = [
  'Courage',
  null,
  'On est ensemble !',
  null,
  null,
  'For the village where my mother grew up.',
  null,
  'Bravo à toute l’équipe.',
  null,
  'From Montréal, with love.',
  null,
];
const AMOUNTS = [
  [2500, 'EUR'],
  [10_000, 'XOF'],
  [10_000, 'EUR'],
  [5000, 'EUR'],
  [2500, 'XOF'],
  [25_000, 'EUR'],
  [1000, 'EUR'],
  [50_000, 'XOF'],
  [150_000, 'EUR'],
  [25_000, 'XOF'],
  [50_000, 'EUR'],
  [5000, 'XOF'],
  [250_000, 'XOF'],
  [2000, 'EUR'],
  [200_000, 'EUR'],
  [100_000, 'XOF'],
  [15_000, 'EUR'],
];
const USER_DONATIONS = [
  { ageDays: 0.2, amountMinor: 2500, currency: 'EUR', status: 'succeeded' },
  { ageDays: 3, amountMinor: 5000, currency: 'XOF', status: 'succeeded' },
  { ageDays: 20, amountMinor: 5000, currency: 'EUR', status: 'refunded' },
  { ageDays: 39, amountMinor: 1000, currency: 'EUR', status: 'failed' },
];

const pickItem = (items, index) => items[index % items.length];

function buildGuestDonation(index, projectId) {
  const [amountMinor, currency] = pickItem(AMOUNTS, index);
  return {
    amountMinor,
    currency,
    payerName: pickItem(DONOR_NAMES, index),
    donation: {
      projectId,
      anonymous: index % 4 === 0,
      publicMessage: pickItem(MESSAGES, index),
    },
  };
}

/** Returns donations that add up to the project's `fundedPercent`, spread over its lifetime. */
function buildProjectDonations(project, projectIndex) {
  const firstIndex = projectIndex * PROJECT_INDEX_STRIDE;
  const { fundedPercent, ageDays } = PROJECT_CATALOG.find(
    entry => entry.title === project.title,
  );
  const smallestMinor = convertAmount(2500, 'EUR', project.currency);
  const donations = [];
  let remainingMinor = (project.goalMinor * fundedPercent) / 100;
  for (let index = firstIndex; remainingMinor >= smallestMinor; index += 1) {
    const donation = buildGuestDonation(index, project.id);
    const { amountMinor, currency } = donation;
    const countedMinor = convertAmount(amountMinor, currency, project.currency);
    if (countedMinor <= remainingMinor) {
      donations.push(donation);
      remainingMinor -= countedMinor;
    }
  }
  const idleDays =
    project.status === 'completed' ? COMPLETED_PROJECT_IDLE_DAYS : 0;
  return donations.map((donation, index) => ({
    ...donation,
    ageDays:
      idleDays +
      (ageDays - idleDays) * (index / donations.length) ** 2 +
      (projectIndex + 0.2) / 4,
  }));
}

function buildUserDonations(user, userIndex, projects) {
  return USER_DONATIONS.map((fields, index) => ({
    ...fields,
    ageDays: fields.ageDays + userIndex * 2,
    userId: user.id,
    payerName: user.fullName,
    donation: { projectId: projects[index].id, anonymous: index > 0 },
  }));
}

/** The payments have no e-mail address, so that seeding sends no receipt mail. */
async function seedDonation(transaction, context, entry) {
  const { ageDays, status = 'succeeded', ...fields } = entry;
  const paidAt = addToInstant(context.clock.now(), {
    minutes: -Math.round(ageDays * DAY_MINUTES),
  });
  const { id: paymentId } = await insertPayment(transaction, {
    ...fields,
    kind: 'donation',
    method: fields.currency === 'XOF' ? 'wallet' : 'card',
    language: 'fr',
    createdAt: paidAt,
  });
  const statuses = status === 'refunded' ? ['succeeded', status] : [status];
  for (const nextStatus of statuses) {
    await settlePayment(transaction, context, {
      paymentId,
      status: nextStatus,
      source: 'webhook',
      paidAt,
      refundedAt: addToInstant(paidAt, { days: 1 }),
    });
  }
}

export async function seedDonations(context) {
  const { database } = context;
  const projects = await database('projects').orderByRaw(
    'featured DESC, published_at DESC',
  );
  const users = await database('users')
    .whereNotNull('memberNumber')
    .whereNotNull('passwordHash');
  const generalFundDonations = Array.from({ length: 8 }, (_, index) => ({
    ...buildGuestDonation(index + 9, null),
    ageDays: 0.02 + index * 6,
  }));
  const entries = [
    ...projects.flatMap(buildProjectDonations),
    ...users.flatMap((user, index) =>
      buildUserDonations(user, index, projects),
    ),
    ...generalFundDonations,
  ].sort((first, second) => second.ageDays - first.ageDays);
  await database.transaction(async transaction => {
    for (const entry of entries) {
      await seedDonation(transaction, context, entry);
    }
  });
}
