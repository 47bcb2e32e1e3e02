/** The methods that the payment sheet can start, with their icons. */
export const PAYMENT_METHOD_ICONS = {
  card: 'credit-card',
  wallet: 'smartphone',
  transfer: 'repeat',
};

/** The methods of `currency` that both the server and this release support. */
export const listPaymentMethods = (config, currency) =>
  config?.currencies[currency].methods.filter(
    method => method in PAYMENT_METHOD_ICONS,
  ) ?? [];
