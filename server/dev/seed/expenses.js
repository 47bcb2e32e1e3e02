import { addToDate, getToday } from '../../src/lib/dates.js';
import { combineTotals } from '../../src/lib/money.js';

const ROUNDING_MINOR = 500;
const DAYS_BETWEEN_EXPENSES = 9;

const TRANSFER_ACCOUNTS = [
  {
    currency: 'EUR',
    kind: 'bank',
    institutionName: 'Banque Exemple',
    accountNumber: 'FR76 3000 6000 0112 3456 7890 189',
    bic: 'EXMPFRPPXXX',
  },
  {
    currency: 'XOF',
    kind: 'mobileMoney',
    institutionName: 'Wave',
    accountNumber: '+221 77 000 00 00',
  },
  {
    currency: 'XOF',
    kind: 'mobileMoney',
    institutionName: 'Orange Money',
    accountNumber: '+221 78 000 00 00',
  },
];

// Each expense is [category, label, percentage of the amount raised], newest first.
const EXPENSES_BY_DOMAIN = {
  water: [
    ['equipment', 'Solar pump and six panels', 21],
    ['people', 'Training of the village committee', 4],
    ['works', 'Drilling of the first well', 36],
    ['transport', 'Truck hire from Saint-Louis', 6],
  ],
  education: [
    ['supplies', 'Roof sheets and timber', 24],
    ['people', 'Masons’ wages', 18],
    ['works', 'Foundations and brick pressing', 27],
  ],
  health: [
    ['supplies', 'Vaccines and test kits', 28],
    ['transport', 'Fuel for the village rounds', 12],
    ['people', 'Nurse and midwife', 25],
  ],
  culture: [
    ['works', 'Hall for the closing concert', 22],
    ['people', 'Teachers’ fees', 45],
    ['equipment', 'Eight koras', 32],
  ],
  generalFund: [
    ['administration', 'Annual audit of the accounts', 25],
    ['transport', 'Field visit to Podor', 15],
  ],
};

function buildExpenses(context, { projectId, domain, currency, ...totals }) {
  const fundCurrency = currency ?? 'EUR';
  const raisedMinor = combineTotals(totals, fundCurrency);
  const entries = EXPENSES_BY_DOMAIN[domain ?? 'generalFund'] ?? [];
  return entries.map(([category, label, percent], index) => ({
    projectId,
    category,
    label,
    currency: fundCurrency,
    amountMinor:
      Math.ceil((raisedMinor * percent) / 100 / ROUNDING_MINOR) *
      ROUNDING_MINOR,
    date: addToDate(getToday(context), {
      days: -DAYS_BETWEEN_EXPENSES * (index + 1),
    }),
  }));
}

export async function seedExpenses(context) {
  const { database } = context;
  const funds = await database('donation_totals')
    .leftJoin('projects', 'projects.id', 'projectId')
    .select('donation_totals.*', 'domain', 'currency');
  await database('expenses').insert(
    funds.flatMap(fund => buildExpenses(context, fund)),
  );
  await database('transfer_accounts').insert(
    TRANSFER_ACCOUNTS.map(account => ({
      ...account,
      holderName: 'Fondation Yiriwa',
    })),
  );
}
