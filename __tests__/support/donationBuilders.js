const buildCurrencyConfig = (minAmountMinor, maxAmountMinor, methods) => ({
  minAmountMinor,
  maxAmountMinor,
  presetAmountsMinor: [1000, 2500, 5000, 10_000],
  methods,
});

/** The body of GET /config. `methods` lists the payment methods of each currency. */
export const buildConfig = ({ methods } = {}) => {
  const { EUR = ['card', 'wallet'], XOF = ['card', 'wallet'] } = methods ?? {};
  return {
    foundationName: 'Yiriwa',
    timeZone: 'Africa/Dakar',
    xofPerEur: 655.957,
    currencies: {
      EUR: buildCurrencyConfig(100, 1_000_000, EUR),
      XOF: buildCurrencyConfig(500, 5_000_000, XOF),
    },
    limits: {
      publicMessageMaxLength: 140,
      nameMaxLength: 100,
      messageMaxLength: 4000,
      passwordMinLength: 10,
      photoMaxBytes: 5_000_000,
    },
  };
};

export const buildProject = overrides => ({
  id: 'project-1',
  title: 'Solar wells for Podor',
  summary: 'Clean water for six villages',
  body: '<p>Three solar boreholes.</p>',
  domain: 'water',
  status: 'ongoing',
  acceptsDonations: true,
  goalMinor: 100_000,
  raisedMinor: 25_000,
  percentRaised: 25,
  donationCount: 2,
  currency: 'EUR',
  locationText: 'Podor, Senegal',
  coverUrl: null,
  startDate: '2026-03-01',
  updatedAt: '2027-01-06T09:00:00.000Z',
  updates: [],
  recentDonations: [],
  ...overrides,
});

export const buildWallEntry = overrides => ({
  id: 'donation-1',
  displayName: 'Moussa Sow',
  amountMinor: 2500,
  currency: 'EUR',
  projectId: null,
  projectTitle: null,
  publicMessage: null,
  paidAt: '2027-01-06T09:00:00.000Z',
  ...overrides,
});

export const buildHome = overrides => ({
  featuredProjects: [],
  latestNews: [],
  recentDonations: [],
  donationTotals: {
    raisedMinor: { EUR: 0, XOF: 0 },
    donationCount: 0,
    projectCount: 0,
  },
  ...overrides,
});

export const buildPayment = overrides => ({
  id: 'payment-1',
  kind: 'donation',
  status: 'succeeded',
  method: 'card',
  amountMinor: 2500,
  refundedMinor: 0,
  currency: 'EUR',
  createdAt: '2027-01-06T09:00:00.000Z',
  paidAt: '2027-01-06T09:01:00.000Z',
  receiptNumber: 'R-2027-000128',
  payerName: 'Fatou Ba',
  payerEmail: 'fatou.ba@example.org',
  underReview: false,
  checkoutUrl: null,
  projectId: null,
  projectTitle: null,
  anonymous: false,
  displayName: 'Fatou Ba',
  publicMessage: null,
  planId: null,
  planName: null,
  ...overrides,
});
