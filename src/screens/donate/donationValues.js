import { z } from 'zod/v3';

import { countCodePoints } from '../../utils/countCodePoints';
import { createFormValidator } from '../../utils/createFormValidator';
import { parseAmount } from '../../utils/parseAmount';

const THOUSANDS_SEPARATOR_PATTERN = /\D(?=\d{3})/g;

/** Omits thousands separators, which adding or deleting a digit would misplace. */
export const formatAmountInput = (amountMinor, currency, { formatAmount }) =>
  formatAmount(amountMinor, currency).replace(THOUSANDS_SEPARATOR_PATTERN, '');

/** Returns `{ amountMinor }` for an amount within its currency's limits, else `{ errorCode }`. */
export const parseDonationAmount = ({ amountText, currency }, config) => {
  const { minAmountMinor, maxAmountMinor } = config.currencies[currency];
  const result = parseAmount(amountText, currency);
  if (result.amountMinor < minAmountMinor) {
    return { errorCode: 'amount_too_small' };
  }
  if (result.amountMinor > maxAmountMinor) {
    return { errorCode: 'amount_too_large' };
  }
  return result;
};

/** Validates the text fields. parseDonationAmount checks the amount at each keystroke. */
export const createDonationValidator = ({ limits, accountRules, isSignedIn }) =>
  createFormValidator(
    z.object({
      ...(!isSignedIn && {
        guestName: accountRules.fullName,
        guestEmail: accountRules.email,
      }),
      publicMessage: z
        .string()
        .refine(
          message => countCodePoints(message) <= limits.publicMessageMaxLength,
          'public_message_too_long',
        ),
    }),
  );

export const buildInitialValues = (currency, config, formatters) => {
  const presets = config.currencies[currency].presetAmountsMinor;
  return {
    projectId: null,
    currency,
    amountText: formatAmountInput(presets[1], currency, formatters),
    guestName: '',
    guestEmail: '',
    anonymous: false,
    publicMessage: '',
  };
};

export const buildValuesFromPayment = (payment, formatters) => ({
  projectId: payment.projectId ?? null,
  currency: payment.currency,
  amountText: formatAmountInput(
    payment.amountMinor,
    payment.currency,
    formatters,
  ),
  guestName: payment.payerName ?? '',
  guestEmail: payment.payerEmail ?? '',
  anonymous: payment.anonymous,
  publicMessage: payment.publicMessage ?? '',
});

export const buildDonationRequest = (
  values,
  { amountMinor, projectId, isSignedIn },
) => ({
  amountMinor,
  currency: values.currency,
  projectId,
  anonymous: values.anonymous,
  publicMessage: values.publicMessage.trim() || null,
  ...(!isSignedIn && {
    guestName: values.guestName.trim(),
    guestEmail: values.guestEmail.trim(),
  }),
});
