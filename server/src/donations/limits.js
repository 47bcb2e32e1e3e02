export const PUBLIC_MESSAGE_MAX_LENGTH = 140;

export const DONATION_AMOUNTS = {
  EUR: {
    minAmountMinor: 100,
    maxAmountMinor: 1_000_000,
    presetAmountsMinor: [1000, 2500, 5000, 10_000],
  },
  XOF: {
    minAmountMinor: 500,
    maxAmountMinor: 5_000_000,
    presetAmountsMinor: [1000, 2500, 5000, 10_000],
  },
};
