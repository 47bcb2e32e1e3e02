import { CURRENCIES } from '../lib/money.js';
import { createPaymentError } from './errorCodes.js';

/** The methods that the payment provider collects. */
export const PROVIDER_METHODS = ['card', 'wallet'];

export function requirePaymentProvider({ paymentProvider }) {
  if (!paymentProvider) {
    throw createPaymentError(
      'provider_unavailable',
      'No payment provider is configured',
    );
  }
  return paymentProvider;
}

/** Returns the methods that a payer can choose, by currency. Only staff record cash. */
export async function getAvailableMethods({ database, paymentProvider }) {
  const transferCurrencies =
    await database('transfer_accounts').pluck('currency');
  const listMethods = currency => [
    ...(paymentProvider ? PROVIDER_METHODS : []),
    ...(transferCurrencies.includes(currency) ? ['transfer'] : []),
  ];
  return Object.fromEntries(
    CURRENCIES.map(currency => [currency, listMethods(currency)]),
  );
}
