export const buildMembership = overrides => ({
  status: 'active',
  startDate: '2027-01-04',
  endDate: '2098-01-04',
  daysRemaining: 200,
  memberNumber: 'M-2027-00007',
  planId: 'plan-standard',
  ...overrides,
});

export const buildMemberCard = overrides => ({
  userId: 'user-1',
  memberNumber: 'M-2027-00007',
  fullName: 'Fatou Ba',
  photoUrl: null,
  status: 'active',
  validFrom: '2027-01-04',
  validUntil: '2098-01-04',
  expiringAt: '2097-12-05T00:00:00.000Z',
  expiresAt: '2098-01-05T00:00:00.000Z',
  qrPayload: 'header.payload.signature',
  ...overrides,
});

export const buildPlan = overrides => ({
  id: 'plan-standard',
  name: 'Standard annual',
  description: null,
  priceMinor: 3000,
  currency: 'EUR',
  durationMonths: 12,
  endDateIfPaidToday: '2028-01-10',
  ...overrides,
});
