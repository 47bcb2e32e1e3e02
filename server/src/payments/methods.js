import { CURRENCIES } from '../lib/money.js';

/** The methods that the payment provider collects. */
export const PROVIDER_METHODS = ['card', 'wallet'];

/** Returns the methods that a payer can choose, by currency. */
export async function getAvailableMethods({ paymentProvider }) {
  const methods = paymentProvider ? PROVIDER_METHODS : [];
  return Object.fromEntries(CURRENCIES.map(currency => [currency, methods]));
}
